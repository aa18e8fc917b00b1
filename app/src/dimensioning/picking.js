import { toCoordinates, toPoint } from "./geometry/box.js";
import { computeMedian } from "./geometry/statistics.js";
import { createCamera, hasLowConfidence, isInImage, projectPoint, unprojectPixel } from "./sensing/camera.js";

// The window grows until it holds readings, so that a dark patch under the crosshair is bridged.
const WINDOW_RADII_PX = [1, 4, 10];
const WINDOW_STEPS = [-1, -0.5, 0, 0.5, 1];
const MIN_READING_COUNT = 5;
// The ray may start at the colour camera, a little beside the depth camera; it is projected at working distance.
const RAY_PROJECTION_DISTANCE_M = 1.5;

function readWindow(camera, { u, v }, radiusPx) {
  return WINDOW_STEPS.flatMap((row) =>
    WINDOW_STEPS.map((column) => ({ u: Math.round(u + column * radiusPx), v: Math.round(v + row * radiusPx) })),
  )
    .filter((pixel) => isInImage(camera, pixel) && !hasLowConfidence(camera, pixel))
    .map((pixel) => camera.depthMm[pixel.v * camera.width + pixel.u] / 1000)
    .filter((depth) => depth > 0);
}

/** The surface point at `pixel`, at the median depth around it, or null when there are no readings. */
export function pickPixel(camera, pixel) {
  if (!isInImage(camera, pixel)) return null;
  for (const radiusPx of WINDOW_RADII_PX) {
    const depths = readWindow(camera, pixel, radiusPx);
    if (depths.length >= MIN_READING_COUNT) return unprojectPixel(camera, pixel.u, pixel.v, computeMedian(depths));
  }
  return null;
}

export function projectRay(camera, { origin, direction }) {
  const scale = RAY_PROJECTION_DISTANCE_M / Math.hypot(...direction);
  return projectPoint(camera, toPoint(origin.map((value, axis) => value + scale * direction[axis])));
}

/** The world point where `ray` meets the surface seen in `frame`, or null. */
export function pickSurfacePoint(frame, ray) {
  const camera = createCamera(frame);
  const point = camera && pickPixel(camera, projectRay(camera, ray));
  return point && toCoordinates(point);
}
