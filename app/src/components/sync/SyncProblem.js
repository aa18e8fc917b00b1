import { describeError } from "@cubemark/common/api/errorMessages";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useSyncActions, useSyncQueue } from "../../state/syncStatus.js";
import { useWorkspace } from "../../state/workspace.js";
import { showErrorToast } from "../../utils/toasts.js";
import { Banner, BannerActions } from "../Banner.js";
import { ConfirmDialog } from "../Dialog.js";
import { describeQueueEntry, describeSyncError } from "./queueEntries.js";

function useAmendAction({ id, kind, action, record }) {
  const navigation = useNavigation();
  const { canCreate, canChange } = useWorkspace();
  if (kind === "inspection") {
    const openCorrection = () => navigation.push("InspectionForm", { correctsInspectionId: id });
    return canCreate && { title: "Create correction", onPress: openCorrection };
  }
  const openEditor = () => navigation.push("Review", { measurementId: id });
  return action !== "delete" && canChange(record) && { title: "Edit", onPress: openEditor };
}

/** Says why `record` did not reach the server and offers the ways out. Renders nothing for any other record. */
export function SyncProblem({ record }) {
  const entry = useSyncQueue().find(({ id }) => id === record.id);
  return entry?.state === "refused" && <RefusalNotice entry={entry} />;
}

/** `entry` is a refused entry of `useSyncQueue()`. */
export function RefusalNotice({ entry }) {
  const { retryRecord, discardRecord } = useSyncActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const amendAction = useAmendAction(entry);
  const { discardMessage } = describeQueueEntry(entry);

  function retryEntry() {
    retryRecord(entry.id).catch((error) => showErrorToast("Couldn't retry", describeError(error)));
  }

  function discardEntry() {
    setIsConfirmingDiscard(false);
    discardRecord(entry.id).catch((error) => showErrorToast("Couldn't discard", describeError(error)));
  }

  return (
    <Banner tone="danger" {...describeSyncError(entry.error)}>
      <BannerActions
        tone="danger"
        actions={[
          { title: "Retry", onPress: retryEntry },
          amendAction,
          { title: "Discard", onPress: () => setIsConfirmingDiscard(true) },
        ]}
      />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        icon="trash-outline"
        tone="danger"
        title="Discard unsent work?"
        message={discardMessage}
        confirmTitle="Discard"
        cancelTitle="Keep"
        onConfirm={discardEntry}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Banner>
  );
}
