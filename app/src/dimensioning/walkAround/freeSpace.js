// A view proves that the space between the camera and the surfaces that it saw is empty. If one view's object lies in the
// free space of another, then the tracking jumped or the object moved between them, and they must not be fused.
import { hasLowConfidence, isInImage, projectPoint } from "../sensing/camera.js";

// Enough for a 6 cm shift to put several samples in free space, and few enough to compare many views in a frame.
const SAMPLE_COUNT = 120;
// Surfels at a more oblique angle may be smear, which does lie in free space. 0.5 is an incidence of 60 degrees.
const MIN_FACING = 0.5;
// Ordinary pose drift and depth warp stay within this distance.
const CLEARANCE_M = 0.025;
// Thin parts vanish in some views, so a few samples in free space prove nothing.
const MAX_INTRUDING_SHARE = 0.05;
const WINDOW_STEPS = [
  [0, 0],
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

/** Whether `camera` saw past `point` by CLEARANCE_M, on its own ray and at that distance to each side of it. */
function isInFreeSpace(camera, point) {
  const { u, v, depth } = projectPoint(camera, point);
  const radiusPx = Math.ceil((CLEARANCE_M * camera.fx) / depth);
  if (!isInImage(camera, { u, v }, radiusPx)) return false;
  const minDepthMm = 1000 * (depth + CLEARANCE_M);
  for (let index = 0; index < WINDOW_STEPS.length; index++) {
    const step = WINDOW_STEPS[index];
    const pixel = { u: ((u + 0.5) | 0) + step[0] * radiusPx, v: ((v + 0.5) | 0) + step[1] * radiusPx };
    if (camera.depthMm[pixel.v * camera.width + pixel.u] < minDepthMm || hasLowConfidence(camera, pixel)) return false;
  }
  return true;
}

function intrudesFreeSpace({ samples }, { camera }) {
  const intrudingCount = samples.filter((sample) => isInFreeSpace(camera, sample)).length;
  return intrudingCount > MAX_INTRUDING_SHARE * SAMPLE_COUNT;
}

/** A levelled `camera` with at most SAMPLE_COUNT evenly spread samples of the object's `surfels`. */
export function createSampledView(camera, surfels) {
  const reliableSurfels = surfels.filter(({ facing }) => facing > MIN_FACING);
  const stride = Math.ceil(reliableSurfels.length / SAMPLE_COUNT);
  return { camera, samples: reliableSurfels.filter((_, index) => index % stride === 0) };
}

/** Whether two results of createSampledView cannot show the same object at the same position. */
export function hasFreeSpaceConflict(a, b) {
  return intrudesFreeSpace(a, b) || intrudesFreeSpace(b, a);
}
