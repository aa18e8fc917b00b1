import { formatTimestamp } from "@cubemark/common/dates";
import {
  DAMAGE_TYPE_LABELS,
  RESPONSIBLE_PARTY_LABELS,
  SEVERITY_LABELS,
  formatReportNumber,
} from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";

function formatItemLine({ type, severity, responsibleParty, photos }, index) {
  const damage = `${DAMAGE_TYPE_LABELS[type]}, ${SEVERITY_LABELS[severity].toLowerCase()}`;
  const party = `Responsible party: ${RESPONSIBLE_PARTY_LABELS[responsibleParty]}`;
  return `${index + 1}. ${damage}. ${party}. ${formatCount(photos.length, "photo")}.`;
}

/** Builds the short notice of damage that fits in a chat message. */
export function buildReportText(inspection, workspace) {
  const { id, shipmentRef, branchName, createdByName, submittedAt, correctsInspectionId, correctionIds } = inspection;
  return [
    `Damage report ${formatReportNumber(id)}`,
    `Shipment: ${shipmentRef}`,
    correctsInspectionId && `Corrects ${formatReportNumber(correctsInspectionId)}`,
    correctionIds.length > 0 && `Corrected by ${correctionIds.map(formatReportNumber).join(", ")}`,
    ...inspection.items.map(formatItemLine),
    [createdByName, workspace.name, branchName].filter(Boolean).join(", "),
    formatTimestamp(submittedAt, workspace.timeZone),
  ]
    .filter(Boolean)
    .join("\n");
}
