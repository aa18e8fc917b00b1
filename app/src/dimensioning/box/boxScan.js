import { createFootprintTest, getSideOffset, getSides, getYawDifference } from "../geometry/rectangle.js";
import { REASONS } from "../reasons.js";
import { findSupportPlanes } from "../sensing/supportPlanes.js";
import { alignSides, fuseCuboids } from "./cuboidFusion.js";
import { observeCuboid } from "./cuboidObservation.js";

const MAX_OBSERVATION_COUNT = 20;
const MIN_GOOD_OBSERVATION_COUNT = 3;
const INITIAL_TOP_AREA_PX = 3000;
// Beyond these differences a frame shows another box, or the same one moved, rather than noise and drift.
const MAX_HEIGHT_CHANGE_M = 0.025;
const MAX_SIDE_SHIFT_M = 0.045;
const MAX_YAW_CHANGE_RADIANS = 0.15;
const MAX_CONFLICT_COUNT = 3;
const SEAM_MEMORY_FRAME_COUNT = 10;
const SEAM_MARGIN_M = 0.04;
const MAX_UNLOCATED_SIDE_COUNT = 2;

function isConsistent(observation, { rectangle, heightM }, latestObservation) {
  const knownSides = alignSides(latestObservation, rectangle);
  const sides = getSides(rectangle);
  const isSideConsistent = (side, index) =>
    side.reason ||
    knownSides[index].reason ||
    Math.abs(getSideOffset(sides[index], side)) <
      MAX_SIDE_SHIFT_M + 3 * Math.hypot(side.sigmaM, knownSides[index].sigmaM);
  return (
    Math.abs(observation.heightM - heightM) < MAX_HEIGHT_CHANGE_M &&
    Math.abs(getYawDifference(rectangle.yaw, observation.rectangle.yaw)) < MAX_YAW_CHANGE_RADIANS &&
    alignSides(observation, rectangle).every(isSideConsistent)
  );
}

/** Why `observation` must not be fused, or null. A cropped box explains any other failure, so it comes first. */
function getRejectionReason(observation) {
  const sideReasons = (observation.sideFits ?? []).map((sideFit) => sideFit.reason).filter(Boolean);
  const reasons = [
    sideReasons.includes(REASONS.NOT_A_BOX) && REASONS.NOT_A_BOX,
    observation.reason,
    sideReasons.length > MAX_UNLOCATED_SIDE_COUNT && sideReasons[0],
  ].filter(Boolean);
  if (reasons.length === 0) return null;
  return sideReasons.includes(REASONS.CUT_OFF) ? REASONS.CUT_OFF : reasons[0];
}

/**
 * The first fit of a box depends on the target, which sets the sampled pixels and the weights of the support plane.
 * It is therefore repeated from the centre of the top that it found, where every later frame starts too.
 */
function observeFromCenter(view, track) {
  const observation = observeCuboid(view, track);
  if (getRejectionReason(observation) || observation.seam) return observation;
  const supports = findSupportPlanes(view.overview, observation.track.anchor);
  const centered = observeCuboid({ ...view, supports }, observation.track);
  return centered && !getRejectionReason(centered) ? centered : observation;
}

/** Box mode: fits a cuboid to each frame and fuses the recent fits. See dimensioner.js for the scan interface. */
export function createBoxScan(target) {
  let track = { anchor: target, topAreaPx: INITIAL_TOP_AREA_PX };
  let observations = [];
  let conflictCount = 0;
  let recentSeam = null;
  let measurement = null;

  /** A narrow seam shows in only some frames, so it is remembered, and fits that span it are dropped. */
  function updateSeam(seam) {
    if (seam) recentSeam = { point: seam, remainingFrameCount: SEAM_MEMORY_FRAME_COUNT };
    else if (recentSeam && --recentSeam.remainingFrameCount === 0) recentSeam = null;
    if (observations.some(spansSeam)) observations = [];
  }

  function spansSeam({ rectangle }) {
    return Boolean(recentSeam && rectangle) && createFootprintTest(rectangle, -SEAM_MARGIN_M)(recentSeam.point);
  }

  /** Before any frame is usable, a rejected fit is still shown, as a poor estimate. */
  function rejectObservation({ rectangle, heightM, support, camera }, reason) {
    if (observations.length > 0) return { reason };
    measurement = rectangle ? { rectangle, heightM, support, sigmaM: null, reason } : null;
    return { reason, camera };
  }

  function acceptObservation({ camera, support, track: nextTrack, ...observation }) {
    observations = [...observations.slice(1 - MAX_OBSERVATION_COUNT), observation];
    const fused = fuseCuboids(observations);
    const pendingReason = observations.length < MIN_GOOD_OBSERVATION_COUNT ? REASONS.HOLD_STEADY : null;
    measurement = { ...fused, support, pendingReason, isLocked: !fused.reason && !pendingReason };
    track = nextTrack;
    conflictCount = 0;
    return { reason: null, camera };
  }

  function addView(view) {
    const observation = observations.length > 0 ? observeCuboid(view, track) : observeFromCenter(view, track);
    updateSeam(observation.seam);
    const reason = getRejectionReason(observation) ?? (spansSeam(observation) ? REASONS.SIDE_HIDDEN : null);
    if (reason) return rejectObservation(observation, reason);
    const hasConflict =
      observations.length > 0 && !isConsistent(observation, measurement, observations[observations.length - 1]);
    if (hasConflict) {
      if (++conflictCount < Math.min(MAX_CONFLICT_COUNT, observations.length)) return { reason: REASONS.HOLD_STEADY };
      observations = [];
    }
    return { ...acceptObservation(observation), isRestarted: hasConflict };
  }

  return { addView, getAnchor: () => track.anchor, getMeasurement: () => measurement };
}
