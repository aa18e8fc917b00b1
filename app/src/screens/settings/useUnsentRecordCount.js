import { useQuery } from "@tanstack/react-query";

import { useSessionActions } from "../../state/session.js";

/** Returns the number of unsent records in all of the user's workspaces, or undefined until they are counted. */
export function useUnsentRecordCount() {
  const { countUnsentRecords } = useSessionActions();
  return useQuery({ queryKey: ["unsentRecordCount"], queryFn: countUnsentRecords, gcTime: 0 }).data;
}
