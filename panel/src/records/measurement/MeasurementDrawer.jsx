import { formatBarcode } from "@cubemark/common/barcodes";
import { formatTimestamp } from "@cubemark/common/dates";
import {
  BARCODE_TYPE_LABELS,
  MODE_LABELS,
  NO_BRANCH_LABEL,
  QUALITY_LABELS,
  SOURCE_LABELS,
  VERIFY_WARNING,
} from "@cubemark/common/labels";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { formatUncertainty, formatVolume } from "@cubemark/common/units";
import { Suspense, useState } from "react";
import { IoCreateOutline, IoTrashOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { Notice } from "../../components/Notice.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { StateMessage } from "../../components/StateMessage.jsx";
import { loadComponent } from "../../shell/loadComponent.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import { Drawer, DrawerSkeleton, FactList } from "../Drawer.jsx";
import { MeasurementBadges, ModeTile } from "../MeasurementBadges.jsx";
import { PhotoGallery } from "../photos/PhotoGallery.jsx";
import { useRecord } from "../useRecord.js";
import { LinkedInspections } from "./LinkedInspections.jsx";
import { MeasurementFigures } from "./MeasurementFigures.jsx";
import { MeasurementHistory } from "./MeasurementHistory.jsx";
import { Snapshot } from "./Snapshot.jsx";

const EditMeasurementDialog = loadComponent(() => import("./EditMeasurementDialog.jsx"), "EditMeasurementDialog");

function listFacts(measurement, { units, workspace }) {
  const { barcode, barcodeType, uncertaintyCm } = measurement;
  const barcodeLabel = barcodeType ? `Barcode (${BARCODE_TYPE_LABELS[barcodeType] ?? barcodeType})` : "Barcode";
  return [
    { label: "Measured by", value: measurement.createdByName },
    { label: "Branch", value: measurement.branchName ?? NO_BRANCH_LABEL },
    { label: "Captured", value: formatTimestamp(measurement.capturedAt, workspace.timeZone) },
    { label: "Last changed", value: formatTimestamp(measurement.updatedAt, workspace.timeZone) },
    { label: "Reference", value: measurement.reference },
    { label: barcodeLabel, value: barcode && formatBarcode(barcode) },
    { label: "Volume", value: formatVolume(measurement.volumeCm3, units) },
    { label: "Divisor", value: `${measurement.dimDivisor} cm³/kg` },
    { label: "Tracking quality", value: QUALITY_LABELS[measurement.trackingQuality] },
    { label: "Sensor uncertainty", value: uncertaintyCm && formatUncertainty(uncertaintyCm, units) },
    { label: "Notes", value: measurement.notes, isWide: true },
    { label: "Record ID", value: measurement.id, isWide: true },
  ];
}

function MeasurementDetails({ measurement }) {
  const facts = listFacts(measurement, useWorkspace());
  return (
    <>
      {measurement.needsVerification && <Notice tone="warning">{VERIFY_WARNING}</Notice>}
      {measurement.modelFileKey && <Snapshot measurement={measurement} />}
      <MeasurementFigures measurement={measurement} />
      {measurement.hasDamage && <LinkedInspections measurementId={measurement.id} />}
      <Card title="Details" aside={<MeasurementBadges measurement={measurement} />}>
        <FactList facts={facts} />
      </Card>
      {measurement.photos.length > 0 && (
        <Card title="Photos">
          <PhotoGallery photos={measurement.photos} />
        </Card>
      )}
      <MeasurementHistory measurementId={measurement.id} />
    </>
  );
}

function DeleteMeasurementDialog({ measurement, onDelete, onClose }) {
  const mutation = useWorkspaceMutation({
    mutationFn: () => api.deleteMeasurement(measurement.id, { baseUpdatedAt: measurement.updatedAt }),
    successMessage: "Measurement deleted",
    onSuccess: onDelete,
  });
  return (
    <ConfirmDialog
      icon={IoTrashOutline}
      title="Delete this measurement?"
      message="It leaves every list, total and export, for everyone. Its damage reports are kept."
      confirmLabel="Delete measurement"
      mutation={mutation}
      onClose={onClose}
    />
  );
}

function MeasurementActions({ measurement, onDelete }) {
  const [dialogName, setDialogName] = useState(null);
  const dialogProps = { measurement, onClose: () => setDialogName(null) };
  return (
    <>
      <Button isSmall icon={IoCreateOutline} onClick={() => setDialogName("edit")}>
        Edit
      </Button>
      <Button isSmall variant="dangerOutline" icon={IoTrashOutline} onClick={() => setDialogName("delete")}>
        Delete
      </Button>
      <Suspense>{dialogName === "edit" && <EditMeasurementDialog {...dialogProps} />}</Suspense>
      {dialogName === "delete" && <DeleteMeasurementDialog onDelete={onDelete} {...dialogProps} />}
    </>
  );
}

export function MeasurementDrawer({ id, onClose }) {
  const { query, record: measurement, isMissing } = useRecord("measurement", api.getMeasurement, id);
  const headerProps = measurement && {
    leading: <ModeTile mode={measurement.mode} size={44} />,
    title: getMeasurementTitle(measurement),
    subtitle: `${MODE_LABELS[measurement.mode]} · ${SOURCE_LABELS[measurement.source]}`,
    actions: <MeasurementActions measurement={measurement} onDelete={onClose} />,
  };
  return (
    <Drawer label="Measurement" onClose={onClose} {...headerProps}>
      {isMissing ? (
        <>
          <StateMessage
            tone="neutral"
            icon={IoTrashOutline}
            title="This measurement isn't here"
            message="It was deleted, or it belongs to another workspace."
          />
          {query.error.code === "not_found" && <MeasurementHistory measurementId={id} />}
        </>
      ) : (
        <QueryContent query={query} skeleton={<DrawerSkeleton />}>
          {() => <MeasurementDetails measurement={measurement} />}
        </QueryContent>
      )}
    </Drawer>
  );
}
