import { createContext, use } from "react";

export const LiveContext = createContext(null);

/** Returns `{sequence, status}`: the workspace's latest change number, and "connecting", "live" or "reconnecting". */
export function useLiveSignal() {
  return use(LiveContext);
}

/**
 * Returns the query options that keep `fetchData`'s result current: while its `sequence` is behind the workspace's,
 * the query refetches every `intervalMs`. Unlike invalidation, an interval never cancels a request in flight, so a
 * busy workspace cannot starve the query, and a failed request is repeated.
 */
export function useLiveQueryOptions(fetchData, intervalMs) {
  const { sequence } = useLiveSignal();
  return {
    queryFn: async (context) => ({ ...(await fetchData(context)), sequence }),
    refetchInterval: ({ state }) => (state.data?.sequence < sequence ? intervalMs : false),
  };
}
