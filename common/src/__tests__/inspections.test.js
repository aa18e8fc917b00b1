import { expect, test } from "vitest";

import { formatDamageTypes, getWorstSeverity } from "../inspections.js";

test.each([
  [["minor", "severe", "moderate"], "severe"],
  [["minor", ""], "minor"],
  [[""], null],
])("the worst of %j is %s", (severities, expectedSeverity) => {
  expect(getWorstSeverity({ items: severities.map((severity) => ({ severity })) })).toBe(expectedSeverity);
});

test("each chosen damage type is listed once", () => {
  const items = ["wet", "", "crushed", "wet"].map((type) => ({ type }));
  expect(formatDamageTypes({ items })).toBe("Wet, Crushed");
});
