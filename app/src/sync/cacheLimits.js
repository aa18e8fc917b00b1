import { isUnsent } from "./entries.js";

export const MAX_CACHED_RECORD_COUNT = 2000;
// Android limits AsyncStorage to 6 MB. The remainder covers SQLite's page overhead and other users' unsent work.
export const MAX_PARTITION_BYTE_COUNT = 3_500_000;
// Photos and snapshots of the newest synced records stay on the phone, for viewing and reports while offline.
export const MAX_RETAINED_FILE_COUNT = 200;

/** Returns `trimCache(openWorkspaceId)`, which evicts synced records and their files down to the bounds above. */
export function createCacheTrimmer({ partition, records, feeds }) {
  function listSyncedRows() {
    return records.listRows().filter((row) => !isUnsent(row.entry));
  }

  // Other workspaces yield first, and within each group the oldest records.
  function selectEvictedRows(openWorkspaceId) {
    let excessCount = records.countSyncedEntries() - MAX_CACHED_RECORD_COUNT;
    let excessByteCount = partition.getTotalByteCount() - MAX_PARTITION_BYTE_COUNT;
    if (excessCount <= 0 && excessByteCount <= 0) return [];
    const isOpen = (row) => row.entry.workspaceId === openWorkspaceId;
    const syncedRows = listSyncedRows();
    const rows = [...syncedRows.filter(isOpen), ...syncedRows.filter((row) => !isOpen(row))];
    const evictedRows = [];
    while (rows.length > 0 && (excessCount > 0 || excessByteCount > 0)) {
      const row = rows.pop();
      evictedRows.push(row);
      excessCount -= 1;
      excessByteCount -= records.getEntryByteCount(row.entry);
    }
    return evictedRows;
  }

  function updateSyncedEntries(rows, update) {
    return records.updateEntries(
      rows.map(({ id }) => [id, (entry) => (!entry || isUnsent(entry) ? entry : update(entry))]),
    );
  }

  async function evictRecords(openWorkspaceId) {
    const evictedRows = selectEvictedRows(openWorkspaceId);
    for (const { id, completeAfterMs } of feeds.listValues()) {
      const newestEvictedMs = evictedRows
        .filter(({ entry }) => entry.workspaceId === id && entry.kind === "measurement")
        .reduce((maxMs, row) => Math.max(maxMs, row.timeMs), completeAfterMs);
      await feeds.mergeValue(id, { completeAfterMs: newestEvictedMs });
    }
    await updateSyncedEntries(evictedRows, () => null);
  }

  async function evictFiles() {
    const countFiles = (row) => Object.keys(row.entry.files).length;
    const rows = listSyncedRows().filter(countFiles);
    let fileCount = 0;
    const evictedRows = rows.filter((row) => {
      fileCount += countFiles(row);
      return fileCount > MAX_RETAINED_FILE_COUNT;
    });
    await updateSyncedEntries(evictedRows, (entry) => ({ ...entry, files: {} }));
  }

  return async function trimCache(openWorkspaceId) {
    await evictRecords(openWorkspaceId);
    await evictFiles();
  };
}
