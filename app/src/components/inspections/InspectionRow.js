import { formatTime, formatTimeOrDate } from "@cubemark/common/dates";
import { formatDamageTypes, getWorstSeverity } from "@cubemark/common/inspections";
import { SEVERITY_TONES } from "@cubemark/common/tokens";
import { StyleSheet, View } from "react-native";

import { useWorkspace } from "../../state/workspace.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Badge } from "../Badge.js";
import { IconTile } from "../Icon.js";
import { SyncBadge } from "../sync/SyncBadge.js";
import { Touchable } from "../Touchable.js";
import { SeverityBadge } from "./SeverityBadge.js";

function StatusBadge({ inspection }) {
  const isCorrected = inspection.syncState === "synced" && inspection.correctionIds.length > 0;
  return isCorrected ? <Badge label="Corrected" tone="violet" /> : <SyncBadge record={inspection} />;
}

/** A submitted inspection or a draft, as a row of a `RowCard`. Under a day heading it always shows the time. */
export function InspectionRow({ inspection, onPress, isInDayGroup = false }) {
  const { timeZone } = useWorkspace().workspace;
  const isDraft = !inspection.submittedAt;
  const severity = getWorstSeverity(inspection);
  const formatInstant = isInDayGroup && !isDraft ? formatTime : formatTimeOrDate;
  const details = [
    formatInstant(inspection.submittedAt ?? inspection.updatedAt, timeZone),
    inspection.correctsInspectionId && "Correction",
    formatDamageTypes(inspection),
  ];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile
        name={isDraft ? "create-outline" : "clipboard-outline"}
        tone={isDraft ? "primary" : SEVERITY_TONES[severity]}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={1} style={styles.text}>
            {inspection.shipmentRef.trim() || "No reference yet"}
          </AppText>
          {severity && <SeverityBadge severity={severity} />}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color={colors.mutedText} numberOfLines={1} style={styles.text}>
            {details.filter(Boolean).join(" · ")}
          </AppText>
          <StatusBadge inspection={inspection} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, minWidth: 0, gap: scaleSize(3) },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
