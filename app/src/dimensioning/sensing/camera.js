// A camera is a validated depth frame with its pose as vectors:
// { width, height, depthMm, confidence, fx, fy, cx, cy, position, right, up, back }.
import { getPlaneHeight } from "../geometry/levelPlane.js";

// Pixel distances in the engine suit images of about 256 x 192, so wider images are decimated.
const MAX_WIDTH_PX = 320;
const MIN_SIZE_PX = 16;
const MIN_FOCAL_LENGTH_PX = 10;
const MAX_AXIS_ERROR = 0.01;
const MIN_PROJECTION_DEPTH_M = 0.01;

function computeDotProduct(a, b) {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getPoseColumn(pose, columnIndex) {
  return { x: pose[4 * columnIndex], y: pose[4 * columnIndex + 1], z: pose[4 * columnIndex + 2] };
}

function isRigidPose(pose) {
  if (pose?.length !== 16 || !Array.from(pose).every(Number.isFinite)) return false;
  const axes = [0, 1, 2].map((columnIndex) => getPoseColumn(pose, columnIndex));
  return axes.every((a) => axes.every((b) => Math.abs(computeDotProduct(a, b) - (a === b ? 1 : 0)) < MAX_AXIS_ERROR));
}

function isUsableFrame({ width, height, depthMm, confidence, intrinsics, cameraToWorld }) {
  return (
    [width, height].every((size) => Number.isInteger(size) && size >= MIN_SIZE_PX) &&
    depthMm?.length === width * height &&
    (!confidence || confidence.length === depthMm.length) &&
    [intrinsics?.fx, intrinsics?.fy, intrinsics?.cx, intrinsics?.cy].every(Number.isFinite) &&
    Math.min(intrinsics.fx, intrinsics.fy) >= MIN_FOCAL_LENGTH_PX &&
    isRigidPose(cameraToWorld)
  );
}

/** Copies every `step`-th pixel, so the result never aliases a buffer that the caller may reuse. */
function decimateImage(image, ArrayType, frame, step) {
  if (step === 1) return image instanceof ArrayType ? image.slice() : new ArrayType(image);
  const output = new ArrayType(Math.ceil(frame.width / step) * Math.ceil(frame.height / step));
  let outputIndex = 0;
  for (let row = 0; row < frame.height; row += step) {
    const rowEnd = (row + 1) * frame.width;
    for (let index = row * frame.width; index < rowEnd; index += step) output[outputIndex++] = image[index];
  }
  return output;
}

/** The camera of a DepthFrame, or null when the frame is malformed. */
export function createCamera(frame) {
  if (!frame || !isUsableFrame(frame)) return null;
  const step = Math.ceil(frame.width / MAX_WIDTH_PX);
  const { fx, fy, cx, cy } = frame.intrinsics;
  return {
    width: Math.ceil(frame.width / step),
    height: Math.ceil(frame.height / step),
    depthMm: decimateImage(frame.depthMm, Uint16Array, frame, step),
    confidence: frame.confidence ? decimateImage(frame.confidence, Uint8Array, frame, step) : null,
    fx: fx / step,
    fy: fy / step,
    cx: cx / step,
    cy: cy / step,
    right: getPoseColumn(frame.cameraToWorld, 0),
    up: getPoseColumn(frame.cameraToWorld, 1),
    back: getPoseColumn(frame.cameraToWorld, 2),
    position: getPoseColumn(frame.cameraToWorld, 3),
  };
}

/** Applies the smallest rotation that turns the normal of `plane` into +y. */
function levelVector({ slopeX, slopeZ }, { x, y, z }) {
  const normalY = 1 / Math.sqrt(1 + slopeX * slopeX + slopeZ * slopeZ);
  const normalX = -slopeX * normalY;
  const normalZ = -slopeZ * normalY;
  const lean = normalX * x + normalZ * z;
  const shift = y + lean / (1 + normalY);
  return { x: x - normalX * shift, y: lean + normalY * y, z: z - normalZ * shift };
}

/** World point to support coordinates, in which `support` is the plane y = 0 and its points keep their x and z. */
export function toSupportPoint(support, { x, y, z }) {
  const offset = levelVector(support, { x: x - support.x, y: y - support.y, z: z - support.z });
  return { x: support.x + offset.x, y: offset.y, z: support.z + offset.z };
}

/** The inverse of toSupportPoint, to first order in the slope of `support`. */
export function toWorldPoint(support, { x, y, z }) {
  return { x: x - support.slopeX * y, y: getPlaneHeight(support, x, z) + y, z: z - support.slopeZ * y };
}

/** The same camera in support coordinates. This removes the frame's tilt and height errors. */
export function levelCamera(camera, support) {
  return {
    ...camera,
    right: levelVector(support, camera.right),
    up: levelVector(support, camera.up),
    back: levelVector(support, camera.back),
    position: toSupportPoint(support, camera.position),
  };
}

/** The fractional pixel { u, v } and `depth` of `point`. Points behind the camera land far outside the image. */
export function projectPoint(camera, point) {
  const { position, right, up, back } = camera;
  const x = point.x - position.x;
  const y = point.y - position.y;
  const z = point.z - position.z;
  const depth = -(x * back.x + y * back.y + z * back.z);
  if (depth < MIN_PROJECTION_DEPTH_M) return { u: -camera.width, v: -camera.height, depth: MIN_PROJECTION_DEPTH_M };
  return {
    u: camera.cx + (camera.fx * (x * right.x + y * right.y + z * right.z)) / depth,
    v: camera.cy - (camera.fy * (x * up.x + y * up.y + z * up.z)) / depth,
    depth,
  };
}

export function unprojectPixel(camera, u, v, depth) {
  const { position, right, up, back } = camera;
  const x = ((u - camera.cx) * depth) / camera.fx;
  const y = ((camera.cy - v) * depth) / camera.fy;
  return {
    x: position.x + x * right.x + y * up.x - depth * back.x,
    y: position.y + x * right.y + y * up.y - depth * back.y,
    z: position.z + x * right.z + y * up.z - depth * back.z,
  };
}

export function isInImage(camera, { u, v }, marginPx = 0) {
  return u >= marginPx && v >= marginPx && u < camera.width - 1 - marginPx && v < camera.height - 1 - marginPx;
}

export function getCameraDistance({ position }, { x, y, z }) {
  return Math.hypot(x - position.x, y - position.y, z - position.z);
}

/** The size in metres of one pixel at `point`. */
export function getPixelSize(camera, point) {
  return getCameraDistance(camera, point) / camera.fx;
}

/** Bilinear depth in metres at a pixel inside the image: the nearest reading beside a hole, and 0 in one. */
export function interpolateDepth({ depthMm, width }, { u, v }) {
  const column = u | 0;
  const row = v | 0;
  const index = row * width + column;
  const upperLeft = depthMm[index];
  const upperRight = depthMm[index + 1];
  const lowerLeft = depthMm[index + width];
  const lowerRight = depthMm[index + width + 1];
  if (!(upperLeft && upperRight && lowerLeft && lowerRight)) {
    return depthMm[((v + 0.5) | 0) * width + ((u + 0.5) | 0)] / 1000;
  }
  const upper = upperLeft + (u - column) * (upperRight - upperLeft);
  const lower = lowerLeft + (u - column) * (lowerRight - lowerLeft);
  return (upper + (v - row) * (lower - upper)) / 1000;
}

export function hasLowConfidence({ confidence, width }, { u, v }) {
  return confidence !== null && confidence[((v + 0.5) | 0) * width + ((u + 0.5) | 0)] === 0;
}

/** The confident surface point on the ray through `point`, or null. */
export function readSurfacePoint(camera, point) {
  const pixel = projectPoint(camera, point);
  if (!isInImage(camera, pixel) || hasLowConfidence(camera, pixel)) return null;
  const depth = interpolateDepth(camera, pixel);
  return depth > 0 ? unprojectPixel(camera, pixel.u, pixel.v, depth) : null;
}
