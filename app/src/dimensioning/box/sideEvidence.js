// Evidence locates one side of a box. It is { reason } when there is none, and otherwise
// { points, sigmaM, toleranceM, quantizationM, isRagged }, where `toleranceM` is how far a point may be from the line.
// Each collector takes a `context`: { camera, top, sides }.
import { getSideOffset, getSidePoint, getSidePosition, isAdjacentSide } from "../geometry/rectangle.js";
import { clampValue, computeMedian, findMaximum } from "../geometry/statistics.js";
import { REASONS } from "../reasons.js";
import { getPixelSize, readSurfacePoint } from "../sensing/camera.js";
import {
  SMEAR_RADIUS_PX,
  getCornerStep,
  getFaceHeightPx,
  getProbePositions,
  getTopEdgeStep,
  isFaceVisible,
  probeCorner,
  probeSmear,
  probeTopEdge,
} from "./edgeProbe.js";
import { EDGE_KINDS } from "./edgeProfile.js";

const MIN_POINT_SHARE = 0.3;
const MAX_CONTINUING_SHARE = 0.25;
const MIN_RAGGED_SHARE = 0.25;
// Beyond this the top is seen edge-on, and its far edge says nothing about the size.
const MAX_EDGE_STEP_M = 0.08;
// An upright edge replaces the top edge only when it resolves the side this much more finely.
const MAX_CORNER_SIGMA_RATIO = 0.85;
const CORNER_PROBE_HEIGHT_SHARES = [0.35, 0.42, 0.49, 0.56, 0.63, 0.7, 0.77];

const MIN_FACE_HEIGHT_PX = 6;
const MAX_FACE_ROW_COUNT = 4;
const FACE_GATE_M = 0.03;
const FACE_ROW_TOLERANCE_SHARE = 0.1;

const SMEAR_PROBE_COUNT = 13;
// A face must be this tall for a whole profile to fit on it.
const MIN_TALL_FACE_PX = 13;
const MAX_SMEAR_VARIANCE = 4;
// Halfway between a sharp sensor and a phone's LiDAR, for a box too flat to measure the smear on.
const DEFAULT_SMEAR_VARIANCE = 1.2;
// A squared wall gap is uncertain by about this much, so smaller gaps are shrunk towards touching.
const SQUARED_GAP_NOISE_PX = 0.7;

// Errors of one frame: a floor for all evidence, depth warp on a face, and the position of each kind of edge.
const MIN_SIGMA_M = 0.0015;
const FACE_SIGMA_PX = 0.25;
const EDGE_SIGMAS_PX = { [EDGE_KINDS.STEP]: 0.25, [EDGE_KINDS.WALL]: 0.6, [EDGE_KINDS.HOLE]: 0.9 };
const EDGE_QUANTIZATION_PX = 0.35;
const EDGE_TOLERANCE = { meters: 0.004, pixels: 1.2 };
const FACE_TOLERANCE = { meters: 0.006, pixels: 0.7 };

function getEdgeSigma(kind, stepM) {
  return Math.hypot(MIN_SIGMA_M, EDGE_SIGMAS_PX[kind] * stepM);
}

/** The variance of the sensor's smear in squared pixels, measured on the top edge of the most visible face. */
function measureSmear({ camera, top, sides }) {
  const side = findMaximum(sides, (candidate) => getFaceHeightPx(camera, candidate, top.y));
  if (getFaceHeightPx(camera, side, top.y) < MIN_TALL_FACE_PX) return DEFAULT_SMEAR_VARIANCE;
  const stepM = getTopEdgeStep(camera, side, top.y);
  const variances = getProbePositions(camera, side, SMEAR_PROBE_COUNT)
    .map((along) => probeSmear(camera, top, { side, along, stepM }))
    .filter((variance) => variance !== null);
  return variances.length > 0 ? clampValue(computeMedian(variances), 0, MAX_SMEAR_VARIANCE) : DEFAULT_SMEAR_VARIANCE;
}

/** Moves points on a wall inwards by the median gap between the box and that wall. */
function subtractWallGap(context, side, wallPoints, stepM) {
  if (wallPoints.length === 0) return [];
  const squaredGapPx = Math.max(
    0,
    computeMedian(wallPoints.map(({ squaredGap }) => squaredGap)) + measureSmear(context),
  );
  const gapM = (stepM * squaredGapPx) / Math.sqrt(squaredGapPx + SQUARED_GAP_NOISE_PX);
  return wallPoints.map(({ x, z }) => ({ x: x - gapM * side.normalX, z: z - gapM * side.normalZ }));
}

/** Uses the most precise kinds of edge that give enough points. */
function summarizeProbes(context, side, probes, stepM) {
  const selectKind = (kind) => probes.filter((probe) => probe.kind === kind);
  if (selectKind(EDGE_KINDS.CONTINUES).length > MAX_CONTINUING_SHARE * probes.length)
    return { reason: REASONS.NOT_A_BOX };
  const minCount = MIN_POINT_SHARE * probes.length;
  let points = [];
  for (const kind of [EDGE_KINDS.STEP, EDGE_KINDS.WALL, EDGE_KINDS.HOLE]) {
    const edges = selectKind(kind);
    points = points.concat(kind === EDGE_KINDS.WALL ? subtractWallGap(context, side, edges, stepM) : edges);
    if (points.length < minCount) continue;
    return {
      points,
      sigmaM: getEdgeSigma(kind, stepM),
      toleranceM: EDGE_TOLERANCE.meters + EDGE_TOLERANCE.pixels * stepM,
      quantizationM: EDGE_QUANTIZATION_PX * stepM,
      isRagged: points.filter(({ bordersHole }) => bordersHole).length >= MIN_RAGGED_SHARE * points.length,
    };
  }
  return { reason: selectKind(EDGE_KINDS.CROPPED).length >= minCount ? REASONS.CUT_OFF : REASONS.SIDE_HIDDEN };
}

/** Locates `side` from the edge of the top face. */
export function collectTopEdgeEvidence(context, side, probeCount) {
  const { camera, top } = context;
  const stepM = getTopEdgeStep(camera, side, top.y);
  if (!(stepM < MAX_EDGE_STEP_M) || camera.position.y <= top.y) return { reason: REASONS.TOP_HIDDEN };
  const positions = getProbePositions(camera, side, probeCount);
  const probes = positions.map((along) => probeTopEdge(camera, top, { side, along, stepM }));
  return summarizeProbes(context, side, probes, stepM);
}

/** Locates a hidden `side` from the end of an adjacent visible face, or gives null if that cannot beat `topSigmaM`. */
export function collectCornerEvidence(context, side, topSigmaM) {
  const { camera, top, sides } = context;
  const faceSide = sides.find(
    (other) => isAdjacentSide(side, other) && getFaceHeightPx(camera, other, top.y) >= MIN_TALL_FACE_PX,
  );
  if (!faceSide || isFaceVisible(camera, side)) return null;
  const along = getSidePosition(side, faceSide);
  const stepM = getCornerStep(camera, side, along, top.y);
  if (!(getEdgeSigma(EDGE_KINDS.STEP, stepM) < MAX_CORNER_SIGMA_RATIO * topSigmaM)) return null;
  const probes = CORNER_PROBE_HEIGHT_SHARES.map((share) =>
    probeCorner(camera, top, { side, faceSide, along, y: share * top.y, stepM }),
  );
  const evidence = summarizeProbes(context, side, probes, stepM);
  return evidence.sigmaM < topSigmaM ? evidence : null;
}

/** Locates `side` from points on its face, or returns null when too little of the face is in view. */
export function collectFaceEvidence({ camera, top }, side, probeCount) {
  const heightPx = getFaceHeightPx(camera, side, top.y);
  if (heightPx < MIN_FACE_HEIGHT_PX) return null;
  // On a narrow face only the middle row is used, where the smear of the top and of the floor cancel.
  const clearShare = Math.max(0, 1 - (2 * SMEAR_RADIUS_PX) / heightPx);
  const rowCount = clampValue(Math.floor((clearShare * heightPx) / 2), 1, MAX_FACE_ROW_COUNT);
  const points = [];
  getProbePositions(camera, side, probeCount).forEach((along) => {
    for (let row = 0; row < rowCount; row++) {
      const y = top.y * (0.5 + clearShare * ((row + 0.5) / rowCount - 0.5));
      const point = readSurfacePoint(camera, getSidePoint(side, along, 0, y));
      if (point === null || Math.abs(getSideOffset(side, point)) > FACE_GATE_M) continue;
      if (Math.abs(point.y / top.y - 0.5) < FACE_ROW_TOLERANCE_SHARE + clearShare / 2) points.push(point);
    }
  });
  if (points.length < MIN_POINT_SHARE * probeCount * rowCount) return null;
  const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, top.y / 2));
  return {
    points,
    sigmaM: Math.hypot(MIN_SIGMA_M, FACE_SIGMA_PX * pixelSizeM),
    toleranceM: FACE_TOLERANCE.meters + FACE_TOLERANCE.pixels * pixelSizeM,
    quantizationM: 0,
    isRagged: false,
  };
}
