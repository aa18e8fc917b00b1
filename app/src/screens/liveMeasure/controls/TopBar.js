import { QUALITY_TONES } from "@cubemark/common/tokens";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../../components/AppText.js";
import { IconButton } from "../../../components/Button.js";
import { Icon } from "../../../components/Icon.js";
import { colors, radii, spacing, tones } from "../../../theme/index.js";
import { playHaptic } from "../../../utils/haptics.js";

const QUALITY_ICONS = { poor: "alert-circle", fair: "cellular-outline", good: "cellular" };

function TrackingPill({ scan }) {
  const quality = useStore(scan.store, (state) => state.result.quality);

  useEffect(() => {
    if (quality === "good") playHaptic("tap");
  }, [quality]);

  return (
    <View style={[styles.pill, { backgroundColor: tones[QUALITY_TONES[quality]].solid }]}>
      <Icon name={QUALITY_ICONS[quality]} size={15} color={colors.inverseText} />
      <AppText variant="label" color={colors.inverseText} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {`Tracking ${quality}`}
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
