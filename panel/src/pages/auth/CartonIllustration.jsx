import { COLORS, DIMENSION_TONES, TONES } from "@cubemark/common/tokens";

const CARTON_CM = { length: 50, width: 40, height: 30 };
const DOT_SPACING_CM = 2.5;
const FLOOR_MARGIN_CM = 10;

/** Projects centimetres along the carton's length, width and height isometrically to view box coordinates. */
function projectPoint([length, width, height]) {
  return [260 + (length - width) * 4.2, 160 + (length + width) * 2.1 - height * 4.6];
}

function listSteps(from, to, spacing) {
  return Array.from({ length: (to - from) / spacing + 1 }, (_, index) => from + index * spacing);
}

/** Returns the `corners` and the `dotPath` of a rectangle whose points `getPoint(first, second)` puts in space. */
function createPlane([firstSize, secondSize], getPoint, { margin = 0, spacing = DOT_SPACING_CM } = {}) {
  const project = (first, second) => projectPoint(getPoint(first, second));
  const [firstSteps, secondSteps] = [firstSize, secondSize].map((size) => listSteps(-margin, size + margin, spacing));
  return {
    corners: [project(0, 0), project(firstSize, 0), project(firstSize, secondSize), project(0, secondSize)].join(" "),
    dotPath: firstSteps.flatMap((first) => secondSteps.map((second) => `M${project(first, second)}h0`)).join(""),
  };
}

const { length, width, height } = CARTON_CM;
const FLOOR = createPlane([length, width], (x, y) => [x, y, 0], { margin: FLOOR_MARGIN_CM, spacing: 5 });
const FACES = [
  { brightness: 0.9, ...createPlane([length, width], (x, y) => [x, y, height]) },
  { brightness: 0.55, ...createPlane([length, height], (x, z) => [x, width, z]) },
  { brightness: 0.3, ...createPlane([width, height], (y, z) => [length, y, z]) },
];

const FRONT_CORNER = [length, width, 0];
const EDGES = [
  { key: "lengthCm", label: `L ${length} cm`, end: [0, width, 0] },
  { key: "widthCm", label: `W ${width} cm`, end: [length, 0, 0] },
  { key: "heightCm", label: `H ${height} cm`, end: [length, width, height] },
];

function MeasuredEdge({ tone, label, end }) {
  const [[x1, y1], [x2, y2]] = [FRONT_CORNER, end].map(projectPoint);
  return (
    <g stroke={tone.bright}>
      <line {...{ x1, y1, x2, y2 }} strokeWidth={12} opacity={0.2} />
      <line {...{ x1, y1, x2, y2 }} strokeWidth={3} />
      <circle cx={x2} cy={y2} r={5} fill={tone.bright} stroke={COLORS.inverseText} strokeWidth={2} />
      <g transform={`translate(${(x1 + x2) / 2} ${(y1 + y2) / 2})`} stroke="none">
        <rect x={-38} y={-14} width={76} height={28} rx={8} fill={tone.solid} />
        <text y={5} fill={COLORS.inverseText} fontSize={14} fontWeight={700} textAnchor="middle">
          {label}
        </text>
      </g>
    </g>
  );
}

/** A carton as the depth sensor sees it, with its three measured edges. */
export function CartonIllustration() {
  return (
    <svg viewBox="0 0 560 410" strokeLinecap="round" aria-hidden>
      <path d={FLOOR.dotPath} stroke={COLORS.inverseMutedText} strokeWidth={2} opacity={0.4} />
      {FACES.map(({ corners, dotPath, brightness }) => (
        <g key={corners}>
          <polygon points={corners} fill={COLORS.ink} />
          <polygon points={corners} fill={TONES.primary.solid} opacity={brightness / 2} />
          <path d={dotPath} stroke={TONES.primary.tint} strokeWidth={2.4} opacity={brightness} />
        </g>
      ))}
      {EDGES.map(({ key, label, end }) => (
        <MeasuredEdge key={key} tone={TONES[DIMENSION_TONES[key]]} label={label} end={end} />
      ))}
    </svg>
  );
}
