import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Logo } from "../../components/Logo.js";
import { colors, radii, spacing } from "../../theme/index.js";
import { BoxIllustration } from "./BoxIllustration.js";

export function WelcomeCard() {
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Logo />
        <AppText role="heading" variant="headline" color={colors.inverseText} style={styles.name}>
          Cubemark
        </AppText>
        <AppText color={colors.inverseMutedText}>Size and dimensional weight in seconds.</AppText>
      </View>
      <BoxIllustration size={124} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
  },
  texts: { flex: 1 },
  name: { marginTop: spacing.md },
});
