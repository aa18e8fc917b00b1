// The measurement CSV. The server writes the same bytes; common/fixtures/csv.json tests both.
import { formatBarcode } from "@cubemark/common/barcodes";
import { formatIsoTimestamp } from "@cubemark/common/dates";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";

const HEADER = "id,capturedAt,mode,L,W,H,unit,volume,actual,dim,chargeable,barcode,reference,branch,createdBy";
const BYTE_ORDER_MARK = "\ufeff";
const CM_HUNDREDTHS_PER_UNIT = { cm: 100, in: 254 };
const MILLIGRAM_HUNDREDTHS_PER_POUND = 45_359_237;
const NON_WHITESPACE_CONTROL_CHARACTER = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]/g;
const FORMULA_PREFIX = /^[=+\-@\t\r\n]/;

/** Rounds the quotient half up to two decimals. All operands are integers below 2^53, so the result is exact. */
function divideToHundredths(dividend, divisor) {
  const scaledDividend = dividend * 100 + Math.floor(divisor / 2);
  return (scaledDividend - (scaledDividend % divisor)) / divisor / 100;
}

function convertWeight(weightKg, weightUnit) {
  if (weightKg === null) return "";
  const grams = Math.round(weightKg * 1000);
  return weightUnit === "kg" ? grams / 1000 : divideToHundredths(grams * 100_000, MILLIGRAM_HUNDREDTHS_PER_POUND);
}

function formatTextCell(value) {
  const text = (value ?? "").replace(NON_WHITESPACE_CONTROL_CHARACTER, " ");
  const guardedText = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return /[",\r\n]/.test(guardedText) ? `"${guardedText.replace(/"/g, '""')}"` : guardedText;
}

function formatRow(measurement, { lengthUnit, weightUnit, timeZone }) {
  const { actualWeightKg, dimWeightKg, chargeableWeightKg, reference, branchName, createdByName } = measurement;
  const lengthScale = CM_HUNDREDTHS_PER_UNIT[lengthUnit];
  const sides = DIMENSION_KEYS.map((key) => Math.round(measurement[key] * 100));
  const barcode = formatBarcode(measurement.barcode ?? "");
  return [
    measurement.id,
    formatIsoTimestamp(measurement.capturedAt, timeZone),
    measurement.mode,
    ...sides.map((side) => divideToHundredths(side, lengthScale)),
    `${lengthUnit}/${weightUnit}`,
    divideToHundredths(sides[0] * sides[1] * sides[2], lengthScale ** 3),
    ...[actualWeightKg, dimWeightKg, chargeableWeightKg].map((weightKg) => convertWeight(weightKg, weightUnit)),
    ...[barcode, reference, branchName, createdByName].map(formatTextCell),
  ].join(",");
}

/** Returns RFC 4180 text with a byte order mark. `locale` is `{lengthUnit, weightUnit, timeZone}`. */
export function buildMeasurementCsv(measurements, locale) {
  const lines = [HEADER, ...measurements.map((measurement) => formatRow(measurement, locale))];
  return `${BYTE_ORDER_MARK}${lines.join("\r\n")}\r\n`;
}
