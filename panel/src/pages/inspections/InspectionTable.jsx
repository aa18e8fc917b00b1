import { formatDamageTypes, getWorstSeverity, listNumberedPhotos } from "@cubemark/common/inspections";
import { formatReportNumber } from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";

import { CellText, LinkRow, Table } from "../../components/Table.jsx";
import { listResponsibleParties, SeverityBadge } from "../../records/DamageBadges.jsx";
import { PhotoThumbnail } from "../../records/photos/PhotoImage.jsx";
import { AuthorText, TimeText } from "../../records/recordCells.jsx";
import { RecordLink } from "../../records/RecordLink.jsx";

function describeReport({ id, correctsInspectionId, correctionIds }) {
  const parts = [formatReportNumber(id), correctsInspectionId && "Correction", correctionIds.length > 0 && "Corrected"];
  return parts.filter(Boolean).join(" · ");
}

function InspectionRow({ inspection }) {
  const photos = listNumberedPhotos(inspection);
  return (
    <LinkRow>
      <th scope="row">
        <CellText leading={<PhotoThumbnail photo={photos[0].photo} size={44} />} detail={describeReport(inspection)}>
          <RecordLink kind="inspection" id={inspection.id}>
            {inspection.shipmentRef}
          </RecordLink>
        </CellText>
      </th>
      <td>
        <SeverityBadge severity={getWorstSeverity(inspection)} />
      </td>
      <td>
        <CellText detail={`${formatCount(inspection.items.length, "item")} · ${formatCount(photos.length, "photo")}`}>
          {formatDamageTypes(inspection)}
        </CellText>
      </td>
      <td data-from="medium">
        <CellText>{listResponsibleParties(inspection.items).join(", ")}</CellText>
      </td>
      <td data-from="medium">
        <AuthorText record={inspection} />
      </td>
      <td>
        <TimeText instant={inspection.submittedAt} />
      </td>
    </LinkRow>
  );
}

export function InspectionTable({ inspections, isStale }) {
  return (
    <Table label="Inspections" isStale={isStale}>
      <thead>
        <tr>
          <th scope="col">Shipment</th>
          <th scope="col" style={{ width: "max(104px, 11cqw)" }}>
            Severity
          </th>
          <th scope="col" style={{ width: "max(144px, 18cqw)" }}>
            Damage
          </th>
          <th scope="col" data-from="medium" style={{ width: "16cqw" }}>
            Responsible
          </th>
          <th scope="col" data-from="medium" style={{ width: "15cqw" }}>
            Branch
          </th>
          <th scope="col" style={{ width: 126 }}>
            Submitted
          </th>
        </tr>
      </thead>
      <tbody>
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
      </tbody>
    </Table>
  );
}
