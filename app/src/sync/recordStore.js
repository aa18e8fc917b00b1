import { createStore } from "zustand/vanilla";

import { isPendingDeletion, isUnsent } from "./entries.js";
import { createLock } from "./lock.js";
import { buildRecord, compareNewestFirst, getRecordTimeMs } from "./recordView.js";
import { indexRecord } from "./search.js";

function getEntryName({ workspaceId, id }) {
  return `record/${workspaceId}/${id}`;
}

function createRow(entry) {
  const record = buildRecord(entry);
  indexRecord(record);
  return { id: entry.id, entry, record, timeMs: getRecordTimeMs(record) };
}

function listPaths(entry) {
  return Object.values(entry?.files ?? {}).map((file) => file.path);
}

// A measurement shows its Damage badge as soon as its inspection is queued.
function getRecordWithDamage(row) {
  row.recordWithDamage ??= { ...row.record, hasDamage: true };
  return row.recordWithDamage;
}

// A full sort after each acknowledgement would block the screen while a long queue is sent.
function mergeSortedRows(leftRows, rightRows) {
  const mergedRows = [];
  let rightIndex = 0;
  for (const row of leftRows) {
    while (rightIndex < rightRows.length && compareNewestFirst(rightRows[rightIndex], row) < 0) {
      mergedRows.push(rightRows[rightIndex++]);
    }
    mergedRows.push(row);
  }
  return mergedRows.concat(rightRows.slice(rightIndex));
}

function buildWorkspaceView(rows) {
  const unsentRows = rows.filter((row) => isUnsent(row.entry));
  const damagedIds = new Set(unsentRows.map((row) => row.record.measurementId));
  const view = { measurement: [], inspection: [], recordsById: new Map(), unsentRows };
  for (const row of rows.filter(({ entry }) => !isPendingDeletion(entry))) {
    const record = damagedIds.has(row.id) ? getRecordWithDamage(row) : row.record;
    view[row.entry.kind].push(record);
    view.recordsById.set(row.id, record);
  }
  return view;
}

/**
 * Holds the entries of all of a user's workspaces. Memory changes only after storage has.
 *
 * @param {object} options
 * @param {(paths: string[]) => Promise<void>} options.releaseFiles Receives paths that an entry no longer refers to.
 */
export function createRecordStore({ partition, releaseFiles }) {
  const rows = new Map(partition.takeValues("record").map((entry) => [entry.id, createRow(entry)]));
  const unsentIds = new Set([...rows.values()].filter((row) => isUnsent(row.entry)).map((row) => row.id));
  const deletedIds = new Set();
  const workspaceViews = new Map();
  const state = createStore(() => ({ revision: 0 }));
  const runExclusive = createLock();
  const changedIds = new Set(rows.keys());
  let sortedRows = [];

  const getEntry = (id) => rows.get(id)?.entry ?? null;
  const listUnsentEntries = () => [...unsentIds].map(getEntry);

  /** Lists `{id, entry, record, timeMs}`, newest first, of one workspace or of all. */
  function listRows(workspaceId) {
    if (changedIds.size > 0) {
      const unchangedRows = sortedRows.filter((row) => !changedIds.has(row.id));
      const changedRows = [...changedIds].map((id) => rows.get(id)).filter(Boolean);
      sortedRows = mergeSortedRows(unchangedRows, changedRows.sort(compareNewestFirst));
      changedIds.clear();
    }
    return sortedRows.filter((row) => !workspaceId || row.entry.workspaceId === workspaceId);
  }

  function publishChange() {
    workspaceViews.clear();
    state.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function commitTransitions(transitions) {
    for (const { id, row } of transitions) {
      changedIds.add(id);
      if (row) rows.set(id, row);
      else rows.delete(id);
      if (row && isUnsent(row.entry)) unsentIds.add(id);
      else unsentIds.delete(id);
    }
    if (transitions.length > 0) publishChange();
  }

  async function applyUpdates(updates) {
    const transitions = updates
      .map(([id, update]) => ({ id, previous: getEntry(id), next: update(getEntry(id)) }))
      .filter(({ previous, next }) => previous !== next)
      .map((transition) => ({ ...transition, row: transition.next && createRow(transition.next) }));
    const writes = transitions.filter(({ next }) => next);
    const removals = transitions.filter(({ next }) => !next);
    await partition.writeValues(writes.map(({ next }) => [getEntryName(next), next]));
    commitTransitions(writes);
    await partition.removeValues(removals.map(({ previous }) => getEntryName(previous)));
    commitTransitions(removals);
    return transitions.flatMap(({ previous, next }) =>
      listPaths(previous).filter((path) => !listPaths(next).includes(path)),
    );
  }

  /** Applies `[id, update]` pairs, where `update` maps the current entry (or null) to the next one (or null). */
  async function updateEntries(updates) {
    const releasedPaths = await runExclusive(() => applyUpdates(updates));
    if (releasedPaths.length > 0) await releaseFiles(releasedPaths);
  }

  return {
    state,
    getEntry,
    listRows,
    listUnsentEntries,
    updateEntries,
    updateEntry: (id, update) => updateEntries([[id, update]]),
    getRecord: (id) => rows.get(id)?.record ?? null,
    getEntryByteCount: (entry) => partition.getByteCount(getEntryName(entry)),
    countSyncedEntries: () => rows.size - unsentIds.size,
    countUnsentEntries: () => unsentIds.size,
    listReferencedPaths: () => listRows().flatMap((row) => listPaths(row.entry)),

    /** Returns `{measurement, inspection, recordsById, unsentRows}`: the same object until an entry changes. */
    getWorkspaceView(workspaceId) {
      if (!workspaceViews.has(workspaceId)) {
        workspaceViews.set(workspaceId, buildWorkspaceView(workspaceId ? listRows(workspaceId) : []));
      }
      return workspaceViews.get(workspaceId);
    },

    /** Remembers deletions until the app closes, to hide those records in server pages that were fetched earlier. */
    markDeleted(ids) {
      ids.forEach((id) => deletedIds.add(id));
      if (ids.length > 0) publishChange();
    },

    isDeleted: (id) => (rows.has(id) ? isPendingDeletion(getEntry(id)) : deletedIds.has(id)),
  };
}
