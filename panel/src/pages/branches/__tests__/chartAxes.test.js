import { addLocalDays } from "@cubemark/common/dates";
import { expect, test } from "vitest";

import { listBucketLabels, listCountTicks } from "../chartAxes.js";

function createDailyBuckets(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({ range: { fromDate: addLocalDays("2026-12-30", index) } }));
}

test.each([
  [1, [0, 1]],
  [7, [0, 2, 4, 6, 8]],
  [177, [0, 50, 100, 150, 200]],
  [5000, [0, 1000, 2000, 3000, 4000, 5000]],
])("the count axis up to %i has the ticks %j", (maxCount, expectedTicks) => {
  expect(listCountTicks(maxCount)).toEqual(expectedTicks);
});

test("a short period labels every day, and names each month once", () => {
  expect(listBucketLabels(createDailyBuckets(4), "day")).toEqual(["30 Dec", "31", "1 Jan", "2"]);
});

test("a year of days has ten labels", () => {
  expect(listBucketLabels(createDailyBuckets(365), "day").filter(Boolean)).toHaveLength(10);
});
