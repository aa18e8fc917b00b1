import { useNavigation } from "@react-navigation/native";

import { useSession, useSessionActions } from "../../state/session.js";

/** Returns `openWorkspace(id)`. Selecting another workspace restarts the navigator at its Home. */
export function useOpenWorkspace() {
  const navigation = useNavigation();
  const { workspace } = useSession();
  const { selectWorkspace } = useSessionActions();
  return async (workspaceId) => (workspaceId === workspace?.id ? navigation.popToTop() : selectWorkspace(workspaceId));
}
