// An edge probe walks outwards across one edge of the top face, in the plane of that face and one pixel per step.
// It compares the measured depth with the plane's own depth, and locates the edge to a fraction of a pixel.
import { getPlaneHeight } from "../geometry/levelPlane.js";
import { getSideOffset, getSidePoint, getSidePosition } from "../geometry/rectangle.js";
import { computeMean, fitLine } from "../geometry/statistics.js";
import { getCameraDistance, hasLowConfidence, interpolateDepth, isInImage, projectPoint } from "../sensing/camera.js";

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

const UNKNOWN_EDGE = { kind: EDGE_KINDS.UNKNOWN };
const FIRST_STEP = -7;
const FIRST_READABLE_STEP = -14;
const LAST_DEPARTURE_STEP = 14;
// Smear reaches about four pixels to either side of an edge, so the background is read beyond that.
const BACKGROUND_OFFSET_STEPS = 6;
const BACKGROUND_STEP_COUNT = 4;
const FOREGROUND_OFFSET_STEPS = 4;
const FOREGROUND_STEP_COUNT = 3;
const MIN_DEPARTURE_M = 0.008;
const DEPARTURE_PER_DEPTH = 0.007;
// At a grazing angle, this error in the plane's height becomes a much larger one in depth.
const HEIGHT_ERROR_PX = 0.7;
const MIN_HEIGHT_ERROR_M = 0.004;
// Across a step this high, low confidence is normal and the readings still tell foreground from background.
const SHARP_STEP_M = 0.3;
// Smear makes the residual depart this many steps before the edge.
const DEPARTURE_LEAD_STEPS = 2;
// Farther down a face than this share of its half length, an oblique ray would leave through the face's end.
const MAX_FACE_DROP_SHARE = 0.8;
const MAX_WALL_GAP_STEPS = 8;
const MAX_WALL_OVERLAP_STEPS = 3;
// An edge lies somewhere within the first pixels of a hole; the rest of the hole is shadow on the background.
const MAX_HOLE_CREDIT_STEPS = 2;

/** Returns readSample(step), which lazily gives { residual, planeDepth, isOnPlane, isConfident }, or null outside the image. */
function createProfile(camera, getStepPoint, toleranceM) {
  const samples = [];
  return function readSample(step) {
    const index = step - FIRST_READABLE_STEP;
    if (samples[index] !== undefined) return samples[index];
    const pixel = projectPoint(camera, getStepPoint(step));
    let sample = null;
    if (isInImage(camera, pixel)) {
      const residual = (interpolateDepth(camera, pixel) || NaN) - pixel.depth;
      sample = {
        residual,
        planeDepth: pixel.depth,
        isOnPlane: residual < toleranceM && -residual < toleranceM,
        isConfident: !hasLowConfidence(camera, pixel),
      };
    }
    samples[index] = sample;
    return sample;
  };
}

/** Returns { kind }, or the last step on the plane and the first with a reading that leaves it for good. */
function findDeparture(readSample) {
  let lastOnPlane = -2;
  while (readSample(lastOnPlane) !== null && !readSample(lastOnPlane).isOnPlane) {
    if (--lastOnPlane < FIRST_STEP) return UNKNOWN_EDGE;
  }
  for (let step = lastOnPlane; step <= LAST_DEPARTURE_STEP; step++) {
    const sample = readSample(step);
    if (sample === null) return { kind: EDGE_KINDS.CROPPED };
    if (sample.isOnPlane) lastOnPlane = step;
    else if (hasReading(sample) && !readSample(step + 1)?.isOnPlane) return { lastOnPlane, departure: step };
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
  return UNKNOWN_EDGE;
}

function fitBackground(readSample, departure) {
  const firstStep = departure + BACKGROUND_OFFSET_STEPS;
  const samples = readRange(readSample, firstStep, BACKGROUND_STEP_COUNT);
  return samples.every(hasReading) ? fitLine(samples.map(getRelativeResidual), firstStep) : null;
}

/**
 * Locates the crease where the top's plane meets the plane `line`. A gap before the crease adds a triangular bump to
 * the residual, which smear flattens but does not remove, so the area under the residual gives `squaredGap`.
 * Smear of variance s lowers that figure by s: a crease with no gap gives -s.
 */
function locateCrease(readSample, departure, line) {
  const lastCleanStep = Math.min(departure, Math.round(-line.intercept / line.slope) - 2) - FOREGROUND_OFFSET_STEPS;
  const firstStep = lastCleanStep - FOREGROUND_STEP_COUNT + 1;
  const endStep = departure + BACKGROUND_OFFSET_STEPS;
  if (!(firstStep >= FIRST_READABLE_STEP)) return UNKNOWN_EDGE;
  const samples = readRange(readSample, firstStep, endStep - firstStep);
  if (!samples.every((sample) => hasReading(sample) && sample.isConfident)) return UNKNOWN_EDGE;
  const residuals = samples.map(getRelativeResidual);
  const baseline = computeMean(residuals.slice(0, FOREGROUND_STEP_COUNT));
  const position = (baseline - line.intercept) / line.slope;
  const area = (computeMean(residuals) - baseline) * residuals.length;
  const squaredGap = (endStep - 0.5 - position) ** 2 - (2 * area) / line.slope;
  return { kind: EDGE_KINDS.WALL, position, squaredGap, depthRatio: 1 };
}

function locateHoleEdge(readSample, lastOnPlane, departure) {
  const isOccluded = departure !== Infinity && readSample(departure).residual < 0;
  if (isOccluded || !readSample(lastOnPlane).isConfident) return UNKNOWN_EDGE;
  const holeSteps = departure - lastOnPlane - 1;
  const kind = holeSteps <= MAX_HOLE_CREDIT_STEPS ? EDGE_KINDS.STEP : EDGE_KINDS.HOLE;
  return {
    kind,
    position: lastOnPlane + 0.5 + Math.min(holeSteps, MAX_HOLE_CREDIT_STEPS) / 2,
    depthRatio: 1,
    bordersHole: true,
  };
}

function isWallAhead(line, departure) {
  const gapSteps = -line.intercept / line.slope - departure;
  return line.slope < 0 && gapSteps > -MAX_WALL_OVERLAP_STEPS && gapSteps < MAX_WALL_GAP_STEPS;
}

/** The height of a step where it starts: from the background's slope when that is plausible, else its peak. */
function getStepHeight(line, departure, planeDepth, peakM) {
  const relativeResidual = line ? line.intercept + line.slope * (departure + DEPARTURE_LEAD_STEPS) : 0;
  const heightM = (planeDepth * relativeResidual) / (1 - relativeResidual);
  return Math.abs(heightM - peakM) < peakM / 2 ? heightM : peakM;
}

/** `maxFaceDropM` limits how far down a visible face the edge is taken, and is null for a hidden face. */
function locateEdge(readSample, maxFaceDropM) {
  const { kind, lastOnPlane, departure } = findDeparture(readSample);
  if (kind) return { kind };
  if (departure > lastOnPlane + 1) return locateHoleEdge(readSample, lastOnPlane, departure);

  const maxCount = BACKGROUND_OFFSET_STEPS + BACKGROUND_STEP_COUNT;
  let count = 0;
  let peakM = 0;
  let isConfident = true;
  for (; count < maxCount && hasReading(readSample(departure + count)); count++) {
    const sample = readSample(departure + count);
    if (sample.residual > peakM) peakM = sample.residual;
    if (!sample.isConfident) isConfident = false;
  }
  if (peakM < SHARP_STEP_M && !isConfident) return UNKNOWN_EDGE;
  const line = maxFaceDropM === null && count === maxCount ? fitBackground(readSample, departure) : null;
  if (line && isWallAhead(line, departure)) return locateCrease(readSample, departure, line);
  const { residual, planeDepth } = readSample(departure);
  if (residual < 0) return UNKNOWN_EDGE;
  const levelM = Math.min(getStepHeight(line, departure, planeDepth, peakM) / 2, maxFaceDropM ?? Infinity);
  return locateStep(readSample, departure, departure + count - 1, levelM);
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

function createProbe(camera, topPlane, side, along, stepM) {
  const getStepPoint = (step) => {
    const point = getSidePoint(side, along, step * stepM, 0);
    point.y = getPlaneHeight(topPlane, point.x, point.z);
    return point;
  };
  const start = getStepPoint(0);
  const distanceM = getCameraDistance(camera, start);
  const heightErrorM = Math.max(MIN_HEIGHT_ERROR_M, topPlane.noiseM, (HEIGHT_ERROR_PX * distanceM) / camera.fx);
  const grazingErrorM = (heightErrorM * distanceM) / (camera.position.y - start.y);
  const toleranceM = Math.max(MIN_DEPARTURE_M, DEPARTURE_PER_DEPTH * distanceM, grazingErrorM);
  return { getStepPoint, readSample: createProfile(camera, getStepPoint, toleranceM) };
}

/**
 * Probes the top edge of `side` at `along` metres from its midpoint, in steps of `stepM`.
 * Returns { kind }, and for a located edge also { x, z }. A WALL edge lies on the wall, and has a `squaredGap`
 * in squared pixels.
 */
export function probeEdge(camera, topPlane, side, along, stepM) {
  const { getStepPoint, readSample } = createProbe(camera, topPlane, side, along, stepM);
  const isFaceVisible = getSideOffset(side, camera.position) > 0;
  const maxFaceDropM = isFaceVisible ? MAX_FACE_DROP_SHARE * side.halfLength : null;
  const { kind, position, depthRatio, squaredGap, bordersHole } = locateEdge(readSample, maxFaceDropM);
  if (position === undefined) return { kind };
  // Part of the way down the step, the ray meets a visible face itself; otherwise it grazes the top edge.
  const ratio = isFaceVisible ? depthRatio : 1;
  const edge = getStepPoint(position);
  const { x, z } = camera.position;
  const point = { kind, x: x + ratio * (edge.x - x), z: z + ratio * (edge.z - z), squaredGap, bordersHole };
  return Math.abs(getSidePosition(side, point)) <= side.halfLength ? point : UNKNOWN_EDGE;
}

/** The variance of the sensor's smear in squared pixels, from the top edge of the visible face `side`; or null. */
export function probeSmear(camera, topPlane, side, along, stepM) {
  const { readSample } = createProbe(camera, topPlane, side, along, stepM);
  const { departure } = findDeparture(readSample);
  const line = Number.isFinite(departure) ? fitBackground(readSample, departure) : null;
  const { squaredGap } = line?.slope > 0 ? locateCrease(readSample, departure, line) : UNKNOWN_EDGE;
  return squaredGap === undefined ? null : -squaredGap;
}
