import { useMemo } from "react";

import { filterRecords } from "../sync/filters.js";
import { useDrafts } from "./drafts.js";
import { useActiveFilters, useRecord, useRecordList, useWorkspaceView } from "./records.js";
import { useUserSession } from "./services.js";
import { useOpenWorkspace } from "./workspace.js";

export function useInspectionActions() {
  const { actions } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return useMemo(
    () => ({ submitInspection: (draft) => actions.submitInspection(workspaceId, draft) }),
    [actions, workspaceId],
  );
}

/** `inspection.correctionIds` includes the corrections that are still in the queue. */
export function useInspection(id) {
  const { record, ...result } = useRecord("inspection", id);
  const localInspections = useWorkspaceView().inspection;
  const inspection = useMemo(() => {
    if (!record) return null;
    const unlistedIds = localInspections
      .filter((other) => other.correctsInspectionId === record.id && !record.correctionIds.includes(other.id))
      .map((other) => other.id);
    return unlistedIds.length > 0 ? { ...record, correctionIds: [...record.correctionIds, ...unlistedIds] } : record;
  }, [record, localInspections]);
  return { inspection, ...result };
}

/** `totalCount` is null until the last page is loaded. */
export function useInspectionList(filters) {
  return useRecordList("inspection", useActiveFilters(filters));
}

/** Lists the drafts that match the search and branch of `filters`. A draft has no submission date or inspector yet. */
export function useInspectionDrafts({ search, branchId, ...submissionFilters }) {
  const drafts = useDrafts("inspection");
  return Object.values(submissionFilters).some(Boolean) ? [] : filterRecords(drafts, { search, branchId });
}
