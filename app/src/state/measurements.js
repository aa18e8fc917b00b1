import { getLocalDate } from "@cubemark/common/dates";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";

import { filterRecords } from "../sync/filters.js";
import { countUnsentDifference } from "../sync/recordLists.js";
import { buildRemoteRecord } from "../sync/recordView.js";
import { getTodayTotals } from "../sync/todayTotals.js";
import { useActiveFilters, useRecord, useRecordList, useWorkspaceView } from "./records.js";
import { useIsOffline, useSessionManager, useUserSession } from "./services.js";
import { useDebouncedText } from "./useDebouncedText.js";
import { useOpenWorkspace } from "./workspace.js";

const RECENT_MEASUREMENT_COUNT = 5;
const DATE_CHECK_INTERVAL_MS = 30_000;

export function useMeasurementActions() {
  const { actions } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return useMemo(
    () => ({
      createMeasurement: (fields) => actions.createMeasurement(workspaceId, fields),
      updateMeasurement: actions.updateMeasurement,
      deleteMeasurement: actions.deleteMeasurement,
    }),
    [actions, workspaceId],
  );
}

export function useMeasurement(id) {
  const { record, ...result } = useRecord("measurement", id);
  return { measurement: record, ...result };
}

/** Returns today's date in the workspace's time zone by the server's clock, and renders again after midnight. */
export function useTodayDate() {
  const { clock } = useSessionManager();
  const { timeZone } = useOpenWorkspace();
  const [nowMs, setNowMs] = useState(clock.getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getServerTimeMs()), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return useMemo(() => getLocalDate(nowMs, timeZone), [nowMs, timeZone]);
}

function useFeed() {
  const { feeds } = useUserSession();
  const workspaceId = useOpenWorkspace().id;
  return useStore(feeds.state, (state) => state[workspaceId]);
}

export function useHomeSummary() {
  const { engine } = useUserSession();
  const { timeZone, isRemoved } = useOpenWorkspace();
  const measurements = useWorkspaceView().measurement;
  const feed = useFeed();
  const hasPullFailed = useStore(engine.state, (state) => state.hasPullFailed);
  const todayDate = useTodayDate();
  const remainder = feed?.remainder;
  const summary = useMemo(
    () => ({
      ...getTodayTotals({ measurements, remainder, todayDate, timeZone }),
      recentMeasurements: measurements.slice(0, RECENT_MEASUREMENT_COUNT),
    }),
    [measurements, remainder, todayDate, timeZone],
  );
  const isOffline = useIsOffline();
  const isUnknown = !feed && !isRemoved && measurements.length === 0;
  const hasFailed = isUnknown && (isOffline || hasPullFailed);
  return { ...summary, hasFailed, isLoading: isUnknown && !hasFailed };
}

/** `totalCount` is null while it is unknown. */
export function useMeasurementList(filters) {
  const { api } = useUserSession();
  const { id: workspaceId, timeZone } = useOpenWorkspace();
  const activeFilters = useActiveFilters(filters);
  const list = useRecordList("measurement", activeFilters);
  const view = useWorkspaceView();
  const { data: summary } = useQuery({
    queryKey: ["measurementSummary", workspaceId, activeFilters, useFeed()?.sequence],
    queryFn: ({ signal }) => api.summarizeMeasurements({ ...activeFilters, workspaceId }, signal),
    placeholderData: (previousSummary, previousQuery) =>
      previousQuery?.queryKey[2] === activeFilters ? previousSummary : undefined,
    enabled: list.hasMore,
  });
  if (!list.hasMore || !summary) return list;
  return { ...list, totalCount: summary.count + countUnsentDifference(view, activeFilters, timeZone) };
}

/** Returns another measurement that carries `barcode` in any of its equivalent forms, or null. */
export function useBarcodeMatch(barcode, excludedId) {
  const { api, records } = useUserSession();
  const workspaceId = useOpenWorkspace().id;
  const view = useWorkspaceView();
  const currentCode = barcode?.trim() ?? "";
  const code = useDebouncedText(currentCode);
  const localMatch = useMemo(
    () => code && filterRecords(view.measurement, { barcode: code }).find(({ id }) => id !== excludedId),
    [view, code, excludedId],
  );
  const isOffline = useIsOffline();
  const { data: remoteRecords } = useQuery({
    queryKey: ["barcodeMatches", workspaceId, code],
    async queryFn({ signal }) {
      const { items } = await api.listMeasurements({ workspaceId, barcode: code, limit: 2 }, signal);
      return items.map((item) => buildRemoteRecord("measurement", item));
    },
    enabled: Boolean(code) && !localMatch && !isOffline,
  });
  if (!code || code !== currentCode) return null;
  const isOnlyOnServer = ({ id }) => id !== excludedId && !view.recordsById.has(id) && !records.isDeleted(id);
  return localMatch ?? remoteRecords?.find(isOnlyOnServer) ?? null;
}
