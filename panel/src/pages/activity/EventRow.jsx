import { listFieldChanges } from "@cubemark/common/changes";
import { formatDimensions, formatWeight } from "@cubemark/common/units";
import { memo } from "react";

import { Avatar } from "../../components/Badge.jsx";
import { DamageBadges } from "../../records/DamageBadges.jsx";
import { FieldChanges } from "../../records/FieldChanges.jsx";
import { RecordLink } from "../../records/RecordLink.jsx";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import styles from "./ActivityFeed.module.css";

const ACTION_VIEWS = {
  measurement_created: { verb: "measured", fallbackLabel: "an item", kind: "measurement", tone: "primary" },
  measurement_edited: { verb: "edited", fallbackLabel: "a measurement", kind: "measurement", tone: "violet" },
  measurement_deleted: { verb: "deleted", fallbackLabel: "a measurement", kind: "measurement", tone: "neutral" },
  inspection_submitted: { verb: "reported damage on", fallbackLabel: "a shipment", kind: "inspection", tone: "danger" },
  member_invited: { verb: "invited", fallbackLabel: "a new member", tone: "success" },
  role_changed: { verb: "changed the role of", fallbackLabel: "a member", tone: "success" },
};

function EventSentence({ event }) {
  const { verb, fallbackLabel, kind } = ACTION_VIEWS[event.action];
  const label = event.targetLabel ?? fallbackLabel;
  return (
    <p className={styles.sentence}>
      <strong>{event.userName}</strong> {verb}{" "}
      {kind ? (
        <RecordLink kind={kind} id={event.targetId}>
          {label}
        </RecordLink>
      ) : (
        <strong>{label}</strong>
      )}
    </p>
  );
}

/** What an event changed or found, as chips. */
function EventChips({ event }) {
  const { units, branches } = useWorkspace();
  if (event.after?.items) return <DamageBadges items={event.after.items} />;
  if (event.action === "measurement_created") return null;
  return <FieldChanges changes={listFieldChanges(event, { units, branches })} />;
}

/** Returns the dimensions and weight of a created or deleted measurement. A purge erases them. */
function getMeasuredValues({ action, before, after }) {
  return { measurement_created: after, measurement_deleted: before }[action];
}

export const CompactEventRow = memo(function CompactEventRow({ event, timeText, isNew }) {
  const { units } = useWorkspace();
  const values = getMeasuredValues(event);
  const facts = [event.branchName, values && formatWeight(values.chargeableWeightKg, units), timeText];
  return (
    <li className={styles.compactEvent} data-new={isNew}>
      <Avatar name={event.userName} tone={ACTION_VIEWS[event.action].tone} />
      <div>
        <EventSentence event={event} />
        <EventChips event={event} />
        <p className={styles.facts}>{facts.filter(Boolean).join(" · ")}</p>
      </div>
    </li>
  );
});

export const EventRow = memo(function EventRow({ event, timeText, isNew }) {
  const { units } = useWorkspace();
  const values = getMeasuredValues(event);
  return (
    <li className={styles.event} data-new={isNew}>
      <time dateTime={event.at}>{timeText}</time>
      <Avatar name={event.userName} tone={ACTION_VIEWS[event.action].tone} />
      <div className={styles.description}>
        <EventSentence event={event} />
        <EventChips event={event} />
        {values && (
          <p className={styles.facts}>
            {formatDimensions(values, units)} · <strong>{formatWeight(values.chargeableWeightKg, units)}</strong>
          </p>
        )}
      </div>
      <p className={styles.branch}>{event.branchName}</p>
    </li>
  );
});
