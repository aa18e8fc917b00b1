// A surfel is one depth pixel as a surface element:
// { u, v, depth, x, y, z, normalX, normalY, normalZ, facing, weight }, where `facing` is the cosine of incidence.

const OVERVIEW_SAMPLE_COUNT = 1100;
const OVERVIEW_NORMAL_RADIUS_PX = 2;
// A normal needs a baseline well above the sensor's pixel noise.
const MIN_NORMAL_RADIUS_M = 0.006;
const MAX_NORMAL_RADIUS_PX = 3;

export function chooseNormalRadius(pixelSizeM) {
  return Math.min(MAX_NORMAL_RADIUS_PX, Math.max(1, Math.round(MIN_NORMAL_RADIUS_M / pixelSizeM)));
}

/**
 * Returns readSurfel(u, v) for integer pixels, which gives null at the image border, in holes and at low confidence.
 * This is the engine's innermost loop, so the camera is unpacked once and the arithmetic is written out.
 */
export function createSurfelReader(camera, radiusPx) {
  const { width, height, depthMm, confidence, fx, fy, cx, cy } = camera;
  const { x: originX, y: originY, z: originZ } = camera.position;
  const { x: rightX, y: rightY, z: rightZ } = camera.right;
  const { x: upX, y: upY, z: upZ } = camera.up;
  const { x: backX, y: backY, z: backZ } = camera.back;
  const rowOffset = radiusPx * width;
  const sqrt = Math.sqrt;

  return function readSurfel(u, v) {
    if (u < radiusPx || v < radiusPx || u >= width - radiusPx || v >= height - radiusPx) return null;
    const index = v * width + u;
    const centerMm = depthMm[index];
    if (centerMm === 0 || (confidence !== null && confidence[index] === 0)) return null;
    const leftMm = depthMm[index - radiusPx];
    const rightMm = depthMm[index + radiusPx];
    const aboveMm = depthMm[index - rowOffset];
    const belowMm = depthMm[index + rowOffset];
    if (leftMm === 0 || rightMm === 0 || aboveMm === 0 || belowMm === 0) return null;

    const rayX = (u - cx) / fx;
    const rayY = (cy - v) / fy;
    const baseline = 2 * radiusPx * centerMm;
    const gradientX = ((rightMm - leftMm) * fx) / baseline;
    const gradientY = ((aboveMm - belowMm) * fy) / baseline;
    const gradientZ = 1 + gradientX * rayX + gradientY * rayY;
    const scale = 1 / sqrt(gradientX * gradientX + gradientY * gradientY + gradientZ * gradientZ);
    const depth = centerMm / 1000;
    return {
      u,
      v,
      depth,
      x: originX + depth * (rayX * rightX + rayY * upX - backX),
      y: originY + depth * (rayX * rightY + rayY * upY - backY),
      z: originZ + depth * (rayX * rightZ + rayY * upZ - backZ),
      normalX: scale * (gradientX * rightX + gradientY * upX + gradientZ * backX),
      normalY: scale * (gradientX * rightY + gradientY * upY + gradientZ * backY),
      normalZ: scale * (gradientX * rightZ + gradientY * upZ + gradientZ * backZ),
      facing: scale / sqrt(1 + rayX * rayX + rayY * rayY),
      weight: 1,
    };
  };
}

/** Surfels on a sparse grid over the whole image. */
export function sampleOverview(camera) {
  const readSurfel = createSurfelReader(camera, OVERVIEW_NORMAL_RADIUS_PX);
  const stride = Math.ceil(Math.sqrt((camera.width * camera.height) / OVERVIEW_SAMPLE_COUNT));
  const surfels = [];
  for (let v = stride >> 1; v < camera.height; v += stride) {
    for (let u = stride >> 1; u < camera.width; u += stride) {
      const surfel = readSurfel(u, v);
      if (surfel !== null) surfels.push(surfel);
    }
  }
  return surfels;
}
