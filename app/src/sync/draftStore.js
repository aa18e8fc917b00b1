import { createStore } from "zustand/vanilla";

import { createLock } from "./lock.js";

const WRITE_DELAY_MS = 500;
const RETRY_DELAY_MS = 5000;

function getDraftName({ workspaceId, kind, id }) {
  return `draft/${workspaceId}/${kind}/${id}`;
}

// Each form defines its own draft, so file references are found by key at any depth.
function collectPaths(value) {
  if (value === null || typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, child]) =>
    (key === "path" || key === "modelPath") && child ? [child] : collectPaths(child),
  );
}

/**
 * Holds unfinished forms. `state` maps names to `{workspaceId, kind, id, draft}`; it changes at once, and storage
 * follows within `WRITE_DELAY_MS`. A `scope` is `{workspaceId, kind}`.
 */
export function createDraftStore({ partition, releaseFiles }) {
  const storedItems = partition.takeValues("draft");
  const state = createStore(() => Object.fromEntries(storedItems.map((item) => [getDraftName(item), item])));
  const writtenItems = new Map(Object.entries(state.getState()));
  const runExclusive = createLock();
  let timer = null;

  async function writeChangedDrafts() {
    const items = state.getState();
    const changedItems = Object.entries(items).filter(([name, item]) => writtenItems.get(name) !== item);
    const removedNames = [...writtenItems.keys()].filter((name) => !items[name]);
    await partition.removeValues(removedNames);
    removedNames.forEach((name) => writtenItems.delete(name));
    await partition.writeValues(changedItems);
    changedItems.forEach(([name, item]) => writtenItems.set(name, item));
  }

  function flushDrafts() {
    clearTimeout(timer);
    timer = null;
    return runExclusive(writeChangedDrafts);
  }

  /** For callers that cannot show a failure: the partition reports it, and the write is repeated. */
  function flushDraftsInBackground() {
    return flushDrafts().catch((error) => {
      if (error.code !== "session_closed") timer ??= setTimeout(flushDraftsInBackground, RETRY_DELAY_MS);
    });
  }

  function getDraft(scope, id) {
    return state.getState()[getDraftName({ ...scope, id })]?.draft ?? null;
  }

  function removeDraft(scope, id) {
    const { [getDraftName({ ...scope, id })]: removedItem, ...remainingItems } = state.getState();
    state.setState(remainingItems, true);
    return flushDraftsInBackground();
  }

  return {
    state,
    getDraft,
    removeDraft,
    flushDrafts,
    flushDraftsInBackground,
    listReferencedPaths: () => collectPaths([...Object.values(state.getState()), ...writtenItems.values()]),

    saveDraft(scope, draft) {
      const item = { ...scope, id: draft.id, draft: { ...draft, updatedAt: new Date().toISOString() } };
      state.setState({ [getDraftName(item)]: item });
      timer ??= setTimeout(flushDraftsInBackground, WRITE_DELAY_MS);
    },

    async discardDraft(scope, id) {
      const paths = collectPaths(getDraft(scope, id));
      await removeDraft(scope, id);
      await releaseFiles(paths);
    },
  };
}
