import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const DEFAULT_ICONS = {
  primary: "information-circle-outline",
  neutral: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
};

/** A tinted notice. With `onPress` the whole banner is a button; otherwise `children` can hold its actions. */
export function Banner({ title, message, tone = "warning", icon = DEFAULT_ICONS[tone], onPress, children }) {
  const { tint, onTint } = tones[tone];
  const style = [styles.banner, { backgroundColor: tint }];
  const content = (
    <View style={styles.row}>
      <Icon name={icon} color={onTint} />
      <View style={styles.texts}>
        <AppText variant="strong" color={onTint}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="caption" color={onTint}>
            {message}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={onTint} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View role={tone === "danger" ? "alert" : "status"} aria-live="polite" style={style}>
      {content}
      {children}
    </View>
  );
}

/** A banner's buttons. `actions` is a list of `{title, onPress}`; falsy entries are skipped. */
export function BannerActions({ tone, actions }) {
  return (
    <View style={styles.actions}>
      {actions.filter(Boolean).map((action) => (
        <Button key={action.title} variant="plain" tone={tone} isCompact style={styles.action} {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, backgroundColor: colors.surface },
});
