import { useFilters } from "./useFilters.js";
import { usePeriod } from "./usePeriod.js";

/** `useFilters` for a record list. It adds `period`, and `apiFilters`, in which that period is a date range. */
export function useRecordFilters(schema) {
  const filterState = useFilters(schema);
  const period = usePeriod(filterState.filters);
  const { period: preset, fromDate, toDate, ...otherFilters } = filterState.filters;
  return { ...filterState, period, apiFilters: { ...otherFilters, ...period.range } };
}
