import { formatCount } from "@cubemark/common/numbers";
import { SectionList, StyleSheet, View } from "react-native";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { useExportRunner } from "../../components/measurements/useExportRunner.js";
import { Screen, useContentStyle } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { EmptyState } from "../../components/StateView.js";
import { useCsvExport } from "../../state/exports.js";
import { useSyncActions, useSyncQueue, useSyncStatus } from "../../state/syncStatus.js";
import { spacing } from "../../theme/index.js";
import { QueueEntryCard } from "./QueueEntryCard.js";

function ExportButton({ measurements }) {
  const { exportMeasurements } = useCsvExport();
  const { runExport, isExporting } = useExportRunner();
  return (
    <Button
      title={`Export ${formatCount(measurements.length, "unsent measurement")}`}
      icon="share-outline"
      variant="tinted"
      isBusy={isExporting}
      onPress={() => runExport(() => exportMeasurements(measurements))}
    />
  );
}

function OfflineNotice() {
  return (
    <View style={styles.notice}>
      <Banner
        icon="cloud-offline-outline"
        title="Can't reach the server"
        message="Keep working. Everything is saved on this device, and is sent when the connection is back."
      />
    </View>
  );
}

export function SyncQueueScreen() {
  const entries = useSyncQueue();
  const { isOffline, isSyncing } = useSyncStatus();
  const { syncNow } = useSyncActions();
  const refusedEntries = entries.filter(({ state }) => state === "refused");
  const queuedEntries = entries.filter(({ state }) => state !== "refused");
  const refusedMeasurements = refusedEntries.filter(({ kind }) => kind === "measurement").map(({ record }) => record);
  const sections = [
    { key: "refused", title: "Needs your attention", data: refusedEntries },
    { key: "queued", title: "Queued, oldest first", data: queuedEntries },
  ].filter(({ data }) => data.length > 0);
  const canSync = isOffline || queuedEntries.length > 0;
  const hasFooter = canSync || refusedMeasurements.length > 0;
  const contentStyle = useContentStyle({ hasFooter });

  const footer = hasFooter && (
    <>
      {refusedMeasurements.length > 0 && <ExportButton measurements={refusedMeasurements} />}
      {canSync && <Button title="Sync now" icon="sync" isBusy={isSyncing} onPress={syncNow} />}
    </>
  );
  return (
    <Screen title="Sync Queue" isScrollable={false} footer={footer}>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => <QueueEntryCard entry={item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionHeader title={section.title} />
          </View>
        )}
        ListHeaderComponent={isOffline ? OfflineNotice : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title="Nothing left to send"
            message="Everything that you saved in this workspace has reached the server."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
  sectionHeader: { paddingBottom: spacing.md },
});
