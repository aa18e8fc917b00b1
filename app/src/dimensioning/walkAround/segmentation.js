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
const MAX_HOLE_PX = 8;
const SEED_SEARCH_RADIUS_PX = 12;
const SEED_SEARCH_STRIDE_PX = 3;
const SEED_RADIUS_M = 0.08;
const FOOTPRINT_MARGIN_M = 0.02;
const MIN_TOP_EDGE_SHARE = 0.7;
const DETACHED_OFFSET_PX = 6;
const MAX_DETACHED_RISE_M = 0.5;
const BEHIND_RANGE_M = [0.04, 0.6];
const MAX_PART_COUNT = 4;
const MIN_PART_SAMPLE_COUNT = 3;
const MAX_PART_SAMPLE_COUNT = 150;
const PART_SPACING_PX = 15;

function readBeyondEdge({ surfel, stepU, stepV }, readMember) {
  return readMember(surfel.u + stepU * DETACHED_OFFSET_PX, surfel.v + stepV * DETACHED_OFFSET_PX);
}

/** Returns isConnected(from, to), which also looks at every pixel between two samples for a step to a neighbour. */
function createContinuityTest({ depthMm, width }, stride, maxIncrementMm) {
  return function isConnected(from, to) {
    const changeMm = 1000 * (to.depth > from.depth ? to.depth - from.depth : from.depth - to.depth);
    if (changeMm < maxIncrementMm) return true;
    if (changeMm > maxIncrementMm * stride) return false;
    const indexStep = Math.sign(to.v - from.v) * width + Math.sign(to.u - from.u);
    const endIndex = to.v * width + to.u;
    for (let index = from.v * width + from.u; index !== endIndex; index += indexStep) {
      if (Math.abs(depthMm[index + indexStep] - depthMm[index]) > maxIncrementMm) return false;
    }
    return true;
  };
}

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
    .map((entry) => readBeyondEdge(entry, readMember))
    .filter(isOnTop);
}

/** Member surfels just beyond the edge of `region` and a little behind it. */
function selectSeedsBehind({ boundary }, readMember) {
  const seeds = [];
  boundary.forEach(({ surfel, stepU, stepV }) => {
    const seed = readBeyondEdge({ surfel, stepU, stepV }, readMember);
    const gapM = seed === null ? 0 : seed.depth - surfel.depth;
    if (gapM > BEHIND_RANGE_M[0] && gapM < BEHIND_RANGE_M[1]) seeds.push(seed);
  });
  return seeds;
}

/** The surfels of the small regions at `seeds` that do not reach the floor, and so are attached to something. */
function findFloatingParts(camera, seeds, growth, minY) {
  const looseSurfels = [];
  let remainingSeeds = seeds;
  for (let count = 0; count < MAX_PART_COUNT && remainingSeeds.length > 0; count++) {
    const seed = remainingSeeds[0];
    const { surfels, touchesBorder } = growRegion(camera, seed, { ...growth, maxCount: MAX_PART_SAMPLE_COUNT });
    const isSmall = surfels.length >= MIN_PART_SAMPLE_COUNT && surfels.length < MAX_PART_SAMPLE_COUNT;
    if (isSmall && !touchesBorder && surfels.every(({ y }) => y > 2 * minY)) looseSurfels.push(...surfels);
    remainingSeeds = remainingSeeds.filter(({ u, v }) => Math.hypot(u - seed.u, v - seed.v) > PART_SPACING_PX);
  }
  return looseSurfels;
}

/**
 * Segments the object at `target` in a levelled `camera`. Parts that are detached in this view, such as a carton on
 * top of a tall load, are included when they lie within the `known` measurement's footprint.
 * Returns null, or the region of growRegion with its `stride`. With `hasProtrusions`, `looseSurfels` belong to floating
 * things just behind the object, which may be its own protrusions.
 */
export function segmentObject(camera, { overview, target, known, expectedAreaPx, settings }) {
  const { maxDepthSlope, hasProtrusions } = settings;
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
  const isConnected = createContinuityTest(camera, stride, 1000 * maxDepthSlope * pixelSizeM);
  const growth = { stride, readSurfel, isMember, isConnected, maxHolePx: MAX_HOLE_PX };
  const region = growRegion(camera, firstSeed, growth);
  seeds.forEach(region.growFrom);
  if (known) findSeedsOnTop(region.boundary, known, readMember).forEach(region.growFrom);
  if (region.surfels.length < MIN_SAMPLE_COUNT) return null;
  const seedsBehind = hasProtrusions ? selectSeedsBehind(region, readMember) : [];
  return { ...region, stride, looseSurfels: findFloatingParts(camera, seedsBehind, growth, minY) };
}
