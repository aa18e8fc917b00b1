import { expect, test } from "vitest";

import { formatAge, groupEventsByDay } from "../activityEvents.js";

const TIME_ZONE = "Europe/Amsterdam";

test("events are grouped by local day across a daylight-saving change", () => {
  const instants = ["2026-10-25T23:00:00Z", "2026-10-25T22:30:00Z", "2026-10-24T22:00:00Z", "2026-10-24T21:59:00Z"];

  const groups = groupEventsByDay(
    instants.map((at) => ({ at })),
    TIME_ZONE,
  );

  expect(groups.map(({ localDate, events }) => [localDate, events.length])).toEqual([
    ["2026-10-26", 1],
    ["2026-10-25", 2],
    ["2026-10-24", 1],
  ]);
});

test.each([
  ["2027-01-11T12:00:20Z", "just now"],
  ["2027-01-11T11:54:00Z", "6 min ago"],
  ["2027-01-11T10:01:00Z", "1 h ago"],
  ["2027-01-10T12:00:00Z", "10 Jan 2027, 13:00"],
])("at noon, the age of %s is %s", (instant, expectedText) => {
  expect(formatAge(instant, Date.parse("2027-01-11T12:00:00Z"), TIME_ZONE)).toBe(expectedText);
});
