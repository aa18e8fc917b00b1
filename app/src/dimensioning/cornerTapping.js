import { observeCuboid } from "./box/cuboidObservation.js";
import { createBox, toCoordinates, toPoint } from "./geometry/box.js";
import { getPlaneHeight } from "./geometry/levelPlane.js";
import {
  SIDE_INDICES,
  computeBoundingRectangle,
  getHorizontalDistance,
  getSide,
  getSidePoint,
} from "./geometry/rectangle.js";
import { computeMean, findMaximum } from "./geometry/statistics.js";
import { pickPixel, projectRay } from "./picking.js";
import { gradeMeasurement, toUncertaintyCm } from "./quality.js";
import { REASONS } from "./reasons.js";
import { createCamera, getPixelSize, projectPoint, toWorldPoint, unprojectPixel } from "./sensing/camera.js";
import { findSupportPlanes } from "./sensing/supportPlanes.js";
import { sampleOverview } from "./sensing/surfels.js";

const SNAP_RADIUS_PX = 9;
// A corner pixel is smeared and may be floor, so the box is sought from points around it.
const ANCHOR_OFFSETS_PX = [
  [0, 0],
  [-9, 0],
  [9, 0],
  [0, -9],
  [0, 9],
  [-7, -7],
  [-7, 7],
  [7, -7],
  [7, 7],
];
const MAX_ANCHOR_ATTEMPT_COUNT = 3;
const MAX_ANCHOR_DISTANCE_PX = 30;
const EXPECTED_TOP_AREA_PX = 3000;
// How precisely a finger places a cursor that has nothing to snap to.
const TAP_SIGMA_PX = 1;
const FLOOR_SEARCH_RISE_M = 0.04;
const MIN_SIDE_M = 0.02;
const MAX_SKEW_RADIANS = 0.2;

/** Cuboids that stand next to `pixel`, fitted from the highest surface points around it. */
function observeNearbyCuboids(camera, overview, pixel, surfacePoint) {
  const maxDistanceM = MAX_ANCHOR_DISTANCE_PX * getPixelSize(camera, surfacePoint);
  const anchors = ANCHOR_OFFSETS_PX.map(([u, v]) => pickPixel(camera, { u: pixel.u + u, v: pixel.v + v }))
    .filter(Boolean)
    .sort((a, b) => b.y - a.y)
    .filter((anchor) => anchor.y > surfacePoint.y || getHorizontalDistance(anchor, surfacePoint) < maxDistanceM);
  for (const anchor of anchors.slice(0, MAX_ANCHOR_ATTEMPT_COUNT)) {
    const supports = findSupportPlanes(overview, anchor);
    const observation = observeCuboid({ camera, overview, supports }, { anchor, topAreaPx: EXPECTED_TOP_AREA_PX });
    if (observation?.isSupported) return observation;
  }
  return null;
}

/** The corners of `cuboid` at height `y` whose two sides were both located. */
function listCorners({ rectangle, sideFits, support }, y) {
  return SIDE_INDICES.flatMap((sideIndex) => {
    const fits = [sideFits[sideIndex], sideFits[(sideIndex + 1) % 4]];
    if (fits.some((fit) => fit.reason)) return [];
    const side = getSide(rectangle, sideIndex);
    const point = toWorldPoint(support, getSidePoint(side, side.halfLength, 0, y));
    return [{ point, sigmaM: Math.max(fits[0].sigmaM, fits[1].sigmaM) }];
  });
}

function findNearestCorner(camera, pixel, corners) {
  const getDistancePx = ({ point }) => {
    const { u, v } = projectPoint(camera, point);
    return Math.hypot(u - pixel.u, v - pixel.v);
  };
  return findMaximum(
    corners.filter((corner) => getDistancePx(corner) <= SNAP_RADIUS_PX),
    (corner) => -getDistancePx(corner),
  );
}

/** Where the ray through `pixel` meets `plane`, with the error of a tap there; null when it does not. */
function intersectPlane(camera, pixel, plane) {
  const getClearance = ({ x, y, z }) => y - getPlaneHeight(plane, x, z);
  const cameraClearanceM = getClearance(camera.position);
  const depth = cameraClearanceM / (cameraClearanceM - getClearance(unprojectPixel(camera, pixel.u, pixel.v, 1)));
  if (!(depth > 0 && depth < Infinity)) return null;
  const point = unprojectPixel(camera, pixel.u, pixel.v, depth);
  const pixelSizeM = getPixelSize(camera, point);
  const foreshortening = (pixelSizeM * camera.fx) / cameraClearanceM;
  return { point, sigmaM: TAP_SIGMA_PX * pixelSizeM * foreshortening };
}

function placeBaseCorner(camera, overview, pixel, surfacePoint, cuboid) {
  const [floor] = findSupportPlanes(overview, { ...surfacePoint, y: surfacePoint.y + FLOOR_SEARCH_RISE_M });
  const support = cuboid?.support ?? floor;
  return support ? intersectPlane(camera, pixel, support) : null;
}

/** A tap on the top face takes its fitted height; any other tap takes the surface point itself. */
function placeHeightPoint(camera, surfacePoint, cuboid) {
  const pixelSizeM = getPixelSize(camera, surfacePoint);
  const top = cuboid && toWorldPoint(cuboid.support, { ...surfacePoint, y: cuboid.heightM });
  if (top && Math.abs(top.y - surfacePoint.y) < SNAP_RADIUS_PX * pixelSizeM) {
    return { point: top, sigmaM: cuboid.heightSigmaM, isSnapped: true };
  }
  return { point: surfacePoint, sigmaM: TAP_SIGMA_PX * pixelSizeM };
}

/** Snaps a tap to the depth data. `kind` is "base" or "height". Returns a CornerPoint or null; see index.js. */
export function snapCornerPoint(frame, ray, kind) {
  const camera = createCamera(frame);
  const pixel = camera && projectRay(camera, ray);
  const surfacePoint = camera && pickPixel(camera, pixel);
  if (!surfacePoint) return null;
  const overview = sampleOverview(camera);
  const cuboid = observeNearbyCuboids(camera, overview, pixel, surfacePoint);
  const corner = cuboid && findNearestCorner(camera, pixel, listCorners(cuboid, kind === "base" ? 0 : cuboid.heightM));
  const placePoint = () =>
    kind === "base"
      ? placeBaseCorner(camera, overview, pixel, surfacePoint, cuboid)
      : placeHeightPoint(camera, surfacePoint, cuboid);
  const placed = corner ? { ...corner, isSnapped: true } : placePoint();
  if (placed === null) return null;
  return {
    position: toCoordinates(placed.point),
    uncertaintyCm: toUncertaintyCm(placed.sigmaM),
    isSnapped: Boolean(placed.isSnapped),
  };
}

/** Reorders three corners so that the right-angled one, opposite the diagonal, is in the middle. */
function orderCorners(points) {
  const getOppositeDistance = (index) => getHorizontalDistance(points[(index + 1) % 3], points[(index + 2) % 3]);
  const middleIndex = findMaximum([0, 1, 2], getOppositeDistance);
  return [2, 0, 1].map((shift) => points[(middleIndex + shift) % 3]);
}

/** The Estimate of the box through three base CornerPoints, in any order, and one on its top. */
export function fitBoxToCorners(baseCorners, heightCorner) {
  const [first, middle, last] = orderCorners(baseCorners.map(({ position }) => toPoint(position)));
  const [longEnd, shortEnd] = [first, last].sort(
    (a, b) => getHorizontalDistance(b, middle) - getHorizontalDistance(a, middle),
  );
  const yaw = Math.atan2(middle.z - longEnd.z, longEnd.x - middle.x);
  const [lengthM, widthM] = [longEnd, shortEnd].map((point) => getHorizontalDistance(point, middle));
  const skewM = (shortEnd.x - middle.x) * Math.cos(yaw) - (shortEnd.z - middle.z) * Math.sin(yaw);
  const squaredEnd = { x: shortEnd.x - skewM * Math.cos(yaw), z: shortEnd.z + skewM * Math.sin(yaw) };
  const baseY = computeMean([first.y, middle.y, last.y]);
  // The base heights differ by the floor's tilt, so the height is taken above the nearest corner.
  const top = toPoint(heightCorner.position);
  const heightM = top.y - findMaximum([first, middle, last], (point) => -getHorizontalDistance(point, top)).y;
  const box = createBox(computeBoundingRectangle([middle, longEnd, squaredEnd], yaw), baseY, Math.max(0, heightM));

  const tapSigmaM =
    Math.SQRT2 * Math.max(...[...baseCorners, heightCorner].map(({ uncertaintyCm }) => uncertaintyCm / 200));
  const uncertaintyCm = toUncertaintyCm(Math.hypot(tapSigmaM, skewM / 2));
  const isCuboid = Math.min(lengthM, widthM, heightM) >= MIN_SIDE_M && Math.abs(skewM) <= MAX_SKEW_RADIANS * widthM;
  const grade = isCuboid
    ? gradeMeasurement({ mode: "box", box, uncertaintyCm })
    : { quality: "poor", reason: REASONS.NOT_A_BOX };
  return { ...grade, box, uncertaintyCm, sideCoverage: [1, 1, 1, 1] };
}
