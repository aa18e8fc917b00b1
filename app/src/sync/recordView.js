import { DIMENSION_KEYS, getSensorDimensions, needsVerification } from "@cubemark/common/measurements";
import { computeWeights } from "@cubemark/common/weights";

import { isUnsent, mapPhotoLists, MODEL_FILE_ID } from "./entries.js";

function hasDifferentDimensions(measurement, fields) {
  return DIMENSION_KEYS.some((key) => key in fields && fields[key] !== measurement[key]);
}

// The server derives the same fields, and its values replace these after the acknowledgement.
function deriveCaptureFlags(measurement) {
  const sensorDimensions = measurement.source === "lidar" ? (getSensorDimensions(measurement) ?? measurement) : null;
  if (!sensorDimensions) return { editedAfterCapture: false, needsVerification: false, hasDamage: false };
  return {
    editedAfterCapture: hasDifferentDimensions(measurement, sensorDimensions),
    needsVerification: needsVerification(measurement),
    hasDamage: false,
  };
}

function applyMeasurementChange(measurement, { action, fields, timestamp }) {
  // A create whose response was lost can reach the phone through the change feed first.
  if (action === "delete" || (action === "create" && measurement)) return measurement;
  const flags =
    action === "create"
      ? deriveCaptureFlags(fields)
      : { editedAfterCapture: measurement.editedAfterCapture || hasDifferentDimensions(measurement, fields) };
  const changed = { ...measurement, ...fields, ...flags, updatedAt: new Date(timestamp.estimatedMs).toISOString() };
  return { ...changed, ...computeWeights(changed) };
}

function applyChanges({ kind, base, changes }) {
  return kind === "measurement" ? changes.reduce(applyMeasurementChange, base) : (base ?? changes[0].fields);
}

function buildPhoto(photo, { files, error }) {
  const file = files[photo.id];
  const fileKey = file ? file.fileKey : photo.fileKey;
  const pendingState = error?.code === "upload_failed" ? "failed" : "pending";
  return { ...photo, path: file?.path ?? null, fileKey, uploadState: fileKey ? "uploaded" : pendingState };
}

function getSyncState(entry) {
  if (entry.error) return "error";
  return isUnsent(entry) ? "queued" : "synced";
}

/** Returns the record that screens show: the server's version with the unsent changes and local files applied. */
export function buildRecord(entry) {
  const record = mapPhotoLists(applyChanges(entry), (photos) => photos.map((photo) => buildPhoto(photo, entry)));
  record.syncState = getSyncState(entry);
  record.syncError = entry.error;
  if (entry.kind === "measurement") record.modelPath = entry.files[MODEL_FILE_ID]?.path ?? null;
  return record;
}

/** Returns the screens' form of a record that came from the server and is not stored on the phone. */
export function buildRemoteRecord(kind, base) {
  return buildRecord({ kind, base, changes: [], files: {}, error: null });
}

/** Returns the time by which a measurement or an inspection is sorted and filtered. */
export function getRecordTimeMs(record) {
  return Date.parse(record.capturedAt ?? record.submittedAt);
}

/** Orders `{id, timeMs}` rows as the server's lists do. */
export function compareNewestFirst(left, right) {
  return right.timeMs - left.timeMs || (left.id < right.id ? 1 : -1);
}
