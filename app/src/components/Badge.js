import { StyleSheet, View } from "react-native";

import { radii, scaleSize, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

export function Badge({ label, tone = "neutral", icon }) {
  const { tint, onTint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={13} color={onTint} />}
      <AppText variant="badge" color={onTint} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: scaleSize(3),
    borderRadius: radii.pill,
  },
});
