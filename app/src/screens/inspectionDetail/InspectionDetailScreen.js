import { listNumberedPhotos } from "@cubemark/common/inspections";
import { useNavigation } from "@react-navigation/native";

import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useInspection } from "../../state/inspections.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors } from "../../theme/index.js";
import { ReportUnavailableState } from "../../components/inspections/ReportUnavailableState.js";
import { DamageItemSummary } from "./DamageItemSummary.js";
import { ExportActions } from "./ExportActions.js";
import { LinkedMeasurement } from "./LinkedMeasurement.js";
import { ReportHeader } from "./ReportHeader.js";
import { ReportNotices } from "./ReportNotices.js";

const TITLE = "Inspection";

function CorrectionAction({ inspection }) {
  const navigation = useNavigation();
  const { canCreate } = useWorkspace();
  // A refused report offers its correction in its notice.
  if (!canCreate || inspection.syncState === "error") return null;
  return (
    <>
      <Button
        title="Create correction"
        icon="create-outline"
        variant="tinted"
        onPress={() => navigation.push("InspectionForm", { correctsInspectionId: inspection.id })}
      />
      <AppText variant="caption" color={colors.mutedText} align="center">
        This report is locked. A correction starts from a copy of it.
      </AppText>
    </>
  );
}

export function InspectionDetailScreen({ route }) {
  const { inspection, status, refetch } = useInspection(route.params.inspectionId);
  if (status !== "ready") {
    return (
      <Screen title={TITLE}>
        <ReportUnavailableState status={status} onRetry={refetch} />
      </Screen>
    );
  }

  const { items, notes, measurementId, measurementSummary } = inspection;
  const numberedPhotos = listNumberedPhotos(inspection);
  return (
    <Screen title={TITLE} footer={<ExportActions inspection={inspection} />}>
      <ReportHeader inspection={inspection} />
      <ReportNotices inspection={inspection} />
      <SectionHeader title="Damage found" />
      {items.map((item, index) => (
        <DamageItemSummary
          key={item.id}
          item={item}
          itemNumber={index + 1}
          numberedPhotos={numberedPhotos.filter((entry) => entry.item === item)}
        />
      ))}
      {Boolean(notes) && (
        <>
          <SectionHeader title="Inspector's notes" />
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </>
      )}
      {measurementSummary && <LinkedMeasurement measurementId={measurementId} summary={measurementSummary} />}
      <CorrectionAction inspection={inspection} />
    </Screen>
  );
}
