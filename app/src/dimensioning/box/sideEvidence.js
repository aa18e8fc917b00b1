import { getPlaneHeight } from "../geometry/levelPlane.js";
import { getSideOffset, getSidePoint } from "../geometry/rectangle.js";
import { clampValue, computeMedian, findMaximum } from "../geometry/statistics.js";
import { REASONS } from "../reasons.js";
import { getPixelSize, projectPoint, readSurfacePoint } from "../sensing/camera.js";
import { EDGE_KINDS, getEdgePixelSize, probeEdge, probeSmear } from "./edgeProbe.js";

/** Distance from an edge beyond which smear is negligible. */
export const SMEAR_RADIUS_PX = 3.5;

const MIN_EDGE_POINT_SHARE = 0.3;
const MAX_CONTINUING_SHARE = 0.25;
const MAX_FACE_ROW_COUNT = 4;
const MIN_FACE_HEIGHT_PX = 6;
const SMEAR_PROBE_COUNT = 9;
const MIN_SMEAR_FACE_HEIGHT_PX = 13;
const MAX_SMEAR_VARIANCE = 4;
// Halfway between a sharp sensor and a phone's LiDAR, for a box too flat to measure the smear on.
const DEFAULT_SMEAR_VARIANCE = 1.2;
const MIN_RAGGED_SHARE = 0.25;
const EDGE_NOISE_PX = 0.35;
const FACE_GATE_M = 0.03;
// Beyond this the top is seen edge-on, and its far edge says nothing about the size.
const MAX_EDGE_PIXEL_SIZE_M = 0.08;
// Standard errors of one frame: the smooth depth warp per pixel size, and an edge position in pixels.
const FACE_SIGMA_PX = 0.25;
const EDGE_SIGMAS_PX = { [EDGE_KINDS.STEP]: 0.25, [EDGE_KINDS.WALL]: 0.6, [EDGE_KINDS.HOLE]: 1.2 };
const MIN_SIGMA_M = 0.0015;

/** `count` positions along `side` that keep clear of its rounded corners. */
export function getProbePositions(side, pixelSizeM, count) {
  const reach = Math.max(0.4 * side.halfLength, 0.92 * side.halfLength - SMEAR_RADIUS_PX * pixelSizeM);
  return Array.from({ length: count }, (_, index) => reach * ((2 * index) / (count - 1) - 1));
}

/** The height in pixels of the face of `side`, across its top edge; 0 when it faces away. */
export function getFaceHeightPx(camera, side, heightM) {
  if (getSideOffset(side, camera.position) <= 0) return 0;
  const top = projectPoint(camera, getSidePoint(side, 0, 0, heightM));
  const along = projectPoint(camera, getSidePoint(side, 0.001, 0, heightM));
  const base = projectPoint(camera, getSidePoint(side, 0, 0, 0));
  const [edgeU, edgeV] = [along.u - top.u, along.v - top.v];
  return Math.abs(edgeU * (base.v - top.v) - edgeV * (base.u - top.u)) / Math.hypot(edgeU, edgeV) || 0;
}

/** The variance of the sensor's smear in squared pixels, measured on the top edge of the most visible face. */
function measureSmear(camera, topPlane, sides) {
  const side = findMaximum(sides, (candidate) => getFaceHeightPx(camera, candidate, topPlane.y));
  if (getFaceHeightPx(camera, side, topPlane.y) < MIN_SMEAR_FACE_HEIGHT_PX) return DEFAULT_SMEAR_VARIANCE;
  const stepM = getEdgePixelSize(camera, side, topPlane.y);
  const variances = getProbePositions(side, getPixelSize(camera, topPlane), SMEAR_PROBE_COUNT)
    .map((along) => probeSmear(camera, topPlane, side, along, stepM))
    .filter((variance) => variance !== null);
  return variances.length > 0 ? clampValue(computeMedian(variances), 0, MAX_SMEAR_VARIANCE) : DEFAULT_SMEAR_VARIANCE;
}

/** Moves the points on a wall inwards by the median gap between the box and that wall. */
function subtractWallGap(wallPoints, side, stepM, getSmearVariance) {
  if (wallPoints.length === 0) return [];
  const squaredGapPx = computeMedian(wallPoints.map(({ squaredGap }) => squaredGap)) + getSmearVariance();
  const gapM = stepM * Math.sqrt(Math.max(0, squaredGapPx));
  return wallPoints.map(({ x, z }) => ({ x: x - gapM * side.normalX, z: z - gapM * side.normalZ }));
}

/**
 * Locates `side` from the top edge. Returns { reason }, or { points, sigmaM, toleranceM }, where `toleranceM` is how
 * far a point may lie from a straight edge.
 */
export function collectEdgeEvidence(camera, topPlane, { side, sides }, probeCount) {
  const midpoint = getSidePoint(side, 0, 0, getPlaneHeight(topPlane, side.x, side.z));
  const stepM = getEdgePixelSize(camera, side, midpoint.y);
  if (!(stepM < MAX_EDGE_PIXEL_SIZE_M)) return { reason: REASONS.TOP_HIDDEN };
  const positions = getProbePositions(side, getPixelSize(camera, midpoint), probeCount);
  const probes = positions.map((along) => probeEdge(camera, topPlane, side, along, stepM));
  const selectKind = (kind) => probes.filter((probe) => probe.kind === kind);
  if (selectKind(EDGE_KINDS.CONTINUES).length > MAX_CONTINUING_SHARE * probeCount) return { reason: REASONS.NOT_A_BOX };

  const stepPoints = selectKind(EDGE_KINDS.STEP);
  const wallPoints = subtractWallGap(selectKind(EDGE_KINDS.WALL), side, stepM, () =>
    measureSmear(camera, topPlane, sides),
  );
  const minCount = MIN_EDGE_POINT_SHARE * probeCount;
  const options = [
    { kind: EDGE_KINDS.STEP, points: stepPoints },
    { kind: EDGE_KINDS.WALL, points: stepPoints.concat(wallPoints) },
    { kind: EDGE_KINDS.HOLE, points: stepPoints.concat(wallPoints, selectKind(EDGE_KINDS.HOLE)) },
  ];
  const best = options.find(({ points }) => points.length >= minCount);
  if (!best)
    return { reason: selectKind(EDGE_KINDS.CROPPED).length >= minCount ? REASONS.CUT_OFF : REASONS.SIDE_HIDDEN };
  return {
    points: best.points,
    sigmaM: Math.hypot(MIN_SIGMA_M, EDGE_SIGMAS_PX[best.kind] * stepM),
    toleranceM: 0.004 + 1.2 * stepM,
    quantizationM: EDGE_NOISE_PX * stepM,
    isRagged: best.points.filter(({ bordersHole }) => bordersHole).length >= MIN_RAGGED_SHARE * best.points.length,
  };
}

/** Locates `side` from points on its face, or returns null when too little of the face is in view. */
export function collectFaceEvidence(camera, side, heightM, probeCount) {
  const heightPx = getFaceHeightPx(camera, side, heightM);
  if (heightPx < MIN_FACE_HEIGHT_PX) return null;
  const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, heightM / 2));
  const clearShare = Math.max(0, 1 - (2 * SMEAR_RADIUS_PX) / heightPx);
  const rowCount = clampValue(Math.floor((clearShare * heightPx) / 2), 1, MAX_FACE_ROW_COUNT);
  const points = [];
  for (const along of getProbePositions(side, pixelSizeM, probeCount)) {
    for (let row = 0; row < rowCount; row++) {
      const y = heightM * (0.5 + clearShare * ((row + 0.5) / rowCount - 0.5));
      const point = readSurfacePoint(camera, getSidePoint(side, along, 0, y));
      if (point === null || Math.abs(getSideOffset(side, point)) > FACE_GATE_M) continue;
      if (Math.abs(point.y / heightM - 0.5) < 0.1 + clearShare / 2) points.push(point);
    }
  }
  if (points.length < MIN_EDGE_POINT_SHARE * probeCount * rowCount) return null;
  return {
    points,
    sigmaM: Math.hypot(MIN_SIGMA_M, FACE_SIGMA_PX * pixelSizeM),
    toleranceM: 0.006 + 0.7 * pixelSizeM,
    quantizationM: 0,
  };
}
