import { describeError } from "@cubemark/common/api/errorMessages";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSyncActions, useSyncQueue } from "../../state/syncStatus.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors, spacing } from "../../theme/index.js";
import { showErrorToast } from "../../utils/toasts.js";
import { Banner } from "../Banner.js";
import { Button } from "../Button.js";
import { ConfirmDialog } from "../Dialog.js";
import { describeQueueEntry, describeSyncError } from "./queueEntries.js";

function ProblemButton(buttonProps) {
  return <Button variant="plain" tone="danger" isCompact style={styles.button} {...buttonProps} />;
}

function AmendButton({ entry }) {
  const navigation = useNavigation();
  const { canCreate, canChange } = useWorkspace();
  if (entry.kind === "inspection") {
    const openCorrection = () => navigation.push("InspectionForm", { correctsInspectionId: entry.id });
    return canCreate && <ProblemButton title="Create correction" onPress={openCorrection} />;
  }
  const openEditor = () => navigation.push("Review", { measurementId: entry.id });
  return entry.action !== "delete" && canChange(entry.record) && <ProblemButton title="Edit" onPress={openEditor} />;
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
      <View style={styles.actions}>
        <ProblemButton title="Retry" onPress={retryEntry} />
        <AmendButton entry={entry} />
        <ProblemButton title="Discard" onPress={() => setIsConfirmingDiscard(true)} />
      </View>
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

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, backgroundColor: colors.surface },
});
