// A period is a preset (`period`) or a custom range (`fromDate`, `toDate`) of local dates, both ends inclusive.
import { addLocalDays, formatLocalDate } from "@cubemark/common/dates";

import { createKeyPredicate } from "./filterSchema.js";

const DAY_MS = 86_400_000;
const LOCAL_DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

/** The longest range for which the server computes daily figures. */
export const MAX_REPORT_DAY_COUNT = 366;

export function getMonthStart(localDate) {
  return `${localDate.slice(0, 8)}01`;
}

function createTrailingPreset(label, dayCount) {
  return { label, getRange: (today) => ({ fromDate: addLocalDays(today, 1 - dayCount), toDate: today }) };
}

function getMonthToDate(localDate) {
  return { fromDate: getMonthStart(localDate), toDate: localDate };
}

export const PERIOD_PRESETS = {
  today: createTrailingPreset("Today", 1),
  "7d": createTrailingPreset("Last 7 days", 7),
  "14d": createTrailingPreset("Last 14 days", 14),
  "30d": createTrailingPreset("Last 30 days", 30),
  "90d": createTrailingPreset("Last 90 days", 90),
  "365d": createTrailingPreset("Last 365 days", 365),
  thisMonth: { label: "This month", getRange: getMonthToDate },
  lastMonth: { label: "Last month", getRange: (today) => getMonthToDate(addLocalDays(getMonthStart(today), -1)) },
};

function isLocalDate(value) {
  return LOCAL_DATE_PATTERN.test(value) && Boolean(new Date(value).toJSON()?.startsWith(value));
}

export const PERIOD_SCHEMA = { period: createKeyPredicate(PERIOD_PRESETS), fromDate: isLocalDate, toDate: isLocalDate };

export function countDays({ fromDate, toDate }) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS + 1;
}

/** Returns the users' words for what is wrong with a custom range, or null when it is valid. */
export function findRangeProblem({ fromDate, toDate }, maxDayCount = Infinity) {
  if (!isLocalDate(fromDate) || !isLocalDate(toDate)) return "Enter both dates.";
  if (fromDate > toDate) return "The end date is before the start date.";
  if (countDays({ fromDate, toDate }) > maxDayCount) return `Choose at most ${maxDayCount} days.`;
  return null;
}

export function formatDateRange({ fromDate, toDate }) {
  if (fromDate === toDate) return formatLocalDate(toDate);
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  return `${formatLocalDate(fromDate, isSameYear ? "d MMM" : undefined)} – ${formatLocalDate(toDate)}`;
}

function resolvePreset(preset, todayDate) {
  if (!preset) return { preset, label: "All dates", range: {} };
  return { preset, label: PERIOD_PRESETS[preset].label, range: PERIOD_PRESETS[preset].getRange(todayDate) };
}

/**
 * Returns `{preset, label, range}` for the period in `filters`. `preset` is "custom" for a custom range. Without a
 * valid period, it falls back to `defaultPreset`, or else to all dates, whose `preset` is null and `range` is empty.
 * `rangeProblem` then says why a custom range in `filters` was not used.
 */
export function resolvePeriod({ period, fromDate, toDate }, todayDate, { defaultPreset = null, maxDayCount } = {}) {
  const range = { fromDate, toDate };
  const rangeProblem = findRangeProblem(range, maxDayCount);
  if (!rangeProblem) return { preset: "custom", label: formatDateRange(range), range };
  const presetPeriod = resolvePreset(period ?? defaultPreset, todayDate);
  return fromDate || toDate ? { ...presetPeriod, rangeProblem } : presetPeriod;
}
