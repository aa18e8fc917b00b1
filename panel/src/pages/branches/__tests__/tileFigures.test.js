import { expect, test } from "vitest";

import { describeChange, formatTotalWeight, listSparklineValues } from "../tileFigures.js";

test.each([
  [39.25, "kg", "39.3 kg"],
  [2784.3, "kg", "2,784 kg"],
  [61_400, "kg", "61.4 t"],
  [45_000_000, "kg", "45,000 t"],
  [61_400, "lb", "135.4k lb"],
])("%d kg shown in %s is %s", (weightKg, weightUnit, expectedText) => {
  expect(formatTotalWeight(weightKg, { weightUnit })).toBe(expectedText);
});

test.each([
  [108, 100, { direction: 1, text: "8%" }],
  [999, 1000, { direction: -1, text: "<1%" }],
  [0, 0, { direction: 0, text: "±0" }],
  [12, 0, { direction: 1, text: "12" }],
])("%d after %d is %j", (value, previousValue, expectedChange) => {
  expect(describeChange({ value, previousValue }, { formatValue: String })).toEqual(expectedChange);
});

test("an absolute change is the difference", () => {
  expect(describeChange({ value: 17, previousValue: 14 }, { formatValue: String, isAbsolute: true }).text).toBe("3");
});

test("the sparkline of one day is a level line", () => {
  expect(listSparklineValues([4])).toEqual([4, 4]);
});

test("the sparkline of a year has no weekend dips", () => {
  const dailyValues = Array.from({ length: 365 }, (_, index) => (index % 7 < 5 ? 7 : 0));

  expect(listSparklineValues(dailyValues)).toEqual(Array(52).fill(5));
});
