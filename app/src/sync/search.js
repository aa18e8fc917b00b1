// Search normalisation. The server applies the same rules; common/fixtures/search.json tests both.
const NON_ASCII = /[\u0080-\uffff]/;
const SINGLE_ASCII_WORD = /^[!-~]+$/;
const SEPARATOR_RUN = /[\x00-\x20\x7f]+/g;
const SYMBOLOGY_IDENTIFIER = /^\][a-z][0-9]/;
const APPLICATION_IDENTIFIER = /\(([0-9]{2,4})\)/g;
const BARCODE_SEPARATOR = / |<gs>/g;
const UPC_A = /^[0-9]{12}$/;

function foldCase(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(/ß/g, "ss")
    .replace(/i\u0307/g, "i");
}

/** Folds case and compatibility forms, and replaces each run of spaces and control characters with one space. */
export function normalizeText(text) {
  if (!text) return "";
  if (SINGLE_ASCII_WORD.test(text)) return text.toLowerCase();
  return foldCase(text).replace(SEPARATOR_RUN, " ").replace(/^ | $/g, "");
}

function stripBarcodeMarkers(normalizedText) {
  const code = normalizedText
    .replace(SYMBOLOGY_IDENTIFIER, "")
    .replace(APPLICATION_IDENTIFIER, "$1")
    .replace(BARCODE_SEPARATOR, "");
  return UPC_A.test(code) ? `0${code}` : code;
}

/** Returns the form that Android scans, iOS scans and typed entries of one label have in common. */
export function normalizeBarcode(barcode) {
  return stripBarcodeMarkers(normalizeText(barcode));
}

// An inspection's shipment reference may have been scanned, so it is searchable in its barcode forms.
function listSearchForms({ reference, barcode, notes, shipmentRef, items = [], measurementSummary }) {
  const code = normalizeText(shipmentRef ?? barcode);
  return [
    normalizeText(reference),
    code,
    stripBarcodeMarkers(code),
    normalizeText(notes),
    ...items.map((item) => normalizeText(item.notes)),
    ...(measurementSummary ? listSearchForms(measurementSummary) : []),
  ];
}

const searchTexts = new WeakMap();

/** Normalises the text of `record` once, so that a search only has to compare it. */
export function indexRecord(record) {
  // No search term contains a line feed, so a match cannot span two fields.
  searchTexts.set(record, listSearchForms(record).join("\n"));
}

function getSearchText(record) {
  if (!searchTexts.has(record)) indexRecord(record);
  return searchTexts.get(record);
}

/** Returns a predicate for the measurements or inspections that contain `query`, literally and in any case. */
export function createSearchMatcher(query) {
  const textTerm = normalizeText(query);
  if (!textTerm) return () => true;
  const barcodeTerm = normalizeBarcode(query) || textTerm;
  return (record) => {
    const text = getSearchText(record);
    return text.includes(textTerm) || (barcodeTerm !== textTerm && text.includes(barcodeTerm));
  };
}
