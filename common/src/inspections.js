import { formatBarcode } from "./barcodes.js";
import { formatTimestamp } from "./dates.js";
import { DAMAGE_TYPE_LABELS, MODE_LABELS, SOURCE_LABELS } from "./labels.js";
import { formatDimensions, formatVolume, formatWeight } from "./units.js";

const SEVERITIES_WORST_FIRST = ["severe", "moderate", "minor"];

/** Returns the highest severity among the items, or null when a draft has none yet. */
export function getWorstSeverity({ items }) {
  return SEVERITIES_WORST_FIRST.find((severity) => items.some((item) => item.severity === severity)) ?? null;
}

/** Lists each damage type once, as in "Crushed, Wet". */
export function formatDamageTypes({ items }) {
  const types = new Set(items.map((item) => item.type).filter(Boolean));
  return [...types].map((type) => DAMAGE_TYPE_LABELS[type]).join(", ");
}

/** Lists `{photo, number, item, itemNumber}` for each photo. Numbers start at 1 and run through the whole report. */
export function listNumberedPhotos({ items }) {
  return items
    .flatMap((item, itemIndex) => item.photos.map((photo) => ({ photo, item, itemNumber: itemIndex + 1 })))
    .map((entry, index) => ({ ...entry, number: index + 1 }));
}

/** States when a photo was taken and whether it was imported. An unknown time is never replaced by another. */
export function describePhotoTime({ takenAt, imported }, timeZone) {
  if (!takenAt) return imported ? "Imported, capture time unknown" : "Capture time unknown";
  return `${imported ? "Imported, taken" : "Taken"} ${formatTimestamp(takenAt, timeZone)}`;
}

function describeSource({ source, editedAfterCapture }) {
  return editedAfterCapture ? `${SOURCE_LABELS[source]}, edited after capture` : SOURCE_LABELS[source];
}

/** Lists the `{label, value}` facts of an inspection's measurement summary, leaving out those that it lacks. */
export function listSummaryFacts(summary, { units, timeZone }) {
  return [
    { label: "L × W × H", value: formatDimensions(summary, units) },
    { label: "Volume", value: formatVolume(summary.volumeCm3, units) },
    { label: "Cargo type", value: MODE_LABELS[summary.mode] },
    { label: "Chargeable weight", value: formatWeight(summary.chargeableWeightKg, units) },
    { label: "Dim weight", value: `${formatWeight(summary.dimWeightKg, units)} (divisor ${summary.dimDivisor})` },
    { label: "Actual weight", value: summary.actualWeightKg && formatWeight(summary.actualWeightKg, units) },
    { label: "Measured", value: formatTimestamp(summary.capturedAt, timeZone) },
    { label: "Method", value: describeSource(summary) },
    { label: "Reference", value: summary.reference },
    { label: "Barcode", value: summary.barcode && formatBarcode(summary.barcode) },
  ].filter((fact) => fact.value);
}
