// For values spread evenly about their mean, the largest is this many standard deviations above it.
const PEAK_PER_DEVIATION = Math.sqrt(3);

/** The root-mean-square excess of those `offsets` that exceed `mean`. */
export function computeOutwardDeviation(offsets, mean) {
  let squareSum = 0;
  let count = 0;
  for (let index = 0; index < offsets.length; index++) {
    const deviation = offsets[index] - mean;
    if (deviation < 0) continue;
    squareSum += deviation * deviation;
    count++;
  }
  return Math.sqrt(squareSum / Math.max(1, count));
}

/** How far a bulging or leaning face reaches beyond its mean. Only scatter that `noiseM` cannot explain counts. */
export function estimateBulge(outwardDeviationM, noiseM) {
  return PEAK_PER_DEVIATION * Math.max(0, outwardDeviationM - noiseM);
}

/**
 * How far an edge that borders holes lies beyond its mean. Missing readings only ever shorten it, and depth noise does
 * not move a hole, so all scatter beyond the pixel grid's `quantizationM` is erosion.
 */
export function estimateErosion(outwardDeviationM, quantizationM) {
  return PEAK_PER_DEVIATION * Math.sqrt(Math.max(0, outwardDeviationM ** 2 - quantizationM ** 2));
}
