import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { cardStyle } from "../../components/Card.js";
import { EmptyState } from "../../components/StateView.js";
import { colors, scaleSize, spacing } from "../../theme/index.js";

const NOTICES = {
  paused: { icon: "pause", title: "Measuring paused", message: "It starts again when you return to Cubemark." },
  interrupted: {
    icon: "videocam-off-outline",
    tone: "warning",
    title: "Camera interrupted",
    message: "A call, another app or split screen has taken the camera. Measuring starts again when it's free.",
    canEnterManually: true,
  },
  installing: {
    icon: "download-outline",
    title: "One more install",
    message: "Measuring needs Google Play Services for AR. Install it, then come back here.",
    canEnterManually: true,
  },
  failed: {
    icon: "alert-circle-outline",
    tone: "danger",
    title: "The depth sensor stopped",
    message: "Close other apps that use the camera. If the phone is hot, let it cool down first.",
    canRetry: true,
    canEnterManually: true,
  },
};

/** Says why the camera is not measuring. A `status` without a notice shows that it is starting. */
export function SensorNotice({ status, onRetry, onEnterManually }) {
  if (!NOTICES[status]) {
    return (
      <View style={styles.content}>
        <ActivityIndicator size="large" color={colors.inverseText} />
        <AppText color={colors.inverseText}>Starting the camera…</AppText>
      </View>
    );
  }
  const { canRetry, canEnterManually, ...stateProps } = NOTICES[status];
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View role="alert" style={styles.card}>
        <EmptyState {...stateProps}>
          {canEnterManually && (
            <>
              {canRetry && <Button title="Try again" icon="refresh" onPress={onRetry} />}
              <Button title="Enter size manually" variant="tinted" onPress={onEnterManually} />
            </>
          )}
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.lg },
  card: { ...cardStyle, width: "100%", maxWidth: scaleSize(340) },
});
