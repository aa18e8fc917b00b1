import { formatLocalDate } from "@cubemark/common/dates";

const MAX_TICK_STEP_COUNT = 5;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_SHORT_LABEL_COUNT = 16;
const MAX_DATE_LABEL_COUNT = 10;

/** Returns round, whole ticks from 0 to at least `maxCount`. */
export function listCountTicks(maxCount) {
  const minStep = Math.max(1, maxCount / MAX_TICK_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) * magnitude;
  return Array.from({ length: Math.ceil(maxCount / step) + 1 }, (_, index) => index * step);
}

/** Returns the axis label of each bucket. It is "" where labels have to be thinned out to fit. */
export function listBucketLabels(buckets, interval) {
  const hasShortLabels = interval !== "week" && buckets.length <= MAX_SHORT_LABEL_COUNT;
  const step = hasShortLabels ? 1 : Math.ceil(buckets.length / MAX_DATE_LABEL_COUNT);
  return buckets.map(({ range: { fromDate } }, index) => {
    if (index % step !== 0) return "";
    if (interval === "month") return formatLocalDate(fromDate, "MMM");
    const needsMonth = !hasShortLabels || index === 0 || fromDate.endsWith("-01");
    return formatLocalDate(fromDate, needsMonth ? "d MMM" : "d");
  });
}
