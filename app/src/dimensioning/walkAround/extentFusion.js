import { getSides, moveSides } from "../geometry/rectangle.js";
import { hasUnresolvedPart, readSideExtent, readTopExtent } from "./extentReadings.js";
import { findBoundingRectangle } from "./yawSearch.js";

const AGREEMENT_SIGMAS = 1.75;
const MAX_HULL_EXCESS_PX = 7;
// The share of one view's error that repeats in every view, and that averaging therefore cannot remove.
const SYSTEMATIC_SHARE = 0.75;

/**
 * Averages the views that agree on the outermost extent; the others could not see the part that sets it.
 * An extent that only one view reports is kept, because it may be a thin protrusion, but its excess counts as error.
 */
function fuseExtent(allReadings) {
  const readings = allReadings.filter(Boolean);
  if (readings.length === 0) return null;
  const getUpperBound = ({ value, sigmaM }) => value + AGREEMENT_SIGMAS * sigmaM;
  const lowerBound = Math.max(...readings.map(({ value, sigmaM }) => value - AGREEMENT_SIGMAS * sigmaM));
  const agreeing = readings.filter((reading) => getUpperBound(reading) >= lowerBound);
  const weightSum = agreeing.reduce((sum, { sigmaM }) => sum + 1 / sigmaM ** 2, 0);
  const value = agreeing.reduce((sum, reading) => sum + reading.value / reading.sigmaM ** 2, 0) / weightSum;
  const bestSigmaM = Math.min(...agreeing.map(({ sigmaM }) => sigmaM));
  const sigmaM = Math.sqrt((SYSTEMATIC_SHARE * bestSigmaM) ** 2 + (1 - SYSTEMATIC_SHARE ** 2) / weightSum);
  const others = readings.filter((reading) => !agreeing.includes(reading));
  if (agreeing.length > 1 || others.length === 0) return { value, sigmaM };
  return { value, sigmaM: Math.hypot(sigmaM, (value - Math.max(...others.map((other) => other.value))) / 2) };
}

/** The minimum upright box around `outlines`: { rectangle, heightM, sigmaM }. `sigmaM` is null if a side is unseen. */
export function fuseExtents(outlines, hasTips) {
  const rough = findBoundingRectangle(outlines.map(({ hull }) => hull));
  const extents = getSides(rough).map((side) =>
    fuseExtent(outlines.map((outline) => readSideExtent(outline, side, hasTips))),
  );
  const top = fuseExtent(outlines.map((outline) => readTopExtent(outline, rough)));
  const getAxisSigma = (axis) => Math.hypot(extents[axis].sigmaM, extents[axis + 2].sigmaM);
  const offsets = extents.map((extent, index) => Math.max(extent?.value ?? 0, -rough.halfSizes[index % 2] / 2));
  const rectangle = moveSides(rough, offsets);
  // Surface points well outside the fused box mean that some view took in a neighbour.
  const maxExcessM = MAX_HULL_EXCESS_PX * Math.max(...outlines.map(({ pixelSizeM }) => pixelSizeM));
  const isBounded =
    extents.every((extent) => extent !== null && extent.value > -maxExcessM) &&
    !getSides(rectangle).some((side) => hasUnresolvedPart(outlines, side));
  return {
    rectangle,
    heightM: top.value,
    sigmaM: isBounded ? Math.max(getAxisSigma(0), getAxisSigma(1), top.sigmaM) : null,
  };
}
