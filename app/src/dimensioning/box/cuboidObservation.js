import { getPlaneHeight } from "../geometry/levelPlane.js";
import { getSides } from "../geometry/rectangle.js";
import { REASONS } from "../reasons.js";
import { getPixelSize, levelCamera, toSupportPoint, toWorldPoint } from "../sensing/camera.js";
import { checkBase, hasProtrusion } from "./cuboidChecks.js";
import { fitFootprint } from "./footprintFit.js";
import { findTopFace } from "./topFace.js";

const MIN_HEIGHT_SIGMA_M = 0.0015;
const HEIGHT_SIGMA_PX = 0.2;
// Depth warp tilts the fitted top by about this much from centre to edge; only a larger rise is real.
const WARP_RISE_M = 0.003;
const WARP_RISE_PX = 0.5;

/** The height of the top face at its highest side, so that a sloping lid is still enclosed. */
function measureHeight(plane, rectangle, pixelSizeM) {
  const centerM = getPlaneHeight(plane, rectangle.x, rectangle.z);
  const highestM = Math.max(...getSides(rectangle).map((side) => getPlaneHeight(plane, side.x, side.z)));
  return Math.max(centerM, highestM - WARP_RISE_M - WARP_RISE_PX * pixelSizeM);
}

function observeOnSupport({ camera: worldCamera, overview }, support, { anchor, topAreaPx }) {
  const camera = levelCamera(worldCamera, support);
  const topFace = findTopFace(camera, toSupportPoint(support, anchor), topAreaPx);
  if (topFace === null) return { reason: REASONS.TOP_HIDDEN };
  const { rectangle, sideFits } = fitFootprint(camera, topFace);
  if (!rectangle.halfSizes.every((halfSize) => halfSize > 0)) return { reason: REASONS.TOO_FAR };
  const pixelSizeM = getPixelSize(camera, topFace.center);
  const heightM = measureHeight(topFace.plane, rectangle, pixelSizeM);
  const baseReason = checkBase(camera, rectangle, heightM);
  return {
    reason: hasProtrusion(overview, support, rectangle, heightM) ? REASONS.NOT_A_BOX : baseReason,
    isSupported: baseReason === null,
    camera,
    support,
    rectangle,
    sideFits,
    heightM,
    heightSigmaM: Math.hypot(MIN_HEIGHT_SIGMA_M, HEIGHT_SIGMA_PX * pixelSizeM),
    track: { anchor: toWorldPoint(support, topFace.center), topAreaPx: topFace.areaPx },
  };
}

/**
 * Fits a cuboid to one frame, on the first of `view.supports` that it really stands on. `track` is
 * { anchor, topAreaPx }: a world point on the box and the expected size of its top in the image.
 * The result has a `reason` when the fit cannot be trusted, and a `rectangle` whenever a top was found.
 */
export function observeCuboid(view, track) {
  let firstObservation = null;
  for (const support of view.supports) {
    const observation = observeOnSupport(view, support, track);
    if (observation.isSupported) return observation;
    firstObservation = firstObservation ?? observation;
    if (!observation.rectangle) break;
  }
  return firstObservation;
}
