import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const TRACK_PADDING = 2;

/** `options` is a list of `{value, label, icon?, tone?}`; `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? tones[option.tone ?? "primary"].solid : colors.secondaryText;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={17} color={color} />}
            <AppText variant="strong" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: TRACK_PADDING, borderRadius: radii.input, backgroundColor: colors.track },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
});
