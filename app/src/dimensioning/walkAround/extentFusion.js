import {
  computeBoundingRectangle,
  computeConvexHull,
  computeMinimumRectangle,
  getHorizontalDistance,
  getSideOffset,
  getSides,
  getYawDifference,
  moveSides,
} from "../geometry/rectangle.js";
import { computeMean } from "../geometry/statistics.js";
import { computeUpperEnvelope } from "./envelope.js";

// A view's `exposure` of a side is the sine of the angle by which the camera stands outside that side's plane.
const MIN_FRONT_EXPOSURE = 0.25;
const MAX_SILHOUETTE_EXPOSURE = 0.3;
const MIN_SILHOUETTE_EXPOSURE = -0.45;
const MIN_FACE_COHERENCE = 0.5;
const MAX_FACE_YAW_DIFFERENCE_RADIANS = 0.06;
// Views that agree within this band are taken to see the same extreme, displaced by noise and pose drift.
const AGREEMENT_BAND_M = 0.008;
const AGREEMENT_BAND_PX = 0.8;
const MIN_SIGMA_M = 0.002;
const FRONT_SIGMA_PX = 0.25;
const SILHOUETTE_SIGMA_PX = 0.45;

/** The minimum-area rectangle, turned onto the object's flat faces when it nearly matches them already. */
function computeRoughRectangle(outlines) {
  const hull = computeConvexHull(outlines.flatMap((outline) => outline.hull));
  const rectangle = computeMinimumRectangle(hull);
  const [cos, sin, count] = ["cos", "sin", "count"].map((key) =>
    outlines.reduce((sum, { faceDirections }) => sum + faceDirections[key], 0),
  );
  const yawDifference = getYawDifference(rectangle.yaw, Math.atan2(sin, cos) / 4);
  const hasFlatFaces = Math.hypot(cos, sin) > MIN_FACE_COHERENCE * count;
  if (!hasFlatFaces || Math.abs(yawDifference) > MAX_FACE_YAW_DIFFERENCE_RADIANS) return rectangle;
  return computeBoundingRectangle(hull, rectangle.yaw + yawDifference);
}

function createReading(outline, value, sigmaPx) {
  const { pixelSizeM } = outline;
  return { value, pixelSizeM, sigmaM: Math.hypot(MIN_SIGMA_M, sigmaPx * pixelSizeM) };
}

function readSide(outline, side) {
  const { cameraPosition, front, silhouette, bandM } = outline;
  const exposure = getSideOffset(side, cameraPosition) / getHorizontalDistance(side, cameraPosition);
  const { x, z, normalX, normalZ } = side;
  const getOffset = (point) => (point.x - x) * normalX + (point.z - z) * normalZ;
  if (exposure > MIN_FRONT_EXPOSURE) {
    return {
      isFront: true,
      ...createReading(outline, computeUpperEnvelope(front.map(getOffset), bandM), FRONT_SIGMA_PX),
    };
  }
  if (exposure < MIN_SILHOUETTE_EXPOSURE) return null;
  return createReading(outline, computeUpperEnvelope(silhouette.map(getOffset), 2 * bandM), SILHOUETTE_SIGMA_PX);
}

function readTop(outline, rectangle) {
  const { cameraPosition, surfaceTopM, silhouetteTopM } = outline;
  const riseM = cameraPosition.y - surfaceTopM;
  const exposure = riseM / Math.hypot(riseM, getHorizontalDistance(rectangle, cameraPosition));
  if (exposure > MAX_SILHOUETTE_EXPOSURE)
    return { isFront: true, ...createReading(outline, surfaceTopM, FRONT_SIGMA_PX) };
  return createReading(outline, Math.max(surfaceTopM, silhouetteTopM), SILHOUETTE_SIGMA_PX);
}

/**
 * Averages the views that agree on the outermost extent; the others could not see the part that sets it.
 * An extent that only one view reports is kept, because it may be a thin protrusion, with its excess as error.
 */
function fuseExtent(allReadings) {
  const usable = allReadings.filter((reading) => reading !== null && reading.value > -Infinity);
  const frontReadings = usable.filter((reading) => reading.isFront);
  const readings = (frontReadings.length >= 2 ? frontReadings : usable).sort((a, b) => b.value - a.value);
  if (readings.length === 0) return null;
  const [outermost, second = outermost] = readings;
  const bandM = AGREEMENT_BAND_M + AGREEMENT_BAND_PX * outermost.pixelSizeM;
  const excessM = outermost.value - second.value;
  if (excessM > bandM) return { value: outermost.value - bandM / 2, sigmaM: Math.hypot(outermost.sigmaM, excessM / 2) };
  const agreeing = readings.filter(({ value }) => value >= second.value - bandM);
  const sigmaM = computeMean(agreeing.map((reading) => reading.sigmaM));
  return {
    value: computeMean(agreeing.map(({ value }) => value)),
    sigmaM: sigmaM * Math.sqrt(0.7 + 0.6 / agreeing.length),
  };
}

/** The minimum upright box around `outlines`: { rectangle, heightM, sigmaM }. `sigmaM` is null if a side is unseen. */
export function fuseExtents(outlines) {
  const rough = computeRoughRectangle(outlines);
  const extents = getSides(rough).map((side) => fuseExtent(outlines.map((outline) => readSide(outline, side))));
  const top = fuseExtent(outlines.map((outline) => readTop(outline, rough)));
  const getAxisSigma = (axis) => Math.hypot(extents[axis].sigmaM, extents[axis + 2].sigmaM);
  return {
    rectangle: moveSides(
      rough,
      extents.map((extent) => extent?.value ?? 0),
    ),
    heightM: top.value,
    sigmaM: extents.includes(null) ? null : Math.max(getAxisSigma(0), getAxisSigma(1), top.sigmaM),
  };
}
