import fixture from "@cubemark/common/fixtures/search.json";

import { buildDamageItem, buildInspection, buildMeasurement, createTestId } from "../../../testing/fixtures.js";
import { filterRecords } from "../filters.js";
import { createSearchMatcher, normalizeBarcode, normalizeText } from "../search.js";

describe("the fixture that the server shares", () => {
  test.each(fixture.normalizeText)("normalizeText($input)", ({ input, expected }) => {
    expect(normalizeText(input)).toBe(expected);
  });

  test.each(fixture.normalizeBarcode)("normalizeBarcode($input)", ({ input, expected }) => {
    expect(normalizeBarcode(input)).toBe(expected);
  });

  test.each(fixture.matches)("$name", ({ record, query, expected }) => {
    expect(createSearchMatcher(query)(record)).toBe(expected);
  });
});

test.each(["shp-10", "SOAKED", "torn wrap", "po-77"])("an inspection is found by %s", (query) => {
  const inspection = buildInspection({
    notes: "Soaked",
    items: [buildDamageItem({ notes: "Torn wrap" })],
    measurementSummary: { reference: "PO-77", barcode: null },
  });
  expect(createSearchMatcher(query)(inspection)).toBe(true);
});

describe("filters", () => {
  const [branchId, userId] = [createTestId(), createTestId()];
  const records = [
    buildMeasurement({
      reference: "A",
      capturedAt: "2027-01-10T22:59:59.999Z",
      mode: "pallet",
      barcode: "036000291452",
    }),
    buildMeasurement({ reference: "B", capturedAt: "2027-01-10T23:00:00Z", branchId, createdBy: userId }),
    buildMeasurement({ reference: "C", capturedAt: "2027-01-11T23:00:00Z", hasDamage: true, createdBy: null }),
  ];

  test.each([
    [{ fromDate: "2027-01-11", toDate: "2027-01-11" }, "B"],
    [{ mode: "pallet" }, "A"],
    [{ branchId }, "B"],
    [{ branchId: "none" }, "AC"],
    [{ createdBy: userId }, "B"],
    [{ createdBy: "removed" }, "C"],
    [{ hasDamage: true }, "C"],
    [{ barcode: "0036000291452" }, "A"],
    [{ barcode: "36000" }, ""],
    [{ search: "", mode: null, branchId: undefined }, "ABC"],
  ])("%j selects %j", (filters, expectedReferences) => {
    const matches = filterRecords(records, filters, "Europe/Amsterdam");
    expect(matches.map((record) => record.reference).join("")).toBe(expectedReferences);
  });
});
