import { fitLevelPlane, selectPlaneInliers } from "../geometry/levelPlane.js";
import { computeMinimumRectangle, getHorizontalDistance } from "../geometry/rectangle.js";
import { getPixelSize, projectPoint } from "../sensing/camera.js";
import { growRegion, growSampledRegion } from "../sensing/regionGrowing.js";
import { MIN_OBJECT_HEIGHT_M } from "../sensing/supportPlanes.js";
import { chooseNormalRadius, createSurfelReader } from "../sensing/surfels.js";

const MIN_SEED_NORMAL_Y = 0.95;
const MIN_MEMBER_NORMAL_Y = 0.85;
const SEED_COLUMN_OFFSETS_PX = [0, -6, 6, -14, 14];
const MAX_SEED_STEP_COUNT = 300;
// The top of a box starts directly above a point on its side. The margins allow for rounded edges and dark patches.
const SEED_RADIUS_M = 0.05;
const SEED_RADIUS_PX = 16;
const SEED_DROP_M = 0.03;
const HEIGHT_TOLERANCE_M = 0.015;
const PLANE_TOLERANCE_M = 0.008;
const SAMPLING = { minCount: 8, targetCount: 450, maxCount: 1600 };
const MAX_HOLE_PX = 24;
// A larger change in height between two neighbouring samples is the start of another surface.
const MAX_STEP_RISE_M = 0.012;

/** Climbs the image from `anchor` to the first level surfel above it, `offsetPx` to one side. */
function climbToTop(camera, anchor, offsetPx, readSurfel) {
  const pixelSizeM = getPixelSize(camera, anchor);
  const start = projectPoint(camera, anchor);
  const above = projectPoint(camera, { ...anchor, y: anchor.y + pixelSizeM });
  const length = Math.hypot(above.u - start.u, above.v - start.v) || 1;
  const [stepU, stepV] = [(above.u - start.u) / length, (above.v - start.v) / length];
  const radiusM = SEED_RADIUS_M + SEED_RADIUS_PX * pixelSizeM;
  const minY = Math.max(MIN_OBJECT_HEIGHT_M, anchor.y - SEED_DROP_M);
  for (let step = 0; step < MAX_SEED_STEP_COUNT; step++) {
    const u = Math.round(start.u + step * stepU - offsetPx * stepV);
    const surfel = readSurfel(u, Math.round(start.v + step * stepV + offsetPx * stepU));
    if (surfel === null || surfel.normalY < MIN_SEED_NORMAL_Y || surfel.y < minY) continue;
    if (getHorizontalDistance(surfel, anchor) < radiusM) return surfel;
  }
  return null;
}

function findSeed(camera, anchor, readSurfel) {
  for (const offsetPx of SEED_COLUMN_OFFSETS_PX) {
    const seed = climbToTop(camera, anchor, offsetPx, readSurfel);
    if (seed !== null) return seed;
  }
  return null;
}

/** Fits the plane to the surfels that are farthest from the rounded rim, judged by their normals. */
function fitTopPlane(surfels) {
  const levelSurfels = surfels.filter((surfel) => surfel.normalY >= MIN_SEED_NORMAL_Y);
  const inliers = selectPlaneInliers(levelSurfels, fitLevelPlane(levelSurfels), PLANE_TOLERANCE_M);
  const used = inliers.length >= SAMPLING.minCount ? inliers : levelSurfels;
  return { plane: fitLevelPlane(used), heights: used.map((surfel) => surfel.y) };
}

/**
 * Finds the level face at or directly above `anchor`, in support coordinates.
 * `expectedAreaPx`, from the previous frame, sets the sampling density.
 * Returns null, or { plane, heights, rim, hasCrossedHole, rectangle, areaPx }. The `rim` surfels, and so the
 * `rectangle`, fall a few pixels short of the true edges.
 */
export function findTopFace(camera, anchor, { expectedAreaPx, crossesHoles }) {
  const readSurfel = createSurfelReader(camera, chooseNormalRadius(getPixelSize(camera, anchor)));
  const seed = findSeed(camera, anchor, readSurfel);
  if (seed === null) return null;
  const minY = seed.y - HEIGHT_TOLERANCE_M;
  const maxY = seed.y + HEIGHT_TOLERANCE_M;
  const growth = {
    readSurfel,
    isMember: (surfel) => surfel.normalY >= MIN_MEMBER_NORMAL_Y && surfel.y > minY && surfel.y < maxY,
    isConnected: (from, to) => to.y - from.y < MAX_STEP_RISE_M && from.y - to.y < MAX_STEP_RISE_M,
    maxHolePx: crossesHoles ? MAX_HOLE_PX : 0,
    maxCount: SAMPLING.maxCount,
  };
  const region = growSampledRegion(expectedAreaPx, SAMPLING, (stride) =>
    growRegion(camera, seed, { ...growth, stride }),
  );
  if (region === null) return null;
  const { surfels, boundary, hasCrossedHole, areaPx } = region;
  const rim = boundary.map(({ surfel }) => surfel);
  return { ...fitTopPlane(surfels), rim, hasCrossedHole, areaPx, rectangle: computeMinimumRectangle(rim) };
}
