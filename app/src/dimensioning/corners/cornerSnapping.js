import { observeCuboid } from "../box/cuboidObservation.js";
import { toCoordinates } from "../geometry/box.js";
import { getPlaneHeight } from "../geometry/levelPlane.js";
import { createFootprintTest, getSidePoint, getSides } from "../geometry/rectangle.js";
import { findMaximum } from "../geometry/statistics.js";
import { pickPixel, projectRay } from "../picking.js";
import { toUncertaintyCm } from "../quality.js";
import {
  createCamera,
  getCameraDistance,
  getPixelSize,
  projectPoint,
  toWorldPoint,
  unprojectPixel,
} from "../sensing/camera.js";
import { findSupportPlanes } from "../sensing/supportPlanes.js";
import { createSurfelReader, sampleOverview } from "../sensing/surfels.js";

const SNAP_RADIUS_PX = 9;
const RING_POINT_COUNT = 8;
const MAX_CUBOID_FIT_COUNT = 4;
const EXPECTED_TOP_AREA_PX = 3000;
const CUBOID_MARGIN_M = 0.03;
// How precisely a finger places a cursor that has nothing to snap to, in depth pixels.
const TAP_SIGMA_PX = 0.6;
const FLOOR_SEARCH_RISE_M = 0.04;
const MAX_RISE_ABOVE_TOP_M = 0.012;
const RIM_RADIUS_PX = 4;
const MIN_LEVEL_NORMAL_Y = 0.9;

/** `pixel` itself, and a ring of whole pixels at `radiusPx` around it. */
function listRingPixels({ u, v }, radiusPx) {
  const ring = Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_POINT_COUNT;
    return { u: u + radiusPx * Math.cos(angle), v: v + radiusPx * Math.sin(angle) };
  });
  return [{ u, v }, ...ring].map((pixel) => ({ u: Math.round(pixel.u), v: Math.round(pixel.v) }));
}

/** The cuboids next to `pixel`. A corner pixel is smeared and may be floor, so they are sought from around it. */
function observeNearbyCuboids({ camera, overview, pixel }) {
  const anchors = listRingPixels(pixel, SNAP_RADIUS_PX)
    .map((ringPixel) => pickPixel(camera, ringPixel))
    .filter(Boolean)
    .sort((a, b) => b.y - a.y);
  const cuboids = [];
  let fitCount = 0;
  for (const anchor of anchors) {
    if (cuboids.some(({ rectangle }) => createFootprintTest(rectangle, CUBOID_MARGIN_M)(anchor))) continue;
    if (++fitCount > MAX_CUBOID_FIT_COUNT) break;
    const supports = findSupportPlanes(overview, anchor);
    const cuboid = observeCuboid({ camera, overview, supports }, { anchor, topAreaPx: EXPECTED_TOP_AREA_PX });
    if (cuboid?.isSupported) cuboids.push(cuboid);
  }
  return cuboids;
}

/** The base or top corners of `cuboid` whose two sides were both located. */
function listCorners({ rectangle, sideFits, support, heightM, heightSigmaM }, kind) {
  return getSides(rectangle).flatMap((side, sideIndex) => {
    const fits = [sideFits[sideIndex], sideFits[(sideIndex + 1) % 4]];
    if (fits.some((fit) => fit.reason)) return [];
    const point = toWorldPoint(support, getSidePoint(side, side.halfLength, 0, kind === "base" ? 0 : heightM));
    const sigmaM = kind === "base" ? Math.max(fits[0].sigmaM, fits[1].sigmaM) : heightSigmaM;
    return [{ point, sigmaM, isSnapped: true }];
  });
}

function findNearestCorner({ camera, pixel }, corners) {
  const getDistancePx = ({ point }) => {
    const { u, v } = projectPoint(camera, point);
    return Math.hypot(u - pixel.u, v - pixel.v);
  };
  const nearest = findMaximum(corners, (corner) => -getDistancePx(corner));
  return nearest && getDistancePx(nearest) <= SNAP_RADIUS_PX ? nearest : null;
}

/** Where the tap's ray meets the floor, which smear at the foot of the box cannot displace; or null. */
function placeOnFloor({ camera, overview, pixel, surfacePoint }, cuboids) {
  const searchPoint = { ...surfacePoint, y: surfacePoint.y + FLOOR_SEARCH_RISE_M };
  const floor = cuboids[0]?.support ?? findSupportPlanes(overview, searchPoint)[0];
  if (!floor) return null;
  const getClearance = ({ x, y, z }) => y - getPlaneHeight(floor, x, z);
  const cameraClearanceM = getClearance(camera.position);
  const depth = cameraClearanceM / (cameraClearanceM - getClearance(unprojectPixel(camera, pixel.u, pixel.v, 1)));
  if (!(depth > 0 && depth < Infinity)) return null;
  const point = unprojectPixel(camera, pixel.u, pixel.v, depth);
  const foreshortening = getCameraDistance(camera, point) / Math.abs(cameraClearanceM);
  return { point, sigmaM: TAP_SIGMA_PX * getPixelSize(camera, point) * foreshortening, isSnapped: false };
}

/** The tap at the fitted height of a cuboid whose top it is on or just under; or null. */
function placeOnFittedTop({ camera, surfacePoint }, cuboids) {
  const maxDropM = SNAP_RADIUS_PX * getPixelSize(camera, surfacePoint);
  const candidates = cuboids.map(({ support, heightM, heightSigmaM }) => ({
    point: toWorldPoint(support, { ...surfacePoint, y: heightM }),
    sigmaM: heightSigmaM,
    isSnapped: true,
  }));
  const isNearTap = ({ point }) =>
    point.y - surfacePoint.y < maxDropM && surfacePoint.y - point.y < MAX_RISE_ABOVE_TOP_M;
  return candidates.find(isNearTap) ?? null;
}

/** Smear pulls a rim down, so the highest level surface beside the tap is preferred to the tapped pixel. */
function placeOnSurface({ camera, pixel, surfacePoint }) {
  const readSurfel = createSurfelReader(camera, 1);
  const surfels = listRingPixels(pixel, RIM_RADIUS_PX)
    .map(({ u, v }) => readSurfel(u, v))
    .filter((surfel) => surfel !== null && surfel.y > surfacePoint.y - MAX_RISE_ABOVE_TOP_M);
  const tapSigmaM = TAP_SIGMA_PX * getPixelSize(camera, surfacePoint);
  const highest = findMaximum([surfacePoint, ...surfels], ({ y }) => y);
  const level = findMaximum(
    surfels.filter(({ normalY }) => normalY > MIN_LEVEL_NORMAL_Y),
    ({ y }) => y,
  );
  const point = level ?? surfacePoint;
  return { point, sigmaM: Math.hypot(tapSigmaM, (highest.y - point.y) / RIM_RADIUS_PX), isSnapped: false };
}

function placeTap(tap, kind) {
  const cuboids = observeNearbyCuboids(tap);
  const corner = findNearestCorner(
    tap,
    cuboids.flatMap((cuboid) => listCorners(cuboid, kind)),
  );
  if (corner) return corner;
  return kind === "base" ? placeOnFloor(tap, cuboids) : (placeOnFittedTop(tap, cuboids) ?? placeOnSurface(tap));
}

/** Snaps a tap to the depth data. `kind` is "base" or "height". Returns a CornerPoint or null; see index.js. */
export function snapCornerPoint(frame, ray, kind) {
  const camera = createCamera(frame);
  const pixel = camera && projectRay(camera, ray);
  const surfacePoint = camera && pickPixel(camera, pixel);
  const placement = surfacePoint && placeTap({ camera, overview: sampleOverview(camera), pixel, surfacePoint }, kind);
  if (!placement) return null;
  const { point, sigmaM, isSnapped } = placement;
  return { position: toCoordinates(point), uncertaintyCm: toUncertaintyCm(sigmaM), isSnapped };
}
