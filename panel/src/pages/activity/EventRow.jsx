import { listFieldChanges } from "@cubemark/common/changes";
import { ROLE_LABELS } from "@cubemark/common/labels";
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
  measurement_deleted: { verb: "deleted", fallbackLabel: "a measurement", tone: "neutral" },
  inspection_submitted: { verb: "reported damage on", fallbackLabel: "a shipment", kind: "inspection", tone: "danger" },
  member_invited: { verb: "invited", fallbackLabel: "a new member", tone: "success" },
  role_changed: { verb: "changed the role of", fallbackLabel: "a member", tone: "success" },
};

function listEventFacts({ action, branchName, before, after }, { units, isCompact }) {
  const values = { measurement_created: after, measurement_deleted: before }[action];
  return [
    branchName,
    values && !isCompact && formatDimensions(values, units),
    values && formatWeight(values.chargeableWeightKg, units),
    action === "member_invited" && after && `As ${ROLE_LABELS[after.role].toLowerCase()}`,
  ];
}

/** `timeText` ends the line of facts in a compact row, and has a column of its own otherwise. */
export const EventRow = memo(function EventRow({ event, timeText, isCompact, isNew }) {
  const { units, branches } = useWorkspace();
  const { verb, fallbackLabel, kind, tone } = ACTION_VIEWS[event.action];
  const label = event.targetLabel ?? fallbackLabel;
  const facts = [...listEventFacts(event, { units, isCompact }), isCompact && timeText].filter(Boolean);
  return (
    <li className={styles.event} data-new={isNew}>
      {!isCompact && <time dateTime={event.at}>{timeText}</time>}
      <Avatar name={event.userName} tone={tone} />
      <div>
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
        {event.after?.items && <DamageBadges items={event.after.items} />}
        {event.before && <FieldChanges changes={listFieldChanges(event, { units, branches })} />}
        {facts.length > 0 && <p className={styles.facts}>{facts.join(" · ")}</p>}
      </div>
    </li>
  );
});
