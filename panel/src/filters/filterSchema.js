// A filter schema maps each query parameter of a page to a predicate. Values that fail it are ignored, so that a
// mistyped link opens the page instead of an error.
import { NO_BRANCH_ID, REMOVED_USER_ID } from "@cubemark/common/filterOptions";
import { LIMITS } from "@cubemark/common/limits";

/** Search must take a whole barcode. */
export const MAX_SEARCH_LENGTH = LIMITS.barcodeLength;

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const isSearchText = (value) => value.trim() !== "" && value.length <= MAX_SEARCH_LENGTH;
export const isFlag = (value) => value === "true";
export const isBranchId = (value) => value === NO_BRANCH_ID || ID_PATTERN.test(value);
export const isUserId = (value) => value === REMOVED_USER_ID || ID_PATTERN.test(value);

export function createKeyPredicate(labels) {
  return (value) => Object.hasOwn(labels, value);
}

/** Returns the valid filters of `searchParams` as an object of strings. */
export function parseFilters(searchParams, schema) {
  return Object.fromEntries(
    [...searchParams].filter(([name, value]) => Object.hasOwn(schema, name) && schema[name](value)),
  );
}

/** Returns a copy of `searchParams` with `changes` applied. An empty value removes its parameter. */
export function applyFilterChanges(searchParams, changes) {
  const entries = Object.entries({ ...Object.fromEntries(searchParams), ...changes });
  return new URLSearchParams(entries.filter(([, value]) => value));
}
