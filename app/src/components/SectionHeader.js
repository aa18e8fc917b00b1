import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** The caption above a card, with an optional text action such as "See all". */
export function SectionHeader({ title, actionTitle, onActionPress }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="overline" color={colors.mutedText} style={styles.title}>
        {title}
      </AppText>
      {Boolean(actionTitle) && (
        <Touchable onPress={onActionPress} style={styles.action}>
          <AppText variant="strong" color={tones.primary.solid}>
            {actionTitle}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The row is as high as its touch target, and takes that height from the gaps around it.
const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: spacing.lg },
});
