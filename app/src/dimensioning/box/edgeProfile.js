// A profile walks outwards across one edge of a face, in the plane of that face and one pixel per step.
// It compares the measured depth with the plane's own depth, and locates the edge to a fraction of a pixel.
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

export const UNKNOWN_EDGE = { kind: EDGE_KINDS.UNKNOWN };
const FIRST_STEP = -7;
const FIRST_READABLE_STEP = -14;
const LAST_DEPARTURE_STEP = 14;
// Smear reaches about four pixels to either side of an edge, so the background is read beyond that.
const BACKGROUND_OFFSET_STEPS = 6;
const BACKGROUND_STEP_COUNT = 4;
const MAX_STEP_LENGTH = BACKGROUND_OFFSET_STEPS + BACKGROUND_STEP_COUNT;
// A step that is at least this deep, and whose rise has slowed to this share, has reached a ledge.
const MIN_LEDGE_DEPTH_M = 0.03;
const LEDGE_RISE_SHARE = 0.7;
const FOREGROUND_OFFSET_STEPS = 4;
const FOREGROUND_STEP_COUNT = 3;
// Across a step this high, low confidence is normal and the readings still tell foreground from background.
const SHARP_STEP_M = 0.3;
// Smear makes the residual depart this many steps before the edge.
const DEPARTURE_LEAD_STEPS = 2;
const MAX_WALL_GAP_STEPS = 8;
const MAX_WALL_OVERLAP_STEPS = 3;
// A thin hole straddles the edge. A wide one is shadow on the background, and takes only the edge's own pixel.
const MAX_THIN_HOLE_STEPS = 2;
const SHADOW_CREDIT_STEPS = 0.75;

/**
 * Returns readSample(step), which gives { residual, planeDepth, isOnPlane, isConfident }, or null outside the image.
 * `residual` is the measured depth less `planeDepth`, and NaN in a hole. Samples are read once, on demand.
 */
export function createProfile(camera, getStepPoint, toleranceM) {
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
 * Locates the crease where the profile's plane meets the plane `line`. A gap before the crease adds a triangular
 * bump to the residual, which smear flattens but does not remove, so the area under the residual gives `squaredGap`.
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
  // A gap cannot start before the departure; a larger area means that the background is not one plane.
  if (squaredGap > (Math.max(0, position - departure) + MAX_WALL_OVERLAP_STEPS) ** 2) return UNKNOWN_EDGE;
  return { kind: EDGE_KINDS.WALL, position, squaredGap, depthRatio: 1 };
}

function locateHoleEdge(readSample, lastOnPlane, departure) {
  const isOccluded = departure !== Infinity && readSample(departure).residual < 0;
  if (isOccluded || !readSample(lastOnPlane).isConfident) return UNKNOWN_EDGE;
  const holeSteps = departure - lastOnPlane - 1;
  const kind = holeSteps <= MAX_THIN_HOLE_STEPS ? EDGE_KINDS.STEP : EDGE_KINDS.HOLE;
  const creditSteps = kind === EDGE_KINDS.STEP ? holeSteps / 2 : SHADOW_CREDIT_STEPS;
  // No smear precedes a hole, so the last reading is a better guide to the surface than the plane is.
  const { residual, planeDepth } = readSample(lastOnPlane);
  return { kind, position: lastOnPlane + 0.5 + creditSteps, depthRatio: 1 + residual / planeDepth, bordersHole: true };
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

/** Follows the profile from `departure` up to a hole or a second step, such as the edge of the table under a box. */
function readFirstStep(readSample, departure) {
  const step = { count: 0, peakM: 0, isConfident: true };
  let previousM = 0;
  let previousRiseM = 0;
  let steepestRiseM = 0;
  for (; step.count < MAX_STEP_LENGTH && hasReading(readSample(departure + step.count)); step.count++) {
    const { residual, isConfident } = readSample(departure + step.count);
    const riseM = residual - previousM;
    const hasLevelledOff = previousM > MIN_LEDGE_DEPTH_M && previousRiseM < LEDGE_RISE_SHARE * steepestRiseM;
    if (hasLevelledOff && riseM > previousRiseM + MIN_LEDGE_DEPTH_M) break;
    step.peakM = Math.max(step.peakM, residual);
    step.isConfident = step.isConfident && isConfident;
    steepestRiseM = Math.max(steepestRiseM, riseM);
    previousRiseM = riseM;
    previousM = residual;
  }
  return step;
}

/**
 * Returns { kind }, and for a located edge its `position` in steps and the `depthRatio` of the measured point to the
 * plane there. `maxFaceDropM` limits how far down a visible face the edge is taken, and is null for a hidden face.
 */
export function locateEdge(readSample, maxFaceDropM) {
  const { kind, lastOnPlane, departure } = findDeparture(readSample);
  if (kind) return { kind };
  if (departure > lastOnPlane + 1) return locateHoleEdge(readSample, lastOnPlane, departure);

  const { count, peakM, isConfident } = readFirstStep(readSample, departure);
  if (peakM < SHARP_STEP_M && !isConfident) return UNKNOWN_EDGE;
  const line = maxFaceDropM === null && count === MAX_STEP_LENGTH ? fitBackground(readSample, departure) : null;
  if (line && isWallAhead(line, departure)) return locateCrease(readSample, departure, line);
  const { residual, planeDepth } = readSample(departure);
  if (residual < 0) return UNKNOWN_EDGE;
  const levelM = Math.min(getStepHeight(line, departure, planeDepth, peakM) / 2, maxFaceDropM ?? Infinity);
  return locateStep(readSample, departure, departure + count - 1, levelM);
}

/** The variance of the sensor's smear in squared pixels, from a profile across a convex crease; or null. */
export function measureCreaseSmear(readSample) {
  const { departure } = findDeparture(readSample);
  const line = Number.isFinite(departure) ? fitBackground(readSample, departure) : null;
  const { squaredGap } = line?.slope > 0 ? locateCrease(readSample, departure, line) : UNKNOWN_EDGE;
  return squaredGap === undefined ? null : -squaredGap;
}
