import { getLocalDate } from "@cubemark/common/dates";
import { useEffect, useState } from "react";

import { useWorkspace } from "./workspaceContext.js";

const TICK_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, updated every `TICK_INTERVAL_MS`. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}

/** Returns today's date in the workspace's time zone. */
export function useTodayDate() {
  return getLocalDate(useNow(), useWorkspace().workspace.timeZone);
}
