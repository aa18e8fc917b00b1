import { useMutation, useQueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useNavigate } from "react-router";

import { api } from "../api/client.js";
import { endSession } from "./sessionStore.js";

export const ACCOUNT_QUERY_KEY = ["account"];

export const AccountContext = createContext(null);

export async function fetchAccount() {
  const [user, workspacePage] = await Promise.all([api.getAccount(), api.listWorkspaces()]);
  return { user, workspaces: workspacePage.items };
}

/** Returns `{user, workspaces}` of the signed-in user. */
export function useAccount() {
  return use(AccountContext);
}

/** Returns a function that refetches the user and their workspaces. */
export function useRefreshAccount() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}

/** Returns a function that revokes the session, and forgets its token even when the server is unreachable. */
export function useSignOut() {
  const navigate = useNavigate();
  const { mutate } = useMutation({
    mutationFn: api.logOut,
    onSettled: () => {
      endSession();
      navigate("/");
    },
  });
  return () => mutate();
}
