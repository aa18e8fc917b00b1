// Home's totals are the records on the phone plus a remainder: today's records that the cache does not hold.
import { getDayStartMs, getLocalDate } from "@cubemark/common/dates";

import { filterRecords } from "./filters.js";

const GRAMS_PER_KG = 1000;

function summarizeDay(measurements, localDate, timeZone) {
  const matches = filterRecords(measurements, { fromDate: localDate, toDate: localDate }, timeZone);
  const grams = matches.reduce((sum, record) => sum + Math.round(record.chargeableWeightKg * GRAMS_PER_KG), 0);
  return { count: matches.length, grams };
}

/** Stores the remainder in `feeds` when the cache does not reach back to the start of today. */
export async function refreshTodayRemainder({ api, records, feeds, clock }, { id: workspaceId, timeZone }) {
  const feed = feeds.getValue(workspaceId);
  const date = getLocalDate(clock.getServerTimeMs(), timeZone);
  if (!feed) return;
  if (feed.completeAfterMs < getDayStartMs(date, timeZone)) return feeds.mergeValue(workspaceId, { remainder: null });
  const summary = await api.summarizeMeasurements({ workspaceId, fromDate: date, toDate: date });
  const serverVersions = records
    .listRows(workspaceId)
    .filter(({ entry }) => entry.kind === "measurement" && entry.base)
    .map(({ entry }) => entry.base);
  const cached = summarizeDay(serverVersions, date, timeZone);
  const grams = Math.round(summary.chargeableWeightKg * GRAMS_PER_KG) - cached.grams;
  await feeds.mergeValue(workspaceId, { remainder: { date, count: summary.count - cached.count, grams } });
}

export function getTodayTotals({ measurements, remainder, todayDate, timeZone }) {
  const local = summarizeDay(measurements, todayDate, timeZone);
  const uncached = remainder?.date === todayDate ? remainder : { count: 0, grams: 0 };
  return {
    todayCount: local.count + uncached.count,
    todayChargeableWeightKg: (local.grams + uncached.grams) / GRAMS_PER_KG,
  };
}
