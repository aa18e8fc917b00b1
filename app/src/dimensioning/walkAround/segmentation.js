import { getPixelSize } from "../sensing/camera.js";
import { growRegion, growSampledRegion } from "../sensing/regionGrowing.js";
import { MIN_OBJECT_HEIGHT_M } from "../sensing/supportPlanes.js";
import { chooseNormalRadius, createSurfelReader } from "../sensing/surfels.js";
import { findSeedAtTarget, findSeedsBehind, findSeedsInFootprint, findSeedsOnTop } from "./seeds.js";

const SAMPLING = { minCount: 20, targetCount: 1700, maxCount: 4000 };
// Smear between two surfaces forms a sheet along the line of sight. 0.25 is an incidence of 75 degrees.
const MIN_FACING = 0.25;
const MAX_HOLE_PX = 8;
const MAX_PART_COUNT = 4;
const MIN_PART_SAMPLE_COUNT = 3;
const MAX_PART_SAMPLE_COUNT = 150;
const PART_SPACING_PX = 15;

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
 * Returns null, or the region of growSampledRegion with `looseSurfels`: floating parts just behind the object, which
 * may be its own protrusions.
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

  const getGrowth = (stride) => {
    const isConnected = createContinuityTest(camera, stride, 1000 * maxDepthSlope * pixelSizeM);
    return { stride, readSurfel, isMember, isConnected, maxHolePx: MAX_HOLE_PX, maxCount: SAMPLING.maxCount };
  };
  const region = growSampledRegion(expectedAreaPx, SAMPLING, (stride) => {
    const grown = growRegion(camera, firstSeed, getGrowth(stride));
    seeds.forEach(grown.growFrom);
    if (known) findSeedsOnTop(grown.boundary, known, readMember).forEach(grown.growFrom);
    return grown;
  });
  if (region === null) return null;
  const seedsBehind = hasProtrusions ? findSeedsBehind(region.boundary, readMember) : [];
  return { ...region, looseSurfels: findFloatingParts(camera, seedsBehind, getGrowth(region.stride), minY) };
}
