import { createBox, toPoint } from "../geometry/box.js";
import { computeBoundingRectangle, getHorizontalDistance } from "../geometry/rectangle.js";
import { computeMean, findMaximum } from "../geometry/statistics.js";
import { gradeMeasurement, toSigmaM, toUncertaintyCm } from "../quality.js";
import { REASONS } from "../reasons.js";

const MIN_SIDE_M = 0.02;
const MAX_SKEW_RADIANS = 0.2;

function toMeasuredPoint({ position, uncertaintyCm }) {
  return { ...toPoint(position), sigmaM: toSigmaM(uncertaintyCm) };
}

/** Names three base corners: the right-angled one, opposite the diagonal, and the ends of its two edges. */
function identifyCorners(points) {
  const getOthers = (point) => points.filter((other) => other !== point);
  const vertex = findMaximum(points, (point) => getHorizontalDistance(...getOthers(point)));
  const [widthEnd, lengthEnd] = getOthers(vertex).sort(
    (a, b) => getHorizontalDistance(a, vertex) - getHorizontalDistance(b, vertex),
  );
  return { vertex, lengthEnd, widthEnd };
}

/** The footprint along the length edge, and `skewM`, by which the width edge misses a right angle. */
function fitFootprint({ vertex, lengthEnd, widthEnd }) {
  const yaw = Math.atan2(vertex.z - lengthEnd.z, lengthEnd.x - vertex.x);
  const skewM = (widthEnd.x - vertex.x) * Math.cos(yaw) - (widthEnd.z - vertex.z) * Math.sin(yaw);
  const squaredEnd = { x: widthEnd.x - skewM * Math.cos(yaw), z: widthEnd.z + skewM * Math.sin(yaw) };
  return { rectangle: computeBoundingRectangle([vertex, lengthEnd, squaredEnd], yaw), skewM: Math.abs(skewM) };
}

/** The Estimate of the box through three base CornerPoints, in any order, and one on its top. */
export function fitBoxToCorners(baseCorners, heightCorner) {
  const basePoints = baseCorners.map(toMeasuredPoint);
  const top = toMeasuredPoint(heightCorner);
  const corners = identifyCorners(basePoints);
  const { rectangle, skewM } = fitFootprint(corners);
  // The base heights differ by the floor's tilt, so the height is taken above the nearest corner.
  const heightM = top.y - findMaximum(basePoints, (point) => -getHorizontalDistance(point, top)).y;
  const box = createBox(rectangle, computeMean(basePoints.map(({ y }) => y)), Math.max(0, heightM));

  const farSigmaM = Math.max(corners.lengthEnd.sigmaM, corners.widthEnd.sigmaM, top.sigmaM);
  const uncertaintyCm = toUncertaintyCm(Math.hypot(corners.vertex.sigmaM, farSigmaM, skewM / 2));
  const widthM = box.widthCm / 100;
  const isCuboid = Math.min(widthM, heightM) >= MIN_SIDE_M && skewM <= MAX_SKEW_RADIANS * widthM;
  const grade = isCuboid
    ? gradeMeasurement({ mode: "box", box, uncertaintyCm })
    : { quality: "poor", reason: REASONS.NOT_A_BOX };
  return { ...grade, box, uncertaintyCm, sideCoverage: [1, 1, 1, 1] };
}
