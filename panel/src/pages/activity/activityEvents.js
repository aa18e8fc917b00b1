import { formatDateTime, getLocalDate } from "@cubemark/common/dates";

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export const ACTION_LABELS = {
  measurement_created: "Measurement created",
  measurement_edited: "Measurement edited",
  measurement_deleted: "Measurement deleted",
  inspection_submitted: "Inspection submitted",
  member_invited: "Member invited",
  role_changed: "Role changed",
};

/** Groups consecutive `events` by their local date, as `{localDate, events}`, without reordering them. */
export function groupEventsByDay(events, timeZone) {
  const groups = [];
  for (const event of events) {
    const localDate = getLocalDate(event.at, timeZone);
    if (groups.at(-1)?.localDate !== localDate) groups.push({ localDate, events: [] });
    groups.at(-1).events.push(event);
  }
  return groups;
}

/** Formats `instant` as its age within the last day, and as a date and time before that. */
export function formatAge(instant, nowMs, timeZone) {
  const minuteCount = Math.floor((nowMs - Date.parse(instant)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return "just now";
  if (hourCount < 1) return `${minuteCount} min ago`;
  return hourCount < HOURS_PER_DAY ? `${hourCount} h ago` : formatDateTime(instant, timeZone);
}
