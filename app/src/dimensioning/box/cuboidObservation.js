import { REASONS } from "../reasons.js";
import { getPixelSize, levelCamera, toSupportPoint, toWorldPoint } from "../sensing/camera.js";
import { computeOutwardDeviation, estimateBulge } from "./bulge.js";
import { checkBase, hasOverrunningFace, hasProtrusion } from "./cuboidChecks.js";
import { countLocatedSides, fitFootprint } from "./footprintFit.js";
import { findTopFace } from "./topFace.js";

const MIN_HEIGHT_SIGMA_M = 0.0015;
const HEIGHT_SIGMA_PX = 0.2;
// The support plane shows the sensor's noise along its own normal; other faces are seen at other angles.
const FACE_NOISE_RATIO = 1.3;
// Scatter within the noise is partly real, because no lid is flat and its rim is rounded downwards.
const TOP_DEVIATION_SHARE = 0.5;

function fitCuboid(camera, anchor, noiseM, topOptions) {
  const topFace = findTopFace(camera, anchor, topOptions);
  return topFace && { topFace, ...fitFootprint(camera, topFace, noiseM) };
}

/** Crossing holes joins a top that dark patches divide, but can also join a neighbour; then it is fitted without. */
function fitBestCuboid(camera, anchor, noiseM, expectedAreaPx) {
  const fit = fitCuboid(camera, anchor, noiseM, { expectedAreaPx, crossesHoles: true });
  if (fit === null || !fit.topFace.hasCrossedHole || countLocatedSides(fit) === 4) return fit;
  const strictFit = fitCuboid(camera, anchor, noiseM, { expectedAreaPx, crossesHoles: false });
  return strictFit && countLocatedSides(strictFit) === 4 ? strictFit : fit;
}

function observeOnSupport({ camera: worldCamera, overview }, support, { anchor, topAreaPx }) {
  const camera = levelCamera(worldCamera, support);
  const noiseM = FACE_NOISE_RATIO * support.noiseM;
  const fit = fitBestCuboid(camera, toSupportPoint(support, anchor), noiseM, topAreaPx);
  if (fit === null) return { reason: REASONS.TOP_HIDDEN };
  const { topFace, rectangle, sideFits } = fit;
  if (!rectangle.halfSizes.every((halfSize) => halfSize > 0)) return { reason: REASONS.TOO_FAR };
  const { plane, heights, areaPx } = topFace;
  const deviationM = computeOutwardDeviation(heights, plane.y);
  const bulgeM = estimateBulge(deviationM, noiseM);
  const heightM = plane.y + TOP_DEVIATION_SHARE * Math.min(deviationM, noiseM) + bulgeM;
  const baseReason = checkBase(camera, rectangle, heightM);
  const isCuboid =
    !hasProtrusion(overview, support, rectangle, heightM) && !hasOverrunningFace(camera, rectangle, heightM);
  return {
    reason: isCuboid ? baseReason : REASONS.NOT_A_BOX,
    isSupported: baseReason === null,
    camera,
    support,
    rectangle,
    sideFits,
    heightM,
    heightSigmaM: Math.hypot(MIN_HEIGHT_SIGMA_M, HEIGHT_SIGMA_PX * getPixelSize(camera, plane), bulgeM),
    track: { anchor: toWorldPoint(support, plane), topAreaPx: areaPx },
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
