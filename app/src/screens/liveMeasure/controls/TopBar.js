import { QUALITY_TONES } from "@cubemark/common/tokens";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "../../../components/AppText.js";
import { IconButton } from "../../../components/Button.js";
import { Icon } from "../../../components/Icon.js";
import { colors, radii, spacing, tones } from "../../../theme/index.js";
import { playHaptic } from "../../../utils/haptics.js";
import { CORNER_POINT_COUNT } from "../scan/scan.js";

const QUALITY_ICONS = { poor: "alert-circle", fair: "cellular-outline", good: "cellular" };

// While corners are being tapped there is no result to grade, so the pill counts them.
function selectPill({ tool, tracking, cornerPoints, result: { quality } }) {
  if (tool === "corners" && tracking === "normal" && cornerPoints.length < CORNER_POINT_COUNT) {
    return { tone: "primary", icon: "locate", text: `${cornerPoints.length} of ${CORNER_POINT_COUNT} points` };
  }
  return { tone: QUALITY_TONES[quality], icon: QUALITY_ICONS[quality], text: `Tracking ${quality}` };
}

function TrackingPill({ scan }) {
  const { tone, icon, text } = useStore(scan.store, useShallow(selectPill));
  const isGood = tone === QUALITY_TONES.good;

  useEffect(() => {
    if (isGood) playHaptic("tap");
  }, [isGood]);

  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].solid }]}>
      <Icon name={icon} size={15} color={colors.inverseText} />
      <AppText variant="label" color={colors.inverseText} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

export function TopBar({ scan, hasTrackingPill, onClose, onShowHelp }) {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Close camera" variant="camera" onPress={onClose} />
      {hasTrackingPill && <TrackingPill scan={scan} />}
      <IconButton icon="help" label="Help" variant="camera" onPress={onShowHelp} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", pointerEvents: "box-none" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: "none",
  },
});
