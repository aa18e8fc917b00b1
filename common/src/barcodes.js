const AIM_SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F-\u009F]+/g;

/** Formats a stored barcode for reading: no scanner prefix, and a space for GS1 separators and other controls. */
export function formatBarcode(barcode) {
  return barcode.replace(AIM_SYMBOLOGY_PREFIX, "").replace(CONTROL_CHARACTERS, " ").trim();
}
