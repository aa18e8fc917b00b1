import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Icon } from "../../components/Icon.js";
import { Touchable } from "../../components/Touchable.js";
import { radii, scaleSize, sizes, spacing, tones } from "../../theme/index.js";

/** One removable pill for each of `activeFilters`, a list of `{key, label}`. */
export function ActiveFilters({ activeFilters, onRemove }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {activeFilters.map(({ key, label }) => (
        <Touchable key={key} aria-label={`Remove filter: ${label}`} onPress={() => onRemove(key)} style={styles.target}>
          <View style={styles.pill}>
            <AppText variant="label" color={tones.primary.onTint} numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <Icon name="close" size={15} color={tones.primary.onTint} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: scaleSize(7),
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: tones.primary.tint,
  },
  label: { maxWidth: scaleSize(220) },
});
