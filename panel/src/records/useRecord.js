import { ApiError } from "@cubemark/common/api/errors";
import { useQuery } from "@tanstack/react-query";

import { getWorkspaceQueryKey, useWorkspace } from "../workspace/workspaceContext.js";

const NOT_FOUND_STATUS = 404;

/**
 * Returns `{query, record, isMissing}` for `getRecord(id)`. A record of another workspace counts as missing, since
 * it would be shown with the wrong time zone and branches.
 */
export function useRecord(name, getRecord, id) {
  const { workspace } = useWorkspace();
  const query = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, name, id),
    queryFn: async () => {
      const record = await getRecord(id);
      if (record.workspaceId === workspace.id) return record;
      throw new ApiError({ status: NOT_FOUND_STATUS, message: `${name} ${id} is not in workspace ${workspace.id}` });
    },
  });
  const isMissing = query.error?.status === NOT_FOUND_STATUS;
  return { query, record: isMissing ? undefined : query.data, isMissing };
}
