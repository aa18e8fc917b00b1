import { QUARTER_TURN, SIDE_INDICES, getSide, getSideOffset, moveSides } from "../geometry/rectangle.js";
import { computeMedian } from "../geometry/statistics.js";

// The share of one frame's error that repeats in every frame, and that averaging therefore cannot remove.
const SYSTEMATIC_SHARE = 0.6;
const OUTLIER_SIGMAS = 3.5;
// When more readings than this disagree, they are not outliers but the real scatter.
const MIN_INLIER_SHARE = 0.8;
// Pose error between two frames, which matters only when opposite sides were never located in the same frame.
const DRIFT_SIGMA_M = 0.006;
const DRIFT_PER_LENGTH = 0.003;

/** Weighted mean of { value, sigmaM } readings without their outliers. Disagreement widens the result's sigma. */
function fuseReadings(readings) {
  const median = computeMedian(readings.map(({ value }) => value));
  const inliers = readings.filter(({ value, sigmaM }) => Math.abs(value - median) <= OUTLIER_SIGMAS * sigmaM);
  const used = inliers.length >= MIN_INLIER_SHARE * readings.length ? inliers : readings;
  const sumWeighted = (getTerm) => used.reduce((sum, reading) => sum + getTerm(reading) / reading.sigmaM ** 2, 0);
  const weightSum = sumWeighted(() => 1);
  const value = sumWeighted((reading) => reading.value) / weightSum;
  const scatter = sumWeighted((reading) => (reading.value - value) ** 2) / weightSum;
  const frameVariance = Math.max(used.length / weightSum, scatter);
  const systematicShare = SYSTEMATIC_SHARE ** 2;
  return { value, sigmaM: Math.sqrt(frameVariance * (systematicShare + (1 - systematicShare) / used.length)) };
}

/** The sides of `observation`, reordered to match `reference`: { x, z, sigmaM, reason, sizeM } each. */
export function alignSides(observation, reference) {
  const turnCount = Math.round((observation.rectangle.yaw - reference.yaw) / QUARTER_TURN);
  return SIDE_INDICES.map((referenceIndex) => {
    const sideIndex = (((referenceIndex + turnCount) % 4) + 4) % 4;
    const { x, z } = getSide(observation.rectangle, sideIndex);
    const { sigmaM, reason } = observation.sideFits[sideIndex];
    return { x, z, sigmaM, reason, sizeM: 2 * observation.rectangle.halfSizes[sideIndex % 2] };
  });
}

/**
 * Fuses the size along `axis`. Sizes measured within one frame are preferred, because pose drift cancels in them.
 * Returns { offsets, sigmaM } for the two sides of `reference`, or { reason }.
 */
function fuseAxis(alignedSides, reference, axis) {
  const sideIndices = [axis, axis + 2];
  const newestFirst = alignedSides.slice().reverse();
  const latestSides = sideIndices.map(
    (index) => (newestFirst.find((sides) => !sides[index].reason) ?? newestFirst[0])[index],
  );
  const missingSide = latestSides.find((side) => side.reason);
  if (missingSide) return { offsets: [0, 0], reason: missingSide.reason };
  const offsets = sideIndices.map((sideIndex, index) =>
    getSideOffset(getSide(reference, sideIndex), latestSides[index]),
  );
  const spanM = 2 * reference.halfSizes[axis] + offsets[0] + offsets[1];
  const readings = alignedSides
    .filter((sides) => !sides[axis].reason && !sides[axis + 2].reason)
    .map((sides) => ({ value: sides[axis].sizeM, sigmaM: Math.hypot(sides[axis].sigmaM, sides[axis + 2].sigmaM) }));
  if (readings.length === 0) {
    const sigmas = latestSides.map((side) => side.sigmaM);
    return { offsets, sigmaM: Math.hypot(...sigmas, DRIFT_SIGMA_M, DRIFT_PER_LENGTH * spanM) };
  }
  const { value, sigmaM } = fuseReadings(readings);
  return { offsets: offsets.map((offset) => offset + (value - spanM) / 2), sigmaM };
}

/** Fuses `observations` (oldest first) into { rectangle, heightM, sigmaM, reason }, posed as in the latest one. */
export function fuseCuboids(observations) {
  const reference = observations[observations.length - 1].rectangle;
  const alignedSides = observations.map((observation) => alignSides(observation, reference));
  const [along, across] = [0, 1].map((axis) => fuseAxis(alignedSides, reference, axis));
  const height = fuseReadings(
    observations.map(({ heightM, heightSigmaM }) => ({ value: heightM, sigmaM: heightSigmaM })),
  );
  const resolutionSigmaM = computeMedian(observations.map((observation) => observation.resolutionSigmaM));
  const reason = along.reason ?? across.reason ?? null;
  return {
    rectangle: moveSides(reference, [along.offsets[0], across.offsets[0], along.offsets[1], across.offsets[1]]),
    heightM: height.value,
    sigmaM: reason ? null : Math.hypot(Math.max(along.sigmaM, across.sigmaM, height.sigmaM), resolutionSigmaM),
    reason,
  };
}
