// Turns the before and after values of a history version or an activity event into rows for display.
import { formatBarcode } from "./barcodes.js";
import { DIMENSION_LABELS, MODE_LABELS, NO_BRANCH_LABEL, ROLE_LABELS } from "./labels.js";
import { formatCount } from "./numbers.js";
import { formatLength, formatWeight } from "./units.js";

const EMPTY_TEXT = "None";

export const VERSION_KIND_LABELS = { created: "Created", edited: "Edited", deleted: "Deleted" };

export const VERSION_OUTCOME_LABELS = {
  applied: "Applied",
  lost: "Not applied: a later edit won",
  overwritten: "Overwritten by a later edit",
};

const formatSide = (lengthCm, { units }) => formatLength(lengthCm, units);
const formatMass = (weightKg, { units }) => formatWeight(weightKg, units);

function formatBranch(branchId, { branches }) {
  return branches.find((branch) => branch.id === branchId)?.name ?? "Unknown branch";
}

const FIELD_DEFINITIONS = [
  ...Object.entries(DIMENSION_LABELS).map(([key, label]) => ({ key, label, format: formatSide })),
  { key: "actualWeightKg", label: "Actual weight", format: formatMass },
  { key: "chargeableWeightKg", label: "Chargeable weight", format: formatMass },
  { key: "mode", label: "Mode", format: (mode) => MODE_LABELS[mode] },
  { key: "reference", label: "Reference", format: String },
  { key: "barcode", label: "Barcode", format: formatBarcode },
  { key: "branchId", label: "Branch", format: formatBranch, emptyText: NO_BRANCH_LABEL },
  { key: "notes", label: "Notes", format: String },
  { key: "photos", label: "Photos", format: (photos) => formatCount(photos.length, "photo") },
  { key: "deleted", label: "Status", format: (isDeleted) => (isDeleted ? "Deleted" : "Active") },
  { key: "role", label: "Role", format: (role) => ROLE_LABELS[role] },
];

function formatValue({ key, format, emptyText = EMPTY_TEXT }, values, context) {
  if (!values || !(key in values)) return null;
  return values[key] === null ? emptyText : format(values[key], context);
}

/**
 * Returns one `{key, label, beforeText, afterText}` row per displayable field of `after`, in a fixed order.
 * `beforeText` is null when `before` lacks the field, as in a creation; such a field is omitted when it is empty.
 *
 * @param {{before: object | null, after: object | null}} change
 * @param {{units: import("./units.js").Units, branches: {id: string, name: string}[]}} context
 */
export function listFieldChanges({ before, after }, context) {
  const hasValue = (values, key) => (values?.[key] ?? null) !== null;
  return FIELD_DEFINITIONS.filter(({ key }) => after && key in after)
    .filter(({ key }) => hasValue(before, key) || hasValue(after, key))
    .map((field) => ({
      key: field.key,
      label: field.label,
      beforeText: formatValue(field, before, context),
      afterText: formatValue(field, after, context),
    }));
}
