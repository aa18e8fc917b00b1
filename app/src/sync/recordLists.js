// Combines the server's list pages with the records on the phone.
import { MAX_PAGE_SIZE } from "./changeFeed.js";
import { LocalError } from "./errors.js";
import { filterRecords } from "./filters.js";
import { compareNewestFirst, getRecordTimeMs } from "./recordView.js";

// The phone builds a CSV file in memory. The panel streams larger exports.
const MAX_EXPORT_RECORD_COUNT = 20_000;

function createSortRow(record) {
  return { id: record.id, timeMs: getRecordTimeMs(record), record };
}

/** Returns the newer of the phone's and the server's version of a record. An unsent change is always newer. */
export function pickNewerVersion(localRecord, remoteRecord) {
  if (!localRecord || !remoteRecord) return localRecord ?? remoteRecord ?? null;
  return localRecord.syncState === "synced" && localRecord.sequence < remoteRecord.sequence
    ? remoteRecord
    : localRecord;
}

/**
 * Returns the records of one list, newest first.
 *
 * @param {object} options
 * @param {object[]} options.remoteRecords The server pages fetched so far.
 * @param {boolean} options.hasMore Synced records older than those pages are then left out, so that the list has no gap.
 * @param {object[]} options.localMatches The phone's records that match the list's filters.
 * @param {Map<string, object>} options.localRecordsById All of the phone's records, matching or not.
 * @param {(id: string) => boolean} options.isDeleted
 */
export function mergeRecords({ remoteRecords, hasMore, localMatches, localRecordsById, isDeleted }) {
  const newerRemoteRecords = remoteRecords.filter(
    (record) => !isDeleted(record.id) && pickNewerVersion(localRecordsById.get(record.id), record) === record,
  );
  const newerRemoteIds = new Set(newerRemoteRecords.map((record) => record.id));
  const lastRemoteRow = hasMore ? createSortRow(remoteRecords[remoteRecords.length - 1]) : null;
  const isInRange = (row) =>
    !lastRemoteRow || row.id === lastRemoteRow.id || compareNewestFirst(row, lastRemoteRow) < 0;
  const localRows = localMatches
    .filter((record) => !newerRemoteIds.has(record.id))
    .map(createSortRow)
    .filter((row) => row.record.syncState !== "synced" || isInRange(row));
  return [...newerRemoteRecords.map(createSortRow), ...localRows].sort(compareNewestFirst).map((row) => row.record);
}

/** Returns how much the unsent changes alter the server's count of the measurements that match `filters`. */
export function countUnsentDifference({ unsentRows, recordsById }, filters, timeZone) {
  const entries = unsentRows.map((row) => row.entry).filter((entry) => entry.kind === "measurement");
  const countMatches = (records) => filterRecords(records.filter(Boolean), filters, timeZone).length;
  return countMatches(entries.map(({ id }) => recordsById.get(id))) - countMatches(entries.map(({ base }) => base));
}

/** Fetches every measurement that matches `parameters`. */
export async function fetchAllMeasurements(api, parameters) {
  const { count } = await api.summarizeMeasurements(parameters);
  if (count > MAX_EXPORT_RECORD_COUNT) {
    throw new LocalError("export_too_large", `${count} measurements match; the limit is ${MAX_EXPORT_RECORD_COUNT}`);
  }
  const measurements = [];
  let cursor;
  do {
    const page = await api.listMeasurements({ ...parameters, cursor, limit: MAX_PAGE_SIZE });
    measurements.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return measurements;
}
