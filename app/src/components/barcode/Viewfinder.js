import { StyleSheet, View } from "react-native";

import { colors, radii, scaleSize, spacing, tones } from "../../theme/index.js";
import { AppText } from "../AppText.js";

const CORNER_STROKE = 4;
const CORNER_STYLES = {
  topLeft: { top: 0, left: 0, transform: [{ rotate: "0deg" }] },
  topRight: { top: 0, right: 0, transform: [{ rotate: "90deg" }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: "180deg" }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: "270deg" }] },
};

/** The aiming frame and its instruction, centred over the camera picture. */
export function Viewfinder() {
  return (
    <View style={styles.layer}>
      <View style={styles.frame}>
        {Object.entries(CORNER_STYLES).map(([name, cornerStyle]) => (
          <View key={name} style={[styles.corner, cornerStyle]} />
        ))}
        <View style={styles.scanLine} />
        <View style={styles.hint}>
          <AppText variant="strong" color={colors.inverseText} align="center">
            Point the camera at one barcode
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  frame: { width: scaleSize(296), height: scaleSize(176), alignItems: "center", justifyContent: "center" },
  corner: {
    position: "absolute",
    width: scaleSize(40),
    height: scaleSize(40),
    borderTopWidth: CORNER_STROKE,
    borderLeftWidth: CORNER_STROKE,
    borderTopLeftRadius: radii.card,
    borderColor: colors.inverseText,
  },
  scanLine: {
    width: "88%",
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: tones.primary.bright,
    boxShadow: `0px 0px 10px 2px ${tones.primary.bright}`,
  },
  hint: {
    position: "absolute",
    bottom: scaleSize(196),
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.cameraControl,
  },
});
