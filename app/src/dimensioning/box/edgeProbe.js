// An edge probe walks outwards across one edge of the top face, in the plane of that face and one pixel per step.
// It compares the measured depth with the plane's own depth, and locates the edge to a fraction of a pixel.
import { getPlaneHeight } from "../geometry/levelPlane.js";
import { getSideOffset, getSidePoint } from "../geometry/rectangle.js";
import { computeMean, fitLine } from "../geometry/statistics.js";
import { hasLowConfidence, interpolateDepth, isInImage, projectPoint } from "../sensing/camera.js";

export const EDGE_KINDS = Object.freeze({
  /** The surface drops away. */
  STEP: "step",
  /** The face ends at, or just before, a wall or a taller neighbour. */
  WALL: "wall",
  /** Readings stop, as in the shadow that a structured-light sensor leaves behind an edge. */
  HOLE: "hole",
  CROPPED: "cropped",
  /** The face goes on beyond the probe's range. */
  CONTINUES: "continues",
  /** The edge is occluded or unreliable here. */
  UNKNOWN: "unknown",
});

const FIRST_STEP = -7;
const LAST_DEPARTURE_STEP = 14;
// Smear reaches about four pixels to either side of an edge, so the background is read beyond that.
const BACKGROUND_OFFSET_STEPS = 6;
const BACKGROUND_STEP_COUNT = 4;
const FOREGROUND_OFFSET_STEPS = 4;
const FOREGROUND_STEP_COUNT = 3;
const MIN_DEPARTURE_M = 0.008;
const DEPARTURE_PER_DEPTH = 0.007;
// Across a step this high, low confidence is normal and the readings still tell foreground from background.
const SHARP_STEP_M = 0.3;
const MAX_WALL_GAP_STEPS = 8;
const MAX_WALL_OVERLAP_STEPS = 3;
// An edge lies somewhere within the first pixels of a hole; the rest of the hole is shadow on the background.
const MAX_HOLE_CREDIT_STEPS = 2;

/** Returns readSample(step), which lazily gives { residual, planeDepth, isConfident }, or null outside the image. */
function createProfile(camera, getStepPoint) {
  const samples = [];
  return function readSample(step) {
    const index = step - FIRST_STEP + FOREGROUND_OFFSET_STEPS + FOREGROUND_STEP_COUNT;
    if (samples[index] !== undefined) return samples[index];
    const pixel = projectPoint(camera, getStepPoint(step));
    let sample = null;
    if (isInImage(camera, pixel)) {
      const residual = (interpolateDepth(camera, pixel) || NaN) - pixel.depth;
      sample = { residual, planeDepth: pixel.depth, isConfident: !hasLowConfidence(camera, pixel) };
    }
    samples[index] = sample;
    return sample;
  };
}

function isOnPlane(sample) {
  return Math.abs(sample.residual) < Math.max(MIN_DEPARTURE_M, DEPARTURE_PER_DEPTH * sample.planeDepth);
}

/** Returns { kind }, or the last step on the plane and the first one with a reading that is off it. */
function findDeparture(readSample) {
  let lastOnPlane = -2;
  while (readSample(lastOnPlane) !== null && !isOnPlane(readSample(lastOnPlane))) {
    if (--lastOnPlane < FIRST_STEP) return { kind: EDGE_KINDS.UNKNOWN };
  }
  for (let step = lastOnPlane; step <= LAST_DEPARTURE_STEP; step++) {
    const sample = readSample(step);
    if (sample === null) return { kind: EDGE_KINDS.CROPPED };
    if (isOnPlane(sample)) lastOnPlane = step;
    else if (!Number.isNaN(sample.residual)) return { lastOnPlane, departure: step };
  }
  if (lastOnPlane === LAST_DEPARTURE_STEP) return { kind: EDGE_KINDS.CONTINUES };
  return { lastOnPlane, departure: Infinity };
}

function readRange(readSample, firstStep, count) {
  const samples = [];
  for (let step = firstStep; step < firstStep + count; step++) samples.push(readSample(step));
  return samples;
}

function hasReading(sample) {
  return sample !== null && !Number.isNaN(sample.residual);
}

/** The residual as a share of the measured depth, which varies linearly along the probe on any plane. */
function getRelativeResidual({ residual, planeDepth }) {
  return residual / (planeDepth + residual);
}

/** Symmetric smear leaves the half-height crossing of a step in place, whatever its width. */
function locateStep(readSample, departure, lastStep, levelM) {
  for (let step = departure; step <= lastStep; step++) {
    const { residual, planeDepth } = readSample(step);
    if (residual < levelM) continue;
    const previous = readSample(step - 1).residual;
    const position = step - Math.min(1, (residual - levelM) / (residual - previous));
    return { kind: EDGE_KINDS.STEP, position, depthRatio: 1 + levelM / planeDepth };
  }
  return { kind: EDGE_KINDS.UNKNOWN };
}

/**
 * A gap between the face and a wall shows as a triangular bump in the residual. Smear flattens the bump but
 * conserves its area, which gives the gap. Noise can make the area negative; its sign is kept for averaging.
 */
function locateWallEdge(readSample, departure, wallLine) {
  const wallStep = -wallLine.intercept / wallLine.slope;
  const firstStep = Math.min(departure, Math.round(wallStep) - 2) - FOREGROUND_OFFSET_STEPS - FOREGROUND_STEP_COUNT + 1;
  const endStep = departure + BACKGROUND_OFFSET_STEPS;
  if (firstStep < FIRST_STEP - FOREGROUND_OFFSET_STEPS - FOREGROUND_STEP_COUNT) return { kind: EDGE_KINDS.UNKNOWN };
  const samples = readRange(readSample, firstStep, endStep - firstStep);
  if (!samples.every(hasReading)) return { kind: EDGE_KINDS.UNKNOWN };
  const residuals = samples.map(getRelativeResidual);
  const baseline = computeMean(residuals.slice(0, FOREGROUND_STEP_COUNT));
  const crossing = (baseline - wallLine.intercept) / wallLine.slope;
  const area = (computeMean(residuals) - baseline) * residuals.length;
  const squaredGap = (endStep - 0.5 - crossing) ** 2 - (2 * area) / wallLine.slope;
  return { kind: EDGE_KINDS.WALL, position: crossing, squaredGap, depthRatio: 1 };
}

function locateHoleEdge(readSample, lastOnPlane, departure) {
  const isOccluded = departure !== Infinity && readSample(departure).residual < 0;
  if (isOccluded || !readSample(lastOnPlane).isConfident) return { kind: EDGE_KINDS.UNKNOWN };
  const holeSteps = departure - lastOnPlane - 1;
  const kind = holeSteps <= MAX_HOLE_CREDIT_STEPS ? EDGE_KINDS.STEP : EDGE_KINDS.HOLE;
  return { kind, position: lastOnPlane + 0.5 + Math.min(holeSteps, MAX_HOLE_CREDIT_STEPS) / 2, depthRatio: 1 };
}

function locateEdge(readSample, isFaceVisible) {
  const { kind, lastOnPlane, departure } = findDeparture(readSample);
  if (kind) return { kind };
  if (departure > lastOnPlane + 1) return locateHoleEdge(readSample, lastOnPlane, departure);

  const samples = readRange(readSample, departure, BACKGROUND_OFFSET_STEPS + BACKGROUND_STEP_COUNT);
  const firstGapIndex = samples.findIndex((sample) => !hasReading(sample));
  const readings = firstGapIndex < 0 ? samples : samples.slice(0, firstGapIndex);
  const peakM = Math.max(...readings.map(({ residual }) => residual));
  if (peakM < SHARP_STEP_M && !readings.every(({ isConfident }) => isConfident)) return { kind: EDGE_KINDS.UNKNOWN };
  const lastStep = departure + readings.length - 1;

  if (firstGapIndex < 0 && !isFaceVisible) {
    const background = samples.slice(BACKGROUND_OFFSET_STEPS).map(getRelativeResidual);
    const line = fitLine(background, departure + BACKGROUND_OFFSET_STEPS);
    const gapSteps = -line.intercept / line.slope - departure;
    if (line.slope < 0 && gapSteps > -MAX_WALL_OVERLAP_STEPS && gapSteps < MAX_WALL_GAP_STEPS) {
      return locateWallEdge(readSample, departure, line);
    }
    const atEdge = line.intercept + line.slope * (departure + 2);
    const stepM = (samples[2].planeDepth * atEdge) / (1 - atEdge);
    if (samples[0].residual > 0 && stepM > peakM / 2 && stepM < 1.5 * peakM) {
      return locateStep(readSample, departure, lastStep, stepM / 2);
    }
  }
  return samples[0].residual > 0
    ? locateStep(readSample, departure, lastStep, peakM / 2)
    : { kind: EDGE_KINDS.UNKNOWN };
}

/** The distance along the normal of `side` that moves its edge at height `y` by one pixel in the image. */
export function getEdgePixelSize(camera, side, y) {
  const deltaM = 0.001;
  const center = projectPoint(camera, getSidePoint(side, 0, 0, y));
  const along = projectPoint(camera, getSidePoint(side, deltaM, 0, y));
  const outside = projectPoint(camera, getSidePoint(side, 0, deltaM, y));
  const [edgeU, edgeV] = [along.u - center.u, along.v - center.v];
  const shiftPx = Math.abs(edgeU * (outside.v - center.v) - edgeV * (outside.u - center.u)) / Math.hypot(edgeU, edgeV);
  return deltaM / shiftPx;
}

/**
 * Probes the top edge of `side` at `along` metres from its midpoint, in steps of `stepM`.
 * Returns { kind }, and for a located edge also { x, z }. A WALL edge is the foot of the wall, with `squaredGap`
 * in squared steps.
 */
export function probeEdge(camera, topPlane, side, along, stepM) {
  const getStepPoint = (step) => {
    const point = getSidePoint(side, along, step * stepM, 0);
    point.y = getPlaneHeight(topPlane, point.x, point.z);
    return point;
  };
  const isFaceVisible = getSideOffset(side, camera.position) > 0;
  const { kind, position, depthRatio, squaredGap } = locateEdge(createProfile(camera, getStepPoint), isFaceVisible);
  if (position === undefined) return { kind };
  // Halfway down the step, the ray meets a visible face itself; otherwise it grazes the top edge.
  const ratio = isFaceVisible ? depthRatio : 1;
  const point = getStepPoint(position);
  const { x, z } = camera.position;
  return { kind, x: x + ratio * (point.x - x), z: z + ratio * (point.z - z), squaredGap };
}
