import { useMutation, useQueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";

import { showToast } from "../components/toastStore.js";
import { ACCOUNT_QUERY_KEY } from "../session/account.js";

export const WorkspaceContext = createContext(null);

/** Returns `{workspace, user, units, branches, members}` of the open workspace. */
export function useWorkspace() {
  return use(WorkspaceContext);
}

/** Returns the key of a query that `useWorkspaceMutation` refreshes. */
export function getWorkspaceQueryKey(workspaceId, ...parts) {
  return ["workspace", workspaceId, ...parts];
}

/**
 * A mutation that refreshes the account and the workspace's queries before it settles. It does so after a refusal
 * too, because a conflict means that the displayed data is out of date.
 */
export function useWorkspaceMutation({ successMessage, onSuccess, ...options }) {
  const queryClient = useQueryClient();
  const { workspace } = useWorkspace();
  const refreshQueries = () =>
    Promise.all(
      [ACCOUNT_QUERY_KEY, getWorkspaceQueryKey(workspace.id)].map((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      ),
    );
  return useMutation({
    ...options,
    onSuccess: (data) => {
      showToast(successMessage);
      onSuccess?.(data);
    },
    onSettled: (data, error) => (error?.isRetryable ? undefined : refreshQueries()),
  });
}
