const AIM_SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GROUP_SEPARATOR = /\u001D/g;
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F-\u009F]/g;

/** Formats a stored barcode for reading: no scanner prefix, `<GS>` for a GS1 separator, no control character. */
export function formatBarcode(barcode) {
  return barcode.replace(AIM_SYMBOLOGY_PREFIX, "").replace(GROUP_SEPARATOR, "<GS>").replace(CONTROL_CHARACTERS, " ");
}

/** Converts each `<GS>` in an edited `formatBarcode` text back to the GS1 separator. */
export function restoreGroupSeparators(text) {
  return text.replace(/<GS>/g, "\u001D");
}
