import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A selectable pill. `role` is "radio" in a `ChipGroup`, or "checkbox" for a switch of its own. */
export function Chip({ label, icon, isSelected, onPress, role = "checkbox", style }) {
  const color = isSelected ? tones.primary.onTint : colors.secondaryText;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="strong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping single choice. `options` is a list of `{value, label, icon?}`. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: tones.primary.solid, backgroundColor: tones.primary.tint },
  label: { flexShrink: 1 },
});
