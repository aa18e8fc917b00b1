import { createApiClient } from "@cubemark/common/api/client";
import { openLiveConnection } from "@cubemark/common/api/liveConnection";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";

import { SYSTEM_TIME } from "../sync/clock.js";
import { createSessionManager } from "../sync/sessionManager.js";

const MAX_QUERY_RETRY_COUNT = 2;

const ServicesContext = createContext(null);

// Connectivity is what API calls show, so queries run regardless of what the system reports.
function createQueryClient() {
  const retry = (failureCount, error) => error.status >= 500 && failureCount < MAX_QUERY_RETRY_COUNT;
  return new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry }, mutations: { networkMode: "always" } },
  });
}

function createServices(deviceAdapters, baseUrl) {
  const sessionManager = createSessionManager({
    deviceAdapters,
    createApiClient: (options) => createApiClient({ ...options, baseUrl }),
    openLiveConnection: (options) => openLiveConnection({ ...options, baseUrl }),
    time: SYSTEM_TIME,
  });
  const queryClient = createQueryClient();
  sessionManager.state.subscribe((state, previousState) => {
    if (previousState.userSession && state.userSession !== previousState.userSession) queryClient.clear();
  });
  sessionManager.connection.subscribe(({ isOffline }) => {
    const hasFailedOffline = (query) => Boolean(query.state.error?.isUnreachable);
    if (!isOffline) queryClient.invalidateQueries({ predicate: hasFailedOffline }, { cancelRefetch: false });
  });
  return { deviceAdapters, sessionManager, queryClient };
}

/** Creates the data layer once, and restores the saved session. */
export function ServicesProvider({ deviceAdapters, apiUrl, children }) {
  const [services] = useState(() => createServices(deviceAdapters, apiUrl));

  useEffect(() => {
    services.sessionManager.load();
    return () => {
      services.sessionManager.close();
    };
  }, [services]);

  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

export function useDeviceAdapters() {
  return useContext(ServicesContext).deviceAdapters;
}

export function useSessionManager() {
  return useContext(ServicesContext).sessionManager;
}

export function useApi() {
  return useSessionManager().api;
}

export function useIsOffline() {
  return useStore(useSessionManager().connection, (state) => state.isOffline);
}

/** Returns the signed-in user's stores. A screen that is still closing after sign-out keeps its last session. */
export function useUserSession() {
  const userSession = useStore(useSessionManager().state, (state) => state.userSession);
  const [lastUserSession, setLastUserSession] = useState(userSession);
  if (userSession && userSession !== lastUserSession) setLastUserSession(userSession);
  return userSession ?? lastUserSession;
}
