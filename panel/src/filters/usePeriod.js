import { useTodayDate } from "../workspace/useNow.js";
import { resolvePeriod } from "./period.js";

/** Returns `resolvePeriod`'s result in the workspace's time zone, together with `options` and `todayDate`. */
export function usePeriod(filters, options) {
  const todayDate = useTodayDate();
  return { ...resolvePeriod(filters, todayDate, options), ...options, todayDate };
}
