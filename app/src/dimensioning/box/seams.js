// Boxes of one height that almost touch appear to share a top. Only a shallow groove shows where they meet.
import { getSideOffset, getSidePoint, getSides, isAdjacentSide, moveSides } from "../geometry/rectangle.js";
import { findMaximum } from "../geometry/statistics.js";
import { getPixelSize, readSurfacePoint } from "../sensing/camera.js";
import { getExposure } from "../viewpoints.js";
import { SMEAR_RADIUS_PX, getTopEdgeStep } from "./edgeProbe.js";
import { selectTallFaces } from "./shapeChecks.js";

const MIN_GROOVE_DEPTH_M = 0.004;
const FLANK_STEP_COUNT = 4;
const STEP_PX = 1.2;
const ROW_SHARES = [0.5, 0.3, 0.7];
// From a smaller angle than this, a face hides its own grooves.
const MIN_GROOVE_EXPOSURE = 0.5;

/**
 * The positions within `halfLength` at which every row dips below both of its flanks.
 * `readRelief(position, rowShare)` is the surface's height out of the face, or NaN.
 */
function findGrooves(readRelief, halfLength, stepM, noiseM) {
  const minDepthM = Math.max(MIN_GROOVE_DEPTH_M, noiseM);
  const reliefs = [];
  for (let position = -halfLength; position < halfLength; position += stepM)
    reliefs.push(readRelief(position, ROW_SHARES[0]));
  const flankM = FLANK_STEP_COUNT * stepM;
  const isDip = (before, center, after) => before - center > minDepthM && after - center > minDepthM;
  const grooves = [];
  for (let index = FLANK_STEP_COUNT; index < reliefs.length - FLANK_STEP_COUNT; index++) {
    if (!isDip(reliefs[index - FLANK_STEP_COUNT], reliefs[index], reliefs[index + FLANK_STEP_COUNT])) continue;
    const position = index * stepM - halfLength;
    const isDipInRow = (share) => isDip(...[-flankM, 0, flankM].map((shift) => readRelief(position + shift, share)));
    if (ROW_SHARES.slice(1).every(isDipInRow)) grooves.push(position);
  }
  return grooves;
}

function findFaceGrooves(camera, side, heightM, noiseM) {
  const readRelief = (along, share) => {
    const point = readSurfacePoint(camera, getSidePoint(side, along, 0, share * heightM));
    return point === null ? NaN : getSideOffset(side, point);
  };
  const stepM = STEP_PX * getPixelSize(camera, getSidePoint(side, 0, 0, heightM / 2));
  return findGrooves(readRelief, side.halfLength, stepM, noiseM);
}

function getCenterLinePoint(side, along, rectangle) {
  return getSidePoint(side, along, getSideOffset(side, rectangle), 0);
}

/**
 * When a visible face shows a groove, returns { part, seam }: the rough footprint of the box that contains `anchor`,
 * and a point between the two boxes. Otherwise returns null.
 */
export function splitAtSeam(camera, cuboid, anchor, noiseM) {
  const { rectangle, heightM } = cuboid;
  const seams = selectTallFaces(camera, cuboid).flatMap((faceSide) =>
    findFaceGrooves(camera, faceSide, heightM, noiseM).map((along) => ({
      ...getCenterLinePoint(faceSide, along, rectangle),
      faceSide,
    })),
  );
  if (seams.length === 0) return null;
  const marginM = (SMEAR_RADIUS_PX / 2) * getPixelSize(camera, anchor);
  const offsets = getSides(rectangle).map((side) => {
    const isBeyondAnchor = (seam) =>
      isAdjacentSide(side, seam.faceSide) && getSideOffset(side, seam) > getSideOffset(side, anchor);
    const nearest = findMaximum(seams.filter(isBeyondAnchor), (seam) => -getSideOffset(side, seam));
    return (nearest ? getSideOffset(side, nearest) : 0) - marginM;
  });
  return { part: moveSides(rectangle, offsets), seam: seams[0] };
}

/**
 * A point on a groove that crosses the top while the faces at its ends are out of view, or null. It may be the gap
 * between two boxes or between the flaps of one, and only such a face can tell.
 */
export function findUnresolvedSeam(camera, { rectangle, heightM }, noiseM) {
  const sides = getSides(rectangle);
  const seams = [0, 1].flatMap((axis) => {
    const side = sides[axis];
    const endSide = sides[axis + 1];
    if ([side, sides[axis + 2]].some((face) => getExposure(face, camera.position) > MIN_GROOVE_EXPOSURE)) return [];
    const readRelief = (along, share) =>
      readSurfacePoint(camera, getSidePoint(side, along, -2 * share * endSide.halfLength, heightM))?.y ?? NaN;
    const pixelStepM = Math.max(
      getTopEdgeStep(camera, endSide, heightM),
      getPixelSize(camera, { ...rectangle, y: heightM }),
    );
    const grooves = findGrooves(readRelief, side.halfLength, STEP_PX * pixelStepM, noiseM);
    return grooves.map((along) => getCenterLinePoint(side, along, rectangle));
  });
  return seams[0] ?? null;
}
