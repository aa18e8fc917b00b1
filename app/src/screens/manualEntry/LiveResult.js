import { formatDimensions, formatVolume, formatWeight } from "@cubemark/common/units";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Card } from "../../components/Card.js";
import { BoxSketch } from "../../components/measurements/BoxSketch.js";
import { colors, spacing } from "../../theme/index.js";

/** The dimensional weight of what is typed so far. `dimensions` is null until all three sides are valid. */
export function LiveResult({ dimensions, weights, units }) {
  const details = dimensions
    ? [formatDimensions(dimensions, units), formatVolume(weights.volumeCm3, units)]
    : ["Enter all three sides, each at its widest point."];
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.figures}>
        <AppText variant="overline" color={colors.inverseMutedText}>
          Dim weight
        </AppText>
        <AppText variant="display" color={colors.inverseText} numberOfLines={1} adjustsFontSizeToFit>
          {dimensions ? formatWeight(weights.dimWeightKg, units) : `– ${units.weightUnit}`}
        </AppText>
        {[...details, `Divisor ${weights.dimDivisor}`].map((detail) => (
          <AppText key={detail} variant="caption" color={colors.inverseMutedText}>
            {detail}
          </AppText>
        ))}
      </View>
      <BoxSketch dimensions={dimensions} size={104} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm, backgroundColor: colors.ink },
  figures: { flex: 1 },
});
