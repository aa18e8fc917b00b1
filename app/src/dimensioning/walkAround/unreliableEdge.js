import { getPixelSize, hasLowConfidence, isInImage, unprojectPixel } from "../sensing/camera.js";

const PROBE_DISTANCE_PX = 7;
const MAX_DEPTH_CHANGE_PX = 14;
const BOUNDS_MARGIN_PX = 4;
const MIN_HEIGHT_M = 0.05;
const MIN_HIT_COUNT = 5;

/**
 * Whether the object goes on, at low confidence, beyond the pixel bounds of its `region`. Black wrap does this, and
 * measuring only the confident part would give too small a size.
 */
export function continuesAtLowConfidence(camera, { boundary }) {
  if (camera.confidence === null) return false;
  const columns = boundary.map(({ surfel }) => surfel.u);
  const rows = boundary.map(({ surfel }) => surfel.v);
  const [left, right] = [Math.min(...columns) - BOUNDS_MARGIN_PX, Math.max(...columns) + BOUNDS_MARGIN_PX];
  const [top, bottom] = [Math.min(...rows) - BOUNDS_MARGIN_PX, Math.max(...rows) + BOUNDS_MARGIN_PX];
  const hits = boundary.filter(({ surfel, stepU, stepV }) => {
    const u = surfel.u + stepU * PROBE_DISTANCE_PX;
    const v = surfel.v + stepV * PROBE_DISTANCE_PX;
    if (u >= left && u <= right && v >= top && v <= bottom) return false;
    if (!isInImage(camera, { u, v }) || !hasLowConfidence(camera, { u, v })) return false;
    const depth = camera.depthMm[v * camera.width + u] / 1000;
    const isAttached = Math.abs(depth - surfel.depth) < MAX_DEPTH_CHANGE_PX * getPixelSize(camera, surfel);
    return isAttached && unprojectPixel(camera, u, v, depth).y > MIN_HEIGHT_M;
  });
  return hits.length >= MIN_HIT_COUNT;
}
