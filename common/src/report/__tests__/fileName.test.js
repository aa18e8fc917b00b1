import * as fc from "fast-check";
import { expect, test } from "vitest";

import { getReportFileName } from "../fileName.js";

function getFileName(shipmentRef) {
  return getReportFileName({ id: "1a2b3c4d-0000", shipmentRef, submittedAt: "2027-01-11T23:30:00Z" }, "Asia/Tokyo");
}

test.each([
  ["PO 48213/B", "Damage-report_PO-48213-B_2027-01-12_DR-1A2B-3C4D.pdf"],
  ["Łódź 東京", "Damage-report_Łódź-東京_2027-01-12_DR-1A2B-3C4D.pdf"],
  ["../..", "Damage-report_2027-01-12_DR-1A2B-3C4D.pdf"],
])("the reference %s and the local date give %s", (shipmentRef, expectedName) => {
  expect(getFileName(shipmentRef)).toBe(expectedName);
});

test("any reference gives a name that file systems accept", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 120, size: "max" }), (shipmentRef) => {
      const fileName = getFileName(shipmentRef);
      expect(fileName).not.toMatch(/[\\/:*?"<>|#%\s]/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
