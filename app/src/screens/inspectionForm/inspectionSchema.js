import { DAMAGE_TYPE_LABELS, RESPONSIBLE_PARTY_LABELS, SEVERITY_LABELS } from "@cubemark/common/labels";
import { LIMITS } from "@cubemark/common/limits";
import { createOptionalTextSchema, createRequiredTextSchema } from "@cubemark/common/validation";
import * as z from "zod";

const damageItemSchema = z.looseObject({
  photos: z.array(z.any()).min(1, "Photo required: each item needs at least one."),
  type: z.enum(Object.keys(DAMAGE_TYPE_LABELS), "Choose the type of damage."),
  severity: z.enum(Object.keys(SEVERITY_LABELS), "Choose how severe it is."),
  responsibleParty: z.enum(Object.keys(RESPONSIBLE_PARTY_LABELS)),
  notes: createOptionalTextSchema(LIMITS.notesLength),
});

/** Converts a draft to the values that are submitted. Fields without a rule pass through. */
export const inspectionSchema = z.looseObject({
  shipmentRef: createRequiredTextSchema(LIMITS.referenceLength, "Enter or scan the shipment reference."),
  branchId: z.string().transform((branchId) => branchId || null),
  notes: createOptionalTextSchema(LIMITS.notesLength),
  items: z.array(damageItemSchema).min(1).max(LIMITS.damageItemCount),
});

/**
 * Returns the form section to show after a blocked submit: "shipment", an item's index or "notes".
 * An item without a photo comes first, because it must be fixed while the cargo is still there.
 */
export function getInvalidSection(errors) {
  const itemErrors = Array.isArray(errors.items) ? errors.items : [];
  const photolessIndex = itemErrors.findIndex((itemError) => itemError?.photos);
  if (photolessIndex >= 0) return photolessIndex;
  if (errors.shipmentRef) return "shipment";
  const invalidIndex = itemErrors.findIndex(Boolean);
  if (invalidIndex >= 0) return invalidIndex;
  return errors.notes ? "notes" : null;
}
