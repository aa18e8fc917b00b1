import { pickChangedFields } from "@cubemark/common/measurementForm";
import { CommonActions } from "@react-navigation/native";
import { useState } from "react";

import { UnavailableMeasurement } from "../../components/measurements/UnavailableMeasurement.js";
import { useDraftActions } from "../../state/drafts.js";
import { useMeasurement, useMeasurementActions } from "../../state/measurements.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { ReviewForm } from "./ReviewForm.js";

const TITLE = "Edit Measurement";

function joinIds(photos) {
  return photos.map(({ id }) => id).join();
}

function pickChanges(record, { photos, ...values }) {
  const hasPhotoChange = joinIds(photos) !== joinIds(record.photos);
  return { ...pickChangedFields(record, values), ...(hasPhotoChange && { photos }) };
}

// `record` is the version that the user opened. Only fields that differ from it are sent, so that a colleague's edit
// of another field survives.
function RecordEditor({ record, savedForm }) {
  const { saveDraft, removeDraft, discardDraft } = useDraftActions("measurement");
  const { updateMeasurement } = useMeasurementActions();

  async function saveChanges(values) {
    const changes = pickChanges(record, values);
    if (Object.keys(changes).length > 0) {
      await updateMeasurement(record, changes);
      showSuccessToast("Changes saved");
    }
    await removeDraft(record.id);
    return CommonActions.goBack();
  }

  return (
    <ReviewForm
      title={TITLE}
      measurement={record}
      savedForm={savedForm}
      onFormChange={(form) =>
        form ? saveDraft({ id: record.id, editedRecord: record, form }) : discardDraft(record.id)
      }
      onSave={saveChanges}
      onDiscard={() => discardDraft(record.id)}
    />
  );
}

export function EditReview({ measurementId }) {
  const { getDraft } = useDraftActions("measurement");
  const [draft] = useState(() => getDraft(measurementId));
  const { measurement, status, error, refetch } = useMeasurement(measurementId);
  // Once open, the form stays open even if a colleague deletes the record: a later edit restores it.
  const [openedRecord, setOpenedRecord] = useState(draft?.editedRecord);
  if (!openedRecord && measurement) setOpenedRecord(measurement);

  if (openedRecord) return <RecordEditor record={openedRecord} savedForm={draft?.form} />;
  return <UnavailableMeasurement title={TITLE} status={status} error={error} onRetry={refetch} />;
}
