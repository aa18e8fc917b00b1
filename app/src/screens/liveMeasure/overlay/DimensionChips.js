import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";
import { DIMENSION_TONES } from "@cubemark/common/tokens";
import { formatLength } from "@cubemark/common/units";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import { AppText } from "../../../components/AppText.js";
import { useUnits } from "../../../state/workspace.js";
import { colors, radii, scaleSize, spacing, tones } from "../../../theme/index.js";
import { layOutChips } from "./chipLayout.js";

const ONE_DECIMAL = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
const MAX_FONT_SCALE = 1.3;
// Chips move on every frame, so their size is computed from the text and not measured.
const CHARACTER_WIDTH = scaleSize(8);
const CHIP_HEIGHT = scaleSize(28);

function getChipSize(text, fontScale) {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return { width: text.length * CHARACTER_WIDTH * scale + spacing.lg, height: CHIP_HEIGHT * scale };
}

/** The L, W and H values beside their edges, kept inside `bounds`. */
export function DimensionChips({ layout, dimensions, isReliable, bounds }) {
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const chips = DIMENSION_KEYS.map((key) => {
    const valueText = formatLength(dimensions[key], units, ONE_DECIMAL);
    const text = `${DIMENSION_LABELS[key][0]} ${isReliable ? "" : "≈ "}${valueText}`;
    const edge = layout.edges.find(({ dimensionKey }) => dimensionKey === key);
    return { key, text, label: `${DIMENSION_LABELS[key]} ${valueText}`, edge, size: getChipSize(text, fontScale) };
  }).filter((chip) => chip.edge);
  const frames = layOutChips(chips, layout.center, bounds);

  return chips.map(({ key, text, label }, index) => {
    const backgroundColor = isReliable ? tones[DIMENSION_TONES[key]].solid : colors.cameraControl;
    return (
      <View key={key} style={[styles.chip, frames[index], { backgroundColor }]}>
        <AppText
          aria-label={label}
          variant="strong"
          color={colors.inverseText}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  chip: { position: "absolute", alignItems: "center", justifyContent: "center", borderRadius: radii.hint },
  text: { fontWeight: "700" },
});
