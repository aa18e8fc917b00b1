const numberFormatCache = new Map();

/** Formats `value` in the device's locale. */
export function formatNumber(value, { minimumFractionDigits = 0, maximumFractionDigits = 0, useGrouping = true } = {}) {
  const cacheKey = `${minimumFractionDigits}:${maximumFractionDigits}:${useGrouping}`;
  if (!numberFormatCache.has(cacheKey)) {
    const options = { minimumFractionDigits, maximumFractionDigits, useGrouping, numberingSystem: "latn" };
    numberFormatCache.set(cacheKey, new Intl.NumberFormat(undefined, options));
  }
  return numberFormatCache.get(cacheKey).format(value);
}

/** Formats a count with its noun, as in "1 item" and "1,200 items". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

function getDeviceDecimalSeparator() {
  return formatNumber(0.5, { maximumFractionDigits: 1 }).includes(",") ? "," : ".";
}

// In the Arabic-Indic and full-width digit blocks, the low four bits of the code point are the digit's value.
function normalizeDigits(text) {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[\u066B\uFF0E]/g, ".")
    .replace(/\uFF0C/g, ",")
    .replace(/\s/g, " ");
}

const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,' \u2019])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Parses a typed non-negative decimal, or returns null. Keypads emit either separator, so "12,5" equals "12.5".
 * Only text that could also be digit grouping, such as "1,250", is decided by `decimalSeparator`.
 */
export function parseDecimal(text, decimalSeparator = getDeviceDecimalSeparator()) {
  const normalizedText = normalizeDigits(text).trim();
  const isPlain = PLAIN_DECIMAL.test(normalizedText);
  const [, groupedDigits, groupSeparator, fractionDigits = ""] = GROUPED_DECIMAL.exec(normalizedText) ?? [];
  if (groupedDigits && !(isPlain && groupSeparator === decimalSeparator)) {
    return Number(`${groupedDigits.replace(/\D/g, "")}.${fractionDigits}`);
  }
  return isPlain ? Number(normalizedText.replace(",", ".")) : null;
}
