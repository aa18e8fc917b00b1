import { useMemo } from "react";
import { createStore, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useSessionManager } from "./services.js";

const SIGNED_OUT_STORE = createStore(() => ({}));

function selectVisibleWorkspaces(userSession) {
  if (!userSession) return [];
  const { account, records } = userSession;
  const hasUnsentRecords = ({ id }) => records.listUnsentEntries().some((entry) => entry.workspaceId === id);
  return account.listWorkspaces().filter((workspace) => !workspace.isRemoved || hasUnsentRecords(workspace));
}

/** `error` is set while `status` is "storageError". */
export function useSession() {
  const { status, userSession, expiredEmail, error } = useStore(useSessionManager().state);
  const account = useStore(userSession?.account.state ?? SIGNED_OUT_STORE, (state) => state[userSession?.userId]);
  const workspaces = useStore(
    userSession?.records.state ?? SIGNED_OUT_STORE,
    useShallow(() => selectVisibleWorkspaces(userSession)),
  );
  const workspace = workspaces.find(({ id }) => id === account.openWorkspaceId) ?? null;
  return { status, user: account?.user ?? null, workspaces, workspace, expiredEmail, error };
}

function createSessionActions(sessionManager) {
  const getUserSession = () => sessionManager.state.getState().userSession;
  return {
    signIn: sessionManager.signIn,
    signOut: sessionManager.signOut,
    eraseAccountData: sessionManager.eraseAccountData,
    retryLoad: sessionManager.load,
    refreshAccount: async () => getUserSession()?.engine.refreshAccount(),
    countUnsentRecords: async () => getUserSession()?.records.countUnsentEntries() ?? 0,

    /** Takes the id of a workspace that was just created or joined too, or null to close the open one. */
    async selectWorkspace(id) {
      const { account } = getUserSession();
      if (id && (account.getWorkspace(id)?.isRemoved ?? true)) await Promise.allSettled([account.refreshWorkspaces()]);
      await account.saveOpenWorkspaceId(id);
    },
  };
}

export function useSessionActions() {
  const sessionManager = useSessionManager();
  return useMemo(() => createSessionActions(sessionManager), [sessionManager]);
}
