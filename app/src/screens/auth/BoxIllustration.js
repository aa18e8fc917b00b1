import Svg, { Circle, G, Line, Polygon } from "react-native-svg";

import { colors, scaleSize, tones } from "../../theme/index.js";

const FACES = [
  { points: "75,10 138,36 79,66 12,38", fill: "#D4AA72" },
  { points: "12,38 79,66 79,138 17,103", fill: "#B38750" },
  { points: "79,66 138,36 133,99 79,138", fill: "#936A38" },
  { points: "38,26.5 47,22.5 112,49 103,54", fill: "#E8CB9B" },
  { points: "30,68 56,80.5 57,102 31.5,88", fill: "#F5F5F4" },
];
const NEAR_CORNER = { x: 79, y: 138 };
const MEASURED_EDGES = [
  { x: 17, y: 103, color: tones.primary.bright },
  { x: 133, y: 99, color: tones.violet.bright },
  { x: 79, y: 66, color: tones.pink.bright },
];

/** A carton with its three measured edges, as Live Measure draws them. */
export function BoxIllustration({ size }) {
  return (
    <Svg aria-hidden width={scaleSize(size)} height={scaleSize(size)} viewBox="0 0 150 150">
      {FACES.map((face) => (
        <Polygon key={face.points} {...face} />
      ))}
      {MEASURED_EDGES.map(({ x, y, color }) => (
        <G key={color} stroke={color} strokeLinecap="round">
          <Line x1={NEAR_CORNER.x} y1={NEAR_CORNER.y} x2={x} y2={y} strokeWidth={10} opacity={0.3} />
          <Line x1={NEAR_CORNER.x} y1={NEAR_CORNER.y} x2={x} y2={y} strokeWidth={3} />
        </G>
      ))}
      {[NEAR_CORNER, ...MEASURED_EDGES].map(({ x, y }) => (
        <Circle
          key={`${x},${y}`}
          cx={x}
          cy={y}
          r={4}
          fill={tones.primary.solid}
          stroke={colors.inverseText}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
