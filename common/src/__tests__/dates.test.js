import { expect, test } from "vitest";

import { addLocalDays, formatDayHeading, formatTimestamp, getDayStartMs, getLocalDate } from "../dates.js";

test("23:30 on a daylight-saving change belongs to its local day", () => {
  expect(getLocalDate("2026-10-25T22:30:00Z", "Europe/Amsterdam")).toBe("2026-10-25");
});

test.each([
  ["2026-10-25", "Europe/Amsterdam", "2026-10-24T22:00:00.000Z"],
  ["2026-10-26", "Europe/Amsterdam", "2026-10-25T23:00:00.000Z"],
  ["2026-09-06", "America/Santiago", "2026-09-06T04:00:00.000Z"],
  ["2026-01-01", "Asia/Kathmandu", "2025-12-31T18:15:00.000Z"],
])("%s in %s starts at %s", (localDate, timeZone, expected) => {
  expect(new Date(getDayStartMs(localDate, timeZone)).toISOString()).toBe(expected);
});

test("addLocalDays crosses a year", () => {
  expect(addLocalDays("2027-01-01", -1)).toBe("2026-12-31");
});

test.each([
  ["2027-01-11", "Today"],
  ["2027-01-10", "Yesterday"],
  ["2027-01-09", "Saturday, 9 Jan 2027"],
])("the heading of %s is %j", (localDate, expected) => {
  expect(formatDayHeading(localDate, "2027-01-11")).toBe(expected);
});

test("a timestamp states its UTC offset", () => {
  expect(formatTimestamp("2026-07-01T10:00:05Z", "Europe/Amsterdam")).toBe("1 Jul 2026, 12:00:05 UTC+02:00");
});
