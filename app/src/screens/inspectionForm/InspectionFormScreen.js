import { useEffect, useState } from "react";

import { ReportUnavailableState } from "../../components/inspections/ReportUnavailableState.js";
import { Screen } from "../../components/Screen.js";
import { EmptyState, LoadingState } from "../../components/StateView.js";
import { useDrafts } from "../../state/drafts.js";
import { useInspection } from "../../state/inspections.js";
import { useMeasurement } from "../../state/measurements.js";
import { useCapturePreferences } from "../../state/preferences.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { createBlankDraft, findResumableDraft, getCorrectionFields, getLinkedFields } from "./drafts.js";
import { InspectionForm } from "./InspectionForm.js";

/** Returns `{start, correctionQuery}`. `start` is `{draft, isResumed}`, or null until the draft's source has loaded. */
function useFormStart({ draftId, measurementId, correctsInspectionId }) {
  const { createId } = useDeviceAdapters();
  const { activeBranches } = useWorkspace();
  const { branchId } = useCapturePreferences();
  const savedDraft = findResumableDraft(useDrafts("inspection"), { draftId, measurementId, correctsInspectionId });
  const { measurement, status: measurementStatus } = useMeasurement(measurementId);
  const correctionQuery = useInspection(correctsInspectionId);
  const [start, setStart] = useState(null);

  function createDraft() {
    const draft = createBlankDraft({ id: draftId ?? createId(), branchId, createId });
    if (correctsInspectionId) return { ...draft, ...getCorrectionFields(correctionQuery.inspection, createId) };
    return measurement ? { ...draft, ...getLinkedFields(draft, measurement, activeBranches) } : draft;
  }

  const isSourceReady = correctsInspectionId ? correctionQuery.status === "ready" : measurementStatus !== "loading";
  if (!start && (savedDraft || isSourceReady)) {
    setStart({ draft: savedDraft ?? createDraft(), isResumed: Boolean(savedDraft) });
  }
  return { start, correctionQuery };
}

export function InspectionFormScreen({ navigation, route: { params = {} } }) {
  const { canCreate } = useWorkspace();
  const { start, correctionQuery } = useFormStart(params);
  const draftId = start?.draft.id;

  // The route then identifies the draft, which a restart behind the system camera needs.
  useEffect(() => {
    if (draftId) navigation.setParams({ draftId });
  }, [navigation, draftId]);

  if (!canCreate) {
    return (
      <Screen title="New Inspection">
        <EmptyState
          icon="eye-outline"
          tone="neutral"
          title="You can't create inspections here"
          message="Viewers read and export reports. Ask an admin to change your role."
        />
      </Screen>
    );
  }
  if (start) return <InspectionForm initialDraft={start.draft} isResumed={start.isResumed} />;
  if (params.correctsInspectionId) {
    return (
      <Screen title="Correction">
        <ReportUnavailableState status={correctionQuery.status} onRetry={correctionQuery.refetch} />
      </Screen>
    );
  }
  return (
    <Screen title="New Inspection">
      <LoadingState label="Loading the measurement" />
    </Screen>
  );
}
