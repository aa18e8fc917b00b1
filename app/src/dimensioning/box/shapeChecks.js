// Checks that a fitted cuboid, { rectangle, heightM }, is one whole object.
import { createFootprintTest, getSideOffset, getSidePoint, getSidePosition, getSides } from "../geometry/rectangle.js";
import { getPixelSize, readSurfacePoint, toSupportPoint } from "../sensing/camera.js";
import { SMEAR_RADIUS_PX, getFaceHeightPx } from "./edgeProbe.js";

const FACE_TOLERANCE_M = 0.012;
const OVERRUN_STEPS_PX = [1, 2, 3, 4, 6, 8, 10, 12];
const PROTRUSION_RANGE_M = [0.025, 0.25];
const MIN_PROTRUSION_SURFEL_COUNT = 2;
const OVERHANG_M = 0.006;
const MIN_OVERHANG_COUNT = 4;

export function selectTallFaces(camera, { rectangle, heightM }) {
  return getSides(rectangle).filter((side) => getFaceHeightPx(camera, side, heightM) >= 2 * SMEAR_RADIUS_PX);
}

/** Whether something rises from the top face, which a cuboid's height would leave out. `overview` is in world space. */
export function hasProtrusion(overview, support, { rectangle, heightM }) {
  const isOverTop = createFootprintTest(rectangle, -PROTRUSION_RANGE_M[0]);
  const minWorldY = support.y + heightM;
  const surfelsOnTop = overview.filter((surfel) => {
    if (surfel.y < minWorldY || !isOverTop(surfel)) return false;
    const riseM = toSupportPoint(support, surfel).y - heightM;
    return riseM > PROTRUSION_RANGE_M[0] && riseM < PROTRUSION_RANGE_M[1];
  });
  return surfelsOnTop.length >= MIN_PROTRUSION_SURFEL_COUNT;
}

/** Whether the top, whose outermost surfels are `rim`, juts out over a visible face. */
export function hasOverhang(camera, cuboid, rim) {
  return selectTallFaces(camera, cuboid).some((side) => {
    const maxOffsetM = OVERHANG_M + getPixelSize(camera, rim[0]);
    const isOverhanging = (surfel) =>
      getSideOffset(side, surfel) > maxOffsetM && Math.abs(getSidePosition(side, surfel)) < side.halfLength;
    return rim.filter(isOverhanging).length >= MIN_OVERHANG_COUNT;
  });
}

/**
 * Whether a visible face runs on, unbroken and level with the top, past an end of the cuboid. The top that was found
 * is then only a part of the object, such as one slat of a crate or half of a lid divided by black tape.
 */
export function hasOverrunningFace(camera, cuboid) {
  const { heightM } = cuboid;
  return selectTallFaces(camera, cuboid).some((side) => {
    const pixelSizeM = getPixelSize(camera, getSidePoint(side, 0, 0, heightM));
    const marginM = (heightM * SMEAR_RADIUS_PX) / getFaceHeightPx(camera, side, heightM);
    const isOnFace = (along, y) => {
      const point = readSurfacePoint(camera, getSidePoint(side, along, 0, y));
      return point !== null && Math.hypot(getSideOffset(side, point), point.y - y) < FACE_TOLERANCE_M;
    };
    return [-1, 1].some((direction) => {
      const positions = OVERRUN_STEPS_PX.map((stepPx) => direction * (side.halfLength + stepPx * pixelSizeM));
      const farthest = positions[positions.length - 1];
      const isLevelWithTop = isOnFace(farthest, heightM - marginM) && !isOnFace(farthest, heightM + marginM);
      return isLevelWithTop && positions.every((along) => isOnFace(along, heightM / 2));
    });
  });
}
