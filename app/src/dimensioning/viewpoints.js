import { getHorizontalDistance, getSideOffset } from "./geometry/rectangle.js";

// A side is fully covered once the camera has faced it within 45 degrees.
const FULL_COVERAGE_EXPOSURE = Math.SQRT1_2;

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

/** The sine of the angle by which `cameraPosition` stands outside the plane of `side`: 1 when it faces the side. */
export function getExposure(side, cameraPosition) {
  return getSideOffset(side, cameraPosition) / getHorizontalDistance(side, cameraPosition) || 0;
}

/** From 0 to 1, how squarely any of `cameraPositions` has faced `side`. */
export function computeSideCoverage(side, cameraPositions) {
  const exposures = cameraPositions.map((position) => getExposure(side, position));
  return Math.min(1, Math.max(0, ...exposures) / FULL_COVERAGE_EXPOSURE);
}
