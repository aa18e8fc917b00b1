import { createFootprintTest, getHorizontalDistance } from "../geometry/rectangle.js";
import { findMaximum } from "../geometry/statistics.js";
import { getPixelSize, projectPoint } from "../sensing/camera.js";
import { chooseStride, growRegion } from "../sensing/regionGrowing.js";
import { MIN_OBJECT_HEIGHT_M } from "../sensing/supportPlanes.js";
import { chooseNormalRadius, createSurfelReader } from "../sensing/surfels.js";

const SAMPLE_COUNT = 1700;
const MIN_SAMPLE_COUNT = 20;
// Smear between two surfaces forms a sheet along the line of sight. 0.25 is an incidence of 75 degrees.
const MIN_FACING = 0.25;
const MAX_DEPTH_SLOPE = 3;
const MAX_HOLE_PX = 8;
const SEED_SEARCH_RADIUS_PX = 12;
const SEED_SEARCH_STRIDE_PX = 3;
const SEED_RADIUS_M = 0.08;
const FOOTPRINT_MARGIN_M = 0.02;
const MIN_TOP_EDGE_SHARE = 0.7;
const DETACHED_OFFSET_PX = 6;
const MAX_DETACHED_RISE_M = 0.5;

/** The member surfel nearest to `target`, among the pixels around it; undefined when `target` is hidden. */
function findSeedAtTarget(camera, target, readMember) {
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
function findSeedsInFootprint(overview, known, readMember) {
  const isInFootprint = createFootprintTest(known.rectangle, FOOTPRINT_MARGIN_M);
  const minWorldY = known.support.y + 2 * MIN_OBJECT_HEIGHT_M;
  const maxWorldY = known.support.y + known.heightM;
  return overview
    .filter((surfel) => surfel.y > minWorldY && surfel.y < maxWorldY && isInFootprint(surfel))
    .map(({ u, v }) => readMember(u, v))
    .filter(Boolean);
}

/**
 * Member surfels of things that rest on the object. From below, a carton on a tall load
 * shows as a thin strip, which the overview can miss; so the pixels just beyond the region's upper edge are searched.
 */
function findSeedsOnTop(boundary, known, readMember) {
  const isInFootprint = createFootprintTest(known.rectangle, -FOOTPRINT_MARGIN_M);
  const isOnTop = (surfel) =>
    surfel !== null && surfel.y < known.heightM + MAX_DETACHED_RISE_M && isInFootprint(surfel);
  return boundary
    .filter(({ surfel }) => surfel.y > MIN_TOP_EDGE_SHARE * known.heightM)
    .map(({ surfel, stepU, stepV }) =>
      readMember(surfel.u + stepU * DETACHED_OFFSET_PX, surfel.v + stepV * DETACHED_OFFSET_PX),
    )
    .filter(isOnTop);
}

/**
 * Segments the object at `target` in a levelled `camera`. Parts that are detached in this view, such as a carton on
 * top of a tall load, are included when they lie within the `known` measurement's footprint.
 * Returns null, or the region of growRegion with its `stride`.
 */
export function segmentObject(camera, { overview, target, known, expectedAreaPx }) {
  const pixelSizeM = getPixelSize(camera, target);
  const readSurfel = createSurfelReader(camera, chooseNormalRadius(pixelSizeM));
  const minY = MIN_OBJECT_HEIGHT_M + pixelSizeM;
  const isMember = (surfel) => surfel.y > minY && surfel.facing > MIN_FACING;
  const readMember = (u, v) => {
    const surfel = readSurfel(u, v);
    return surfel !== null && isMember(surfel) ? surfel : null;
  };
  const seeds = known ? findSeedsInFootprint(overview, known, readMember) : [];
  const firstSeed = findSeedAtTarget(camera, target, readMember) ?? seeds[0];
  if (!firstSeed) return null;

  const stride = chooseStride(expectedAreaPx, SAMPLE_COUNT);
  const maxDepthStepM = (MAX_DEPTH_SLOPE * stride + 1) * pixelSizeM;
  const isConnected = (from, to) => to.depth - from.depth < maxDepthStepM && from.depth - to.depth < maxDepthStepM;
  const region = growRegion(camera, firstSeed, { stride, readSurfel, isMember, isConnected, maxHolePx: MAX_HOLE_PX });
  seeds.forEach(region.growFrom);
  if (known) findSeedsOnTop(region.boundary, known, readMember).forEach(region.growFrom);
  return region.surfels.length >= MIN_SAMPLE_COUNT ? { ...region, stride } : null;
}
