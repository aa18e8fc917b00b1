import { MAX_CACHED_RECORD_COUNT } from "./cacheLimits.js";
import { applyServerVersion, createEntry } from "./entries.js";
import { getRecordTimeMs } from "./recordView.js";

export const MAX_PAGE_SIZE = 200;
const INITIAL_INSPECTION_COUNT = 50;

function createUpserts(kind, serverRecords) {
  return serverRecords.map((record) => [
    record.id,
    (entry) => applyServerVersion(entry ?? createEntry({ ...record, kind }), record),
  ]);
}

function createRemovals(ids) {
  return ids.map((id) => [id, (entry) => entry && applyServerVersion(entry, null)]);
}

// The sequence also advances for changes to the workspace, its branches and its members, which a page does not list.
function hasUnlistedChanges(page, since) {
  const listedSequences = new Set([...page.measurements, ...page.inspections].map((record) => record.sequence));
  return page.sequence - since > listedSequences.size + page.deletedMeasurementIds.length;
}

/**
 * Keeps the cache of synced records current. A workspace's value in `feeds` is `{sequence, completeAfterMs}`: the
 * cache holds every measurement captured after `completeAfterMs`, as of `sequence`. It is written after the
 * records, so a crash repeats a page instead of skipping it.
 */
export function createChangeFeed({ api, records, feeds, overwriteTracker, runExclusive }) {
  /** Removes the workspace's synced records, except those in `keptIds`. Unsent changes stay. */
  async function clearCache(workspaceId, keptIds = new Set()) {
    await feeds.removeValue(workspaceId);
    const ids = records.listRows(workspaceId).map((row) => row.id);
    await records.updateEntries(createRemovals(ids.filter((id) => !keptIds.has(id))));
  }

  async function loadNewestRecords(workspaceId) {
    const { sequence } = await api.listChanges({ workspaceId });
    const [measurements, inspections] = await Promise.all([
      api.listMeasurements({ workspaceId, limit: MAX_PAGE_SIZE }),
      api.listInspections({ workspaceId, limit: INITIAL_INSPECTION_COUNT }),
    ]);
    const upserts = [
      ...createUpserts("measurement", measurements.items),
      ...createUpserts("inspection", inspections.items),
    ];
    await clearCache(workspaceId, new Set(upserts.map(([id]) => id)));
    await records.updateEntries(upserts);
    await overwriteTracker.checkTrackedEdits(workspaceId);
    const completeAfterMs = measurements.nextCursor ? Math.min(...measurements.items.map(getRecordTimeMs)) : 0;
    await feeds.mergeValue(workspaceId, { sequence, completeAfterMs });
  }

  async function applyPage(workspaceId, page) {
    for (const edit of page.overwrittenEdits) await overwriteTracker.reportOverwrittenEdit(workspaceId, edit);
    records.markDeleted(page.deletedMeasurementIds);
    await records.updateEntries([
      ...createUpserts("measurement", page.measurements),
      ...createUpserts("inspection", page.inspections),
      ...createRemovals(page.deletedMeasurementIds),
    ]);
    await feeds.mergeValue(workspaceId, { sequence: page.sequence });
  }

  async function isFarBehind(workspaceId, page) {
    if (!page.hasMore) return false;
    const { sequence } = await api.listChanges({ workspaceId });
    return sequence - page.sequence > MAX_CACHED_RECORD_COUNT;
  }

  async function pullPage(workspaceId) {
    const since = feeds.getValue(workspaceId)?.sequence;
    if (since !== undefined) {
      const page = await api.listChanges({ workspaceId, since, limit: MAX_PAGE_SIZE });
      // A lower sequence means that the server was restored from a backup.
      if (page.sequence >= since) {
        await applyPage(workspaceId, page);
        if (!(await isFarBehind(workspaceId, page))) {
          return { hasMore: page.hasMore, isDirectoryStale: hasUnlistedChanges(page, since) };
        }
      } else {
        await clearCache(workspaceId);
      }
    }
    await loadNewestRecords(workspaceId);
    return { hasMore: false, isDirectoryStale: true };
  }

  return {
    clearCache,

    /** Applies the next page of changes, or reloads the newest records when the phone is new or far behind. */
    pullPage: (workspaceId) => runExclusive(() => pullPage(workspaceId)),
  };
}
