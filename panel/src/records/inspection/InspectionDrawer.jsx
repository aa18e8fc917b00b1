import { formatTimestamp } from "@cubemark/common/dates";
import { getWorstSeverity, listSummaryFacts } from "@cubemark/common/inspections";
import {
  DAMAGE_TYPE_LABELS,
  formatReportNumber,
  NO_BRANCH_LABEL,
  RESPONSIBLE_PARTY_LABELS,
  VERIFY_WARNING,
} from "@cubemark/common/labels";
import { SEVERITY_TONES } from "@cubemark/common/tokens";
import { IoClipboardOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { IconTile } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { Notice } from "../../components/Notice.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { StateMessage } from "../../components/StateMessage.jsx";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { SeverityBadge } from "../DamageBadges.jsx";
import { Drawer, DrawerSkeleton, FactList } from "../Drawer.jsx";
import { PhotoGallery } from "../photos/PhotoGallery.jsx";
import { RecordLink } from "../RecordLink.jsx";
import { useRecord } from "../useRecord.js";
import styles from "./InspectionDrawer.module.css";
import { PrintButton } from "./PrintButton.jsx";

function CorrectionNotice({ tone, text, id }) {
  return (
    <Notice tone={tone}>
      {text}{" "}
      <RecordLink kind="inspection" id={id} className={styles.noticeLink}>
        {formatReportNumber(id)}
      </RecordLink>
    </Notice>
  );
}

function DamageItemCard({ item, number }) {
  const facts = [
    { label: "Responsible party", value: RESPONSIBLE_PARTY_LABELS[item.responsibleParty] },
    { label: "Notes", value: item.notes, isWide: true },
  ];
  return (
    <Card title={`${number}. ${DAMAGE_TYPE_LABELS[item.type]}`} aside={<SeverityBadge severity={item.severity} />}>
      <div className={styles.stack}>
        <FactList facts={facts} />
        <PhotoGallery photos={item.photos} />
      </div>
    </Card>
  );
}

function MeasurementSummaryCard({ inspection: { measurementId, measurementSummary } }) {
  const { workspace, units } = useWorkspace();
  const link = measurementId && (
    <RecordLink kind="measurement" id={measurementId}>
      Open measurement
    </RecordLink>
  );
  const description = `As it was when this report was submitted.${measurementId ? "" : " It has since been deleted."}`;
  return (
    <Card title="Linked measurement" description={description} aside={link}>
      <div className={styles.stack}>
        <FactList facts={listSummaryFacts(measurementSummary, { units, timeZone: workspace.timeZone })} />
        {measurementSummary.needsVerification && <Notice tone="warning">{VERIFY_WARNING}</Notice>}
      </div>
    </Card>
  );
}

function InspectionReport({ inspection }) {
  const { timeZone } = useWorkspace().workspace;
  const facts = [
    { label: "Shipment reference", value: inspection.shipmentRef, isWide: true },
    { label: "Inspected by", value: inspection.createdByName },
    { label: "Branch", value: inspection.branchName ?? NO_BRANCH_LABEL },
    { label: "Submitted", value: formatTimestamp(inspection.submittedAt, timeZone) },
    { label: "Received by the server", value: formatTimestamp(inspection.receivedAt, timeZone) },
    { label: "Notes", value: inspection.notes, isWide: true },
  ];
  return (
    <>
      {inspection.correctionIds.map((id) => (
        <CorrectionNotice key={id} tone="warning" text="This report was corrected by" id={id} />
      ))}
      {inspection.correctsInspectionId && (
        <CorrectionNotice text="This report corrects" id={inspection.correctsInspectionId} />
      )}
      <Card title="Overview" aside={<SeverityBadge severity={getWorstSeverity(inspection)} />}>
        <FactList facts={facts} />
      </Card>
      {inspection.items.map((item, index) => (
        <DamageItemCard key={item.id} item={item} number={index + 1} />
      ))}
      {inspection.measurementSummary && <MeasurementSummaryCard inspection={inspection} />}
    </>
  );
}

export function InspectionDrawer({ id, onClose }) {
  const { query, record: inspection, isMissing } = useRecord("inspection", api.getInspection, id);
  const headerProps = inspection && {
    leading: <IconTile icon={IoClipboardOutline} tone={SEVERITY_TONES[getWorstSeverity(inspection)]} size={44} />,
    title: inspection.shipmentRef,
    subtitle: `Damage report ${formatReportNumber(id)}`,
    actions: <PrintButton inspection={inspection} />,
  };
  return (
    <Drawer label="Damage report" onClose={onClose} {...headerProps}>
      {isMissing ? (
        <StateMessage
          tone="neutral"
          icon={IoClipboardOutline}
          title="This report isn't here"
          message="The link may be incomplete, or the report belongs to another workspace."
        />
      ) : (
        <QueryContent query={query} skeleton={<DrawerSkeleton />}>
          {() => <InspectionReport inspection={inspection} />}
        </QueryContent>
      )}
    </Drawer>
  );
}
