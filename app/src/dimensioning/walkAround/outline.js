// An outline reduces one segmented view to the few hundred points that can bound the object.
import { computeConvexHull } from "../geometry/rectangle.js";
import { clampValue, computeMean } from "../geometry/statistics.js";
import { getPixelSize } from "../sensing/camera.js";
import { computeUpperEnvelope } from "./envelope.js";
import { SILHOUETTE_BAND_PX, traceSilhouette } from "./silhouette.js";

// The concave corner between object and floor is rounded outwards up to this height.
const FLOOR_FILLET_PX = 3;
const NOISE_BAND_M = 0.004;
const NOISE_BAND_PX = 0.5;
// Depth warp is about constant over this distance, so only a wider face shows its peaks and troughs.
const WARP_SPAN_PX = 40;
const MAX_NARROW_TOP_AREA_PX = 30;
// The hull sets the yaw, so it takes only surfels that are safely not smear.
const MIN_HULL_FACING = 0.4;

/**
 * For each bearing from the camera, the mean of the horizontally nearest surfels, like one sweep of a laser scanner.
 * Smear only moves points away from the camera, so it cannot inflate this profile.
 */
function computeFrontProfile(camera, surfels, { center, binWidthM, minY, bandM, flatCount }) {
  const { x: cameraX, z: cameraZ } = camera.position;
  const rangeM = Math.hypot(center.x - cameraX, center.z - cameraZ) || 1;
  const [forwardX, forwardZ] = [(center.x - cameraX) / rangeM, (center.z - cameraZ) / rangeM];
  const binCount = 256;
  const nearestRanges = new Array(binCount).fill(Infinity);
  const entries = [];
  for (let index = 0; index < surfels.length; index++) {
    const { x, y, z } = surfels[index];
    const range = (x - cameraX) * forwardX + (z - cameraZ) * forwardZ;
    const lateral = (z - cameraZ) * forwardX - (x - cameraX) * forwardZ;
    const bin = ((lateral * rangeM) / (range * binWidthM) + binCount / 2) | 0;
    if (y < minY || range <= 0 || bin < 0 || bin >= binCount || range > nearestRanges[bin] + bandM) continue;
    if (range < nearestRanges[bin]) nearestRanges[bin] = range;
    entries.push({ bin, range, x, z });
  }
  const sums = nearestRanges.map(() => null);
  entries.forEach(({ bin, range, x, z }) => {
    if (range > nearestRanges[bin] + bandM) return;
    const sum = sums[bin] ?? (sums[bin] = { x: 0, z: 0, range: 0, count: 0 });
    sum.x += x;
    sum.z += z;
    sum.range += range;
    sum.count++;
  });
  return sums.flatMap((sum, bin) => {
    if (sum === null) return [];
    const advance = (sum.range / sum.count - nearestRanges[bin]) * Math.max(0, 1 - (sum.count / flatCount) ** 2);
    return [{ x: sum.x / sum.count - advance * forwardX, z: sum.z / sum.count - advance * forwardZ }];
  });
}

/** Reduces a segmented `region` around `center`, in support coordinates, to its outline. */
export function createOutline(camera, { surfels, boundary, stride, looseSurfels }, center) {
  const pixelSizeM = getPixelSize(camera, center);
  const bandM = NOISE_BAND_M + NOISE_BAND_PX * pixelSizeM;
  const flatCount = WARP_SPAN_PX / stride;
  const heights = surfels.map(({ y }) => y);
  const surfaceTopM = computeUpperEnvelope(heights, bandM, flatCount ** 2).value;
  const minY = Math.min(surfaceTopM / 2, FLOOR_FILLET_PX * pixelSizeM);
  const front = computeFrontProfile(camera, surfels, {
    center,
    binWidthM: stride * pixelSizeM,
    minY,
    bandM,
    flatCount,
  });
  const silhouette = boundary
    .map((entry) => traceSilhouette(camera, entry, stride))
    .filter((point) => point !== null && point.y > minY);
  return {
    cameraPosition: camera.position,
    pixelSizeM,
    bandM,
    flatCount,
    spacingM: stride * pixelSizeM,
    front,
    silhouette,
    looseParts: computeConvexHull(looseSurfels),
    smearShare:
      silhouette.length > 0 ? computeMean(silhouette.map(({ smearShare }) => clampValue(smearShare, -1, 1))) : 0,
    hull: computeConvexHull(
      front.concat(
        boundary.map(({ surfel }) => surfel).filter(({ y, facing }) => y > 2 * minY && facing > MIN_HULL_FACING),
      ),
    ),
    surfaceTopM,
    hasNarrowTop: heights.filter((y) => y > surfaceTopM - bandM).length * stride ** 2 < MAX_NARROW_TOP_AREA_PX,
    silhouetteTopM: computeUpperEnvelope(
      silhouette.map(({ y }) => y),
      SILHOUETTE_BAND_PX * pixelSizeM,
      flatCount / 4,
    ).value,
    bottomM: Math.min(...heights),
  };
}
