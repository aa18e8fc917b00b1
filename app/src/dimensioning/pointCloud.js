import { getBoxCorners, toPoint } from "./geometry/box.js";
import { clampValue } from "./geometry/statistics.js";
import { createCamera, projectPoint } from "./sensing/camera.js";
import { createSurfelReader } from "./sensing/surfels.js";

const BOX_MARGIN_M = 0.015;
const FLOOR_CLEARANCE_M = 0.008;
const MIN_FACING = 0.2;
// About half of the pixels around a box belong to it, so twice `pointCount` is read.
const OVERSAMPLING = 2;

function getPixelBounds(camera, box) {
  const pixels = getBoxCorners(box).map((corner) => projectPoint(camera, toPoint(corner)));
  const getRange = (values, size) =>
    [Math.min(...values), Math.max(...values)].map((value) => clampValue(Math.round(value), 0, size - 1));
  const [left, right] = getRange(
    pixels.map(({ u }) => u),
    camera.width,
  );
  const [top, bottom] = getRange(
    pixels.map(({ v }) => v),
    camera.height,
  );
  return { left, right, top, bottom };
}

/** Appends the box-aligned coordinates of about `pointCount` of the surfels of `camera` that lie in `box`. */
function appendBoxPoints(camera, box, pointCount, coordinates) {
  const { left, right, top, bottom } = getPixelBounds(camera, box);
  const stride = Math.max(1, Math.floor(Math.sqrt(((right - left) * (bottom - top)) / (OVERSAMPLING * pointCount))));
  const [centerX, baseY, centerZ] = box.baseCenter;
  const [cos, sin] = [Math.cos(box.yawRadians), Math.sin(box.yawRadians)];
  const [maxX, maxY, maxZ] = [box.lengthCm / 200, box.heightCm / 100, box.widthCm / 200].map((m) => m + BOX_MARGIN_M);
  const readSurfel = createSurfelReader(camera, 1);
  for (let v = top; v <= bottom; v += stride) {
    for (let u = left; u <= right; u += stride) {
      const surfel = readSurfel(u, v);
      if (surfel === null || surfel.facing < MIN_FACING) continue;
      const x = (surfel.x - centerX) * cos - (surfel.z - centerZ) * sin;
      const y = surfel.y - baseY;
      const z = (surfel.x - centerX) * sin + (surfel.z - centerZ) * cos;
      if (Math.abs(x) <= maxX && Math.abs(z) <= maxZ && y > FLOOR_CLEARANCE_M && y <= maxY) coordinates.push(x, y, z);
    }
  }
}

/** At most `maxPointCount` points of `cameras` inside `box`, as xyz triples in the box's own coordinates. */
export function collectPointCloud(cameras, box, maxPointCount) {
  const coordinates = [];
  cameras.forEach((camera) => appendBoxPoints(camera, box, maxPointCount / cameras.length, coordinates));
  const availableCount = coordinates.length / 3;
  const pointCount = Math.min(availableCount, maxPointCount);
  const cloud = new Float32Array(3 * pointCount);
  for (let index = 0; index < pointCount; index++) {
    const source = 3 * Math.floor((index * availableCount) / pointCount);
    for (let axis = 0; axis < 3; axis++) cloud[3 * index + axis] = coordinates[source + axis];
  }
  return cloud;
}

/** The point cloud of `box` as seen in the DepthFrames `frames`. */
export function extractPointCloud(frames, box, maxPointCount) {
  return collectPointCloud(frames.map(createCamera).filter(Boolean), box, maxPointCount);
}
