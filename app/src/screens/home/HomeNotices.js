import { describeError } from "@cubemark/common/api/errorMessages";
import { formatCount } from "@cubemark/common/numbers";
import { useNavigation } from "@react-navigation/native";

import { Banner, BannerActions } from "../../components/Banner.js";
import { InspectionDraftNotice } from "../../components/inspections/InspectionDraftNotice.js";
import { describeMeasurement, truncateText } from "../../components/measurements/measurementTexts.js";
import { useDrafts } from "../../state/drafts.js";
import { useSession } from "../../state/session.js";
import { useSyncActions, useSyncStatus, useUnsentCounts } from "../../state/syncStatus.js";
import { useUnits, useWorkspace } from "../../state/workspace.js";
import { showErrorToast } from "../../utils/toasts.js";

function QueueBanner({ isOffline, queuedCount, onPress }) {
  const queuedText = queuedCount > 0 ? `${formatCount(queuedCount, "item")} queued` : "nothing queued";
  if (isOffline) return <Banner icon="cloud-offline-outline" title={`Offline · ${queuedText}`} onPress={onPress} />;
  if (queuedCount === 0) return null;
  return <Banner tone="primary" icon="cloud-upload-outline" title={`Sending · ${queuedText}`} onPress={onPress} />;
}

function OtherWorkspaceNotice({ workspace }) {
  const navigation = useNavigation();
  const { refusedCount } = useUnsentCounts(workspace.id);
  if (refusedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      title={`${formatCount(refusedCount, "item")} not sent in ${workspace.name}`}
      message="Open that workspace to see why."
      onPress={() => navigation.navigate("WorkspacePicker")}
    />
  );
}

function LostEditNotice({ lostEdit: { id, measurementId, title, code } }) {
  const navigation = useNavigation();
  const { dismissLostEdit } = useSyncActions();
  const subject = code === "snapshot_unusable" ? "The 3D snapshot of" : "Your change to";

  function dismissNotice() {
    dismissLostEdit(id).catch((error) => showErrorToast("Couldn't dismiss the notice", describeError(error)));
  }

  return (
    <Banner
      icon="git-compare-outline"
      title={`${subject} ${truncateText(title)} wasn't kept`}
      message={describeError({ code })}
    >
      <BannerActions
        tone="warning"
        actions={[
          { title: "View record", onPress: () => navigation.navigate("MeasurementDetail", { measurementId }) },
          { title: "Dismiss", onPress: dismissNotice },
        ]}
      />
    </Banner>
  );
}

function MeasurementDraftNotice({ draft }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().workspace;
  const units = useUnits();
  const { editedRecord } = draft;
  return (
    <Banner
      tone="primary"
      icon="create-outline"
      title={editedRecord ? "Resume unsaved changes" : "Resume unsaved measurement"}
      message={describeMeasurement(editedRecord ?? draft, units, timeZone)}
      onPress={() => navigation.navigate("Review", editedRecord ? { measurementId: draft.id } : { draftId: draft.id })}
    />
  );
}

/** Everything that needs the operator's attention, the most serious first. */
export function HomeNotices() {
  const navigation = useNavigation();
  const { workspace, canCreate } = useWorkspace();
  const { isOffline, queuedCount, refusedCount, storageError, lostEdits } = useSyncStatus();
  const otherWorkspaces = useSession().workspaces.filter(({ id }) => id !== workspace.id);
  const drafts = useDrafts("measurement");
  const openQueue = () => navigation.navigate("SyncQueue");
  return (
    <>
      {Boolean(storageError) && <Banner tone="danger" title="Storage problem" message={describeError(storageError)} />}
      {workspace.isRemoved && (
        <Banner
          tone="danger"
          title="You were removed from this workspace"
          message="Your unsent work is still on this device. Export it before you discard it."
        />
      )}
      {refusedCount > 0 && (
        <Banner tone="danger" title={`${formatCount(refusedCount, "item")} not sent`} onPress={openQueue} />
      )}
      {otherWorkspaces.map((otherWorkspace) => (
        <OtherWorkspaceNotice key={otherWorkspace.id} workspace={otherWorkspace} />
      ))}
      <QueueBanner isOffline={isOffline} queuedCount={queuedCount} onPress={openQueue} />
      {lostEdits.map((lostEdit) => (
        <LostEditNotice key={lostEdit.id} lostEdit={lostEdit} />
      ))}
      {canCreate && drafts.map((draft) => <MeasurementDraftNotice key={draft.id} draft={draft} />)}
      <InspectionDraftNotice />
    </>
  );
}
