import { getSideOffset, getSidePoint, getSides } from "../geometry/rectangle.js";
import { clampValue } from "../geometry/statistics.js";
import { REASONS } from "../reasons.js";
import { getPixelSize, readSurfacePoint } from "../sensing/camera.js";
import { SMEAR_RADIUS_PX, getFaceHeightPx, getProbePositions } from "./edgeProbe.js";

const PROBE_COUNT = 9;
const MIN_HIT_COUNT = 3;
const MIN_VISIBLE_FACE_PX = 2;
const SUPPORT_TOLERANCE_M = 0.008;
const FACE_TOLERANCE_M = 0.012;
const LOW_ROW_SHARE_RANGE = [0.15, 0.5];
const UNDER_SUPPORT_DEPTH_M = 0.04;
const HOLLOW_DEPTH_M = 0.05;
const FLANK_DEPTH_M = 0.04;

/** Whether enough probes along `side`, at `offsetM` outside it and height `y`, see a point that passes `isHit`. */
function isSeenAlongSide(camera, side, offsetM, y, isHit) {
  const hits = getProbePositions(camera, side, PROBE_COUNT).filter((along) => {
    const point = readSurfacePoint(camera, getSidePoint(side, along, offsetM, y));
    return point !== null && isHit(point);
  });
  return hits.length >= MIN_HIT_COUNT;
}

function inspectBase(camera, side, heightM) {
  const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, 0));
  const isOnFace = (point) => Math.abs(getSideOffset(side, point)) < FACE_TOLERANCE_M + pixelSizeM;
  const isOnSupport = (point) => Math.abs(point.y) < SUPPORT_TOLERANCE_M + pixelSizeM / 2;
  const isUnderSupport = (point) => isOnFace(point) && point.y < -UNDER_SUPPORT_DEPTH_M / 2;
  const isBehindFace = (point) => getSideOffset(side, point) < -HOLLOW_DEPTH_M;
  const lowY = heightM * clampValue(SMEAR_RADIUS_PX / getFaceHeightPx(camera, side, heightM), ...LOW_ROW_SHARE_RANGE);
  return {
    side,
    touchesSupport:
      isSeenAlongSide(camera, side, 0, lowY, isOnFace) &&
      isSeenAlongSide(camera, side, (SMEAR_RADIUS_PX + 1) * pixelSizeM, 0, isOnSupport),
    isContradicted:
      isSeenAlongSide(camera, side, 0, -UNDER_SUPPORT_DEPTH_M, isUnderSupport) ||
      isSeenAlongSide(camera, side, 0, heightM / 2, isBehindFace),
  };
}

/** Whether `support` also reaches behind the plane of `side`, as a table does and a carton in front does not. */
function flanksBox(support, side) {
  return support.inliers.filter((surfel) => getSideOffset(side, surfel) < -FLANK_DEPTH_M).length >= MIN_HIT_COUNT;
}

/**
 * Returns null when the box stands on `support`: a solid face reaches down to it, and none passes through it.
 * Otherwise the plane is something else, such as the floor under a table or the top of a lower neighbour.
 */
export function checkBase(camera, { rectangle, heightM }, support, isLowestSupport) {
  const isVisible = (side) => getFaceHeightPx(camera, side, heightM) >= MIN_VISIBLE_FACE_PX;
  const bases = getSides(rectangle)
    .filter(isVisible)
    .map((side) => inspectBase(camera, side, heightM));
  if (bases.length === 0) return REASONS.SIDE_HIDDEN;
  const isStanding = bases.some(
    ({ side, touchesSupport }) => touchesSupport && (isLowestSupport || flanksBox(support, side)),
  );
  return isStanding && !bases.some(({ isContradicted }) => isContradicted) ? null : REASONS.NO_SUPPORT;
}
