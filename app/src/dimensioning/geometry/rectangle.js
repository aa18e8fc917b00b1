// A rectangle is a footprint on the floor: { x, z, yaw, halfSizes: [alongYaw, acrossYaw] }, centred on (x, z).
// Side 0 faces (cos yaw, -sin yaw). Sides 1, 2 and 3 follow in quarter turns, so side i is opposite side i + 2.
import { computeConvexHull } from "./convexHull.js";

export const SIDE_INDICES = [0, 1, 2, 3];
export const QUARTER_TURN = Math.PI / 2;

/** The midpoint, outward normal, tangent and half length of one side. */
export function getSide(rectangle, sideIndex) {
  const angle = rectangle.yaw - sideIndex * QUARTER_TURN;
  const normalX = Math.cos(angle);
  const normalZ = -Math.sin(angle);
  const offset = rectangle.halfSizes[sideIndex % 2];
  return {
    x: rectangle.x + offset * normalX,
    z: rectangle.z + offset * normalZ,
    normalX,
    normalZ,
    tangentX: -normalZ,
    tangentZ: normalX,
    halfLength: rectangle.halfSizes[1 - (sideIndex % 2)],
  };
}

export function getSides(rectangle) {
  return SIDE_INDICES.map((sideIndex) => getSide(rectangle, sideIndex));
}

/** Signed horizontal distance of `point` outside `side`. */
export function getSideOffset(side, point) {
  return (point.x - side.x) * side.normalX + (point.z - side.z) * side.normalZ;
}

/** Signed distance of `point` along `side` from its midpoint. */
export function getSidePosition(side, point) {
  return (point.x - side.x) * side.tangentX + (point.z - side.z) * side.tangentZ;
}

export function isAdjacentSide(a, b) {
  return Math.abs(a.normalX * b.normalX + a.normalZ * b.normalZ) < Math.SQRT1_2;
}

/** The point at height `y` that lies `along` the side from its midpoint and `offset` outside it. */
export function getSidePoint(side, along, offset, y) {
  return {
    x: side.x + along * side.tangentX + offset * side.normalX,
    y,
    z: side.z + along * side.tangentZ + offset * side.normalZ,
  };
}

/** Moves each side i of `rectangle` outwards by `offsets[i]`. */
export function moveSides({ x, z, yaw, halfSizes }, offsets) {
  const shiftAlong = (offsets[0] - offsets[2]) / 2;
  const shiftAcross = (offsets[1] - offsets[3]) / 2;
  return {
    x: x + shiftAlong * Math.cos(yaw) + shiftAcross * Math.sin(yaw),
    z: z - shiftAlong * Math.sin(yaw) + shiftAcross * Math.cos(yaw),
    yaw,
    halfSizes: [halfSizes[0] + (offsets[0] + offsets[2]) / 2, halfSizes[1] + (offsets[1] + offsets[3]) / 2],
  };
}

/** Returns a predicate for points above or below `rectangle` grown by `marginM`, which may be negative. */
export function createFootprintTest({ x, z, yaw, halfSizes }, marginM) {
  const cos = Math.cos(yaw);
  const sin = Math.sin(yaw);
  const maxAlong = halfSizes[0] + marginM;
  const maxAcross = halfSizes[1] + marginM;
  return (point) => {
    const along = (point.x - x) * cos - (point.z - z) * sin;
    const across = (point.x - x) * sin + (point.z - z) * cos;
    return along < maxAlong && -along < maxAlong && across < maxAcross && -across < maxAcross;
  };
}

export function getHorizontalDistance(a, b) {
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.z - b.z) * (a.z - b.z));
}

/** The angle from `fromYaw` to the nearest quarter-turn equivalent of `toYaw`. */
export function getYawDifference(fromYaw, toYaw) {
  const difference = toYaw - fromYaw;
  return difference - QUARTER_TURN * Math.round(difference / QUARTER_TURN);
}

/** The smallest rectangle with the given `yaw` that contains `points`. */
export function computeBoundingRectangle(points, yaw) {
  const { x, z } = points[0];
  const cos = Math.cos(yaw);
  const sin = Math.sin(yaw);
  let minAlong = 0;
  let maxAlong = 0;
  let minAcross = 0;
  let maxAcross = 0;
  for (let index = 1; index < points.length; index++) {
    const point = points[index];
    const along = (point.x - x) * cos - (point.z - z) * sin;
    const across = (point.x - x) * sin + (point.z - z) * cos;
    if (along > maxAlong) maxAlong = along;
    if (along < minAlong) minAlong = along;
    if (across > maxAcross) maxAcross = across;
    if (across < minAcross) minAcross = across;
  }
  return moveSides({ x, z, yaw, halfSizes: [0, 0] }, [maxAlong, maxAcross, -minAlong, -minAcross]);
}

/** The minimum-area rectangle around `points`. One of its sides lies on an edge of their convex hull. */
export function computeMinimumRectangle(points) {
  const hull = computeConvexHull(points);
  const rectangles = hull.map((point, index) => {
    const next = hull[(index + 1) % hull.length];
    return computeBoundingRectangle(hull, Math.atan2(point.z - next.z, next.x - point.x));
  });
  const getArea = ({ halfSizes }) => halfSizes[0] * halfSizes[1];
  return rectangles.reduce((best, rectangle) => (getArea(rectangle) < getArea(best) ? rectangle : best));
}
