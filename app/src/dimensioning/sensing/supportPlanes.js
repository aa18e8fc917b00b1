import { computePlaneRms, fitLevelPlane, getPlaneHeight, selectPlaneInliers } from "../geometry/levelPlane.js";

/** Anything lower than this above a plane is indistinguishable from the plane's own noise. */
export const MIN_OBJECT_HEIGHT_M = 0.015;

const MIN_NORMAL_Y = 0.9;
const MIN_INLIER_COUNT = 12;
// About a fifth of the overview.
const MIN_FLOOR_SURFEL_COUNT = 200;
const MAX_PLANE_COUNT = 4;
const MAX_SLOPE = 0.1;
const HEIGHT_BIN_M = 0.015;
const HEIGHT_BIN_COUNT = 256;
// Floors are not flat and sensors bend them, so a surfel's weight halves at this distance from the target.
const WEIGHT_RADIUS_M = 0.7;
const MAX_RADIUS_M = 3;
// The first pass starts from a horizontal plane and must allow for tilt; later passes shed the smear at edges.
const INLIER_TOLERANCES_M = [0.02, 0.012, 0.008];
const PLANE_THICKNESS_M = 0.022;

function selectCandidates(overview, target) {
  const candidates = [];
  for (let index = 0; index < overview.length; index++) {
    const surfel = overview[index];
    if (surfel.normalY < MIN_NORMAL_Y || surfel.y > target.y - MIN_OBJECT_HEIGHT_M / 2) continue;
    const squaredRadius = (surfel.x - target.x) * (surfel.x - target.x) + (surfel.z - target.z) * (surfel.z - target.z);
    if (squaredRadius > MAX_RADIUS_M * MAX_RADIUS_M) continue;
    surfel.weight = 1 / (1 + squaredRadius / (WEIGHT_RADIUS_M * WEIGHT_RADIUS_M));
    candidates.push(surfel);
  }
  return candidates;
}

function findDominantHeight(candidates, topY) {
  const weights = new Float32Array(HEIGHT_BIN_COUNT);
  for (let index = 0; index < candidates.length; index++) {
    const { y, weight } = candidates[index];
    const bin = ((topY - y) / HEIGHT_BIN_M) | 0;
    if (bin < HEIGHT_BIN_COUNT) weights[bin] += weight;
  }
  let bestBin = 0;
  for (let bin = 1; bin < HEIGHT_BIN_COUNT; bin++) if (weights[bin] > weights[bestBin]) bestBin = bin;
  return topY - (bestBin + 0.5) * HEIGHT_BIN_M;
}

function fitDominantPlane(candidates, target) {
  let plane = { ...target, y: findDominantHeight(candidates, target.y), slopeX: 0, slopeZ: 0 };
  let inliers = [];
  for (const toleranceM of INLIER_TOLERANCES_M) {
    inliers = selectPlaneInliers(candidates, plane, toleranceM);
    if (inliers.length < MIN_INLIER_COUNT) return null;
    plane = fitLevelPlane(inliers);
  }
  const y = getPlaneHeight(plane, target.x, target.z);
  return { ...plane, x: target.x, y, z: target.z, inliers, noiseM: computePlaneRms(inliers, plane) };
}

/**
 * The level planes below `target` on which an object could stand, the best supported first.
 * Each is anchored directly under `target` and lists its `inliers` and their RMS residual `noiseM`.
 */
export function findSupportPlanes(overview, target) {
  const planes = [];
  let candidates = selectCandidates(overview, target);
  while (planes.length < MAX_PLANE_COUNT && candidates.length >= MIN_INLIER_COUNT) {
    const plane = fitDominantPlane(candidates, target);
    if (plane === null) break;
    planes.push(plane);
    candidates = candidates.filter(({ x, y, z }) => Math.abs(y - getPlaneHeight(plane, x, z)) > PLANE_THICKNESS_M);
  }
  return planes.filter(
    ({ y, slopeX, slopeZ }) => target.y - y >= MIN_OBJECT_HEIGHT_M && Math.hypot(slopeX, slopeZ) < MAX_SLOPE,
  );
}

/** Whether `target` lies on a wide level surface of `overview`, as on a bare floor. */
export function isOnLevelSurface(overview, target) {
  const levelSurfels = overview.filter((surfel) => surfel.normalY >= MIN_NORMAL_Y);
  const plane = { ...target, slopeX: 0, slopeZ: 0 };
  return selectPlaneInliers(levelSurfels, plane, PLANE_THICKNESS_M).length >= MIN_FLOOR_SURFEL_COUNT;
}
