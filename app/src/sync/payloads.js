// Builds request bodies. Entries also hold display fields, such as `branchName`, that the API does not take.
import { DIMENSION_KEYS } from "@cubemark/common/measurements";

import { mapPhotoLists, MODEL_FILE_ID } from "./entries.js";

export const EDITABLE_KEYS = [
  ...DIMENSION_KEYS,
  "mode",
  "actualWeightKg",
  "barcode",
  "barcodeType",
  "reference",
  "notes",
  "branchId",
  "photos",
];

export const CAPTURE_KEYS = [
  "source",
  "sensorLengthCm",
  "sensorWidthCm",
  "sensorHeightCm",
  "uncertaintyCm",
  "trackingQuality",
  "dimDivisor",
];

const INSPECTION_KEYS = [
  "id",
  "workspaceId",
  "measurementId",
  "measurementSummary",
  "branchId",
  "shipmentRef",
  "notes",
  "correctsInspectionId",
  "items",
];

export function pickFields(object, keys) {
  return Object.fromEntries(keys.filter((key) => object[key] !== undefined).map((key) => [key, object[key]]));
}

// Only a record that is about to be deleted still has photos without a `fileKey` at this point.
function resolvePhotos(entry, fields) {
  return mapPhotoLists(fields, (photos) =>
    photos
      .map(({ id, fileKey, takenAt = null, imported = false }) => ({
        id,
        fileKey: entry.files[id] ? entry.files[id].fileKey : fileKey,
        takenAt,
        imported,
      }))
      .filter((photo) => photo.fileKey),
  );
}

// `updatedAtMs` differs from the change's own estimate when the device clock turned out to be wrong.
function correctTime(time, { timestamp }, updatedAtMs) {
  return new Date(Date.parse(time) + updatedAtMs - timestamp.estimatedMs).toISOString();
}

export function buildCreatePayload(entry, change, updatedAtMs) {
  const { fields } = change;
  return {
    ...resolvePhotos(entry, pickFields(fields, ["id", "workspaceId", ...EDITABLE_KEYS, ...CAPTURE_KEYS])),
    modelFileKey: entry.files[MODEL_FILE_ID]?.fileKey ?? null,
    capturedAt: correctTime(fields.capturedAt, change, updatedAtMs),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
}

export function buildChangeParameters({ changeId, baseUpdatedAt }, updatedAtMs) {
  return { changeId, baseUpdatedAt, updatedAt: new Date(updatedAtMs).toISOString() };
}

export function buildUpdatePayload(entry, change, updatedAtMs) {
  return {
    ...resolvePhotos(entry, pickFields(change.fields, EDITABLE_KEYS)),
    ...buildChangeParameters(change, updatedAtMs),
  };
}

/** Only the two times may differ between attempts: the server refuses a replay with other content. */
export function buildInspectionPayload(entry, change, updatedAtMs) {
  return {
    ...resolvePhotos(entry, pickFields(change.fields, INSPECTION_KEYS)),
    createdAt: correctTime(change.fields.createdAt, change, updatedAtMs),
    submittedAt: correctTime(change.fields.submittedAt, change, updatedAtMs),
  };
}
