import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { api } from "../../api/client.js";
import { CURSOR_QUERY_OPTIONS, fetchAllPages } from "../../api/pagination.js";
import { useLiveQueryOptions } from "../../workspace/liveContext.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";

const CATCH_UP_INTERVAL_MS = 200;

// Events never change. Refetching the loaded pages would only shift the list under its reader.
const APPEND_ONLY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/**
 * Returns `{query, events}`: the paged query of earlier events, and all known events, newest first.
 * The live signal carries no events. Whenever it is ahead, everything after the newest known event is fetched, so
 * a dropped connection leaves no gap.
 */
export function useActivityEvents(filters, pageSize) {
  const params = { workspaceId: useWorkspace().workspace.id, ...filters };
  const query = useInfiniteQuery({
    queryKey: ["activity", params, pageSize],
    queryFn: ({ pageParam, signal }) => api.listActivity({ ...params, cursor: pageParam, limit: pageSize }, signal),
    ...CURSOR_QUERY_OPTIONS,
    ...APPEND_ONLY_OPTIONS,
  });
  const earlierEvents = query.data ?? [];
  const loadedSequence = earlierEvents[0]?.sequence ?? 0;

  async function fetchNewEvents({ client, queryKey, signal }) {
    const { events: knownEvents } = client.getQueryData(queryKey);
    const afterSequence = knownEvents[0]?.sequence ?? loadedSequence;
    const newEvents = await fetchAllPages((page) => api.listActivity({ ...params, ...page, afterSequence }, signal));
    return { events: [...newEvents, ...knownEvents] };
  }

  const liveQuery = useQuery({
    queryKey: ["newActivity", params, loadedSequence],
    enabled: query.data !== undefined,
    initialData: { events: [], sequence: loadedSequence },
    ...useLiveQueryOptions(fetchNewEvents, CATCH_UP_INTERVAL_MS),
    ...APPEND_ONLY_OPTIONS,
  });

  return { query, events: [...liveQuery.data.events, ...earlierEvents] };
}
