import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { StateMessage } from "../components/StateMessage.jsx";
import { useLiveSignal } from "../workspace/liveContext.js";
import { getWorkspaceQueryKey, useWorkspace } from "../workspace/workspaceContext.js";

/** The state of a list before its first record. It refetches on each change, so that the record appears by itself. */
export function NoRecordsState(props) {
  const queryClient = useQueryClient();
  const { workspace } = useWorkspace();
  const { sequence } = useLiveSignal();

  useEffect(() => {
    if (sequence > 0) queryClient.invalidateQueries({ queryKey: getWorkspaceQueryKey(workspace.id) });
  }, [queryClient, workspace.id, sequence]);

  return <StateMessage {...props} />;
}
