import { StyleSheet, View } from "react-native";
import { Circle, G } from "react-native-svg";

import { AppText } from "../../../components/AppText.js";
import { colors, radii, scaleSize, spacing, tones } from "../../../theme/index.js";
import { BASE_CORNER_COUNT } from "../scan/scan.js";
import { Endpoint, HaloedSegment } from "./shapes.js";

const CURSOR_SIZE = scaleSize(60);
const CURSOR_LABEL_WIDTH = scaleSize(160);

function getPointColor(index) {
  return index < BASE_CORNER_COUNT ? tones.primary.bright : tones.pink.bright;
}

/** The tapped points as draggable handles. `viewPoints` has null for a point behind the camera. */
export function CornerHandles({ viewPoints, isConnected }) {
  return viewPoints.map((point, index) => {
    const previousPoint = isConnected && index < BASE_CORNER_COUNT && viewPoints[index - 1];
    const color = getPointColor(index);
    return (
      point && (
        <G key={index}>
          {previousPoint && <HaloedSegment start={previousPoint} end={point} color={color} />}
          <Circle cx={point.x} cy={point.y} r={scaleSize(18)} fill={color} fillOpacity={0.3} />
          <Endpoint point={point} radius={scaleSize(8)} color={color} />
        </G>
      )
    );
  });
}

/** The ring that floats above a dragging finger and names the point that it will place. */
export function CornerCursor({ cursor: { index, viewPoint } }) {
  const position = { left: viewPoint.x - CURSOR_SIZE / 2, top: viewPoint.y - CURSOR_SIZE / 2 };
  return (
    <View style={[styles.cursor, position]}>
      <View style={styles.labelRow}>
        <AppText variant="label" color={colors.inverseText} style={styles.label}>
          {index < BASE_CORNER_COUNT ? `Corner ${index + 1}` : "Top"}
        </AppText>
      </View>
      <View style={[styles.ring, { borderColor: getPointColor(index) }]} />
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: {
    position: "absolute",
    width: CURSOR_SIZE,
    height: CURSOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { ...StyleSheet.absoluteFill, borderWidth: 3, borderRadius: radii.pill },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.inverseText },
  labelRow: { position: "absolute", bottom: CURSOR_SIZE + spacing.xs, width: CURSOR_LABEL_WIDTH, alignItems: "center" },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.hint,
    overflow: "hidden",
    backgroundColor: colors.cameraControl,
  },
});
