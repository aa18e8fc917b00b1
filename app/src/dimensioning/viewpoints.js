import { getHorizontalDistance, getSideOffset } from "./geometry/rectangle.js";
import { clampValue } from "./geometry/statistics.js";

// A side is fully covered once the camera has faced it within 45 degrees.
const FULL_COVERAGE_COSINE = Math.SQRT1_2;

/**
 * Keeps the latest item for each of `sectorCount` directions around `center`, which bounds the memory of a scan.
 * Directions count from the first camera position, so the result does not depend on the world's heading.
 */
export function createSectorStore(center, sectorCount) {
  const items = new Map();
  let firstAzimuth = null;
  return {
    putItem({ x, z }, item) {
      const azimuth = Math.atan2(z - center.z, x - center.x);
      firstAzimuth = firstAzimuth ?? azimuth;
      items.set(Math.round(((azimuth - firstAzimuth) / (2 * Math.PI) + 1) * sectorCount) % sectorCount, item);
    },
    getItems: () => Array.from(items.values()),
  };
}

/** From 0 to 1, how squarely any of `cameraPositions` has faced `side`. */
export function computeSideCoverage(side, cameraPositions) {
  const cosines = cameraPositions.map(
    (position) => getSideOffset(side, position) / getHorizontalDistance(side, position) || 0,
  );
  return clampValue(Math.max(0, ...cosines) / FULL_COVERAGE_COSINE, 0, 1);
}
