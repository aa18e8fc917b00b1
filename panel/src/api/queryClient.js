import { QueryClient } from "@tanstack/react-query";

import { getSession, subscribeToSession } from "../session/sessionStore.js";

const MAX_RETRY_COUNT = 1;

// With networkMode "always", a request made offline fails visibly instead of pausing behind a skeleton.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => Boolean(error.isRetryable) && failureCount < MAX_RETRY_COUNT,
    },
    mutations: { networkMode: "always" },
  },
});

let cachedToken = getSession().token;

// The next person at this browser must not see the previous session's data.
subscribeToSession(() => {
  if (getSession().token === cachedToken) return;
  cachedToken = getSession().token;
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
});
