import { Circle, G, Line } from "react-native-svg";

import { colors, scaleSize, tones } from "../../../theme/index.js";

export const DASH_PATTERN = "5 6";

const HALO_LAYERS = [
  { width: scaleSize(12), opacity: 0.15 },
  { width: scaleSize(8), opacity: 0.25 },
  { width: scaleSize(3), opacity: 1 },
];

export function Segment({ start, end, color = colors.inverseText, width = 1.5, ...strokeProps }) {
  const coordinates = { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
  return <Line {...coordinates} stroke={color} strokeWidth={width} strokeLinecap="round" {...strokeProps} />;
}

export function HaloedSegment({ start, end, color }) {
  return (
    <G>
      {HALO_LAYERS.map(({ width, opacity }) => (
        <Segment key={width} start={start} end={end} color={color} width={width} strokeOpacity={opacity} />
      ))}
    </G>
  );
}

export function Endpoint({ point, radius = scaleSize(4), color = tones.primary.solid }) {
  return <Circle cx={point.x} cy={point.y} r={radius} fill={color} stroke={colors.inverseText} strokeWidth={2} />;
}
