const BIN_COUNT = 256;

/**
 * For each bearing from the camera, the mean of the horizontally nearest surfels above `minY`, like one sweep of a
 * laser scanner. Smear only moves points away from the camera, so it cannot inflate this profile.
 * As in computeUpperEnvelope, a bin with far fewer than `flatCount` surfels within `bandM` stays near its nearest.
 */
export function computeFrontProfile(camera, surfels, center, { spacingM, minY, bandM, flatCount }) {
  const { x: cameraX, z: cameraZ } = camera.position;
  const centerRangeM = Math.hypot(center.x - cameraX, center.z - cameraZ) || 1;
  const forwardX = (center.x - cameraX) / centerRangeM;
  const forwardZ = (center.z - cameraZ) / centerRangeM;
  const binsPerSlope = centerRangeM / spacingM;
  const bins = new Array(BIN_COUNT).fill(null);
  const candidates = [];
  for (let index = 0; index < surfels.length; index++) {
    const { x, y, z } = surfels[index];
    const range = (x - cameraX) * forwardX + (z - cameraZ) * forwardZ;
    const lateral = (z - cameraZ) * forwardX - (x - cameraX) * forwardZ;
    const binIndex = ((lateral / range) * binsPerSlope + BIN_COUNT / 2) | 0;
    if (y < minY || range <= 0 || binIndex < 0 || binIndex >= BIN_COUNT) continue;
    if (bins[binIndex] === null) bins[binIndex] = { nearestRange: range, x: 0, z: 0, range: 0, count: 0 };
    const bin = bins[binIndex];
    if (range < bin.nearestRange) bin.nearestRange = range;
    if (range <= bin.nearestRange + bandM) candidates.push({ bin, range, x, z });
  }
  for (let index = 0; index < candidates.length; index++) {
    const { bin, range, x, z } = candidates[index];
    if (range > bin.nearestRange + bandM) continue;
    bin.x += x;
    bin.z += z;
    bin.range += range;
    bin.count++;
  }
  return bins.filter(Boolean).map(({ nearestRange, x, z, range, count }) => {
    const advanceM = (range / count - nearestRange) * Math.max(0, 1 - (count / flatCount) ** 2);
    return { x: x / count - advanceM * forwardX, z: z / count - advanceM * forwardZ };
  });
}
