import { StyleSheet, View } from "react-native";

import { colors, radii, scaleSize, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";

export function FieldError({ message }) {
  return (
    <AppText role="alert" aria-live="polite" variant="label" color={tones.danger.solid}>
      {message}
    </AppText>
  );
}

function FieldNote({ error, hint }) {
  if (error) return <FieldError message={error} />;
  return (
    <AppText variant="caption" color={colors.mutedText}>
      {hint}
    </AppText>
  );
}

/**
 * The label, outline and note around an input. `layout` is "stacked" (label above an outlined box) or
 * "row" (label beside the value, as a row of a `RowCard`). The input repeats the label for screen readers.
 */
export function FieldFrame({ label, layout = "stacked", error, hint, isFocused = false, children }) {
  const note = Boolean(error || hint) && <FieldNote error={error} hint={hint} />;
  if (layout === "row") {
    return (
      <View>
        <View style={styles.row}>
          <AppText aria-hidden color={isFocused ? tones.primary.solid : colors.mutedText} style={styles.rowLabel}>
            {label}
          </AppText>
          {children}
        </View>
        {note && <View style={styles.rowNote}>{note}</View>}
      </View>
    );
  }
  return (
    <View style={styles.stack}>
      <AppText aria-hidden variant="label" color={colors.secondaryText}>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>{children}</View>
      {note}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: scaleSize(6) },
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: tones.primary.solid },
  invalidBox: { borderColor: tones.danger.solid },
  row: { minHeight: scaleSize(48), flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rowLabel: { width: scaleSize(104), paddingVertical: spacing.sm },
  rowNote: { paddingBottom: spacing.md },
});
