// Probes lay profiles (edgeProfile.js) across the edges of a box, and turn what they find into floor-plan points.
// `top` is the level plane of the top face, with the sensor's `noiseM`.
import { getPlaneHeight } from "../geometry/levelPlane.js";
import { getSideOffset, getSidePoint, getSidePosition } from "../geometry/rectangle.js";
import { getCameraDistance, getPixelSize, projectPoint } from "../sensing/camera.js";
import { UNKNOWN_EDGE, createProfile, locateEdge, measureCreaseSmear } from "./edgeProfile.js";

/** Distance from an edge beyond which smear is negligible. */
export const SMEAR_RADIUS_PX = 3.5;

const MIN_DEPARTURE_M = 0.008;
const DEPARTURE_PER_DEPTH = 0.007;
// At a grazing angle, this error in a plane's position becomes a much larger one in depth.
const PLANE_ERROR_PX = 0.7;
const MIN_PLANE_ERROR_M = 0.004;
// Farther down a face than this share of its half length, an oblique ray would leave through the face's end.
const MAX_FACE_DROP_SHARE = 0.8;
const DERIVATIVE_STEP_M = 0.001;
const PROBED_LENGTH_SHARE = 0.92;
const MIN_PROBED_LENGTH_SHARE = 0.4;

/** The image distance in pixels of `point` from the line through `lineStart` and `lineEnd`. */
function getPixelDistance(camera, lineStart, lineEnd, point) {
  const start = projectPoint(camera, lineStart);
  const end = projectPoint(camera, lineEnd);
  const pixel = projectPoint(camera, point);
  const crossProduct = (end.u - start.u) * (pixel.v - start.v) - (end.v - start.v) * (pixel.u - start.u);
  return Math.abs(crossProduct) / Math.hypot(end.u - start.u, end.v - start.v) || 0;
}

function getDistanceFromTopEdge(camera, side, heightM, point) {
  const edgeStart = getSidePoint(side, 0, 0, heightM);
  return getPixelDistance(camera, edgeStart, getSidePoint(side, DERIVATIVE_STEP_M, 0, heightM), point);
}

export function isFaceVisible(camera, side) {
  return getSideOffset(side, camera.position) > 0;
}

/** The height in pixels of the face of `side`, across its top edge; 0 when it faces away. */
export function getFaceHeightPx(camera, side, heightM) {
  return isFaceVisible(camera, side) ? getDistanceFromTopEdge(camera, side, heightM, getSidePoint(side, 0, 0, 0)) : 0;
}

/** The distance along the normal of `side` that moves its top edge by one pixel in the image. */
export function getTopEdgeStep(camera, side, heightM) {
  const outside = getSidePoint(side, 0, DERIVATIVE_STEP_M, heightM);
  return DERIVATIVE_STEP_M / getDistanceFromTopEdge(camera, side, heightM, outside);
}

/** The distance along the normal of `side` that moves its upright edge at `along` by one pixel in the image. */
export function getCornerStep(camera, side, along, heightM) {
  const middle = getSidePoint(side, along, 0, heightM / 2);
  const outside = getSidePoint(side, along, DERIVATIVE_STEP_M, middle.y);
  return DERIVATIVE_STEP_M / getPixelDistance(camera, middle, { ...middle, y: heightM }, outside);
}

/** `count` positions along `side` that keep clear of its rounded corners. */
export function getProbePositions(camera, side, count) {
  const cornerM = SMEAR_RADIUS_PX * getPixelSize(camera, getSidePoint(side, 0, 0, 0));
  const reachM = Math.max(MIN_PROBED_LENGTH_SHARE * side.halfLength, PROBED_LENGTH_SHARE * side.halfLength - cornerM);
  const positions = [];
  for (let index = 0; index < count; index++) positions.push(reachM * ((2 * index) / (count - 1) - 1));
  return positions;
}

/** A profile through `getStepPoint(step)`, in a plane that passes `clearanceM` from the camera. */
function createPlaneProfile(camera, getStepPoint, clearanceM, noiseM) {
  const distanceM = getCameraDistance(camera, getStepPoint(0));
  const planeErrorM = Math.max(MIN_PLANE_ERROR_M, noiseM, (PLANE_ERROR_PX * distanceM) / camera.fx);
  const toleranceM = Math.max(MIN_DEPARTURE_M, DEPARTURE_PER_DEPTH * distanceM, (planeErrorM * distanceM) / clearanceM);
  return createProfile(camera, getStepPoint, toleranceM);
}

function createTopProfile(camera, top, { side, along, stepM }) {
  const start = getSidePoint(side, along, 0, 0);
  const startY = getPlaneHeight(top, start.x, start.z);
  const stepX = stepM * side.normalX;
  const stepZ = stepM * side.normalZ;
  const stepY = top.slopeX * stepX + top.slopeZ * stepZ;
  const getStepPoint = (step) => ({ x: start.x + step * stepX, y: startY + step * stepY, z: start.z + step * stepZ });
  return createPlaneProfile(camera, getStepPoint, camera.position.y - startY, top.noiseM);
}

/**
 * Probes the top edge of `probe.side`, at `probe.along` from its midpoint and in steps of `probe.stepM`. Returns the
 * result of locateEdge, with { x, z } when it has a position. A WALL edge lies on the wall itself.
 */
export function probeTopEdge(camera, top, probe) {
  const { side, along, stepM } = probe;
  const isVisible = isFaceVisible(camera, side);
  const maxFaceDropM = isVisible ? MAX_FACE_DROP_SHARE * side.halfLength : null;
  const edge = locateEdge(createTopProfile(camera, top, probe), maxFaceDropM);
  if (edge.position === undefined) return edge;
  // Part of the way down the step, the ray meets a visible face itself; otherwise it grazes the top edge.
  const ratio = isVisible || edge.bordersHole ? edge.depthRatio : 1;
  const point = getSidePoint(side, along, edge.position * stepM, 0);
  const { x, z } = camera.position;
  edge.x = x + ratio * (point.x - x);
  edge.z = z + ratio * (point.z - z);
  return Math.abs(getSidePosition(side, edge)) <= side.halfLength ? edge : UNKNOWN_EDGE;
}

/** Probes the upright edge where the visible face `faceSide` ends at the hidden `side`, at height `y`. */
export function probeCorner(camera, top, { side, faceSide, along, y, stepM }) {
  const getStepPoint = (step) => getSidePoint(side, along, step * stepM, y);
  const clearanceM = getSideOffset(faceSide, camera.position);
  const edge = locateEdge(createPlaneProfile(camera, getStepPoint, clearanceM, 2 * top.noiseM), null);
  return edge.position === undefined ? edge : { ...edge, ...getStepPoint(edge.position) };
}

/** The variance of the sensor's smear in squared pixels, on the top edge of a visible face; or null. */
export function probeSmear(camera, top, probe) {
  return measureCreaseSmear(createTopProfile(camera, top, probe));
}
