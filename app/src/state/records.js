// What measurements and inspections have in common: the phone's records first, then the server's.
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { catchNotFound } from "../sync/errors.js";
import { filterRecords, pickActiveFilters } from "../sync/filters.js";
import { mergeRecords, pickNewerVersion } from "../sync/recordLists.js";
import { buildRemoteRecord } from "../sync/recordView.js";
import { useIsOffline, useUserSession } from "./services.js";
import { useDebouncedText } from "./useDebouncedText.js";
import { useOpenWorkspace } from "./workspace.js";

const PAGE_SIZE = 50;
const API_METHOD_NAMES = {
  measurement: { get: "getMeasurement", list: "listMeasurements" },
  inspection: { get: "getInspection", list: "listInspections" },
};

export function useWorkspaceView() {
  const { records } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  return useStore(records.state, () => records.getWorkspaceView(workspaceId));
}

/** Returns `filters` without unset values, as the same object until a value changes. */
export function useActiveFilters(filters) {
  return useShallow(pickActiveFilters)(filters ?? {});
}

function getRecordStatus({ record, isMissing, query }) {
  if (record) return "ready";
  if (isMissing || (query.data === null && !query.isFetching)) return "missing";
  return query.isError && !query.isFetching ? "error" : "loading";
}

export function useRecord(kind, id) {
  const { api, records } = useUserSession();
  const workspaceId = useOpenWorkspace()?.id;
  const localRecord = useStore(records.state, () => records.getWorkspaceView(workspaceId).recordsById.get(id));
  const isMissing = useStore(records.state, () => !id || records.isDeleted(id));
  const query = useQuery({
    queryKey: ["record", kind, id],
    async queryFn() {
      const serverRecord = await catchNotFound(api[API_METHOD_NAMES[kind].get](id));
      return serverRecord && buildRemoteRecord(kind, serverRecord);
    },
    enabled: !localRecord && !isMissing,
  });
  const record = isMissing ? null : pickNewerVersion(localRecord, query.data);
  return { record, status: getRecordStatus({ record, isMissing, query }), error: query.error, refetch: query.refetch };
}

function useServerPages(kind, filters, isEnabled) {
  const { api } = useUserSession();
  const workspaceId = useOpenWorkspace().id;
  return useInfiniteQuery({
    queryKey: ["records", kind, workspaceId, filters],
    async queryFn({ pageParam, signal }) {
      const parameters = { ...filters, workspaceId, cursor: pageParam, limit: PAGE_SIZE };
      const { items, nextCursor } = await api[API_METHOD_NAMES[kind].list](parameters, signal);
      return { items: items.map((item) => buildRemoteRecord(kind, item)), nextCursor };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });
}

function getListStatus({ items, isLocalOnly, query }) {
  if (items.length > 0) return "ready";
  if (query.isError && !query.error.isUnreachable) return "error";
  return isLocalOnly || query.data ? "ready" : "loading";
}

/** `filters` must come from `useActiveFilters`. Offline, the list holds what the phone has, and `isLocalOnly` is set. */
export function useRecordList(kind, filters) {
  const { records, engine } = useUserSession();
  const { timeZone, isRemoved = false } = useOpenWorkspace();
  const view = useWorkspaceView();
  const isServerAvailable = !useIsOffline() && !isRemoved;
  const isTyping = useDebouncedText(filters.search) !== filters.search;
  const query = useServerPages(kind, filters, isServerAvailable && !isTyping);
  const isLocalOnly = !isServerAvailable || (query.isError && !query.data);
  const pages = isLocalOnly ? undefined : query.data?.pages;
  const hasMore = Boolean(pages) && query.hasNextPage;

  const items = useMemo(() => {
    const localMatches = filterRecords(view[kind], filters, timeZone);
    if (!pages) return localMatches;
    const remoteRecords = pages.flatMap((page) => page.items);
    const { isDeleted } = records;
    return mergeRecords({ remoteRecords, hasMore, localMatches, localRecordsById: view.recordsById, isDeleted });
  }, [view, kind, filters, timeZone, pages, hasMore, records]);

  const isComplete = isLocalOnly || (Boolean(pages) && !hasMore);
  return {
    items,
    status: getListStatus({ items, isLocalOnly, query }),
    error: query.error,
    isLocalOnly,
    totalCount: isComplete ? items.length : null,
    hasMore,
    isLoadingMore: query.isFetchingNextPage,

    async loadMore() {
      if (hasMore) await query.fetchNextPage({ cancelRefetch: false });
    },

    // Uploads can take minutes, so the refresh does not wait for the queue.
    async refresh() {
      engine.syncNow();
      if (!isRemoved) await query.refetch();
    },
  };
}
