import { createFootprintTest, getSideOffset, getSidePoint, getSides } from "../geometry/rectangle.js";
import { REASONS } from "../reasons.js";
import { getPixelSize, readSurfacePoint, toSupportPoint } from "../sensing/camera.js";
import { SMEAR_RADIUS_PX, getFaceHeightPx, getProbePositions } from "./sideEvidence.js";

const PROBE_COUNT = 9;
const MIN_PROBE_HIT_COUNT = 3;
const MIN_VISIBLE_FACE_PX = 2;
const SUPPORT_TOLERANCE_M = 0.008;
const FACE_TOLERANCE_M = 0.012;
const UNDER_SUPPORT_DEPTH_M = 0.04;
const OVERRUN_STEPS_PX = [1, 2, 3, 4, 6, 8, 10, 12];
const PROTRUSION_HEIGHT_M = 0.025;
const MIN_PROTRUSION_SURFEL_COUNT = 2;

/** Counts the probes along `side`, at `offsetM` outside it and height `y`, whose surface point passes `isHit`. */
function countHits(camera, side, { pixelSizeM, offsetM, y }, isHit) {
  return getProbePositions(side, pixelSizeM, PROBE_COUNT).filter((along) => {
    const point = readSurfacePoint(camera, getSidePoint(side, along, offsetM, y));
    return point !== null && isHit(point);
  }).length;
}

function inspectBase(camera, side, heightM) {
  const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, 0));
  const faceToleranceM = FACE_TOLERANCE_M + pixelSizeM;
  const isOnFace = (point) => Math.abs(getSideOffset(side, point)) < faceToleranceM;
  const isOnSupport = (point) => Math.abs(point.y) < SUPPORT_TOLERANCE_M + pixelSizeM / 2;
  const isUnderSupport = (point) => isOnFace(point) && point.y < -UNDER_SUPPORT_DEPTH_M / 2;
  const lowY = heightM * Math.min(0.5, Math.max(0.15, SMEAR_RADIUS_PX / getFaceHeightPx(camera, side, heightM)));
  const isSeen = (offsetM, y, isHit) =>
    countHits(camera, side, { pixelSizeM, offsetM, y }, isHit) >= MIN_PROBE_HIT_COUNT;
  return {
    standsOnSupport: isSeen(0, lowY, isOnFace) && isSeen((SMEAR_RADIUS_PX + 1) * pixelSizeM, 0, isOnSupport),
    continuesBelow: isSeen(0, -UNDER_SUPPORT_DEPTH_M, isUnderSupport),
  };
}

/**
 * Returns null when a visible face reaches down to the support plane and none passes through it.
 * Otherwise the plane is something else, such as the floor under a table or the top of a lower neighbour.
 */
export function checkBase(camera, rectangle, heightM) {
  const visibleSides = getSides(rectangle).filter(
    (side) => getFaceHeightPx(camera, side, heightM) >= MIN_VISIBLE_FACE_PX,
  );
  if (visibleSides.length === 0) return REASONS.SIDE_HIDDEN;
  const bases = visibleSides.map((side) => inspectBase(camera, side, heightM));
  const isSupported = bases.some((base) => base.standsOnSupport) && !bases.some((base) => base.continuesBelow);
  return isSupported ? null : REASONS.NO_SUPPORT;
}

/** Whether something rises from the top face, which a cuboid's height would leave out. `overview` is in world space. */
export function hasProtrusion(overview, support, rectangle, heightM) {
  const isOverTop = createFootprintTest(rectangle, -PROTRUSION_HEIGHT_M);
  const minWorldY = support.y + heightM;
  const surfelsOnTop = overview.filter((surfel) => {
    if (surfel.y < minWorldY || !isOverTop(surfel)) return false;
    const riseM = toSupportPoint(support, surfel).y - heightM;
    return riseM > PROTRUSION_HEIGHT_M && riseM < 10 * PROTRUSION_HEIGHT_M;
  });
  return surfelsOnTop.length >= MIN_PROTRUSION_SURFEL_COUNT;
}

/**
 * Whether a visible face runs on, unbroken and level with the top, past an end of `rectangle`. The top that was found
 * is then only a part of the object, such as one slat of a crate or half of a lid divided by black tape.
 */
export function hasOverrunningFace(camera, rectangle, heightM) {
  return getSides(rectangle).some((side) => {
    const heightPx = getFaceHeightPx(camera, side, heightM);
    if (heightPx < 2 * SMEAR_RADIUS_PX) return false;
    const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, heightM));
    const isOnFace = (along, y) => {
      const point = readSurfacePoint(camera, getSidePoint(side, along, 0, y));
      return (
        point !== null &&
        Math.abs(getSideOffset(side, point)) < FACE_TOLERANCE_M &&
        Math.abs(point.y - y) < FACE_TOLERANCE_M
      );
    };
    const marginM = (heightM * SMEAR_RADIUS_PX) / heightPx;
    return [-1, 1].some((direction) => {
      const positions = OVERRUN_STEPS_PX.map((stepPx) => direction * (side.halfLength + stepPx * pixelSizeM));
      const isTaller = isOnFace(positions[positions.length - 1], heightM + marginM);
      return (
        !isTaller &&
        isOnFace(positions[positions.length - 1], heightM - marginM) &&
        positions.every((along) => isOnFace(along, heightM / 2))
      );
    });
  });
}
