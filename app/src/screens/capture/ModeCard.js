import { MODE_LABELS } from "@cubemark/common/labels";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Badge } from "../../components/Badge.js";
import { cardStyle } from "../../components/Card.js";
import { Icon, IconTile, MODE_ICONS } from "../../components/Icon.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, spacing } from "../../theme/index.js";

const MODE_DETAILS = {
  box: { description: "Cartons and crates with flat sides.", hint: "Point and capture", hintIcon: "scan-outline" },
  irregular: { description: "Drums, sacks and machine parts.", hint: "Walk around", hintIcon: "walk-outline" },
  pallet: { description: "From the base to the highest point.", hint: "Walk around", hintIcon: "walk-outline" },
};

export function ModeCard({ mode, onPress }) {
  const { description, hint, hintIcon } = MODE_DETAILS[mode];
  return (
    <Touchable aria-label={MODE_LABELS[mode]} accessibilityHint={description} onPress={onPress} style={styles.card}>
      <IconTile name={MODE_ICONS[mode]} size={64} />
      <View style={styles.texts}>
        <AppText variant="title" style={styles.title}>
          {MODE_LABELS[mode]}
        </AppText>
        <AppText variant="caption" color={colors.mutedText} style={styles.description}>
          {description}
        </AppText>
        <Badge label={hint} icon={hintIcon} />
      </View>
      <Icon name="chevron-forward" color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1, alignItems: "flex-start" },
  title: { fontWeight: "800" },
  description: { marginBottom: spacing.sm },
});
