import { addLocalDays, getDayStartMs } from "@cubemark/common/dates";
import { NO_BRANCH_ID, REMOVED_USER_ID } from "@cubemark/common/filterOptions";

import { getRecordTimeMs } from "./recordView.js";
import { createSearchMatcher, normalizeBarcode } from "./search.js";

const matchField = (key, nullValue) => (value) => (record) => (record[key] ?? nullValue) === value;

// Each function takes a list filter of the API, and returns the predicate that applies it on the phone.
const MATCHER_FACTORIES = {
  search: createSearchMatcher,
  mode: matchField("mode"),
  source: matchField("source"),
  branchId: matchField("branchId", NO_BRANCH_ID),
  createdBy: matchField("createdBy", REMOVED_USER_ID),
  measurementId: matchField("measurementId"),
  hasDamage: matchField("hasDamage"),
  edited: matchField("editedAfterCapture"),
  needsVerification: matchField("needsVerification"),
  barcode(barcode) {
    const code = normalizeBarcode(barcode);
    return (record) => Boolean(record.barcode) && normalizeBarcode(record.barcode) === code;
  },
  fromDate(localDate, timeZone) {
    const startMs = getDayStartMs(localDate, timeZone);
    return (record) => getRecordTimeMs(record) >= startMs;
  },
  toDate(localDate, timeZone) {
    const endMs = getDayStartMs(addLocalDays(localDate, 1), timeZone);
    return (record) => getRecordTimeMs(record) < endMs;
  },
};

/** Returns the filters that are set and that both the phone and the server can apply. */
export function pickActiveFilters(filters) {
  const isActive = ([name, value]) => name in MATCHER_FACTORIES && (value ?? "") !== "";
  return Object.fromEntries(Object.entries(filters).filter(isActive));
}

export function filterRecords(records, filters, timeZone) {
  const matchers = Object.entries(pickActiveFilters(filters)).map(([name, value]) =>
    MATCHER_FACTORIES[name](value, timeZone),
  );
  return records.filter((record) => matchers.every((isMatch) => isMatch(record)));
}
