// A reading is one view's measure of how far the object extends in one direction: { value, sigmaM, isFrontal, isWide }.
import { getHorizontalDistance, getSideOffset } from "../geometry/rectangle.js";
import { clampValue } from "../geometry/statistics.js";
import { getExposure } from "../viewpoints.js";
import { computeUpperEnvelope } from "./envelope.js";
import { SILHOUETTE_BAND_PX } from "./silhouette.js";

const MIN_FRONT_EXPOSURE = 0.25;
const MIN_TOP_EXPOSURE = 0.14;
const MIN_SILHOUETTE_EXPOSURE = -0.45;
// Pose drift and depth warp, which displace everything in one view together.
const VIEW_SIGMA_M = 0.002;
const VIEW_SIGMA_PX = 0.3;
// Smear erodes a narrow tip that is seen from the front.
const MAX_TIP_EROSION_PX = 0.5;
const FULL_SMEAR_SHARE = 0.1;
const MIN_FLAT_SIDE_SHARE = 0.6;
const TIP_SIGMA_PX = 0.5;
const SILHOUETTE_SIGMA_PX = 0.4;
// A silhouette's depth is uncertain, which matters as far as its ray is not parallel to the side.
const SILHOUETTE_DEPTH_SIGMA_PX = 3;
const MAX_SURFACE_EROSION_PX = 2;
const NARROW_TOP_SIGMA_PX = 0.8;
// A part at least this wide cannot be missed by a view that faces it.
const MIN_WIDE_PX = 12;
const MIN_PART_OFFSET_PX = 3;
// Surface points may lie this far outside a complete silhouette, through noise.
const MAX_SURFACE_EXCESS_PX = 1;

function createReading({ pixelSizeM }, value, sigmaPx) {
  if (value === -Infinity) return null;
  return { value, sigmaM: Math.hypot(VIEW_SIGMA_M, VIEW_SIGMA_PX * pixelSizeM, sigmaPx * pixelSizeM) };
}

/** Whether a view saw something float beyond `side`, and none has faced that side to tell if it is a protrusion. */
export function hasUnresolvedPart(outlines, side) {
  if (outlines.some(({ cameraPosition }) => getExposure(side, cameraPosition) > MIN_FRONT_EXPOSURE)) return false;
  return outlines.some(({ looseParts, pixelSizeM }) =>
    looseParts.some((point) => getSideOffset(side, point) > MIN_PART_OFFSET_PX * pixelSizeM),
  );
}

/** How much smear shortens a narrow tip in `outline`, in metres. */
function getTipErosion({ smearShare, pixelSizeM }) {
  return clampValue(smearShare / FULL_SMEAR_SHARE, 0, 1) * MAX_TIP_EROSION_PX * pixelSizeM;
}

/**
 * How far the object extends beyond `side` according to `outline`, or null when that view cannot tell.
 * With `hasTips`, an extent that only a few points reach is taken for a tip, and its erosion is added back.
 */
export function readSideExtent(outline, side, hasTips) {
  const { cameraPosition, front, hull, silhouette, bandM, flatCount, pixelSizeM, spacingM } = outline;
  const exposure = getExposure(side, cameraPosition);
  if (!(exposure >= MIN_SILHOUETTE_EXPOSURE)) return null;
  const { x, z, normalX, normalZ } = side;
  const getOffset = (point) => (point.x - x) * normalX + (point.z - z) * normalZ;
  const erosionM = hasTips ? getTipErosion(outline) : 0;
  if (exposure > MIN_FRONT_EXPOSURE) {
    const faceCount = Math.max(flatCount, (MIN_FLAT_SIDE_SHARE * 2 * side.halfLength) / spacingM);
    const { value, flatness, count } = computeUpperEnvelope(front.map(getOffset), bandM, faceCount);
    const reading = createReading(outline, value + (1 - flatness) * erosionM, TIP_SIGMA_PX * (1 - flatness));
    return reading && { ...reading, isFrontal: true, isWide: count * outline.stride >= MIN_WIDE_PX };
  }
  const depthSigmaPx = SILHOUETTE_DEPTH_SIGMA_PX * Math.abs(exposure);
  const silhouetteBandM = (SILHOUETTE_BAND_PX + depthSigmaPx) * pixelSizeM;
  const { value, flatness } = computeUpperEnvelope(silhouette.map(getOffset), silhouetteBandM, flatCount / 2);
  // A rounded surface often ends without a distinct step. Its silhouette then has gaps, and bounds nothing in them.
  if (Math.max(...hull.map(getOffset)) > value + MAX_SURFACE_EXCESS_PX * pixelSizeM) return null;
  return createReading(outline, value + (1 - flatness) * erosionM, SILHOUETTE_SIGMA_PX + depthSigmaPx);
}

/** The height of the object according to `outline`. */
export function readTopExtent(outline, rectangle) {
  const { cameraPosition, surfaceTopM, silhouetteTopM, hasNarrowTop, pixelSizeM } = outline;
  const riseM = cameraPosition.y - surfaceTopM;
  const exposure = riseM / Math.hypot(riseM, getHorizontalDistance(rectangle, cameraPosition));
  // The end of a rod is too narrow for surfels, and too narrow for its silhouette to overshoot.
  if (hasNarrowTop && exposure > MIN_TOP_EXPOSURE) {
    return createReading(outline, Math.max(surfaceTopM, silhouetteTopM), NARROW_TOP_SIGMA_PX);
  }
  if (exposure > MIN_TOP_EXPOSURE || silhouetteTopM < surfaceTopM) return createReading(outline, surfaceTopM, 0);
  // Of a top at a grazing angle, the surfels miss the rim and the silhouette overshoots it.
  const erosionM = Math.min(silhouetteTopM - surfaceTopM, MAX_SURFACE_EROSION_PX * pixelSizeM);
  return createReading(outline, silhouetteTopM - (exposure > 0 ? erosionM / 2 : 0), SILHOUETTE_SIGMA_PX);
}
