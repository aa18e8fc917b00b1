import { QUALITY_TONES } from "@cubemark/common/tokens";
import { formatUncertainty, formatWeight } from "@cubemark/common/units";
import { computeWeights } from "@cubemark/common/weights";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { AppText } from "../../../components/AppText.js";
import { Badge } from "../../../components/Badge.js";
import { Button } from "../../../components/Button.js";
import { ModeControl } from "../../../components/ModeControl.js";
import { useUnits, useWorkspace } from "../../../state/workspace.js";
import { colors, radii, shadows, sizes, spacing } from "../../../theme/index.js";

function selectReadout({ dimensions, quality, uncertaintyCm }, dimDivisor) {
  const dimWeightKg = dimensions && computeWeights({ ...dimensions, dimDivisor }).dimWeightKg;
  return { dimWeightKg, quality, uncertaintyCm };
}

function formatLiveWeight(dimWeightKg, isReliable, units) {
  if (dimWeightKg === null) return `– ${units.weightUnit}`;
  return `${isReliable ? "" : "≈ "}${formatWeight(dimWeightKg, units, { maximumFractionDigits: 1 })}`;
}

function Readout({ scan, onForceCapture }) {
  const units = useUnits();
  const { dimDivisor } = useWorkspace().workspace;
  const { dimWeightKg, quality, uncertaintyCm } = useStore(
    scan.store,
    useShallow((state) => selectReadout(state.result, dimDivisor)),
  );
  const isReliable = quality !== "poor";
  const canForce = !isReliable && dimWeightKg !== null;
  return (
    <View style={styles.readout}>
      <View style={styles.weight}>
        <AppText variant="headline" color={isReliable ? colors.text : colors.mutedText}>
          {formatLiveWeight(dimWeightKg, isReliable, units)}
        </AppText>
        {!canForce && (
          <AppText variant="caption" color={colors.secondaryText} numberOfLines={1} style={styles.caption}>
            dim weight
          </AppText>
        )}
      </View>
      {isReliable && <Badge label={formatUncertainty(uncertaintyCm, units)} tone={QUALITY_TONES[quality]} />}
      {canForce && (
        <Button
          title="Capture anyway"
          variant="tinted"
          tone="warning"
          isCompact
          style={styles.forceButton}
          onPress={onForceCapture}
        />
      )}
    </View>
  );
}

/** The live dimensional weight with its uncertainty, and the mode switch. */
export function ResultPanel({ scan, mode, onChangeMode, onForceCapture }) {
  return (
    <View style={styles.panel}>
      <Readout scan={scan} onForceCapture={onForceCapture} />
      <ModeControl value={mode} onChange={onChangeMode} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.floatingPanel,
    boxShadow: shadows.floating,
  },
  readout: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  weight: { flexShrink: 1, flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  caption: { flexShrink: 1 },
  forceButton: { flexShrink: 1, marginRight: -spacing.sm },
});
