import { formatDateTime } from "@cubemark/common/dates";
import { formatCount } from "@cubemark/common/numbers";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Badge } from "../../components/Badge.js";
import { cardStyle } from "../../components/Card.js";
import { IconTile, MODE_ICONS } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { describeQueueEntry } from "../../components/sync/queueEntries.js";
import { RefusalNotice } from "../../components/sync/SyncProblem.js";
import { useWorkspace } from "../../state/workspace.js";
import { spacing } from "../../theme/index.js";

const BADGES_BY_STATE = {
  waiting: { label: "Queued", tone: "neutral" },
  uploading: { label: "Uploading", tone: "primary" },
  refused: { label: "Not sent", tone: "danger" },
};

function EntryIcon({ entry: { kind, action, record } }) {
  if (kind === "inspection") return <IconTile name="clipboard-outline" tone="warning" />;
  if (action === "delete") return <IconTile name="trash-outline" tone="neutral" />;
  return <IconTile name={MODE_ICONS[record.mode]} />;
}

export function QueueEntryCard({ entry }) {
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().workspace;
  const { title, actionLabel } = describeQueueEntry(entry);
  const filesText = entry.pendingFileCount > 0 ? ` · ${formatCount(entry.pendingFileCount, "file")}` : "";

  function openRecord() {
    if (entry.kind === "inspection") navigation.navigate("InspectionDetail", { inspectionId: entry.id });
    else navigation.navigate("MeasurementDetail", { measurementId: entry.id });
  }

  return (
    <View style={[cardStyle, styles.card]}>
      <ListRow
        title={title}
        subtitle={`${actionLabel}${filesText}\n${formatDateTime(entry.queuedAt, timeZone)}`}
        leading={<EntryIcon entry={entry} />}
        trailing={<Badge {...BADGES_BY_STATE[entry.state]} />}
        hasChevron={false}
        onPress={entry.action === "delete" ? undefined : openRecord}
      />
      {entry.state === "refused" && (
        <View style={styles.refusal}>
          <RefusalNotice entry={entry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md },
  refusal: { paddingBottom: spacing.md },
});
