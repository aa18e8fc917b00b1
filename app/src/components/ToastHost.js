import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { colors, radii, scaleSize, shadows, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

function ToastCard({ icon, tone, isVisible, text1: title, text2: message }) {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <Icon name={icon} size={22} color={tones[tone].bright} />
      <View style={styles.texts}>
        <AppText variant="strong" color={colors.inverseText}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="caption" color={colors.inverseMutedText}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" tone="success" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" tone="danger" />,
};

/** Shows the notices of `utils/toasts.js`. They let touches through, so that they never slow the next action. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={TOAST_RENDERERS} swipeable={false} topOffset={insets.top + spacing.sm} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", top: 0, left: spacing.lg, right: spacing.lg, pointerEvents: "none" },
  card: {
    maxWidth: scaleSize(330),
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
  texts: { flexShrink: 1 },
});
