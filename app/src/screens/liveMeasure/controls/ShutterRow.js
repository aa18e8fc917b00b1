import { QUALITY_TONES } from "@cubemark/common/tokens";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../../components/AppText.js";
import { Icon } from "../../../components/Icon.js";
import { Touchable } from "../../../components/Touchable.js";
import { colors, radii, scaleSize, sizes, spacing, tones } from "../../../theme/index.js";

const SHUTTER_SIZE = scaleSize(80);
const RING_WIDTH = scaleSize(5);

function Shutter({ scan, onCapture }) {
  const quality = useStore(scan.store, (state) => state.result.quality);
  const isFrozen = useStore(scan.store, (state) => state.isFrozen);
  const isPoor = quality === "poor";
  const backgroundColor = tones[isPoor ? "neutral" : QUALITY_TONES[quality]].bright;
  return (
    <Touchable aria-label="Capture" aria-busy={isFrozen} isDisabled={isPoor} onPress={onCapture} style={styles.ring}>
      <View style={[styles.core, { backgroundColor }]}>
        {isFrozen && <ActivityIndicator color={colors.inverseText} />}
      </View>
    </Touchable>
  );
}

function ToolButton({ icon, title, ...touchableProps }) {
  return (
    <Touchable aria-label={title} style={styles.tool} {...touchableProps}>
      <View style={styles.toolDisc}>
        <Icon name={icon} size={22} color={colors.inverseText} />
      </View>
      <AppText variant="badge" color={colors.inverseText} maxFontSizeMultiplier={1.3} style={styles.toolTitle}>
        {title}
      </AppText>
    </Touchable>
  );
}

function AlternativeButton({ scan, mode, tool, onEnterManually }) {
  if (mode !== "box") return <ToolButton icon="keypad-outline" title="Type size" onPress={onEnterManually} />;
  if (tool === "corners") {
    return <ToolButton icon="scan-outline" title="Auto detect" onPress={() => scan.restart({ tool: "auto" })} />;
  }
  return <ToolButton icon="locate-outline" title="Tap corners" onPress={() => scan.restart({ tool: "corners" })} />;
}

/** The shutter, between another way to measure and a way to step back. */
export function ShutterRow({ scan, mode, onCapture, onEnterManually }) {
  const tool = useStore(scan.store, (state) => state.tool);
  const canUndo = useStore(scan.store, (state) => state.cornerHistory.length > 0);
  return (
    <View style={styles.row}>
      <AlternativeButton scan={scan} mode={mode} tool={tool} onEnterManually={onEnterManually} />
      <Shutter scan={scan} onCapture={onCapture} />
      {tool === "corners" ? (
        <ToolButton icon="arrow-undo-outline" title="Undo" isDisabled={!canUndo} onPress={scan.undoCorner} />
      ) : (
        <ToolButton icon="refresh" title="Restart" onPress={scan.restart} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.lg },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
    borderColor: colors.inverseText,
    backgroundColor: colors.scrim,
  },
  core: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  tool: { width: scaleSize(104), alignItems: "center", gap: spacing.xs },
  toolDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
  },
  // The backing keeps the title legible on a bright floor.
  toolTitle: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.hint,
    overflow: "hidden",
    backgroundColor: colors.scrim,
  },
});
