import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import { Badge } from "../Badge.js";
import { SyncBadge } from "../sync/SyncBadge.js";

const FLAG_BADGES = [
  { key: "hasDamage", label: "Damage", tone: "danger" },
  { key: "needsVerification", label: "Verify", tone: "warning" },
  { key: "editedAfterCapture", label: "Edited", tone: "violet" },
];

/** The flags and sync state of a measurement. When `isCompact`, a flag takes the place of "Synced". */
export function MeasurementBadges({ measurement, isCompact = false, style }) {
  const flags = FLAG_BADGES.filter(({ key }) => measurement[key]);
  const isSyncBadgeHidden = isCompact && flags.length > 0 && measurement.syncState === "synced";
  return (
    <View style={[styles.badges, style]}>
      {flags.map(({ key, label, tone }) => (
        <Badge key={key} label={label} tone={tone} />
      ))}
      {!isSyncBadgeHidden && <SyncBadge record={measurement} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs },
});
