import { formatBarcode } from "./barcodes.js";
import { MODE_LABELS } from "./labels.js";

export const DIMENSION_KEYS = ["lengthCm", "widthCm", "heightCm"];

/** Returns the name under which a measurement is listed: its reference, else its barcode, else its mode. */
export function getMeasurementTitle({ reference, barcode, mode }) {
  return reference || (barcode && formatBarcode(barcode)) || `${MODE_LABELS[mode]} measurement`;
}

/** Returns the dimensions that the depth sensor reported before any edit, or null for a manual entry. */
export function getSensorDimensions({ sensorLengthCm, sensorWidthCm, sensorHeightCm }) {
  return sensorLengthCm ? { lengthCm: sensorLengthCm, widthCm: sensorWidthCm, heightCm: sensorHeightCm } : null;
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
