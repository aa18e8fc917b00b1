import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button, ButtonRow } from "../../components/Button.js";
import { useReportExport } from "../../state/reportExport.js";
import { radii, sizes, spacing, tones } from "../../theme/index.js";
import { ShareSheet } from "./ShareSheet.js";

function ExportProgress({ progress: { preparedCount, photoCount }, onCancel }) {
  const text =
    preparedCount < photoCount ? `Preparing photo ${preparedCount + 1} of ${photoCount}` : "Creating the PDF";
  // Printing counts as one more step.
  const percent = Math.round((100 * preparedCount) / (photoCount + 1));
  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={text}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <AppText variant="strong">{`${text}…`}</AppText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button title="Cancel" variant="plain" isCompact onPress={onCancel} />
    </View>
  );
}

/** "Export PDF" produces the file. "Share" previews a short message, and offers the file as the alternative. */
export function ExportActions({ inspection }) {
  const { exportPdf, cancelExport, progress, problem } = useReportExport(inspection);
  const [isSharing, setIsSharing] = useState(false);

  function exportFromSheet() {
    setIsSharing(false);
    exportPdf();
  }

  if (progress) return <ExportProgress progress={progress} onCancel={cancelExport} />;
  return (
    <>
      {problem && <Banner tone="danger" title="The PDF wasn't exported" message={problem} />}
      <ButtonRow>
        <Button title="Share" icon="share-outline" variant="tinted" onPress={() => setIsSharing(true)} />
        <Button title="Export PDF" icon="document-text-outline" onPress={exportPdf} />
      </ButtonRow>
      {isSharing && (
        <ShareSheet inspection={inspection} onExportPdf={exportFromSheet} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.md },
  meter: { flex: 1, gap: spacing.sm },
  track: { height: spacing.sm, overflow: "hidden", borderRadius: radii.pill, backgroundColor: tones.primary.tint },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: tones.primary.solid },
});
