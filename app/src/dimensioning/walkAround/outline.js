// An outline reduces one segmented view to the few hundred points that can bound the object.
import { computeConvexHull } from "../geometry/rectangle.js";
import { getPixelSize, unprojectPixel } from "../sensing/camera.js";
import { computeUpperEnvelope } from "./envelope.js";

// The concave corner between object and floor is rounded outwards up to this height.
const FLOOR_FILLET_PX = 3;
const NOISE_BAND_M = 0.004;
const NOISE_BAND_PX = 0.5;
// A depth increment of this many pixel sizes is an incidence of 72 degrees: a silhouette rather than a surface.
const MIN_SILHOUETTE_SLOPE = 3;
const SILHOUETTE_SEARCH_PX = 3;
const SMEAR_GROWTH = 1.3;
const MAX_SMEAR_PX = 2;
const MAX_UPRIGHT_NORMAL_Y = 0.3;

/**
 * For each bearing from the camera, the mean of the horizontally nearest surfels, like one sweep of a laser scanner.
 * Smear only moves points away from the camera, so it cannot inflate this profile.
 */
function computeFrontProfile(camera, surfels, { center, binWidthM, minY, bandM }) {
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
    const sum = sums[bin] ?? (sums[bin] = { x: 0, z: 0, count: 0 });
    sum.x += x;
    sum.z += z;
    sum.count++;
  });
  return sums.filter(Boolean).map(({ x, z, count }) => ({ x: x / count, z: z / count }));
}

/**
 * Walks from a boundary surfel to the steepest part of the depth step beside it. Returns the point on that ray at the
 * depth of the foreground, or null when there is no step.
 */
function traceSilhouette(camera, { surfel, stepU, stepV }, stride) {
  const { depthMm, width, height } = camera;
  const { u, v } = surfel;
  const reachPx = stride + SILHOUETTE_SEARCH_PX + MAX_SMEAR_PX + 1;
  const [endU, endV] = [u + stepU * reachPx, v + stepV * reachPx];
  if (endU < 0 || endV < 0 || endU >= width || endV >= height) return null;
  const start = v * width + u;
  const step = stepV * width + stepU;
  const getIncrement = (offset) => (depthMm[start + (offset + 1) * step] || 0xffff) - depthMm[start + offset * step];
  const minIncrementMm = (1000 * MIN_SILHOUETTE_SLOPE * surfel.depth) / camera.fx;
  for (let offset = 0; offset < stride + SILHOUETTE_SEARCH_PX; offset++) {
    const increment = getIncrement(offset);
    if (increment < -minIncrementMm) return null;
    if (increment < minIncrementMm) continue;
    let edge = offset;
    while (edge < offset + MAX_SMEAR_PX && depthMm[start + (edge + 1) * step] > 0) {
      if (getIncrement(edge + 1) < SMEAR_GROWTH * getIncrement(edge)) break;
      edge++;
    }
    const depth = depthMm[start + offset * step] / 1000;
    return unprojectPixel(camera, u + stepU * (edge + 0.5), v + stepV * (edge + 0.5), depth);
  }
  return null;
}

/** Sums the upright normals at four times their angle, so that all four faces of a cuboid reinforce each other. */
function sumFaceDirections(surfels) {
  let [cos, sin, count] = [0, 0, 0];
  for (let index = 0; index < surfels.length; index += 2) {
    const { normalX, normalY, normalZ } = surfels[index];
    if (normalY > MAX_UPRIGHT_NORMAL_Y || normalY < -MAX_UPRIGHT_NORMAL_Y) continue;
    const doubleCos = normalX * normalX - normalZ * normalZ;
    const doubleSin = -2 * normalX * normalZ;
    cos += doubleCos * doubleCos - doubleSin * doubleSin;
    sin += 2 * doubleCos * doubleSin;
    count++;
  }
  return { cos, sin, count };
}

/** Reduces a segmented `region` around `center`, in support coordinates, to its outline. */
export function createOutline(camera, { surfels, boundary, stride }, center) {
  const pixelSizeM = getPixelSize(camera, center);
  const bandM = NOISE_BAND_M + NOISE_BAND_PX * pixelSizeM;
  const heights = surfels.map(({ y }) => y);
  const surfaceTopM = computeUpperEnvelope(heights, bandM);
  const minY = Math.min(surfaceTopM / 2, FLOOR_FILLET_PX * pixelSizeM);
  const front = computeFrontProfile(camera, surfels, { center, binWidthM: stride * pixelSizeM, minY, bandM });
  const silhouette = boundary
    .map((entry) => traceSilhouette(camera, entry, stride))
    .filter((point) => point !== null && point.y > minY);
  return {
    cameraPosition: camera.position,
    pixelSizeM,
    bandM,
    front,
    silhouette,
    hull: computeConvexHull(front.concat(silhouette)),
    surfaceTopM,
    silhouetteTopM: computeUpperEnvelope(
      silhouette.map(({ y }) => y),
      2 * bandM,
    ),
    bottomM: Math.min(...heights),
    faceDirections: sumFaceDirections(surfels),
  };
}
