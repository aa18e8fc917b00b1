import { formatDateTime } from "@cubemark/common/dates";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionDialog } from "../../components/ActionDialog.js";
import { AppText } from "../../components/AppText.js";
import { Button, ButtonRow, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { DimensionCard, VerifyNotice } from "../../components/measurements/DimensionCard.js";
import { DimensionValues } from "../../components/measurements/DimensionTiles.js";
import { MeasurementBadges } from "../../components/measurements/MeasurementBadges.js";
import { UnavailableMeasurement } from "../../components/measurements/UnavailableMeasurement.js";
import { useExportRunner } from "../../components/measurements/useExportRunner.js";
import { WeightCard } from "../../components/measurements/WeightCard.js";
import { PhotoGallery } from "../../components/photos/PhotoGallery.js";
import { Screen } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { SyncProblem } from "../../components/sync/SyncProblem.js";
import { useCsvExport } from "../../state/exports.js";
import { useMeasurement, useMeasurementActions } from "../../state/measurements.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { LinkedInspections } from "./LinkedInspections.js";
import { MeasurementFacts } from "./MeasurementFacts.js";
import { RecordHistory } from "./RecordHistory.js";

const TITLE = "Measurement";

function Heading({ measurement }) {
  const { timeZone } = useWorkspace().workspace;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" numberOfLines={2}>
        {getMeasurementTitle(measurement)}
      </AppText>
      <View style={styles.headingDetails}>
        <AppText variant="caption" color={colors.mutedText}>
          {formatDateTime(measurement.capturedAt, timeZone)}
        </AppText>
        <MeasurementBadges measurement={measurement} />
      </View>
    </View>
  );
}

function DeleteDialog({ measurement, onClose }) {
  const navigation = useNavigation();
  const { deleteMeasurement } = useMeasurementActions();

  async function deleteAndLeave() {
    await deleteMeasurement(measurement);
    showSuccessToast("Measurement deleted");
    navigation.goBack();
  }

  return (
    <ActionDialog
      icon="trash-outline"
      tone="danger"
      title="Delete this measurement?"
      message="It will disappear for everyone in this workspace. Its damage reports are kept."
      confirmTitle="Delete"
      action={deleteAndLeave}
      onClose={onClose}
    />
  );
}

function OperatorButtons({ measurementId, canEdit }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button
        title="Start inspection"
        variant={canEdit ? "tinted" : "filled"}
        onPress={() => navigation.push("InspectionForm", { measurementId })}
      />
      {canEdit && <Button title="Edit" onPress={() => navigation.push("Review", { measurementId })} />}
    </ButtonRow>
  );
}

function MeasurementDetail({ measurement, onDeletePress }) {
  const units = useUnits();
  const { canCreate, canChange } = useWorkspace();
  const { exportMeasurements } = useCsvExport();
  const { runExport, isExporting } = useExportRunner();
  const canEdit = canChange(measurement);
  const exportProps = {
    icon: "share-outline",
    isDisabled: isExporting,
    onPress: () => runExport(() => exportMeasurements([measurement])),
  };

  // Export is a viewer's only action, so it takes the footer.
  return (
    <Screen
      title={TITLE}
      headerRight={canCreate && <IconButton label="Export CSV" {...exportProps} />}
      footer={
        canCreate ? (
          <OperatorButtons measurementId={measurement.id} canEdit={canEdit} />
        ) : (
          <Button title="Export CSV" {...exportProps} />
        )
      }
    >
      <Heading measurement={measurement} />
      <SyncProblem record={measurement} />
      {measurement.needsVerification && <VerifyNotice measurement={measurement} units={units} />}
      <DimensionCard
        measurement={measurement}
        dimensions={measurement}
        units={units}
        isEdited={measurement.editedAfterCapture}
      >
        <DimensionValues dimensions={measurement} unit={units.lengthUnit} />
      </DimensionCard>
      <WeightCard weights={measurement} units={units} />
      {measurement.photos.length > 0 && (
        <>
          <SectionHeader title="Photos" />
          <Card>
            <PhotoGallery photos={measurement.photos} />
          </Card>
        </>
      )}
      <MeasurementFacts measurement={measurement} />
      <LinkedInspections measurement={measurement} />
      <RecordHistory measurement={measurement} />
      {canEdit && (
        <Button title="Delete measurement" icon="trash-outline" variant="plain" tone="danger" onPress={onDeletePress} />
      )}
    </Screen>
  );
}

export function MeasurementDetailScreen({ route }) {
  const { measurement, status, error, refetch } = useMeasurement(route.params.measurementId);
  // The record stays on screen from its deletion until the screen has closed.
  const [recordToDelete, setRecordToDelete] = useState(null);
  const shownRecord = measurement ?? recordToDelete;
  if (!shownRecord) return <UnavailableMeasurement title={TITLE} status={status} error={error} onRetry={refetch} />;
  return (
    <>
      <MeasurementDetail measurement={shownRecord} onDeletePress={() => setRecordToDelete(shownRecord)} />
      {recordToDelete && <DeleteDialog measurement={shownRecord} onClose={() => setRecordToDelete(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  headingDetails: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
