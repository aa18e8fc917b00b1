import { Children } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

function getButtonColors(variant, tone) {
  const { solid, tint, onTint } = tones[tone];
  return {
    filled: { backgroundColor: solid, color: colors.inverseText },
    tinted: { backgroundColor: tint, color: onTint },
    plain: { backgroundColor: "transparent", color: solid },
  }[variant];
}

/** `variant` is "filled" (one per screen), "tinted" or "plain". A busy button ignores presses. */
export function Button({
  title,
  icon,
  variant = "filled",
  tone = "primary",
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = getButtonColors(variant, tone);
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={isCompact ? "strong" : "button"} color={color} align="center" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons side by side at equal widths. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.rowItem}>
          {button}
        </View>
      ))}
    </View>
  );
}

const ICON_BUTTON_COLORS = {
  surface: { backgroundColor: colors.surface, color: colors.text },
  plain: { backgroundColor: "transparent", color: tones.primary.solid },
  camera: { backgroundColor: colors.cameraControl, color: colors.inverseText },
};

/** A round 44-point button. `variant` is "plain", "surface" (on the page) or "camera" (on a picture). */
export function IconButton({ icon, label, variant = "plain", color, style, ...touchableProps }) {
  const variantColors = ICON_BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, { backgroundColor: variantColors.backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={variant === "plain" ? 24 : 22} color={color ?? variantColors.color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.input },
  title: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  rowItem: { flex: 1 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
