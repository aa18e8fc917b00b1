import { QUARTER_TURN, getSide, getSidePoint } from "./rectangle.js";

export function toPoint([x, y, z]) {
  return { x, y, z };
}

export function toCoordinates({ x, y, z }) {
  return [x, y, z];
}

/** Metres to centimetres, rounded to 0.1 mm. */
function toCentimeters(meters) {
  return Math.round(meters * 10000) / 100;
}

/** The public Box of a footprint `rectangle` that rises `heightM` from `baseY`. */
export function createBox({ x, z, yaw, halfSizes }, baseY, heightM) {
  const lengthYaw = halfSizes[0] >= halfSizes[1] ? yaw : yaw + QUARTER_TURN;
  return {
    baseCenter: [x, baseY, z],
    yawRadians: lengthYaw - Math.PI * Math.round(lengthYaw / Math.PI),
    lengthCm: toCentimeters(2 * Math.max(...halfSizes)),
    widthCm: toCentimeters(2 * Math.min(...halfSizes)),
    heightCm: toCentimeters(heightM),
  };
}

export function getFootprint({ baseCenter, yawRadians, lengthCm, widthCm }) {
  return { x: baseCenter[0], z: baseCenter[2], yaw: yawRadians, halfSizes: [lengthCm / 200, widthCm / 200] };
}

/** The four sides of `box`, where side i joins corners i and i + 1 of getBoxCorners. */
export function getBoxSides(box) {
  return [3, 0, 1, 2].map((sideIndex) => getSide(getFootprint(box), sideIndex));
}

/** Eight world points: base corners 0-3, then the top corners above them. Edge 0-1 is a length, 1-2 a width. */
export function getBoxCorners(box) {
  const sides = getBoxSides(box);
  const baseY = box.baseCenter[1];
  return [baseY, baseY + box.heightCm / 100].flatMap((y) =>
    sides.map((side) => toCoordinates(getSidePoint(side, -side.halfLength, 0, y))),
  );
}
