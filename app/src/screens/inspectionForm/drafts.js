// A draft holds the form's values: text as typed, and "" for a choice that is not made yet.
import { formatBarcode } from "@cubemark/common/barcodes";
import { LIMITS } from "@cubemark/common/limits";
import { createMeasurementSummary } from "@cubemark/common/measurements";

/** Type and severity start unset, because a default would become a statement in a claim. */
export function createDamageItem(id) {
  return { id, type: "", severity: "", responsibleParty: "unknown", notes: "", photos: [] };
}

export function createBlankDraft({ id, branchId, createId }) {
  return {
    id,
    syncState: "local",
    createdAt: new Date().toISOString(),
    correctsInspectionId: null,
    measurementId: null,
    measurementSummary: null,
    shipmentRef: "",
    branchId: branchId ?? "",
    notes: "",
    items: [createDamageItem(createId())],
  };
}

function suggestReference({ reference, barcode }) {
  const text = reference || formatBarcode(barcode ?? "");
  return text.length <= LIMITS.referenceLength ? text : "";
}

/** Returns the draft fields that linking `measurement` sets. A reference that is already typed stays. */
export function getLinkedFields(draft, measurement, activeBranches) {
  const isBranchActive = activeBranches.some(({ id }) => id === measurement.branchId);
  return {
    measurementId: measurement.id,
    measurementSummary: createMeasurementSummary(measurement),
    shipmentRef: draft.shipmentRef.trim() || suggestReference(measurement),
    branchId: isBranchActive ? measurement.branchId : draft.branchId,
  };
}

/** Returns the draft fields that a correction copies from `inspection`. The copies share the photos' files. */
export function getCorrectionFields(inspection, createId) {
  const copyItem = (item) => ({
    ...item,
    id: createId(),
    notes: item.notes ?? "",
    photos: item.photos.map(({ sha256, receivedAt, ...photo }) => ({ ...photo, id: createId() })),
  });
  return {
    correctsInspectionId: inspection.id,
    measurementId: inspection.measurementId,
    measurementSummary: inspection.measurementSummary,
    shipmentRef: inspection.shipmentRef,
    branchId: inspection.branchId ?? "",
    notes: inspection.notes ?? "",
    items: inspection.items.map(copyItem),
  };
}

/** Finds the draft that the form's route parameters refer to, so that starting the same work again resumes it. */
export function findResumableDraft(drafts, { draftId, measurementId, correctsInspectionId }) {
  return drafts.find((draft) => {
    if (draftId) return draft.id === draftId;
    if (correctsInspectionId) return draft.correctsInspectionId === correctsInspectionId;
    return Boolean(measurementId) && draft.measurementId === measurementId && !draft.correctsInspectionId;
  });
}
