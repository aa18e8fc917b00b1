import { formatDayHeading, formatTime, getLocalDate } from "@cubemark/common/dates";
import { formatCount } from "@cubemark/common/numbers";
import { IoEllipse, IoPulseOutline } from "react-icons/io5";

import { Badge } from "../../components/Badge.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { StateMessage } from "../../components/StateMessage.jsx";
import { ListFooter } from "../../components/Table.jsx";
import { useLiveSignal } from "../../workspace/liveContext.js";
import { useNow } from "../../workspace/useNow.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { formatAge, groupEventsByDay } from "./activityEvents.js";
import styles from "./ActivityFeed.module.css";
import { CompactEventRow, EventRow } from "./EventRow.jsx";
import { ReadingGuard } from "./ReadingGuard.jsx";
import { useActivityEvents } from "./useActivityEvents.js";

const PAGE_SIZE = 50;
const COMPACT_EVENT_COUNT = 20;

const LIVE_STATUS_VIEWS = {
  connecting: { tone: "neutral", label: "Connecting" },
  live: { tone: "success", label: "Live" },
  reconnecting: { tone: "warning", label: "Reconnecting" },
};

export function LiveBadge() {
  const { tone, label } = LIVE_STATUS_VIEWS[useLiveSignal().status];
  return (
    <span role="status">
      <Badge tone={tone}>
        <IoEllipse size={9} aria-hidden />
        {label}
      </Badge>
    </span>
  );
}

function EventList({ events, loadedSequence, row: Row, formatEventTime }) {
  return (
    <ol>
      {events.map((event) => (
        <Row
          key={event.id}
          event={event}
          timeText={formatEventTime(event.at)}
          isNew={event.sequence > loadedSequence}
        />
      ))}
    </ol>
  );
}

function CompactEventList({ events, loadedSequence }) {
  const { timeZone } = useWorkspace().workspace;
  const nowMs = useNow();
  return (
    <EventList
      row={CompactEventRow}
      events={events.slice(0, COMPACT_EVENT_COUNT)}
      loadedSequence={loadedSequence}
      formatEventTime={(instant) => formatAge(instant, nowMs, timeZone)}
    />
  );
}

function DailyEventList({ events, loadedSequence }) {
  const { timeZone } = useWorkspace().workspace;
  const todayDate = getLocalDate(useNow(), timeZone);
  return groupEventsByDay(events, timeZone).map((group) => (
    <div key={group.localDate} className={styles.day}>
      <h2>{formatDayHeading(group.localDate, todayDate)}</h2>
      <EventList
        row={EventRow}
        events={group.events}
        loadedSequence={loadedSequence}
        formatEventTime={(instant) => formatTime(instant, timeZone)}
      />
    </div>
  ));
}

const NO_ACTIVITY_STATE = (
  <StateMessage
    icon={IoPulseOutline}
    title="No activity yet"
    message="Measurements, edits, damage reports and team changes appear here as they happen."
  />
);

/** The live feed for `filters`, which are fixed for its lifetime: give it a `key` that changes with them. */
export function ActivityFeed({ filters, isCompact = false, emptyState }) {
  const { query, events } = useActivityEvents(filters, isCompact ? COMPACT_EVENT_COUNT : PAGE_SIZE);
  const List = isCompact ? CompactEventList : DailyEventList;
  if (query.data && events.length === 0) return emptyState || NO_ACTIVITY_STATE;
  return (
    <QueryContent query={query}>
      {(earlierEvents) => (
        <>
          <ReadingGuard events={events}>
            {(shownEvents) => <List events={shownEvents} loadedSequence={earlierEvents[0]?.sequence ?? 0} />}
          </ReadingGuard>
          {!isCompact && <ListFooter query={query} summary={`Showing ${formatCount(events.length, "event")}`} />}
        </>
      )}
    </QueryContent>
  );
}
