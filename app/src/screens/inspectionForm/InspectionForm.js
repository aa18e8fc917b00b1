import { formatReportNumber } from "@cubemark/common/labels";
import { createMeasurementSummary } from "@cubemark/common/measurements";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { ConfirmDialog } from "../../components/Dialog.js";
import { useIsImportingPhotos } from "../../components/photos/usePhotoImport.js";
import { Screen } from "../../components/Screen.js";
import { FormTextField } from "../../components/TextField.js";
import { useDraftActions } from "../../state/drafts.js";
import { useMeasurement } from "../../state/measurements.js";
import { useSyncStatus } from "../../state/syncStatus.js";
import { colors, spacing, tones } from "../../theme/index.js";
import { playHaptic } from "../../utils/haptics.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { DamageItemList } from "./DamageItemList.js";
import { inspectionSchema } from "./inspectionSchema.js";
import { ShipmentCard } from "./ShipmentCard.js";
import { SubmitDialog } from "./SubmitDialog.js";
import { useDraftAutosave } from "./useDraftAutosave.js";
import { useSectionScroll } from "./useSectionScroll.js";

/** The summary follows the linked measurement until submission, and outlives its deletion. */
function useMeasurementLink(control) {
  const [measurementId, savedSummary] = useWatch({ control, name: ["measurementId", "measurementSummary"] });
  const { measurement, status } = useMeasurement(measurementId);
  return {
    measurementId: status === "missing" ? null : measurementId,
    measurementSummary: measurement ? createMeasurementSummary(measurement) : savedSummary,
  };
}

function FormNotices({ correctsInspectionId }) {
  const { storageError } = useSyncStatus();
  return (
    <>
      {Boolean(storageError) && (
        <Banner
          tone="danger"
          title="This draft may not be saved"
          message="Free some storage before you close Cubemark."
        />
      )}
      {correctsInspectionId && (
        <Banner
          tone="primary"
          icon="git-compare-outline"
          title={`Corrects ${formatReportNumber(correctsInspectionId)}`}
          message="The original stays on record."
        />
      )}
    </>
  );
}

export function InspectionForm({ initialDraft, isResumed }) {
  const { id: draftId, correctsInspectionId } = initialDraft;
  const navigation = useNavigation();
  const { removeDraft, discardDraft } = useDraftActions("inspection");
  const form = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(inspectionSchema),
    shouldFocusError: false,
  });
  const isImportingPhotos = useIsImportingPhotos();
  const stopAutosave = useDraftAutosave(form, { initialDraft, isResumed, isImportingPhotos });
  const { scrollRef, contentRef, registerSection } = useSectionScroll(form.formState);
  const measurementLink = useMeasurementLink(form.control);
  const [submission, setSubmission] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestSubmit() {
    Keyboard.dismiss();
    form.handleSubmit(
      (values) => setSubmission({ ...values, ...measurementLink }),
      () => playHaptic("error"),
    )();
  }

  function openReport() {
    stopAutosave();
    setSubmission(null);
    removeDraft(draftId);
    showSuccessToast("Report submitted");
    navigation.replace("InspectionDetail", { inspectionId: draftId });
  }

  function discardAndLeave() {
    stopAutosave();
    setIsConfirmingDiscard(false);
    discardDraft(draftId);
    navigation.goBack();
  }

  const draftTitle = isResumed ? "Edit Inspection" : "New Inspection";
  return (
    <Screen
      title={correctsInspectionId ? "Correction" : draftTitle}
      scrollRef={scrollRef}
      headerRight={
        <IconButton
          icon="trash-outline"
          label="Discard draft"
          isDisabled={isImportingPhotos}
          color={tones.danger.solid}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      }
      footer={<Button title="Submit" isDisabled={isImportingPhotos} onPress={requestSubmit} />}
    >
      <View ref={contentRef} collapsable={false} style={styles.stack}>
        <FormNotices correctsInspectionId={correctsInspectionId} />
        <View ref={registerSection("shipment")} collapsable={false}>
          <ShipmentCard
            form={form}
            measurementSummary={measurementLink.measurementSummary}
            isCorrection={Boolean(correctsInspectionId)}
          />
        </View>
        <DamageItemList form={form} draftId={draftId} registerSection={registerSection} />
        <Card ref={registerSection("notes")}>
          <FormTextField
            control={form.control}
            name="notes"
            label="Overall notes"
            placeholder="Seal, packaging, who was present (optional)"
            multiline
            scrollEnabled={false}
          />
        </Card>
        <AppText variant="caption" color={colors.mutedText} align="center">
          Your draft is saved on this device as you go.
        </AppText>
      </View>
      {submission && (
        <SubmitDialog submission={submission} onSubmitted={openReport} onCancel={() => setSubmission(null)} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        icon="trash-outline"
        tone="danger"
        title="Discard this draft?"
        message="Everything you entered here, and the photos you took for it, will be deleted."
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        onConfirm={discardAndLeave}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
