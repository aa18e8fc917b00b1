import { resolveUnits } from "@cubemark/common/units";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { api } from "../api/client.js";
import { QueryContent } from "../components/QueryContent.jsx";
import { PageSkeleton } from "../components/Skeleton.jsx";
import { useAccount } from "../session/account.js";
import { LiveProvider } from "./LiveProvider.jsx";
import { saveLastWorkspaceId } from "./startWorkspace.js";
import { getWorkspaceQueryKey, WorkspaceContext } from "./workspaceContext.js";

async function fetchDirectory(workspaceId) {
  const [branchPage, memberPage] = await Promise.all([api.listBranches(workspaceId), api.listMembers(workspaceId)]);
  return { branches: branchPage.items, members: memberPage.items };
}

export function WorkspaceProvider({ workspace, children }) {
  const { user } = useAccount();
  const directoryQuery = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "directory"),
    queryFn: () => fetchDirectory(workspace.id),
  });

  useEffect(() => saveLastWorkspaceId(workspace.id), [workspace.id]);

  return (
    <LiveProvider workspaceId={workspace.id}>
      <QueryContent query={directoryQuery} skeleton={<PageSkeleton />}>
        {(directory) => (
          <WorkspaceContext value={{ workspace, user, units: resolveUnits(user, workspace), ...directory }}>
            {children}
          </WorkspaceContext>
        )}
      </QueryContent>
    </LiveProvider>
  );
}
