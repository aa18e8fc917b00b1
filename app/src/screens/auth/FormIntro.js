import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { IconTile } from "../../components/Icon.js";
import { colors, spacing } from "../../theme/index.js";

/** The icon, headline and explanation above a sign-in form. */
export function FormIntro({ icon, title, message }) {
  return (
    <View style={styles.intro}>
      <IconTile name={icon} size={56} />
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.mutedText}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
