// Shapes the server's counts per branch per day for the chart and the table.
import { formatLocalDate } from "@cubemark/common/dates";
import { formatBranchName, NO_BRANCH_ID } from "@cubemark/common/filterOptions";
import { NO_BRANCH_LABEL } from "@cubemark/common/labels";
import { TONES } from "@cubemark/common/tokens";

import { formatDateRange, getMonthStart } from "../../filters/period.js";

// More hues than these cannot be told apart, so the remaining, quieter branches share one colour.
const BRANCH_COLORS = ["#2563EB", "#7C3AED", "#0E9F9A", "#F59E0B", "#DB2777", "#0EA5E9", "#65A30D", "#EA580C"];
const SHARED_COLOR = "#C3CFE3";
const MAX_DAILY_DAY_COUNT = 45;
const MAX_WEEKLY_DAY_COUNT = 210;
const MONDAY = 1;

export const INTERVAL_LABELS = { day: "Day", week: "Week", month: "Month" };

const BUCKET_START_PREDICATES = {
  day: () => true,
  week: (localDate) => new Date(localDate).getUTCDay() === MONDAY,
  month: (localDate) => localDate === getMonthStart(localDate),
};

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the finest interval whose bars are still wide enough to read. */
export function chooseInterval(dayCount) {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return "day";
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? "week" : "month";
}

/** Splits consecutive `days` into calendar days, weeks or months. The first and last bucket can be partial. */
function listBuckets(days, interval) {
  const startIndexes = days.flatMap((day, index) =>
    index === 0 || BUCKET_START_PREDICATES[interval](day) ? index : [],
  );
  return startIndexes.map((startIndex, bucketIndex) => {
    const endIndex = startIndexes[bucketIndex + 1] ?? days.length;
    const range = { fromDate: days[startIndex], toDate: days[endIndex - 1] };
    const label = interval === "day" ? formatLocalDate(range.fromDate, "EEE d MMM yyyy") : formatDateRange(range);
    return { startIndex, endIndex, range, label };
  });
}

/**
 * Returns `{buckets, series}`. Each bucket has the date `range` that it covers, and each series has the `branchId`
 * filter of its branch and one count per bucket. The busiest branch comes first, and "No branch" last.
 */
export function buildBranchSeries({ days, branches }, interval) {
  const buckets = listBuckets(days, interval);
  const series = branches
    .toSorted((first, second) => !first.branchId - !second.branchId || second.total - first.total)
    .map(({ branchId, name, archived, counts, total }, index) => ({
      branchId: branchId ?? NO_BRANCH_ID,
      name: branchId ? formatBranchName({ name, archived }) : NO_BRANCH_LABEL,
      color: branchId ? (BRANCH_COLORS[index] ?? SHARED_COLOR) : TONES.neutral.bright,
      counts: buckets.map(({ startIndex, endIndex }) => sumValues(counts.slice(startIndex, endIndex))),
      total,
    }));
  return { buckets, series };
}

/** Returns the sum over `series` for each bucket. */
export function listBucketTotals({ buckets, series }) {
  return buckets.map((_, index) => sumValues(series.map(({ counts }) => counts[index])));
}

/** Returns the `{name, color}` of each series with records. Those that share a colour share an entry. */
export function listLegendEntries(series) {
  const activeSeries = series.filter(({ total }) => total > 0);
  const sharedCount = activeSeries.filter(({ color }) => color === SHARED_COLOR).length;
  if (sharedCount <= 1) return activeSeries;
  const sharedEntry = { name: `${sharedCount} other branches`, color: SHARED_COLOR };
  return [...activeSeries.filter(({ color }) => color !== SHARED_COLOR), sharedEntry];
}

/** Returns a CSS gradient that stacks `segments`, each `{color, count}`, upwards in proportion to their counts. */
export function createStackGradient(segments) {
  const counts = segments.map(({ count }) => count);
  const total = sumValues(counts);
  const getOffset = (index) => `${(100 * sumValues(counts.slice(0, index))) / total}%`;
  const colorStops = segments.map(({ color }, index) => `${color} ${getOffset(index)} ${getOffset(index + 1)}`);
  return `linear-gradient(to top, ${colorStops.join(", ")})`;
}
