import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon, IconTile } from "./Icon.js";
import { Touchable } from "./Touchable.js";

/** A row of a `RowCard`. `leading` and `trailing` are nodes; a pressable row ends in a chevron by default. */
export function ListRow({ title, titleColor, subtitle, leading, trailing, onPress, hasChevron = Boolean(onPress) }) {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.mutedText} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.mutedText} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A settings row: an icon, a title and the current `value`. The danger tone marks a destructive action. */
export function ActionRow({ icon, tone = "primary", title, value, onPress }) {
  const isDestructive = tone === "danger";
  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} size={34} />}
      title={title}
      titleColor={isDestructive ? tones.danger.solid : colors.text}
      trailing={
        Boolean(value) && (
          <AppText color={colors.mutedText} numberOfLines={1} style={styles.actionValue}>
            {value}
          </AppText>
        )
      }
      hasChevron={Boolean(onPress) && !isDestructive}
      onPress={onPress}
    />
  );
}

/** A read-only label and value, as a row of a `RowCard`. */
export function ValueRow({ label, value, numberOfLines }) {
  return (
    <View style={styles.valueRow}>
      <AppText color={colors.mutedText}>{label}</AppText>
      <AppText variant="strong" align="right" numberOfLines={numberOfLines} selectable style={styles.texts}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  valueRow: { flexDirection: "row", gap: spacing.lg, paddingVertical: spacing.md },
  actionValue: { maxWidth: "50%" },
  texts: { flex: 1, minWidth: 0 },
});
