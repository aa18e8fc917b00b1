import { SEVERITY_LABELS } from "@cubemark/common/labels";
import { SEVERITY_TONES } from "@cubemark/common/tokens";

import { Badge } from "../Badge.js";

export function SeverityBadge({ severity }) {
  return <Badge label={SEVERITY_LABELS[severity]} tone={SEVERITY_TONES[severity]} />;
}
