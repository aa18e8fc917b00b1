import { useMemo } from "react";
import { useStore } from "zustand";

import { useUserSession } from "./services.js";
import { useWorkspace } from "./workspace.js";

/** The mode and branch of the last capture in this workspace. An archived branch is never offered. */
export function useCapturePreferences() {
  const { preferences } = useUserSession();
  const { workspace, branches } = useWorkspace();
  const { mode = "box", branchId = workspace.branchId } =
    useStore(preferences.state, (state) => state[workspace.id]) ?? {};
  const isArchived = branches.some((branch) => branch.id === branchId && branch.archived);
  const setters = useMemo(() => {
    // The sync status reports a failed write.
    const savePreferences = (fields) => preferences.mergeValue(workspace.id, fields).catch(() => {});
    return {
      setMode: (nextMode) => savePreferences({ mode: nextMode }),
      setBranchId: (nextBranchId) => savePreferences({ branchId: nextBranchId }),
    };
  }, [preferences, workspace.id]);
  return { mode, branchId: isArchived ? null : branchId, ...setters };
}
