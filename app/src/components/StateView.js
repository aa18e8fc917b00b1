import { describeError } from "@cubemark/common/api/errorMessages";
import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, radii, scaleSize, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { RowCard } from "./Card.js";
import { IconTile } from "./Icon.js";

/** Says why there is nothing to show and what to do next. `children` are its buttons. */
export function EmptyState({ icon, tone = "primary", title, message, children }) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={72} isRound />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.mutedText} align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** Stands in for a record that no longer exists, and leads back. */
export function MissingState({ icon, title, message }) {
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} tone="neutral" title={title} message={message}>
      <Button title="Go back" variant="tinted" onPress={navigation.goBack} />
    </EmptyState>
  );
}

export function ErrorState({ title, error, message = describeError(error), onRetry, children }) {
  const icon = error?.isUnreachable ? "cloud-offline-outline" : "alert-circle-outline";
  return (
    <EmptyState icon={icon} tone="danger" title={title} message={message}>
      <Button title="Try again" icon="refresh" variant="tinted" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

export function LoadingState({ label = "Loading" }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={tones.primary.solid} />
      <AppText color={colors.mutedText}>{label}…</AppText>
    </View>
  );
}

/** Stands in for a card of list rows while they load. */
export function SkeletonRows({ rowCount = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <View style={styles.skeletonTile} />
            <View style={styles.skeletonLines}>
              <View style={[styles.skeletonLine, styles.shortLine]} />
              <View style={styles.skeletonLine} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
  title: { marginTop: spacing.sm },
  message: { maxWidth: scaleSize(300) },
  actions: { minWidth: scaleSize(220), gap: spacing.sm, marginTop: spacing.md },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.md },
  skeletonTile: {
    width: scaleSize(44),
    aspectRatio: 1,
    borderRadius: radii.input,
    backgroundColor: tones.neutral.tint,
  },
  skeletonLines: { flex: 1, gap: spacing.sm },
  skeletonLine: { width: "75%", height: spacing.md, borderRadius: radii.pill, backgroundColor: tones.neutral.tint },
  shortLine: { width: "45%" },
});
