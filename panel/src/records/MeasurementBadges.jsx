import { IoCubeOutline, IoLayersOutline, IoShapesOutline } from "react-icons/io5";

import { Badge, BadgeRow, IconTile } from "../components/Badge.jsx";

const MODE_VIEWS = {
  box: { icon: IoCubeOutline, tone: "primary" },
  irregular: { icon: IoShapesOutline, tone: "violet" },
  pallet: { icon: IoLayersOutline, tone: "warning" },
};

export function ModeTile({ mode, size }) {
  return <IconTile {...MODE_VIEWS[mode]} size={size} />;
}

export function MeasurementBadges({ measurement: { hasDamage, needsVerification, editedAfterCapture } }) {
  return (
    <BadgeRow>
      {hasDamage && <Badge tone="danger">Damage</Badge>}
      {needsVerification && <Badge tone="warning">Verify</Badge>}
      {editedAfterCapture && <Badge tone="violet">Edited</Badge>}
    </BadgeRow>
  );
}
