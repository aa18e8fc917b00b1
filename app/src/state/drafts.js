import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserSession } from "./services.js";
import { useOpenWorkspace } from "./workspace.js";

function selectDrafts(items, workspaceId, kind) {
  return Object.values(items)
    .filter((item) => item.workspaceId === workspaceId && item.kind === kind)
    .map((item) => item.draft)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}

/** Lists the open workspace's drafts of `kind`, most recently changed first. */
export function useDrafts(kind) {
  const { drafts } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return useStore(
    drafts.state,
    useShallow((items) => selectDrafts(items, workspaceId, kind)),
  );
}

/** `getDraft` and `saveDraft` are synchronous. Of the others, only `flushDrafts` rejects when storage fails. */
export function useDraftActions(kind) {
  const { drafts } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return useMemo(() => {
    const scope = { workspaceId, kind };
    return {
      getDraft: (id) => drafts.getDraft(scope, id),
      saveDraft: (draft) => drafts.saveDraft(scope, draft),
      flushDrafts: drafts.flushDrafts,
      removeDraft: (id) => drafts.removeDraft(scope, id),
      discardDraft: (id) => drafts.discardDraft(scope, id),
    };
  }, [drafts, workspaceId, kind]);
}
