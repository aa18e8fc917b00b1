import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, scaleSize, shadows, spacing } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Banner } from "./Banner.js";
import { Button, IconButton } from "./Button.js";
import { IconTile } from "./Icon.js";
import { Overlay } from "./Overlay.js";

function DialogCard({ title, maxWidth, children, ...overlayProps }) {
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom, spacing.lg);
  return (
    <Overlay label={title} style={styles.overlay} {...overlayProps}>
      <View style={[styles.card, { maxWidth: scaleSize(maxWidth), marginVertical }]}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

/** Asks before an action. `error` shows why the confirmed action failed; `children` go above the buttons. */
export function ConfirmDialog({
  isVisible,
  icon,
  tone = "primary",
  title,
  message,
  error,
  confirmTitle,
  cancelTitle = "Cancel",
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <DialogCard isVisible={isVisible} title={title} onClose={onCancel} maxWidth={340}>
      <View style={styles.summary}>
        <IconTile name={icon} tone={tone} size={60} isRound />
        <AppText role="heading" variant="title" align="center" style={styles.summaryTitle}>
          {title}
        </AppText>
        <AppText color={colors.secondaryText} align="center" style={styles.summaryText}>
          {message}
        </AppText>
      </View>
      {children}
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <View style={styles.actions}>
        <Button title={confirmTitle} tone={tone} isBusy={isBusy} onPress={onConfirm} />
        <Button title={cancelTitle} variant="plain" tone="neutral" isCompact onPress={onCancel} />
      </View>
    </DialogCard>
  );
}

/**
 * A short form: `children` are its fields, and `error` is a failure that belongs to no field.
 * Touching the scrim only hides the keyboard, so that no typed text is lost.
 */
export function FormDialog({
  isVisible = true,
  icon,
  tone = "primary",
  title,
  error,
  submitTitle,
  isBusy = false,
  onSubmit,
  onClose,
  children,
}) {
  return (
    <DialogCard isVisible={isVisible} title={title} onClose={onClose} onScrimPress={Keyboard.dismiss} maxWidth={400}>
      <View style={styles.formHeader}>
        <IconTile name={icon} tone={tone} size={40} />
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.formTitle}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" color={colors.mutedText} onPress={onClose} />
      </View>
      {children}
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Button title={submitTitle} tone={tone} isBusy={isBusy} onPress={onSubmit} />
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", paddingHorizontal: spacing.lg },
  card: {
    width: "100%",
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  summary: { alignItems: "center", gap: spacing.sm },
  summaryTitle: { alignSelf: "stretch", marginTop: spacing.sm },
  summaryText: { alignSelf: "stretch" },
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
  formHeader: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.md },
  formTitle: { flex: 1 },
});
