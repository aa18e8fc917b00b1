import { formatBarcode } from "./barcodes.js";
import { MODE_LABELS } from "./labels.js";
import { LIMITS } from "./limits.js";

export const DIMENSION_KEYS = ["lengthCm", "widthCm", "heightCm"];

/** Returns the name under which a measurement is listed: its reference, else its barcode, else its mode. */
export function getMeasurementTitle({ reference, barcode, mode }) {
  return reference || (barcode && formatBarcode(barcode)) || `${MODE_LABELS[mode]} measurement`;
}

/** Returns the dimensions that the depth sensor reported before any edit, or null for a manual entry. */
export function getSensorDimensions({ sensorLengthCm, sensorWidthCm, sensorHeightCm }) {
  return sensorLengthCm ? { lengthCm: sensorLengthCm, widthCm: sensorWidthCm, heightCm: sensorHeightCm } : null;
}

/** True for a sensor capture with poor tracking, or with a side too short for the sensor. Edits do not clear it. */
export function needsVerification(measurement) {
  if (measurement.source !== "lidar") return false;
  const sensorDimensions = getSensorDimensions(measurement) ?? measurement;
  const hasShortSide = DIMENSION_KEYS.some((key) => sensorDimensions[key] < LIMITS.minReliableSideCm);
  return measurement.trackingQuality === "poor" || hasShortSide;
}

const SUMMARY_KEYS = [
  "id",
  "mode",
  "source",
  ...DIMENSION_KEYS,
  "volumeCm3",
  "actualWeightKg",
  "dimWeightKg",
  "chargeableWeightKg",
  "dimDivisor",
  "barcode",
  "reference",
  "editedAfterCapture",
  "needsVerification",
  "capturedAt",
];

/** Returns the copy of a measurement that an inspection keeps, whatever happens to the measurement later. */
export function createMeasurementSummary(measurement) {
  return Object.fromEntries(SUMMARY_KEYS.map((key) => [key, measurement[key] ?? null]));
}
