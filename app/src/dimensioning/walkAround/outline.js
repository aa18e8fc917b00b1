// An outline reduces one segmented view to the few hundred points that can bound the object.
import { computeConvexHull } from "../geometry/convexHull.js";
import { clampValue, computeMean } from "../geometry/statistics.js";
import { getPixelSize } from "../sensing/camera.js";
import { computeUpperEnvelope } from "./envelope.js";
import { computeFrontProfile } from "./frontProfile.js";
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

function describeTop(heights, { stride, bandM, flatCount }) {
  const surfaceTopM = computeUpperEnvelope(heights, bandM, flatCount ** 2).value;
  const topAreaPx = heights.filter((y) => y > surfaceTopM - bandM).length * stride ** 2;
  return { surfaceTopM, hasNarrowTop: topAreaPx < MAX_NARROW_TOP_AREA_PX, bottomM: Math.min(...heights) };
}

function describeSilhouette(camera, boundary, { stride, pixelSizeM, flatCount, minY }) {
  const silhouette = boundary
    .map((entry) => traceSilhouette(camera, entry, stride))
    .filter((point) => point !== null && point.y > minY);
  const heights = silhouette.map(({ y }) => y);
  const smearShares = silhouette.map(({ smearShare }) => clampValue(smearShare, -1, 1));
  return {
    silhouette,
    silhouetteTopM: computeUpperEnvelope(heights, SILHOUETTE_BAND_PX * pixelSizeM, flatCount / 4).value,
    smearShare: silhouette.length > 0 ? computeMean(smearShares) : 0,
  };
}

/** Reduces a segmented region around `center`, in support coordinates, to its outline. */
export function createOutline(camera, { surfels, boundary, stride, looseSurfels }, center) {
  const pixelSizeM = getPixelSize(camera, center);
  const sampling = {
    stride,
    pixelSizeM,
    spacingM: stride * pixelSizeM,
    bandM: NOISE_BAND_M + NOISE_BAND_PX * pixelSizeM,
    flatCount: WARP_SPAN_PX / stride,
  };
  const top = describeTop(
    surfels.map(({ y }) => y),
    sampling,
  );
  const minY = Math.min(top.surfaceTopM / 2, FLOOR_FILLET_PX * pixelSizeM);
  const front = computeFrontProfile(camera, surfels, center, { ...sampling, minY });
  const rim = boundary.map(({ surfel }) => surfel).filter(({ y, facing }) => y > 2 * minY && facing > MIN_HULL_FACING);
  return {
    ...sampling,
    ...top,
    ...describeSilhouette(camera, boundary, { ...sampling, minY }),
    cameraPosition: camera.position,
    front,
    hull: computeConvexHull(front.concat(rim)),
    looseParts: computeConvexHull(looseSurfels),
  };
}
