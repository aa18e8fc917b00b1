import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatInTimeZone, fromZonedTime } from "date-fns-tz";

// An "instant" is an ISO timestamp, epoch milliseconds or a Date. A "local date" is YYYY-MM-DD in a workspace's zone.
const LOCAL_DATE_PATTERN = "yyyy-MM-dd";

export function getDeviceTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getLocalDate(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_PATTERN);
}

export function addLocalDays(localDate, dayCount) {
  return format(addDays(parseISO(localDate), dayCount), LOCAL_DATE_PATTERN);
}

/** Returns the first instant of `localDate` in `timeZone`, in epoch milliseconds. */
export function getDayStartMs(localDate, timeZone) {
  const midnightMs = fromZonedTime(`${localDate}T00:00:00`, timeZone).getTime();
  // Where daylight saving skips midnight, the day starts at 01:00.
  const isMidnightSkipped = getLocalDate(midnightMs, timeZone) !== localDate;
  return isMidnightSkipped ? fromZonedTime(`${localDate}T01:00:00`, timeZone).getTime() : midnightMs;
}

export function formatLocalDate(localDate, pattern = "d MMM yyyy") {
  return format(parseISO(localDate), pattern);
}

/** Formats the heading of a day group: "Today", "Yesterday" or the full date. */
export function formatDayHeading(localDate, todayDate) {
  if (localDate === todayDate) return "Today";
  if (localDate === addLocalDays(todayDate, -1)) return "Yesterday";
  return formatLocalDate(localDate, "EEEE, d MMM yyyy");
}

export function formatTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "HH:mm");
}

export function formatDateTime(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "d MMM yyyy, HH:mm");
}

/** Formats an instant for evidence, to the second and with its UTC offset. */
export function formatTimestamp(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "d MMM yyyy, HH:mm:ss 'UTC'xxx");
}

/** Formats the time of an instant of today, and the date of an earlier one. */
export function formatTimeOrDate(instant, timeZone) {
  const isToday = getLocalDate(instant, timeZone) === getLocalDate(Date.now(), timeZone);
  return formatInTimeZone(instant, timeZone, isToday ? "HH:mm" : "d MMM");
}

/** Formats an instant as ISO 8601 with the zone's offset, to the second. */
export function formatIsoTimestamp(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm:ssxxx");
}
