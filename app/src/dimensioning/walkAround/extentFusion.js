import { getSides, moveSides } from "../geometry/rectangle.js";
import { computeMean } from "../geometry/statistics.js";
import { hasUnresolvedPart, readSideExtent, readTopExtent } from "./extentReadings.js";
import { findBoundingRectangle } from "./yawSearch.js";

const AGREEMENT_SIGMAS = 1.75;
const MAX_HULL_EXCESS_PX = 7;
// The share of one view's error that repeats in every view, and that averaging therefore cannot remove.
const SYSTEMATIC_SHARE = 0.75;

function getUpperBound({ value, sigmaM }) {
  return value + AGREEMENT_SIGMAS * sigmaM;
}

/**
 * The error in an extent `value` that the `dissenting` views imply. A view that faces a wide part must see it, so its
 * shortfall means that the object or the tracking moved. An extent that only one view reports is in doubt as well.
 */
function computeDisagreement(value, agreeing, dissenting) {
  if (dissenting.length === 0) return 0;
  const frontal = [...agreeing, ...dissenting].filter(({ isFrontal }) => isFrontal);
  const shortfalls = frontal.map((reading) => Math.max(0, value - getUpperBound(reading)));
  const shortfallM = agreeing.some(({ isWide }) => isWide) ? computeMean(shortfalls) : 0;
  const excessM = agreeing.length === 1 ? value - Math.max(...dissenting.map((reading) => reading.value)) : 0;
  return Math.max(shortfallM, excessM / 2);
}

/**
 * Averages the views that agree on the outermost extent; the others could not see the part that sets it.
 * Even an extent that only one view reports is kept, because it may be a thin protrusion.
 */
function fuseExtent(allReadings) {
  const readings = allReadings.filter(Boolean);
  if (readings.length === 0) return null;
  const lowerBound = Math.max(...readings.map(({ value, sigmaM }) => value - AGREEMENT_SIGMAS * sigmaM));
  const agreeing = readings.filter((reading) => getUpperBound(reading) >= lowerBound);
  const dissenting = readings.filter((reading) => getUpperBound(reading) < lowerBound);
  const weightSum = agreeing.reduce((sum, { sigmaM }) => sum + 1 / sigmaM ** 2, 0);
  const value = agreeing.reduce((sum, reading) => sum + reading.value / reading.sigmaM ** 2, 0) / weightSum;
  const bestSigmaM = Math.min(...agreeing.map(({ sigmaM }) => sigmaM));
  const sigmaM = Math.sqrt((SYSTEMATIC_SHARE * bestSigmaM) ** 2 + (1 - SYSTEMATIC_SHARE ** 2) / weightSum);
  return { value, sigmaM: Math.hypot(sigmaM, computeDisagreement(value, agreeing, dissenting)) };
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
