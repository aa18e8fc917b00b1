import { NO_FILTERS, createQueryFilters, setRangeEnd } from "../filters.js";

const TODAY_DATE = "2027-01-03";

test.each([
  [{}, {}],
  [{ period: "today" }, { fromDate: TODAY_DATE, toDate: TODAY_DATE }],
  [{ period: "week" }, { fromDate: "2026-12-28", toDate: TODAY_DATE }],
  [{ fromDate: "2026-01-01", toDate: "2026-01-31" }, {}],
  [{ damage: "damaged" }, { hasDamage: true }],
  [{ damage: "undamaged" }, { hasDamage: false }],
])("createQueryFilters converts %j to %j", (filters, expectedFilters) => {
  expect(createQueryFilters({ ...NO_FILTERS, ...filters }, "  ", TODAY_DATE)).toEqual(expectedFilters);
});

test.each([
  ["fromDate", "2027-01-05", { fromDate: "2027-01-05", toDate: "2027-01-10" }],
  ["fromDate", "2027-02-01", { fromDate: "2027-02-01", toDate: "2027-02-01" }],
  ["toDate", "2026-12-01", { fromDate: "2026-12-01", toDate: "2026-12-01" }],
])("setRangeEnd keeps the range in order when %s becomes %s", (key, date, expectedRange) => {
  expect(setRangeEnd({ fromDate: "2027-01-01", toDate: "2027-01-10" }, key, date)).toEqual(expectedRange);
});
