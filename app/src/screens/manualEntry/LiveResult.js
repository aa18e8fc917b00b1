import { formatDimensions, formatVolume, formatWeight } from "@cubemark/common/units";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Card } from "../../components/Card.js";
import { BoxSketch } from "../../components/measurements/BoxSketch.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";

// In a lower window the full-size sketch would end behind the footer.
const MIN_TALL_WINDOW_HEIGHT = 740;

function Caption(textProps) {
  return <AppText variant="caption" color={colors.inverseMutedText} {...textProps} />;
}

/** The dimensional weight of what is typed so far. `dimensions` is null until all three sides are valid. */
export function LiveResult({ dimensions, weights, units }) {
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.figures}>
        <View>
          <AppText variant="overline" color={colors.inverseMutedText}>
            Dim weight
          </AppText>
          <AppText variant="display" color={colors.inverseText}>
            {dimensions ? formatWeight(weights.dimWeightKg, units) : `– ${units.weightUnit}`}
          </AppText>
        </View>
        <View style={styles.inputs}>
          {dimensions && <Caption align="right">{formatVolume(weights.volumeCm3, units)}</Caption>}
          <Caption align="right">Divisor {weights.dimDivisor}</Caption>
        </View>
      </View>
      <View style={styles.sketch}>
        <BoxSketch dimensions={dimensions} size={isTallWindow ? 168 : 56} />
        <Caption align="center">
          {dimensions ? formatDimensions(dimensions, units) : "Measure each side at its widest point."}
        </Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: scaleSize(400), gap: spacing.xs, backgroundColor: colors.ink },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: spacing.md },
  inputs: { flexGrow: 1, paddingBottom: spacing.xs },
  sketch: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
});
