import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { CURSOR_QUERY_OPTIONS } from "../api/pagination.js";
import { getWorkspaceQueryKey, useWorkspace } from "../workspace/workspaceContext.js";

const PAGE_SIZE = 50;

/** Pages through `listRecords`, an API list method. The previous rows stay on screen while new `filters` load. */
export function useRecordList(name, listRecords, filters) {
  const { workspace } = useWorkspace();
  return useInfiniteQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, name, filters),
    queryFn: ({ pageParam, signal }) =>
      listRecords({ workspaceId: workspace.id, ...filters, cursor: pageParam, limit: PAGE_SIZE }, signal),
    placeholderData: keepPreviousData,
    ...CURSOR_QUERY_OPTIONS,
  });
}
