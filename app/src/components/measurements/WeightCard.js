import { formatVolume, formatWeight } from "@cubemark/common/units";
import { StyleSheet, View } from "react-native";

import { colors, radii, scaleSize, spacing, tones } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

const NO_VALUE_TEXT = "–";

function formatOptionalWeight(weightKg, units) {
  return weightKg ? formatWeight(weightKg, units) : NO_VALUE_TEXT;
}

function WeightBar({ label, weightKg, chargeableWeightKg, units }) {
  const weightText = formatOptionalWeight(weightKg, units);
  const share = weightKg && chargeableWeightKg ? weightKg / chargeableWeightKg : 0;
  return (
    <View accessible role="group" aria-label={`${label} weight ${weightText}`} style={styles.barRow}>
      <AppText variant="caption" color={colors.mutedText} style={styles.barLabel}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, share === 1 && styles.chargeableBar, { width: `${share * 100}%` }]} />
      </View>
      <AppText variant="label" align="right" style={styles.barValue}>
        {weightText}
      </AppText>
    </View>
  );
}

/** Chargeable weight and the figures behind it. A figure that `weights` lacks is shown as a dash. */
export function WeightCard({ weights, units }) {
  const { chargeableWeightKg, actualWeightKg, dimWeightKg, volumeCm3, dimDivisor } = weights;
  const chargeableText = formatOptionalWeight(chargeableWeightKg, units);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View accessible role="group" aria-label={`Chargeable weight ${chargeableText}`}>
          <AppText variant="overline" color={colors.mutedText}>
            Chargeable weight
          </AppText>
          <AppText variant="display">{chargeableText}</AppText>
        </View>
        <View style={styles.inputs}>
          {Boolean(volumeCm3) && (
            <AppText variant="caption" color={colors.mutedText} align="right">
              {formatVolume(volumeCm3, units)}
            </AppText>
          )}
          <AppText variant="caption" color={colors.mutedText} align="right">
            Divisor {dimDivisor}
          </AppText>
        </View>
      </View>
      <WeightBar label="Actual" weightKg={actualWeightKg} chargeableWeightKg={chargeableWeightKg} units={units} />
      <WeightBar label="Dim" weightKg={dimWeightKg} chargeableWeightKg={chargeableWeightKg} units={units} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: scaleSize(6) },
  summary: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: spacing.md },
  inputs: { flexGrow: 1, paddingBottom: spacing.xs },
  barRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  barLabel: { minWidth: scaleSize(46) },
  barValue: { minWidth: scaleSize(72), fontWeight: "700" },
  track: { flex: 1, height: spacing.sm, overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.page },
  bar: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.outline },
  chargeableBar: { backgroundColor: tones.primary.solid },
});
