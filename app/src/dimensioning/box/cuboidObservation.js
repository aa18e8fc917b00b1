import { REASONS } from "../reasons.js";
import { getPixelSize, levelCamera, toSupportPoint, toWorldPoint } from "../sensing/camera.js";
import { checkBase } from "./baseCheck.js";
import { computeOutwardDeviation, estimateBulge } from "./bulge.js";
import { countLocatedSides, fitFootprint } from "./footprintFit.js";
import { findUnresolvedSeam, splitAtSeam } from "./seams.js";
import { hasOverhang, hasOverrunningFace, hasProtrusion } from "./shapeChecks.js";
import { findTopFace } from "./topFace.js";

const MIN_HEIGHT_SIGMA_M = 0.0015;
const HEIGHT_SIGMA_PX = 0.2;
// The support plane shows the sensor's noise along its own normal; other faces are seen at other angles.
const FACE_NOISE_RATIO = 1.3;
// A phone's LiDAR turns a top of this area into a dome, with an error of about a pixel that no averaging removes.
const MIN_RESOLVED_AREA_PX = 200;
const SAME_LEVEL_M = 0.03;

function measureHeight(camera, top, heights) {
  const deviationM = computeOutwardDeviation(heights, top.y);
  const bulgeM = estimateBulge(deviationM, top.noiseM);
  return {
    heightM: top.y + bulgeM,
    heightSigmaM: Math.hypot(MIN_HEIGHT_SIGMA_M, HEIGHT_SIGMA_PX * getPixelSize(camera, top), bulgeM),
  };
}

function fitCuboid(camera, anchor, noiseM, topOptions) {
  const topFace = findTopFace(camera, anchor, topOptions);
  if (topFace === null) return null;
  const top = { ...topFace.plane, noiseM };
  const footprint = fitFootprint(camera, top, topFace.rectangle);
  const cuboid = { ...footprint, ...measureHeight(camera, top, topFace.heights), topFace, center: top };
  const split = splitAtSeam(camera, cuboid, anchor, noiseM);
  if (split === null) return cuboid;
  const { part, seam } = split;
  return { ...cuboid, ...fitFootprint(camera, top, part), center: { x: part.x, y: top.y, z: part.z }, seam };
}

/** Crossing holes joins a top that dark patches divide, but can also join a neighbour; then it is fitted without. */
function fitBestCuboid(camera, anchor, noiseM, expectedAreaPx) {
  const cuboid = fitCuboid(camera, anchor, noiseM, { expectedAreaPx, crossesHoles: true });
  if (cuboid === null || !cuboid.topFace.hasCrossedHole || countLocatedSides(cuboid) === 4) return cuboid;
  const strictCuboid = fitCuboid(camera, anchor, noiseM, { expectedAreaPx, crossesHoles: false });
  return strictCuboid && countLocatedSides(strictCuboid) === 4 ? strictCuboid : cuboid;
}

function observeOnSupport(view, support, { anchor, topAreaPx }) {
  const camera = levelCamera(view.camera, support);
  const noiseM = FACE_NOISE_RATIO * support.noiseM;
  const cuboid = fitBestCuboid(camera, toSupportPoint(support, anchor), noiseM, topAreaPx);
  if (cuboid === null) return { reason: REASONS.TOP_HIDDEN };
  const { topFace, center, ...fit } = cuboid;
  if (!fit.rectangle.halfSizes.every((halfSize) => halfSize > 0)) return { reason: REASONS.TOO_FAR };
  const isLowestSupport = view.supports.every(({ y }) => y > support.y - SAME_LEVEL_M);
  const baseReason = checkBase(camera, fit, support, isLowestSupport);
  const isOtherShape =
    hasProtrusion(view.overview, support, fit) ||
    hasOverhang(camera, fit, topFace.rim) ||
    hasOverrunningFace(camera, fit);
  return {
    ...fit,
    reason: isOtherShape ? REASONS.NOT_A_BOX : baseReason,
    seam: baseReason === null ? (findUnresolvedSeam(camera, fit, noiseM) ?? fit.seam) : null,
    resolutionSigmaM: (getPixelSize(camera, center) * MIN_RESOLVED_AREA_PX) / topFace.areaPx,
    isSupported: baseReason === null,
    camera,
    support,
    track: { anchor: toWorldPoint(support, center), topAreaPx: topFace.areaPx },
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
