import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isPendingDeletion, listPendingFileIds } from "../sync/entries.js";
import { useWorkspaceView } from "./records.js";
import { useIsOffline, useUserSession } from "./services.js";
import { useOpenWorkspace } from "./workspace.js";

/** The counts and `lostEdits` are those of the open workspace. `storageError` is an error for `describeError`. */
export function useSyncStatus() {
  const { engine, partition, lostEdits } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return {
    isOffline: useIsOffline(),
    isSyncing: useStore(engine.queueState, (state) => state.activeId !== null),
    ...useUnsentCounts(workspaceId),
    storageError: useStore(partition.state, (state) => state.storageError),
    lostEdits: useStore(
      lostEdits.state,
      useShallow((state) => Object.values(state).filter((lostEdit) => lostEdit.workspaceId === workspaceId)),
    ),
  };
}

/** Returns `{queuedCount, refusedCount}` for any of the user's workspaces, open or not. */
export function useUnsentCounts(workspaceId) {
  const { records } = useUserSession();
  return useStore(
    records.state,
    useShallow(() => {
      const entries = records.listUnsentEntries().filter((entry) => entry.workspaceId === workspaceId);
      const refusedCount = entries.filter((entry) => entry.error).length;
      return { queuedCount: entries.length - refusedCount, refusedCount };
    }),
  );
}

function createQueueItem({ id, entry, record }, activeId) {
  const [firstChange] = entry.changes;
  const sendingState = id === activeId ? "uploading" : "waiting";
  return {
    id,
    kind: entry.kind,
    action: isPendingDeletion(entry) ? "delete" : firstChange.action,
    record,
    state: entry.error ? "refused" : sendingState,
    error: entry.error,
    pendingFileCount: new Set(entry.changes.flatMap((change) => listPendingFileIds(entry, change))).size,
    queuedAt: new Date(firstChange.timestamp.estimatedMs).toISOString(),
  };
}

/** Lists the open workspace's unsent records in the order in which they are sent. */
export function useSyncQueue() {
  const { engine } = useUserSession();
  const { unsentRows } = useWorkspaceView();
  const activeId = useStore(engine.queueState, (state) => state.activeId);
  return useMemo(
    () =>
      [...unsentRows]
        .sort((left, right) => left.entry.changes[0].order - right.entry.changes[0].order)
        .map((row) => createQueueItem(row, activeId)),
    [unsentRows, activeId],
  );
}

/** `discardRecord` applies to refused records only. */
export function useSyncActions() {
  const { engine, actions, lostEdits } = useUserSession();
  return useMemo(
    () => ({
      syncNow: engine.syncNow,
      retryRecord: actions.retryRecord,
      discardRecord: actions.discardRecord,
      dismissLostEdit: lostEdits.removeValue,
    }),
    [engine, actions, lostEdits],
  );
}
