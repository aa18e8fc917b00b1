import { getWorstSeverity } from "@cubemark/common/inspections";
import { DAMAGE_TYPE_LABELS, RESPONSIBLE_PARTY_LABELS, SEVERITY_LABELS } from "@cubemark/common/labels";
import { SEVERITY_TONES } from "@cubemark/common/tokens";

import { Badge, BadgeRow } from "../components/Badge.jsx";

// Beside damage types, a bare "Unknown" would not say what is unknown.
const PARTY_LABELS = { ...RESPONSIBLE_PARTY_LABELS, unknown: "Unknown party" };

export function listResponsibleParties(items) {
  return [...new Set(items.map(({ responsibleParty }) => PARTY_LABELS[responsibleParty]))];
}

export function SeverityBadge({ severity }) {
  return <Badge tone={SEVERITY_TONES[severity]}>{SEVERITY_LABELS[severity]}</Badge>;
}

/** The worst severity of `items`, then each of their damage types and responsible parties once. */
export function DamageBadges({ items }) {
  const labels = [...new Set(items.map(({ type }) => DAMAGE_TYPE_LABELS[type])), ...listResponsibleParties(items)];
  return (
    <BadgeRow>
      <SeverityBadge severity={getWorstSeverity({ items })} />
      {labels.map((label) => (
        <Badge key={label}>{label}</Badge>
      ))}
    </BadgeRow>
  );
}
