import { createPrimitive, createScene, renderScan } from "../../../../dev/simulator/index.js";
import { rotateAboutY } from "../../../../dev/simulator/primitives.js";
import { createDimensioner } from "../index.js";

export const DIMENSION_KEYS = ["lengthCm", "widthCm", "heightCm"];
export const CARTON_CM = { lengthCm: 50, widthCm: 40, heightCm: 30 };

export function createCartonScene(options = {}) {
  return createScene({ category: "box-floor", seed: 1, dimensionsCm: CARTON_CM, ...options });
}

/** Adds a cuboid to `scene`. `basePoint` and `size` are in metres, with x along the measured object's length. */
export function addCuboid(scene, basePoint, size) {
  const { yawRadians } = scene.objects[1];
  const cuboid = createPrimitive("box", "neighbor", rotateAboutY(basePoint, yawRadians), size, yawRadians);
  return { ...scene, objects: [...scene.objects, cuboid] };
}

export function changeCameraPath(scene, changes) {
  return { ...scene, cameraPath: { ...scene.cameraPath, ...changes } };
}

/** Feeds `frames` to a new dimensioner that is aimed at the scene's target. */
export function scanScene(scene, frames = renderScan(scene)) {
  const dimensioner = createDimensioner({ mode: scene.mode });
  dimensioner.setTarget(scene.targetPoint);
  const estimates = frames.map((frame) => dimensioner.addFrame(frame));
  return { dimensioner, estimates, estimate: dimensioner.getEstimate() };
}

export function getWorstErrorCm(box, expected) {
  return Math.max(...DIMENSION_KEYS.map((key) => Math.abs(box[key] - expected[key])));
}

export function createRayThrough(frame, point) {
  const origin = frame.cameraToWorld.slice(12, 15);
  return { origin, direction: point.map((value, axis) => value - origin[axis]) };
}
