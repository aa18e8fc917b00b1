import { formatNumber } from "@cubemark/common/numbers";
import { convertFromStored } from "@cubemark/common/units";

import { sumValues } from "./branchSeries.js";

const MAX_SPARKLINE_POINT_COUNT = 31;
const DAYS_PER_WEEK = 7;
const LARGE_WEIGHT_SUFFIXES = { kg: " t", lb: "k lb" };

/** Formats a total weight to fit a tile: in tonnes or thousands of pounds from 10,000 units. */
export function formatTotalWeight(weightKg, { weightUnit }) {
  const weight = convertFromStored(weightKg, weightUnit);
  if (weight < 10_000) return `${formatNumber(weight, { maximumFractionDigits: weight < 1000 ? 1 : 0 })} ${weightUnit}`;
  const maximumFractionDigits = weight < 1_000_000 ? 1 : 0;
  return `${formatNumber(weight / 1000, { maximumFractionDigits })}${LARGE_WEIGHT_SUFFIXES[weightUnit]}`;
}

/**
 * Returns `{direction, text}`, where `direction` is -1, 0 or 1. The text is a percentage, except that it is
 * `formatValue` of the difference with `isAbsolute` or when there was nothing before.
 */
export function describeChange({ value, previousValue }, { formatValue, isAbsolute = false }) {
  const direction = Math.sign(value - previousValue);
  const difference = Math.abs(value - previousValue);
  if (direction === 0) return { direction, text: "±0" };
  if (isAbsolute || previousValue === 0) return { direction, text: formatValue(difference) };
  const percentage = (100 * difference) / previousValue;
  return { direction, text: percentage < 1 ? "<1%" : `${formatNumber(percentage)}%` };
}

/** Returns the values of a sparkline. Long periods become means of seven days, which cancel the weekends. */
export function listSparklineValues(dailyValues) {
  if (dailyValues.length === 1) return [dailyValues[0], dailyValues[0]];
  if (dailyValues.length <= MAX_SPARKLINE_POINT_COUNT) return dailyValues;
  const offset = dailyValues.length % DAYS_PER_WEEK;
  return Array.from({ length: Math.floor(dailyValues.length / DAYS_PER_WEEK) }, (_, weekIndex) => {
    const startIndex = offset + weekIndex * DAYS_PER_WEEK;
    return sumValues(dailyValues.slice(startIndex, startIndex + DAYS_PER_WEEK)) / DAYS_PER_WEEK;
  });
}
