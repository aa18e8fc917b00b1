import { Circle, G, Path } from "react-native-svg";

import { colors, scaleSize } from "../../../theme/index.js";

const RADIUS = scaleSize(44);
const TICK_LENGTH = scaleSize(16);
const TICK_DIRECTIONS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];
// The dark stroke keeps the white one visible on a bright picture.
const STROKES = [
  { stroke: colors.scrim, strokeWidth: 4.5, strokeOpacity: 0.5 },
  { stroke: colors.inverseText, strokeWidth: 2 },
];

/** Marks the centre of the picture, where the engine looks for an object. */
export function Crosshair({ viewSize }) {
  const [x, y] = [viewSize.width / 2, viewSize.height / 2];
  const ticksPath = TICK_DIRECTIONS.map(([dx, dy]) => {
    const innerRadius = RADIUS - TICK_LENGTH / 2;
    return `M${x + dx * innerRadius} ${y + dy * innerRadius}l${dx * TICK_LENGTH} ${dy * TICK_LENGTH}`;
  }).join("");
  return STROKES.map((strokeProps) => (
    <G key={strokeProps.stroke} fill="none" strokeLinecap="round" {...strokeProps}>
      <Circle cx={x} cy={y} r={RADIUS} />
      <Circle cx={x} cy={y} r={1} />
      <Path d={ticksPath} />
    </G>
  ));
}
