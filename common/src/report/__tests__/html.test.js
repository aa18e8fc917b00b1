import * as fc from "fast-check";
import { JSDOM } from "jsdom";
import { describe, expect, test } from "vitest";

import { UNITS_BY_SYSTEM } from "../../units.js";
import { buildReportHtml } from "../html.js";

const PHOTO = { id: "a", takenAt: "2027-07-01T12:32:05Z", imported: false, width: 4, height: 3 };
const ITEM = { type: "wet", severity: "severe", responsibleParty: "carrier", notes: null, photos: [PHOTO] };
const PHOTO_URIS = { a: "data:image/jpeg;base64,AA", b: "data:image/jpeg;base64,BB", c: "data:image/jpeg;base64,CC" };
const SUMMARY = {
  mode: "box",
  source: "lidar",
  lengthCm: 30.48,
  widthCm: 30.48,
  heightCm: 30.48,
  volumeCm3: 28316.85,
  actualWeightKg: null,
  dimWeightKg: 5.7,
  chargeableWeightKg: 5.7,
  dimDivisor: 5000,
  capturedAt: "2027-01-11T12:00:00Z",
};

function renderReport(fields, { workspaceName = "Test Freight", units = UNITS_BY_SYSTEM.metric } = {}) {
  const inspection = {
    id: "1a2b3c4d-0000-4000-8000-000000000000",
    shipmentRef: "SHP-1",
    branchName: "North depot",
    createdByName: "Test Operator",
    submittedAt: "2027-01-11T13:32:05Z",
    items: [ITEM],
    ...fields,
  };
  const workspace = { name: workspaceName, timeZone: "Europe/Amsterdam" };
  return JSDOM.fragment(buildReportHtml({ inspection, workspace, units, photoUris: PHOTO_URIS }));
}

function listTexts(report, selector) {
  return [...report.querySelectorAll(selector)].map((element) => element.textContent.replace(/\s+/g, " ").trim());
}

describe("buildReportHtml", () => {
  test("identifies the workspace, report, shipment, branch, inspector and submission time", () => {
    expect(listTexts(renderReport(), ".workspace, header strong, .overview dd")).toEqual([
      "Test Freight",
      "DR-1A2B-3C4D",
      "SHP-1",
      "North depot",
      "Test Operator",
      "11 Jan 2027, 14:32:05 UTC+01:00",
      "Pending at export",
      "Severe",
    ]);
  });

  test("numbers photos through all items, with their times and imported flags", () => {
    const importedPhotos = [
      { ...PHOTO, id: "b", imported: true },
      { ...PHOTO, id: "c", imported: true, takenAt: null },
    ];
    const report = renderReport({ items: [ITEM, { ...ITEM, type: "torn", photos: importedPhotos }] });

    expect(listTexts(report, "tbody tr")).toEqual(["1 Wet Severe Carrier 1", "2 Torn Severe Carrier 2–3"]);
    expect(listTexts(report, "figcaption")).toEqual([
      "Photo 1 · Item 1, Wet Taken 1 Jul 2027, 14:32:05 UTC+02:00",
      "Photo 2 · Item 2, Torn Imported, taken 1 Jul 2027, 14:32:05 UTC+02:00",
      "Photo 3 · Item 2, Torn Imported, capture time unknown",
    ]);
    expect([...report.querySelectorAll("img")].map((image) => image.src)).toEqual(Object.values(PHOTO_URIS));
  });

  test("throws instead of leaving out a photo", () => {
    const items = [{ ...ITEM, photos: [{ ...PHOTO, id: "missing" }] }];
    expect(() => renderReport({ items })).toThrow("photoUris has no entry for photo missing");
  });

  test("names the report that it corrects and those that correct it", () => {
    const report = renderReport({ correctsInspectionId: "aaaabbbb", correctionIds: ["ccccdddd", "eeeeffff"] });
    expect(listTexts(report, ".notice")).toEqual([
      "This report corrects DR-AAAA-BBBB.",
      "This report is corrected by DR-CCCC-DDDD, DR-EEEE-FFFF.",
    ]);
  });

  test("shows the measurement in the reader's units", () => {
    const report = renderReport({ measurementSummary: SUMMARY }, { units: UNITS_BY_SYSTEM.imperial });
    expect(listTexts(report, "dd")).toContain("12 × 12 × 12 in");
  });

  test("discloses an edited or unverified measurement", () => {
    const report = renderReport({
      measurementSummary: { ...SUMMARY, editedAfterCapture: true, needsVerification: true },
    });
    expect(report.textContent).toContain("Depth sensor, edited after capture");
    expect(report.textContent).toContain("Verify before operational use");
  });

  test("contains no control character from a barcode or a note", () => {
    const report = renderReport({
      notes: "a\u001Db",
      measurementSummary: { ...SUMMARY, barcode: "]C110AB\u001D2112" },
    });
    expect(listTexts(report, "dd")).toContain("10AB<GS>2112");
    expect(report.textContent).not.toContain("\u001D");
  });

  test("keeps any user text as text", () => {
    const fragments = ["<img src=x onerror=alert(1)>", "</td>", "<!--", "&amp;", '"', "'", "</title>", "東京", "x"];
    const listTags = (report) => [...report.querySelectorAll("*")].map((element) => element.tagName);
    const renderWithText = (text) =>
      renderReport(
        {
          shipmentRef: text,
          branchName: text,
          createdByName: text,
          notes: text,
          items: [{ ...ITEM, notes: text }],
          measurementSummary: { ...SUMMARY, reference: text, barcode: text },
        },
        { workspaceName: text },
      );
    const expectedTags = listTags(renderWithText("plain"));

    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...fragments), minLength: 1 }), (text) => {
        const report = renderWithText(text);
        expect(listTags(report)).toEqual(expectedTags);
        expect(report.querySelector(".item-notes").textContent).toBe(text);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
