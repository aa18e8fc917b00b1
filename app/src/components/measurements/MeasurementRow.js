import { formatTime, formatTimeOrDate } from "@cubemark/common/dates";
import { getMeasurementTitle } from "@cubemark/common/measurements";
import { formatWeight } from "@cubemark/common/units";
import { StyleSheet, View } from "react-native";

import { useUnits, useWorkspace } from "../../state/workspace.js";
import { colors, scaleSize, spacing, tones } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Icon, IconTile, MODE_ICONS } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { MeasurementBadges } from "./MeasurementBadges.js";
import { describeMeasurement } from "./measurementTexts.js";

function SelectionMark({ isSelected }) {
  return (
    <View style={styles.selectionMark}>
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={30}
        color={isSelected ? tones.primary.solid : tones.neutral.bright}
      />
    </View>
  );
}

/**
 * A measurement as a row of a `RowCard`. A boolean `isSelected` makes the row a checkbox.
 * Under a day heading (`isInDayGroup`) it shows the time of every record, and elsewhere the date of earlier days.
 */
export function MeasurementRow({ measurement, onPress, isSelected, isInDayGroup = false }) {
  const units = useUnits();
  const { timeZone } = useWorkspace().workspace;
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? "checkbox" : "button"}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {isSelectable ? <SelectionMark isSelected={isSelected} /> : <IconTile name={MODE_ICONS[measurement.mode]} />}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <AppText variant="strong" numberOfLines={1} style={styles.title}>
            {getMeasurementTitle(measurement)}
          </AppText>
          <AppText variant="strong" style={styles.weight}>
            {formatWeight(measurement.chargeableWeightKg, units)}
          </AppText>
        </View>
        <View style={styles.detailLine}>
          <AppText variant="caption" color={colors.mutedText} style={styles.details}>
            {describeMeasurement(measurement, units, timeZone, isInDayGroup ? formatTime : formatTimeOrDate)}
          </AppText>
          <MeasurementBadges measurement={measurement} isCompact />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  selectionMark: { width: scaleSize(44), height: scaleSize(44), alignItems: "center", justifyContent: "center" },
  lines: { flex: 1, minWidth: 0, gap: scaleSize(2) },
  titleLine: { flexDirection: "row", gap: spacing.md },
  title: { flex: 1 },
  weight: { fontWeight: "700" },
  detailLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  details: { flexShrink: 1 },
});
