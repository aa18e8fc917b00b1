import { getHorizontalDistance } from "../geometry/rectangle.js";
import { findMaximum } from "../geometry/statistics.js";

const MAX_SUPPORT_DRIFT_M = 0.06;
// A level surface that reaches farther than this from the target is furniture or floor, not part of the object.
const MAX_PART_RADIUS_M = 0.8;
const MIN_SURROUNDING_SECTOR_COUNT = 5;
const SECTOR_COUNT = 8;
// A table top is thinner than this range starts; the body of a machine fills it.
const BODY_DEPTH_RANGE_M = [0.07, 0.25];
const BODY_MARGIN_M = 0.1;
const MAX_UPRIGHT_NORMAL_Y = 0.7;
const MIN_BODY_SURFEL_COUNT = 4;

function surroundsTarget(plane, camera) {
  const cameraAzimuth = Math.atan2(camera.position.z - plane.z, camera.position.x - plane.x);
  const getSector = ({ x, z }) => {
    const turns = (Math.atan2(z - plane.z, x - plane.x) - cameraAzimuth) / (2 * Math.PI);
    return Math.floor((turns + 1) * SECTOR_COUNT) % SECTOR_COUNT;
  };
  return new Set(plane.inliers.map(getSector)).size >= MIN_SURROUNDING_SECTOR_COUNT;
}

/** Whether `plane` is the top of a solid body, such as a machine under its chimney, rather than a table. */
function isPartOfObject(plane, overview) {
  if (plane.inliers.some((surfel) => getHorizontalDistance(surfel, plane) > MAX_PART_RADIUS_M)) return false;
  const bodySurfels = overview.filter(
    (surfel) =>
      surfel.normalY < MAX_UPRIGHT_NORMAL_Y &&
      plane.y - surfel.y > BODY_DEPTH_RANGE_M[0] &&
      plane.y - surfel.y < BODY_DEPTH_RANGE_M[1] &&
      plane.inliers.some((inlier) => getHorizontalDistance(inlier, surfel) < BODY_MARGIN_M),
  );
  return bodySurfels.length >= MIN_BODY_SURFEL_COUNT;
}

/**
 * The plane of `view.supports` that the object stands on, or undefined. After the first view it is the one at the
 * height of `previousSupport`. Before that it is the floor, unless `allowsTable` and a table surrounds the target.
 */
export function chooseSupport({ supports, overview, camera }, previousSupport, allowsTable) {
  if (previousSupport) return supports.find(({ y }) => Math.abs(y - previousSupport.y) < MAX_SUPPORT_DRIFT_M);
  const lowestY = Math.min(...supports.map(({ y }) => y));
  const floor = supports.find(({ y }) => y < lowestY + MAX_SUPPORT_DRIFT_M);
  const isTable = (plane) =>
    plane.y > floor.y + MAX_SUPPORT_DRIFT_M && surroundsTarget(plane, camera) && !isPartOfObject(plane, overview);
  return findMaximum(allowsTable ? supports.filter(isTable) : [], ({ y }) => y) ?? floor;
}
