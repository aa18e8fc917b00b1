/**
 * Seeded depth-scene simulator. It has no dependencies and runs in Node, a browser and Hermes.
 *
 *   const dimensionsCm = { lengthCm: 50, widthCm: 40, heightCm: 30 };
 *   const scene = createScene({ category: "box-floor", seed: 1, dimensionsCm });
 *   const frame = renderSceneFrame(scene, timeMs);
 *
 * To draw a matching picture, draw `scene.objects` (see primitives.js) from `getCameraPose(scene, timeMs)`.
 * `frame.cameraToWorld` is that pose with the tracking error added, as a platform would report it.
 */
import { applyTrackingError, createTrackingError, getCameraPose } from "./cameraPath.js";
import { CATEGORIES } from "./layouts.js";
import { castDepth, createPrimitive, rotateAboutY } from "./primitives.js";
import { createRandom } from "./random.js";
import { SENSORS, applySensorNoise } from "./sensorNoise.js";

export { createPortraitPose, getCameraPose } from "./cameraPath.js";
export { createPrimitive, getPrimitiveCorners } from "./primitives.js";

export const SCENE_CATEGORIES = Object.keys(CATEGORIES);

const FOCAL_LENGTH_PER_WIDTH = 196 / 256;
const MAX_DEPTH_M = 8;
const FLOOR = createPrimitive("box", "floor", [0, -0.1, 0], [24, 0.1, 24]);
const MAX_CAMERA_HEIGHT_M = 1.6;
// Camera distance in bounding-sphere radii at which the object fits the narrow side of the image.
const FRAMING_DISTANCE_RATIO = 2.5;
const SCAN_DURATIONS_MS = { box: 3000, irregular: 9000, pallet: 12000 };
const SCAN_FRAME_COUNTS = { box: 6, irregular: 12, pallet: 14 };

/** Image size and intrinsics of a depth camera with the field of view of an iPhone. */
export function createCamera(width = 256, height = 192) {
  const focalLength = FOCAL_LENGTH_PER_WIDTH * width;
  return { width, height, intrinsics: { fx: focalLength, fy: focalLength, cx: (width - 1) / 2, cy: (height - 1) / 2 } };
}

function createCameraPath(definition, { size, baseY, yawRadians, distanceScale }, random) {
  const arcRadians = (definition.arcDegrees * Math.PI) / 180;
  const framingDistanceM = Math.max(0.55, (FRAMING_DISTANCE_RATIO * Math.hypot(...size)) / 2);
  const distanceM = distanceScale * (definition.distanceM ?? framingDistanceM * random.nextUniform(1, 1.15));
  const aimPoint = [0, baseY + size[1] / 2, 0];
  const riseM = Math.min(distanceM * Math.sin(random.nextUniform(0.65, 0.9)), MAX_CAMERA_HEIGHT_M - aimPoint[1]);
  const centerAzimuthRadians = definition.mode === "box" ? random.nextUniform(-0.1, 0.7) : 0;
  return {
    aimPoint,
    radiusM: Math.sqrt(distanceM ** 2 - riseM ** 2),
    heightM: aimPoint[1] + riseM,
    startAzimuthRadians: yawRadians + centerAzimuthRadians - arcRadians / 2,
    arcRadians,
    durationMs: SCAN_DURATIONS_MS[definition.mode],
  };
}

/** The point under the crosshair of the first frame, in the platform's reported coordinates. */
function findTargetPoint(scene) {
  const pose = getCameraPose(scene, 0);
  const centerPixel = { width: 1, height: 1, intrinsics: { fx: 1, fy: 1, cx: 0, cy: 0 } };
  const [depthM] = castDepth(scene.objects, pose, centerPixel, MAX_DEPTH_M);
  const reportedPose = applyTrackingError(scene, pose, 0);
  return [0, 1, 2].map((axis) => reportedPose[12 + axis] - depthM * reportedPose[8 + axis]);
}

/**
 * Creates a scene of `category` (one of SCENE_CATEGORIES). `dimensionsCm` ({ lengthCm, widthCm, heightCm }) replaces
 * the random size, and `distanceScale` multiplies the camera's distance.
 * Returns { category, seed, mode, objects, expected, expectRejection, targetPoint, cameraPath, ... }.
 */
export function createScene({ category, seed, dimensionsCm, distanceScale = 1 }) {
  const definition = CATEGORIES[category];
  if (!definition) throw new Error(`Unknown category "${category}"; expected one of ${SCENE_CATEGORIES.join(", ")}`);
  const random = createRandom(seed * SCENE_CATEGORIES.length + SCENE_CATEGORIES.indexOf(category));
  const requestedSize = ["lengthCm", "heightCm", "widthCm"].map(
    (key) => (dimensionsCm?.[key] ?? random.nextUniform(...definition[key])) / 100,
  );
  const { objects, size = requestedSize, baseY = 0 } = definition.layOut(requestedSize, random);
  const yawRadians = random.nextUniform(-Math.PI, Math.PI);
  const rotateObject = (object) => ({ ...object, center: rotateAboutY(object.center, yawRadians), yawRadians });
  const [widthCm, lengthCm] = [100 * size[0], 100 * size[2]].sort((a, b) => a - b);
  const scene = {
    category,
    seed,
    mode: definition.mode,
    objects: [FLOOR, ...objects.map(rotateObject)],
    expected: definition.expectRejection ? null : { lengthCm, widthCm, heightCm: 100 * size[1] },
    expectRejection: Boolean(definition.expectRejection),
    hasDarkPatches: Boolean(definition.hasDarkPatches),
    cameraPath: createCameraPath(definition, { size, baseY, yawRadians, distanceScale }, random),
    trackingError: createTrackingError(random),
  };
  return { ...scene, targetPoint: findTargetPoint(scene) };
}

/**
 * Renders the DepthFrame seen from the true pose `cameraToWorld`. `sensor` is "lidar" (warp, edge smear, rounded
 * corners, confidence) or "sharp" (no smear and no confidence). `timestampMs` seeds the noise and sets the drift.
 */
export function renderDepthFrame(
  scene,
  cameraToWorld,
  camera = createCamera(),
  { sensor = "lidar", timestampMs = 0 } = {},
) {
  const images = applySensorNoise(castDepth(scene.objects, cameraToWorld, camera, MAX_DEPTH_M), camera, {
    sensor: SENSORS[sensor],
    hasDarkPatches: scene.hasDarkPatches,
    maxDepthM: MAX_DEPTH_M,
    random: createRandom(scene.seed * 100003 + timestampMs),
  });
  return { ...camera, ...images, cameraToWorld: applyTrackingError(scene, cameraToWorld, timestampMs), timestampMs };
}

/** Renders the DepthFrame at `timeMs` of the scene's own camera path. */
export function renderSceneFrame(scene, timeMs, { camera, sensor } = {}) {
  return renderDepthFrame(scene, getCameraPose(scene, timeMs), camera, { sensor, timestampMs: timeMs });
}

/** Renders `frameCount` frames spread evenly over one pass of the camera path. */
export function renderScan(scene, { frameCount = SCAN_FRAME_COUNTS[scene.mode], ...options } = {}) {
  const intervalMs = scene.cameraPath.durationMs / frameCount;
  return Array.from({ length: frameCount }, (_, index) =>
    renderSceneFrame(scene, Math.round(index * intervalMs), options),
  );
}
