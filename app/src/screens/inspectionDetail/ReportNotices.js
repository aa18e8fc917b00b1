import { formatReportNumber } from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";
import { useNavigation } from "@react-navigation/native";

import { Banner } from "../../components/Banner.js";
import { SyncProblem } from "../../components/sync/SyncProblem.js";
import { useSyncQueue, useSyncStatus } from "../../state/syncStatus.js";

function UploadNotice({ inspection }) {
  const { isOffline } = useSyncStatus();
  const queue = useSyncQueue();
  const entry = queue.find(({ id }) => id === inspection.id);
  if (!entry || entry.state === "refused") return null;

  const isMeasurementQueued = queue.some(({ id, state }) => id === inspection.measurementId && state !== "refused");
  const pendingParts = [
    isMeasurementQueued && "its measurement",
    entry.pendingFileCount > 0 && formatCount(entry.pendingFileCount, "photo"),
  ].filter(Boolean);
  const attachmentText = pendingParts.length > 0 ? `, with ${pendingParts.join(" and ")}` : "";
  return (
    <Banner
      tone={isOffline ? "warning" : "primary"}
      icon={isOffline ? "cloud-offline-outline" : "cloud-upload-outline"}
      title={isOffline ? "Saved, waiting for a connection" : "Uploading"}
      message={`Still to upload: the report${attachmentText}.`}
    />
  );
}

function RelatedReportLink({ relation, inspectionId, ...bannerProps }) {
  const navigation = useNavigation();
  return (
    <Banner
      icon="git-compare-outline"
      title={`${relation} ${formatReportNumber(inspectionId)}`}
      onPress={() => navigation.push("InspectionDetail", { inspectionId })}
      {...bannerProps}
    />
  );
}

/** What is still uploading or was refused, and the reports that correct this one or that it corrects. */
export function ReportNotices({ inspection }) {
  return (
    <>
      <SyncProblem record={inspection} />
      <UploadNotice inspection={inspection} />
      {inspection.correctionIds.map((id) => (
        <RelatedReportLink key={id} relation="Corrected by" inspectionId={id} tone="warning" />
      ))}
      {inspection.correctsInspectionId && (
        <RelatedReportLink relation="Corrects" inspectionId={inspection.correctsInspectionId} tone="primary" />
      )}
    </>
  );
}
