import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useStore } from "zustand";

import { AppText } from "../../../components/AppText.js";
import { getBoxCorners } from "../../../dimensioning/index.js";
import { colors, radii, scaleSize, spacing, tones } from "../../../theme/index.js";
import { Segment } from "../overlay/shapes.js";
import { getCameraPosition } from "../scan/projection.js";

const MIN_SEEN_COVERAGE = 0.5;
const MAP_SIZE = scaleSize(30);
// In the map's own units, which run from -10 to 10 with the operator at the bottom.
const FOOTPRINT_RADIUS = 6.5;
const OPERATOR_OFFSET = 8.4;

/** Returns the footprint's corners as seen from above, turned so that the camera is below them. */
function getMapCorners(box, [cameraX, , cameraZ]) {
  const [centerX, , centerZ] = box.baseCenter;
  const cameraAzimuth = Math.atan2(cameraX - centerX, cameraZ - centerZ);
  return getBoxCorners(box).map(([x, , z]) => {
    const azimuth = Math.atan2(x - centerX, z - centerZ) - cameraAzimuth;
    return { x: FOOTPRINT_RADIUS * Math.sin(azimuth), y: FOOTPRINT_RADIUS * Math.cos(azimuth) - 1.5 };
  });
}

/** A plan view of a walk-around: which of the object's four sides the camera has faced. */
export function SideCoverage({ scan }) {
  const { box, sideCoverage } = useStore(scan.store, (state) => state.result);
  const worldToClip = useStore(scan.store, (state) => state.worldToClip);
  if (!box || !worldToClip) return null;
  const corners = getMapCorners(box, getCameraPosition(worldToClip));
  const seenFlags = sideCoverage.map((coverage) => coverage >= MIN_SEEN_COVERAGE);
  return (
    <View style={styles.chip}>
      <Svg width={MAP_SIZE} height={MAP_SIZE} viewBox="-10 -10 20 20">
        {seenFlags.map((isSeen, index) => (
          <Segment
            key={index}
            start={corners[index]}
            end={corners[(index + 1) % seenFlags.length]}
            color={isSeen ? tones.success.bright : tones.neutral.bright}
            width={isSeen ? 2.2 : 1}
          />
        ))}
        <Circle cx={0} cy={OPERATOR_OFFSET} r={1.5} fill={colors.inverseText} />
      </Svg>
      <AppText variant="label" color={colors.inverseText} maxFontSizeMultiplier={1.5}>
        {`${seenFlags.filter(Boolean).length} of ${seenFlags.length} sides`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.cameraControl,
    pointerEvents: "none",
  },
});
