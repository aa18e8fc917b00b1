import { Badge } from "../Badge.js";

const BADGES_BY_SYNC_STATE = {
  local: { label: "Draft", tone: "neutral" },
  queued: { label: "Queued", tone: "neutral" },
  synced: { label: "Synced", tone: "success" },
  error: { label: "Not sent", tone: "danger" },
};

export function SyncBadge({ record }) {
  return <Badge {...BADGES_BY_SYNC_STATE[record.syncState]} />;
}
