// Seeds are the surfels from which an object's region is grown. `readMember(u, v)` gives an eligible surfel or null.
import { createFootprintTest, getHorizontalDistance } from "../geometry/rectangle.js";
import { findMaximum } from "../geometry/statistics.js";
import { projectPoint } from "../sensing/camera.js";
import { MIN_OBJECT_HEIGHT_M } from "../sensing/supportPlanes.js";

const SEED_SEARCH_RADIUS_PX = 12;
const SEED_SEARCH_STRIDE_PX = 3;
const SEED_RADIUS_M = 0.08;
const FOOTPRINT_MARGIN_M = 0.02;
const MIN_TOP_EDGE_SHARE = 0.7;
// Far enough beyond an edge to be clear of its smear.
const DETACHED_OFFSET_PX = 6;
const MAX_DETACHED_RISE_M = 0.5;
const BEHIND_RANGE_M = [0.04, 0.6];

function readBeyondEdge({ surfel, stepU, stepV }, readMember) {
  return readMember(surfel.u + stepU * DETACHED_OFFSET_PX, surfel.v + stepV * DETACHED_OFFSET_PX);
}

/** The member surfel nearest to `target`, among the pixels around it; undefined when `target` is hidden. */
export function findSeedAtTarget(camera, target, readMember) {
  const { u, v } = projectPoint(camera, target);
  const candidates = [];
  for (let row = -SEED_SEARCH_RADIUS_PX; row <= SEED_SEARCH_RADIUS_PX; row += SEED_SEARCH_STRIDE_PX) {
    for (let column = -SEED_SEARCH_RADIUS_PX; column <= SEED_SEARCH_RADIUS_PX; column += SEED_SEARCH_STRIDE_PX) {
      const surfel = readMember(Math.round(u) + column, Math.round(v) + row);
      if (surfel !== null) candidates.push(surfel);
    }
  }
  const getDistance = (surfel) => Math.hypot(getHorizontalDistance(surfel, target), surfel.y - target.y);
  const nearest = findMaximum(candidates, (surfel) => -getDistance(surfel));
  return nearest && getDistance(nearest) < SEED_RADIUS_M ? nearest : undefined;
}

/** Member surfels inside the object as measured so far. `overview` is in world space. */
export function findSeedsInFootprint(overview, known, readMember) {
  const isInFootprint = createFootprintTest(known.rectangle, FOOTPRINT_MARGIN_M);
  const minWorldY = known.support.y + 2 * MIN_OBJECT_HEIGHT_M;
  const maxWorldY = known.support.y + known.heightM;
  return overview
    .filter((surfel) => surfel.y > minWorldY && surfel.y < maxWorldY && isInFootprint(surfel))
    .map(({ u, v }) => readMember(u, v))
    .filter(Boolean);
}

/**
 * Member surfels of parts that rest on the object. From below, a carton on a tall load shows as a thin strip,
 * which the overview can miss; so the pixels just beyond the region's upper edge are searched.
 */
export function findSeedsOnTop(boundary, known, readMember) {
  const isInFootprint = createFootprintTest(known.rectangle, -FOOTPRINT_MARGIN_M);
  const isOnTop = (surfel) =>
    surfel !== null && surfel.y < known.heightM + MAX_DETACHED_RISE_M && isInFootprint(surfel);
  return boundary
    .filter(({ surfel }) => surfel.y > MIN_TOP_EDGE_SHARE * known.heightM)
    .map((entry) => readBeyondEdge(entry, readMember))
    .filter(isOnTop);
}

/** Member surfels just beyond the region's edge and a little behind it. */
export function findSeedsBehind(boundary, readMember) {
  return boundary
    .map((entry) => {
      const seed = readBeyondEdge(entry, readMember);
      const gapM = seed === null ? 0 : seed.depth - entry.surfel.depth;
      return gapM > BEHIND_RANGE_M[0] && gapM < BEHIND_RANGE_M[1] ? seed : null;
    })
    .filter(Boolean);
}
