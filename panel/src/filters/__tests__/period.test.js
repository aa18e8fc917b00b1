import { describe, expect, test } from "vitest";

import { countDays, findRangeProblem, formatDateRange, resolvePeriod } from "../period.js";

describe("resolvePeriod", () => {
  test.each([
    ["today", "2027-01-11", "2027-01-11", "2027-01-11"],
    ["14d", "2027-01-10", "2026-12-28", "2027-01-10"],
    ["7d", "2026-03-30", "2026-03-24", "2026-03-30"],
    ["thisMonth", "2027-01-11", "2027-01-01", "2027-01-11"],
    ["lastMonth", "2027-01-11", "2026-12-01", "2026-12-31"],
    ["lastMonth", "2028-03-31", "2028-02-01", "2028-02-29"],
  ])("%s on %s runs from %s to %s", (period, todayDate, fromDate, toDate) => {
    expect(resolvePeriod({ period }, todayDate).range).toEqual({ fromDate, toDate });
  });

  test("a custom range takes precedence over a preset", () => {
    const range = { fromDate: "2026-10-24", toDate: "2026-10-26" };

    expect(resolvePeriod({ period: "7d", ...range }, "2027-01-11")).toMatchObject({ preset: "custom", range });
  });

  test("a range that is too long falls back to the default preset", () => {
    const range = { fromDate: "2020-01-01", toDate: "2026-01-01" };

    expect(resolvePeriod(range, "2027-01-11", { defaultPreset: "14d", maxDayCount: 366 }).preset).toBe("14d");
  });

  test("without a period or a default, the range is unbounded", () => {
    expect(resolvePeriod({}, "2027-01-11")).toEqual({ preset: null, label: "All dates", range: {} });
  });
});

test.each([
  ["", "2026-01-01", "Enter both dates."],
  ["2026-02-30", "2026-03-05", "Enter both dates."],
  ["0026-01-01", "2026-01-01", "Enter both dates."],
  ["2026-01-02", "2026-01-01", "The end date is before the start date."],
  ["2026-01-01", "2027-01-02", "Choose at most 366 days."],
  ["2026-01-01", "2027-01-01", null],
])("findRangeProblem from %j to %j is %j", (fromDate, toDate, expectedProblem) => {
  expect(findRangeProblem({ fromDate, toDate }, 366)).toBe(expectedProblem);
});

test("countDays counts both ends across a daylight-saving change", () => {
  expect(countDays({ fromDate: "2026-03-28", toDate: "2026-03-30" })).toBe(3);
});

test.each([
  ["2027-01-04", "2027-01-04", "4 Jan 2027"],
  ["2027-01-04", "2027-01-10", "4 Jan – 10 Jan 2027"],
  ["2026-12-28", "2027-01-10", "28 Dec 2026 – 10 Jan 2027"],
])("formatDateRange from %s to %s is %s", (fromDate, toDate, expectedText) => {
  expect(formatDateRange({ fromDate, toDate })).toBe(expectedText);
});
