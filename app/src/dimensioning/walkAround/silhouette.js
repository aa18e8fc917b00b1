import { unprojectPixel } from "../sensing/camera.js";

/** Silhouette points scatter over about this width, because pixels quantise the edge. */
export const SILHOUETTE_BAND_PX = 1.2;

// A depth increment of this many pixel sizes is an incidence of 68 degrees, and may be a step.
const MIN_STEP_SLOPE = 2.5;
const SEARCH_PX = 4;
// A step's increment stands out from the one two pixels later. That of a face at a grazing angle does not.
const MIN_PEAK_RATIO = 1.3;
// Farther than this behind the last surfel, the depth of the edge is too uncertain to use.
const MAX_DEPTH_RISE_PX = 12;
const MISSING_DEPTH_MM = 0xffff;
const PROFILE_MARGIN_PX = 3;

/** The pixel offset of the steepest increment of the first step in `readDepth`, or -1. */
function findStep(readDepth, lastOffset, minStepMm) {
  for (let offset = 0; offset <= lastOffset; offset++) {
    const increment = readDepth(offset + 1) - readDepth(offset);
    if (increment < -minStepMm) return -1;
    if (increment < minStepMm || readDepth(offset + 2) - readDepth(offset + 1) > increment) continue;
    if (increment > MIN_PEAK_RATIO * (readDepth(offset + 3) - readDepth(offset + 2))) return offset;
  }
  return -1;
}

/**
 * Walks from a boundary surfel of growRegion to the steepest part of the depth step beside it, which symmetric smear
 * leaves in place. Returns the point on that ray at the depth of the foreground, or null when there is no step.
 * Its `smearShare` is the part of the step that spills into the next pixel: 0 for a sensor with sharp edges.
 */
export function traceSilhouette(camera, { surfel, stepU, stepV }, stride) {
  const { depthMm, width, height, fx } = camera;
  const { u, v, depth } = surfel;
  const reachPx = stride + SEARCH_PX + PROFILE_MARGIN_PX;
  const endU = u + stepU * reachPx;
  const endV = v + stepV * reachPx;
  if (endU < 0 || endV < 0 || endU >= width || endV >= height) return null;
  const start = v * width + u;
  const step = stepV * width + stepU;
  const readDepth = (offset) => depthMm[start + offset * step] || MISSING_DEPTH_MM;
  const pixelSizeMm = (1000 * depth) / fx;
  const offset = findStep(readDepth, stride + SEARCH_PX, MIN_STEP_SLOPE * pixelSizeMm);
  if (offset < 0) return null;

  const earlier = readDepth(offset - 2);
  const previous = readDepth(offset - 1);
  const near = readDepth(offset);
  const far = readDepth(offset + 1);
  const later = readDepth(offset + 2);
  const riseBefore = Math.max(0, near - previous);
  const riseAfter = Math.max(0, later - far);
  const fraction = 0.5 + (riseAfter - riseBefore) / (riseBefore + far - near + riseAfter);
  // The pixel before the step is itself smeared, so the foreground is extrapolated from the two before it.
  const slopeMm = previous - earlier;
  const edgeDepthMm = Math.min(previous + slopeMm * (1 + fraction), near + Math.max(0, slopeMm) / 2);
  if (Math.abs(edgeDepthMm - 1000 * depth) > MAX_DEPTH_RISE_PX * pixelSizeMm) return null;
  const point = unprojectPixel(
    camera,
    u + stepU * (offset + fraction),
    v + stepV * (offset + fraction),
    edgeDepthMm / 1000,
  );
  point.smearShare = (riseAfter - (readDepth(offset + 3) - later)) / (far - near);
  return point;
}
