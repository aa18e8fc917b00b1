import { addLocalDays, formatLocalDate } from "@cubemark/common/dates";
import { listBranchFilterOptions, listCreatorOptions } from "@cubemark/common/filterOptions";
import { MODE_LABELS } from "@cubemark/common/labels";

/** The filter sheet's values. An empty string is "any"; `fromDate` and `toDate` apply to the "custom" period. */
export const NO_FILTERS = { period: "", fromDate: "", toDate: "", mode: "", branchId: "", createdBy: "", damage: "" };

export const PERIOD_LABELS = { today: "Today", week: "Last 7 days", month: "Last 30 days", custom: "Choose dates" };
export const DAMAGE_LABELS = { damaged: "Has damage", undamaged: "No damage" };

const DAY_COUNTS_BY_PERIOD = { today: 1, week: 7, month: 30 };

export function getDateRange({ period, fromDate, toDate }, todayDate) {
  if (period === "custom") return { fromDate, toDate };
  return period ? { fromDate: addLocalDays(todayDate, 1 - DAY_COUNTS_BY_PERIOD[period]), toDate: todayDate } : {};
}

/** Sets one end of the custom period, and moves the other end if they would cross. */
export function setRangeEnd(filters, key, date) {
  const range = { ...filters, [key]: date };
  return range.fromDate <= range.toDate ? range : { ...filters, fromDate: date, toDate: date };
}

/** Clears the filters that only measurements have. */
export function restrictToInspections(filters) {
  return { ...filters, mode: "", damage: "" };
}

/** Converts the sheet's values and the search text to the list hooks' filters, leaving out what is unset. */
export function createQueryFilters(filters, searchText, todayDate) {
  const { mode, branchId, createdBy, damage } = filters;
  const queryFilters = {
    search: searchText.trim(),
    ...getDateRange(filters, todayDate),
    mode,
    branchId,
    createdBy,
    hasDamage: damage && damage === "damaged",
  };
  return Object.fromEntries(Object.entries(queryFilters).filter(([, value]) => value !== ""));
}

function describePeriod({ period, fromDate, toDate }) {
  if (period !== "custom") return PERIOD_LABELS[period];
  return fromDate === toDate ? formatLocalDate(fromDate) : `${formatLocalDate(fromDate)} – ${formatLocalDate(toDate)}`;
}

/** Returns `{key, label}` for each filter that is set. */
export function listActiveFilters(filters, { branches, members }) {
  const findLabel = (options, value) => options.find((option) => option.value === value)?.label;
  return [
    { key: "period", label: describePeriod(filters) },
    { key: "mode", label: MODE_LABELS[filters.mode] },
    { key: "branchId", label: findLabel(listBranchFilterOptions(branches), filters.branchId) ?? "Unknown branch" },
    { key: "createdBy", label: findLabel(listCreatorOptions(members), filters.createdBy) ?? "Former member" },
    { key: "damage", label: DAMAGE_LABELS[filters.damage] },
  ].filter(({ key }) => filters[key]);
}
