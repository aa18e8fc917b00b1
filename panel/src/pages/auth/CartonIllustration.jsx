import { COLORS, DIMENSION_TONES, TONES } from "@cubemark/common/tokens";

const CARTON_CM = { length: 50, width: 40, height: 30 };
const DOT_SPACING_CM = 2.5;
const FLOOR_MARGIN_CM = 20;

/** Projects centimetres along the carton's length, width and height isometrically to view box coordinates. */
function projectPoint([length, width, height]) {
  return [260 + (length - width) * 4.2, 160 + (length + width) * 2.1 - height * 4.6];
}

function listSteps(from, to, spacing) {
  return Array.from({ length: (to - from) / spacing + 1 }, (_, index) => from + index * spacing);
}

function createDotPath(firstSteps, secondSteps, getPoint) {
  return firstSteps
    .flatMap((first) => secondSteps.map((second) => `M${projectPoint(getPoint(first, second))}h0`))
    .join("");
}

const { length, width, height } = CARTON_CM;
const [lengthSteps, widthSteps, heightSteps] = [length, width, height].map((side) =>
  listSteps(0, side, DOT_SPACING_CM),
);
const [floorLengthSteps, floorWidthSteps] = [length, width].map((side) =>
  listSteps(-FLOOR_MARGIN_CM / 2, side + FLOOR_MARGIN_CM / 2, DOT_SPACING_CM * 2),
);

const FLOOR_PATH = createDotPath(floorLengthSteps, floorWidthSteps, (x, y) => [x, y, 0]);
const FACES = [
  { opacity: 0.9, path: createDotPath(lengthSteps, widthSteps, (x, y) => [x, y, height]) },
  { opacity: 0.55, path: createDotPath(lengthSteps, heightSteps, (x, z) => [x, width, z]) },
  { opacity: 0.35, path: createDotPath(widthSteps, heightSteps, (y, z) => [length, y, z]) },
];
const SILHOUETTE = [
  [0, 0, height],
  [length, 0, height],
  [length, 0, 0],
  [length, width, 0],
  [0, width, 0],
  [0, width, height],
].map(projectPoint);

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
      <path d={FLOOR_PATH} stroke={COLORS.inverseMutedText} strokeWidth={2} opacity={0.3} />
      <polygon points={SILHOUETTE.join(" ")} fill={COLORS.ink} />
      {FACES.map(({ path, opacity }) => (
        <path key={opacity} d={path} stroke={TONES.primary.tint} strokeWidth={2.6} opacity={opacity} />
      ))}
      {EDGES.map(({ key, label, end }) => (
        <MeasuredEdge key={key} tone={TONES[DIMENSION_TONES[key]]} label={label} end={end} />
      ))}
    </svg>
  );
}
