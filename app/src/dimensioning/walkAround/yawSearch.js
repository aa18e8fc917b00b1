import { computeConvexHull } from "../geometry/convexHull.js";
import { computeBoundingRectangle, computeMinimumRectangle } from "../geometry/rectangle.js";

const SEARCH_STEPS_RADIANS = [0.016, 0.008, 0.004, 0.002];
const AVERAGED_VIEW_COUNT = 3;

/** Inserts `value` into `largest`, which holds the largest values so far in descending order. */
function insertIfLarger(largest, value) {
  let index = largest.length - 1;
  if (value <= largest[index]) return;
  for (; index > 0 && largest[index - 1] < value; index--) largest[index] = largest[index - 1];
  largest[index] = value;
}

/** The footprint's area at `yaw`, with each side averaged over the views that reach farthest, to cancel pose drift. */
function computeAveragedArea(hulls, yaw) {
  const cos = Math.cos(yaw);
  const sin = Math.sin(yaw);
  const viewCount = Math.min(AVERAGED_VIEW_COUNT, Math.ceil(hulls.length / 4));
  const extents = [0, 1, 2, 3].map(() => new Array(viewCount).fill(-Infinity));
  for (let hullIndex = 0; hullIndex < hulls.length; hullIndex++) {
    const hull = hulls[hullIndex];
    let minAlong = Infinity;
    let maxAlong = -Infinity;
    let minAcross = Infinity;
    let maxAcross = -Infinity;
    for (let index = 0; index < hull.length; index++) {
      const { x, z } = hull[index];
      const along = x * cos - z * sin;
      const across = x * sin + z * cos;
      if (along > maxAlong) maxAlong = along;
      if (along < minAlong) minAlong = along;
      if (across > maxAcross) maxAcross = across;
      if (across < minAcross) minAcross = across;
    }
    insertIfLarger(extents[0], maxAlong);
    insertIfLarger(extents[1], maxAcross);
    insertIfLarger(extents[2], -minAlong);
    insertIfLarger(extents[3], -minAcross);
  }
  const sums = extents.map((values) => values.reduce((sum, value) => sum + value));
  return (sums[0] + sums[2]) * (sums[1] + sums[3]);
}

/** The rectangle around all `hulls`, one per view, at the yaw that minimises the footprint's area. */
export function findBoundingRectangle(hulls) {
  const unionHull = computeConvexHull([].concat(...hulls));
  const evaluateYaw = (yaw) => ({ yaw, area: computeAveragedArea(hulls, yaw) });
  let best = evaluateYaw(computeMinimumRectangle(unionHull).yaw);
  for (const step of SEARCH_STEPS_RADIANS) {
    const candidates = [evaluateYaw(best.yaw - step), evaluateYaw(best.yaw + step)];
    best = candidates.reduce((smallest, candidate) => (candidate.area < smallest.area ? candidate : smallest), best);
  }
  return computeBoundingRectangle(unionHull, best.yaw);
}
