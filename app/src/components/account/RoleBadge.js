import { ROLE_LABELS } from "@cubemark/common/labels";
import { ROLE_TONES } from "@cubemark/common/tokens";

import { Badge } from "../Badge.js";

export function RoleBadge({ role }) {
  return <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}
