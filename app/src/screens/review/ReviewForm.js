import { describeError } from "@cubemark/common/api/errorMessages";
import { LIMITS } from "@cubemark/common/limits";
import { DIMENSION_KEYS, getSensorDimensions, needsVerification } from "@cubemark/common/measurements";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard } from "react-native";

import { Banner } from "../../components/Banner.js";
import { BarcodeScannerModal } from "../../components/barcode/BarcodeScannerModal.js";
import { Button, ButtonRow, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DiscardGuard } from "../../components/DiscardGuard.js";
import { DimensionCard, VerifyNotice } from "../../components/measurements/DimensionCard.js";
import { DimensionInputs } from "../../components/measurements/DimensionTiles.js";
import { useLiveWeights } from "../../components/measurements/useLiveWeights.js";
import { WeightCard } from "../../components/measurements/WeightCard.js";
import { PhotoField } from "../../components/photos/PhotoField.js";
import { useIsImportingPhotos } from "../../components/photos/usePhotoImport.js";
import { Screen } from "../../components/Screen.js";
import { FormTextField } from "../../components/TextField.js";
import { DuplicateNotice } from "./DuplicateNotice.js";
import { InvalidFieldsNotice } from "./InvalidFieldsNotice.js";
import { ReviewFields, setBarcode } from "./ReviewFields.js";
import { useReviewForm } from "./useReviewForm.js";
import { useSaveAndLeave } from "./useSaveAndLeave.js";

// Correcting a new manual entry is not an edit, because nothing has been measured or saved yet.
function isEdited({ measurement, dimensions, isNew }) {
  const originalDimensions = isNew ? getSensorDimensions(measurement) : measurement;
  const hasChanged = DIMENSION_KEYS.some((key) => dimensions?.[key] !== originalDimensions?.[key]);
  return Boolean(measurement.editedAfterCapture || (dimensions && originalDimensions && hasChanged));
}

function LiveFigures({ measurement, isNew, form, schema, units }) {
  const { dimDivisor } = measurement;
  const { dimensions, weights } = useLiveWeights({ control: form.control, schema, dimDivisor });
  return (
    <>
      <DimensionCard
        measurement={measurement}
        dimensions={dimensions}
        units={units}
        isEdited={isEdited({ measurement, dimensions, isNew })}
      >
        <DimensionInputs form={form} unit={units.lengthUnit} />
      </DimensionCard>
      <WeightCard weights={weights} units={units} />
    </>
  );
}

function EvidenceCard({ control, measurementId }) {
  const { field } = useController({ control, name: "photos" });
  return (
    <Card>
      <PhotoField
        photos={field.value}
        onChange={field.onChange}
        maxCount={LIMITS.photoCount}
        recoveryKey={`measurement:${measurementId}`}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        multiline
        placeholder="Packaging, condition, remarks"
      />
    </Card>
  );
}

function SaveButtons({ isNew, status, error, onSubmit }) {
  const isImportingPhoto = useIsImportingPhotos();
  const isDisabled = isImportingPhoto || status === "saving" || status === "saved";
  return (
    <>
      {status === "failed" && (
        <Banner tone="danger" title="Not saved. Your entries are still here." message={describeError(error)} />
      )}
      <ButtonRow>
        {isNew && (
          <Button
            title="Save and next"
            variant="tinted"
            isDisabled={isDisabled}
            onPress={() => onSubmit({ shouldContinue: true })}
          />
        )}
        <Button title="Save" isDisabled={isDisabled} onPress={() => onSubmit({ shouldContinue: false })} />
      </ButtonRow>
    </>
  );
}

/**
 * The form for a new capture (`isNew`) or a saved record. `savedForm` is the last value given to `onFormChange`.
 * `onSave(values, {shouldContinue})` resolves to the navigation action that leaves the screen.
 */
export function ReviewForm({ title, isNew = false, measurement, savedForm, onFormChange, onSave, onDiscard }) {
  const { form, schema, units, hasChanges } = useReviewForm({ measurement, savedForm, onFormChange });
  const { status, error, submitForm } = useSaveAndLeave(form, onSave);
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  return (
    <Screen
      title={title}
      headerRight={<IconButton icon="barcode-outline" label="Open scanner" onPress={openScanner} />}
      footer={
        <>
          <DuplicateNotice control={form.control} measurementId={measurement.id} units={units} />
          <InvalidFieldsNotice control={form.control} />
          <SaveButtons isNew={isNew} status={status} error={error} onSubmit={submitForm} />
        </>
      }
    >
      {needsVerification(measurement) && <VerifyNotice measurement={measurement} units={units} />}
      <LiveFigures measurement={measurement} isNew={isNew} form={form} schema={schema} units={units} />
      <ReviewFields measurement={measurement} form={form} schema={schema} units={units} onScanPress={openScanner} />
      <EvidenceCard control={form.control} measurementId={measurement.id} />
      <BarcodeScannerModal
        isVisible={isScannerOpen}
        onScan={(result) => setBarcode(form, result)}
        onClose={() => setIsScannerOpen(false)}
      />
      <DiscardGuard
        isActive={(isNew || hasChanges) && status !== "saved"}
        title={isNew ? "Discard this measurement?" : "Discard your changes?"}
        message={isNew ? "It hasn't been saved." : "The measurement will stay as it was."}
        onDiscard={onDiscard}
      />
    </Screen>
  );
}
