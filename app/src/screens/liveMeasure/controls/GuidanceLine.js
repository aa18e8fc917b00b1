import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "../../../components/AppText.js";
import { useUnits } from "../../../state/workspace.js";
import { colors, radii, spacing } from "../../../theme/index.js";
import { getGuidance } from "../guidance.js";

const MIN_DISPLAY_DURATION_MS = 600;

/** Follows `text`, but shows each value long enough to be read. */
function useThrottledText(text) {
  const [shown, setShown] = useState({ text, expiresAtMs: 0 });

  useEffect(() => {
    if (text === shown.text) return undefined;
    const showText = () => setShown({ text, expiresAtMs: performance.now() + MIN_DISPLAY_DURATION_MS });
    const timeoutId = setTimeout(showText, Math.max(0, shown.expiresAtMs - performance.now()));
    return () => clearTimeout(timeoutId);
  }, [text, shown]);

  return shown.text;
}

export function GuidanceLine({ scan }) {
  const units = useUnits();
  const text = useThrottledText(useStore(scan.store, (state) => getGuidance(state, units)));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={styles.line}>
      <AppText variant="strong" color={colors.inverseText} align="center" maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.cameraControl,
    pointerEvents: "none",
  },
});
