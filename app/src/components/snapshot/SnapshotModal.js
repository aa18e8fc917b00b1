import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";
import { DIMENSION_TONES } from "@cubemark/common/tokens";
import { formatLength } from "@cubemark/common/units";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useUnits } from "../../state/workspace.js";
import { colors, contentColumnStyle, radii, spacing, tones } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";
import { Overlay } from "../Overlay.js";
import { SnapshotCanvas } from "./SnapshotCanvas.js";

function DimensionLegend({ dimensions }) {
  const units = useUnits();
  return (
    <View style={styles.legend}>
      {DIMENSION_KEYS.map((key) => (
        <View key={key} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: tones[DIMENSION_TONES[key]].bright }]} />
          <AppText variant="label" color={colors.inverseMutedText}>
            {DIMENSION_LABELS[key]}
          </AppText>
          <AppText variant="title" color={colors.inverseText} align="center">
            {formatLength(dimensions[key], units)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The snapshot at full screen. On Android a modal is a separate window, which needs its own gesture root. */
export function SnapshotModal({ points, dimensions, onClose }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay isVisible label="3D snapshot" onClose={onClose}>
      <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <StatusBar style="light" />
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title" color={colors.inverseText}>
              3D snapshot
            </AppText>
            <AppText variant="caption" color={colors.inverseMutedText}>
              Drag to rotate, pinch to zoom.
            </AppText>
          </View>
          <IconButton icon="close" label="Close" color={colors.inverseText} onPress={onClose} />
        </View>
        <View style={styles.canvas}>
          <SnapshotCanvas points={points} dimensions={dimensions} />
        </View>
        <DimensionLegend dimensions={dimensions} />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ink },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.lg, paddingRight: spacing.sm },
  titles: { flex: 1 },
  canvas: { flex: 1 },
  legend: { ...contentColumnStyle, flexDirection: "row", gap: spacing.md, padding: spacing.xl },
  legendItem: { flex: 1, alignItems: "center", gap: spacing.xs },
  swatch: { width: spacing.xxl, height: spacing.xs, marginBottom: spacing.xs, borderRadius: radii.pill },
});
