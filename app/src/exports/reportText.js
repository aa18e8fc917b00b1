import { formatTimestamp } from "@cubemark/common/dates";
import {
  DAMAGE_TYPE_LABELS,
  RESPONSIBLE_PARTY_LABELS,
  SEVERITY_LABELS,
  formatReportNumber,
} from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";

function formatItemLines({ type, severity, responsibleParty, photos }, index) {
  const damage = `${DAMAGE_TYPE_LABELS[type]}, ${SEVERITY_LABELS[severity].toLowerCase()}`;
  return [
    `${index + 1}. ${damage} (${formatCount(photos.length, "photo")})`,
    `Responsible party: ${RESPONSIBLE_PARTY_LABELS[responsibleParty]}`,
  ];
}

/** Builds the short notice of damage that fits in a chat message. */
export function buildReportText(inspection, workspace) {
  const { id, shipmentRef, branchName, createdByName, submittedAt, correctsInspectionId, correctionIds } = inspection;
  const paragraphs = [
    [
      `Damage report ${formatReportNumber(id)}`,
      `Shipment: ${shipmentRef}`,
      correctsInspectionId && `Corrects ${formatReportNumber(correctsInspectionId)}`,
      correctionIds.length > 0 && `Corrected by ${correctionIds.map(formatReportNumber).join(", ")}`,
    ],
    inspection.items.flatMap(formatItemLines),
    [
      [createdByName, workspace.name, branchName].filter(Boolean).join(", "),
      formatTimestamp(submittedAt, workspace.timeZone),
    ],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join("\n")).join("\n\n");
}
