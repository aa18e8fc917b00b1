import { useSearchParams } from "react-router";

import { applyFilterChanges, parseFilters } from "./filterSchema.js";

/** Reads and writes the query parameters of `schema`. Each change is a history entry unless `replace` is set. */
export function useFilters(schema) {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = parseFilters(searchParams, schema);
  const setFilters = (changes, options) => setSearchParams(applyFilterChanges(searchParams, changes), options);
  return {
    filters,
    setFilters,
    hasFilters: Object.keys(filters).length > 0,
    clearFilters: () => setFilters(Object.fromEntries(Object.keys(schema).map((name) => [name, null]))),
  };
}
