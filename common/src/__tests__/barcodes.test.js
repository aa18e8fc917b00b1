import { expect, test } from "vitest";

import { formatBarcode } from "../barcodes.js";

test.each([
  ["hides the scanner's symbology prefix", "]C100106141411234567897", "00106141411234567897"],
  ["shows a GS1 separator", "10ABC\u001D21123", "10ABC<GS>21123"],
  ["replaces other control characters", "A\u001EB\nC", "A B C"],
])("formatBarcode %s", (_description, barcode, expected) => {
  expect(formatBarcode(barcode)).toBe(expected);
});
