import { addLocalDays } from "@cubemark/common/dates";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  buildBranchSeries,
  chooseInterval,
  createStackGradient,
  INTERVAL_LABELS,
  listLegendEntries,
  sumValues,
} from "../branchSeries.js";

function createReport(fromDate, countsByBranchId) {
  const branches = countsByBranchId.map(([branchId, counts]) => ({
    branchId,
    name: branchId,
    counts,
    total: sumValues(counts),
  }));
  return { days: branches[0].counts.map((_, index) => addLocalDays(fromDate, index)), branches };
}

test("weeks start on Monday and are clipped to the period", () => {
  const { buckets } = buildBranchSeries(createReport("2026-10-24", [["A", Array(10).fill(1)]]), "week");

  expect(buckets.map(({ range }) => range)).toEqual([
    { fromDate: "2026-10-24", toDate: "2026-10-25" },
    { fromDate: "2026-10-26", toDate: "2026-11-01" },
    { fromDate: "2026-11-02", toDate: "2026-11-02" },
  ]);
});

test("months follow the calendar", () => {
  const { series } = buildBranchSeries(createReport("2028-01-31", [["A", Array(31).fill(1)]]), "month");

  expect(series[0].counts).toEqual([1, 29, 1]);
});

test("the busiest branch comes first and No branch last", () => {
  const report = createReport("2027-01-01", [
    [null, [9]],
    ["A", [1]],
    ["B", [5]],
  ]);

  expect(buildBranchSeries(report, "day").series.map(({ branchId }) => branchId)).toEqual(["B", "A", "none"]);
});

test("the legend of twenty branches names eight and groups the others", () => {
  const report = createReport(
    "2027-01-01",
    Array.from({ length: 20 }, (_, index) => [`branch-${index}`, [1]]),
  );

  const names = listLegendEntries(buildBranchSeries(report, "day").series).map(({ name }) => name);

  expect(names.slice(7)).toEqual(["branch-7", "12 other branches"]);
});

test("each bucket's count is the sum of the days in its range, and no day is left out", () => {
  const countsArbitrary = fc.array(fc.nat(50), { minLength: 1, maxLength: 366, size: "max" });
  const intervalArbitrary = fc.constantFrom(...Object.keys(INTERVAL_LABELS));
  const property = fc.property(fc.nat(800), countsArbitrary, intervalArbitrary, (dayOffset, counts, interval) => {
    const report = createReport(addLocalDays("2026-01-01", dayOffset), [["A", counts]]);
    const sumRange = ({ fromDate, toDate }) =>
      sumValues(counts.filter((_, index) => report.days[index] >= fromDate && report.days[index] <= toDate));

    const { buckets, series } = buildBranchSeries(report, interval);

    expect(series[0].counts).toEqual(buckets.map(({ range }) => sumRange(range)));
    expect(sumValues(series[0].counts)).toBe(sumValues(counts));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  [31, "day"],
  [90, "week"],
  [365, "month"],
])("%i days are grouped by %s", (dayCount, expectedInterval) => {
  expect(chooseInterval(dayCount)).toBe(expectedInterval);
});

test("a stack gradient gives each segment its share of the bar", () => {
  const segments = [
    { color: "red", count: 3 },
    { color: "blue", count: 1 },
  ];

  expect(createStackGradient(segments)).toBe("linear-gradient(to top, red 0% 75%, blue 75% 100%)");
});
