import { DIMENSION_TONES } from "@cubemark/common/tokens";
import Svg, { G, Line, Polygon } from "react-native-svg";

import { colors, scaleSize, tones } from "../../theme/index.js";

const VIEW_SIZE = 100;
const VIEW_PADDING = 5;
const AXIS_COSINE = Math.cos(Math.PI / 7);
const AXIS_SINE = Math.sin(Math.PI / 7);
const PLACEHOLDER_DIMENSIONS = { lengthCm: 5, widthCm: 4, heightCm: 3 };

// A corner is [length, width, height], each 0 or 1. The origin is the bottom corner nearest to the viewer.
const FACES = [
  {
    opacity: 0.1,
    corners: [
      [0, 0, 0],
      [1, 0, 0],
      [1, 0, 1],
      [0, 0, 1],
    ],
  },
  {
    opacity: 0.05,
    corners: [
      [0, 0, 0],
      [0, 1, 0],
      [0, 1, 1],
      [0, 0, 1],
    ],
  },
  {
    opacity: 0.18,
    corners: [
      [0, 0, 1],
      [1, 0, 1],
      [1, 1, 1],
      [0, 1, 1],
    ],
  },
];
const AXIS_ENDS = { lengthCm: [1, 0, 0], widthCm: [0, 1, 0], heightCm: [0, 0, 1] };

function createProjection({ lengthCm, widthCm, heightCm }) {
  const spanX = (lengthCm + widthCm) * AXIS_COSINE;
  const spanY = (lengthCm + widthCm) * AXIS_SINE + heightCm;
  const scale = (VIEW_SIZE - 2 * VIEW_PADDING) / Math.max(spanX, spanY);
  const originX = VIEW_SIZE / 2 + (lengthCm * AXIS_COSINE - spanX / 2) * scale;
  const originY = VIEW_SIZE / 2 + (spanY / 2) * scale;
  return ([length, width, height]) => [
    originX + (width * widthCm - length * lengthCm) * AXIS_COSINE * scale,
    originY - ((length * lengthCm + width * widthCm) * AXIS_SINE + height * heightCm) * scale,
  ];
}

/** A box drawn to scale for an ink background, with its edges in the dimensions' colours. */
export function BoxSketch({ dimensions, size }) {
  const projectCorner = createProjection(dimensions ?? PLACEHOLDER_DIMENSIONS);
  const [x1, y1] = projectCorner([0, 0, 0]);
  return (
    <Svg aria-hidden width={scaleSize(size)} height={scaleSize(size)} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      {FACES.map(({ opacity, corners }) => (
        <Polygon
          key={opacity}
          points={corners.map(projectCorner).join(" ")}
          fill={colors.inverseText}
          fillOpacity={opacity}
          stroke={colors.inverseMutedText}
          strokeWidth={0.6}
          strokeLinejoin="round"
        />
      ))}
      {Object.entries(AXIS_ENDS).map(([key, corner]) => {
        const [x2, y2] = projectCorner(corner);
        return (
          <G key={key} stroke={tones[DIMENSION_TONES[key]].bright} strokeLinecap="round">
            <Line x1={x1} y1={y1} x2={x2} y2={y2} strokeWidth={6} strokeOpacity={0.25} />
            <Line x1={x1} y1={y1} x2={x2} y2={y2} strokeWidth={2.2} />
          </G>
        );
      })}
    </Svg>
  );
}
