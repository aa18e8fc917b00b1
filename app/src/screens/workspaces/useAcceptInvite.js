import { useQueryClient } from "@tanstack/react-query";

import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { showSuccessToast } from "../../utils/toasts.js";

export const RECEIVED_INVITES_KEY = ["receivedInvites"];

/** Returns `acceptInvite(invite, proof)`. `proof` is `{token}`, `{code}`, or `{}` for a verified address. */
export function useAcceptInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { refreshAccount } = useSessionActions();

  return async function acceptInvite(invite, proof) {
    await api.acceptInvite(invite.id, proof);
    await Promise.all([refreshAccount(), queryClient.invalidateQueries({ queryKey: RECEIVED_INVITES_KEY })]);
    showSuccessToast(`You joined ${invite.workspaceName}`);
  };
}
