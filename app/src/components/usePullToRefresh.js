import { useState } from "react";

/** Returns the props of a `RefreshControl` whose spinner stays until `refreshData()` settles. */
export function usePullToRefresh(refreshData) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([refreshData()]);
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
