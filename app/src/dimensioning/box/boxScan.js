import { getSideOffset, getSides, getYawDifference } from "../geometry/rectangle.js";
import { REASONS } from "../reasons.js";
import { alignSides, fuseCuboids } from "./cuboidFusion.js";
import { observeCuboid } from "./cuboidObservation.js";
import { countLocatedSides } from "./footprintFit.js";

const MAX_OBSERVATION_COUNT = 20;
const MIN_GOOD_OBSERVATION_COUNT = 3;
const INITIAL_TOP_AREA_PX = 3000;
// Beyond these differences a frame shows another box, or the same one moved, rather than noise and drift.
const MAX_HEIGHT_CHANGE_M = 0.025;
const MAX_SIDE_SHIFT_M = 0.045;
const MAX_YAW_CHANGE_RADIANS = 0.15;
const MAX_CONFLICT_COUNT = 3;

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

/** Why `observation` must not be fused, or null. */
function getRejectionReason(observation) {
  const sideReasons = observation.sideFits?.map((sideFit) => sideFit.reason) ?? [];
  if (observation.reason) return sideReasons.includes(REASONS.CUT_OFF) ? REASONS.CUT_OFF : observation.reason;
  if (sideReasons.includes(REASONS.NOT_A_BOX))
    return sideReasons.includes(REASONS.CUT_OFF) ? REASONS.CUT_OFF : REASONS.NOT_A_BOX;
  return countLocatedSides(observation) >= 2 ? null : sideReasons.find(Boolean);
}

/** Box mode: fits a cuboid to each frame and fuses the recent fits. See dimensioner.js for the scan interface. */
export function createBoxScan(target) {
  let track = { anchor: target, topAreaPx: INITIAL_TOP_AREA_PX };
  let observations = [];
  let conflictCount = 0;
  let measurement = null;

  function addObservation(observation) {
    const { rectangle, sideFits, heightM, heightSigmaM, support } = observation;
    observations = [...observations.slice(1 - MAX_OBSERVATION_COUNT), { rectangle, sideFits, heightM, heightSigmaM }];
    const fused = fuseCuboids(observations);
    const pendingReason = observations.length < MIN_GOOD_OBSERVATION_COUNT ? REASONS.HOLD_STEADY : null;
    measurement = { ...fused, support, pendingReason, isLocked: !fused.reason && !pendingReason };
    track = observation.track;
    conflictCount = 0;
  }

  function addView(view) {
    const observation = observeCuboid(view, track);
    const reason = getRejectionReason(observation);
    if (reason) {
      if (observations.length > 0) return { reason };
      const { rectangle, heightM, support, camera } = observation;
      measurement = rectangle ? { rectangle, heightM, support, sigmaM: null, reason } : null;
      return { reason, camera };
    }
    if (observations.length > 0 && !isConsistent(observation, measurement, observations[observations.length - 1])) {
      if (++conflictCount < Math.min(MAX_CONFLICT_COUNT, observations.length)) return { reason: REASONS.HOLD_STEADY };
      observations = [];
    }
    addObservation(observation);
    return { reason: null, camera: observation.camera };
  }

  return { addView, getAnchor: () => track.anchor, getMeasurement: () => measurement };
}
