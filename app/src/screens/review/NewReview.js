import { formatDimensions, formatWeight } from "@cubemark/common/units";
import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Screen } from "../../components/Screen.js";
import { MissingState } from "../../components/StateView.js";
import { useDraftActions } from "../../state/drafts.js";
import { useMeasurementActions } from "../../state/measurements.js";
import { useCapturePreferences } from "../../state/preferences.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { ReviewForm } from "./ReviewForm.js";

const TITLE = "Review Measurement";
const CAPTURE_ROUTES_BY_SOURCE = { lidar: "LiveMeasure", manual: "ManualEntry" };

// A draft that was resumed from Home has no capture screen below it.
function createNextParcelAction({ routes }, { source, mode }) {
  const routeName = CAPTURE_ROUTES_BY_SOURCE[source];
  const isCaptureBelow = routes[routes.length - 2]?.name === routeName;
  return isCaptureBelow ? CommonActions.goBack() : StackActions.replace(routeName, { mode });
}

// The capture screens are dropped, so that Back from the detail leads to Home.
function createDetailAction({ routes }, { id }) {
  const detailRoute = { name: "MeasurementDetail", params: { measurementId: id } };
  return CommonActions.reset({ index: 1, routes: [routes[0], detailRoute] });
}

function DraftReview({ draft }) {
  const navigation = useNavigation();
  const units = useUnits();
  const { workspace } = useWorkspace();
  const preferences = useCapturePreferences();
  const { saveDraft, removeDraft, discardDraft } = useDraftActions("measurement");
  const { createMeasurement } = useMeasurementActions();
  const { form: savedForm, ...capturedFields } = draft;
  const [capture] = useState(() => ({
    dimDivisor: workspace.dimDivisor,
    ...capturedFields,
    branchId: preferences.branchId,
  }));

  async function saveMeasurement(values, { shouldContinue }) {
    const record = await createMeasurement({ ...capture, ...values });
    await removeDraft(draft.id);
    preferences.setMode(record.mode);
    if (record.branchId !== capture.branchId) preferences.setBranchId(record.branchId);
    showSuccessToast("Saved", `${formatDimensions(record, units)} · ${formatWeight(record.chargeableWeightKg, units)}`);
    return (shouldContinue ? createNextParcelAction : createDetailAction)(navigation.getState(), record);
  }

  return (
    <ReviewForm
      title={TITLE}
      isNew
      measurement={capture}
      savedForm={savedForm}
      onFormChange={(form) => saveDraft({ ...capture, form })}
      onSave={saveMeasurement}
      onDiscard={() => discardDraft(draft.id)}
    />
  );
}

export function NewReview({ draftId }) {
  const { getDraft } = useDraftActions("measurement");
  const [draft] = useState(() => getDraft(draftId));
  if (draft) return <DraftReview draft={draft} />;
  return (
    <Screen title={TITLE}>
      <MissingState
        icon="cube-outline"
        title="Nothing to review"
        message="This capture was already saved or discarded."
      />
    </Screen>
  );
}
