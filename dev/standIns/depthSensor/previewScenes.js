import { Matrix4 } from "three";

import { createPrimitive, createScene } from "../../simulator/index.js";
import { rotateAboutY } from "../../simulator/primitives.js";

const SECOND_CARTON = { basePoint: [-0.5, 0, -0.8], size: [0.32, 0.2, 0.24] };
const NEAR_PLANE_M = 0.05;
const FAR_PLANE_M = 20;

/** `view` places the camera: its azimuth from the object's long side, and fields of the simulator's cameraPath. */
function createPreviewScene(category, dimensionsCm, { azimuthRadians, ...view }) {
  const scene = createScene({ category, seed: 1, dimensionsCm });
  const startAzimuthRadians = scene.objects.at(-1).yawRadians + azimuthRadians;
  return { ...scene, cameraPath: { ...scene.cameraPath, startAzimuthRadians, ...view } };
}

function addSecondCarton(scene) {
  const { yawRadians } = scene.objects.at(-1);
  const basePoint = rotateAboutY(SECOND_CARTON.basePoint, yawRadians);
  const carton = createPrimitive("box", "neighbor", basePoint, SECOND_CARTON.size, yawRadians);
  return { ...scene, objects: [...scene.objects, carton] };
}

/** What the simulated camera sees in each mode. */
export const PREVIEW_SCENES = {
  box: addSecondCarton(
    createPreviewScene(
      "box-floor",
      { lengthCm: 50, widthCm: 40, heightCm: 30 },
      { azimuthRadians: 0.6, arcRadians: 0.25, radiusM: 0.92, heightM: 0.85, aimPoint: [0, 0.04, 0] },
    ),
  ),
  irregular: createPreviewScene(
    "irregular-machine",
    { lengthCm: 80, widthCm: 40, heightCm: 55 },
    { azimuthRadians: 0.6, radiusM: 1.3, heightM: 1.15, aimPoint: [0, 0.1, 0] },
  ),
  pallet: createPreviewScene(
    "pallet-open",
    { lengthCm: 120, widthCm: 80, heightCm: 110 },
    { azimuthRadians: 0.6, radiusM: 2.5, heightM: 1.6, aimPoint: [0, 0.15, 0] },
  ),
};

/** The projection onto an upright view of `viewSize`, from a pose in sensor orientation. */
export function createWorldToClip(cameraToWorld, { width, height }) {
  const focalLength = Math.min(1.25 * width, 0.58 * height);
  const [right, top] = [width, height].map((side) => (NEAR_PLANE_M * side) / 2 / focalLength);
  const viewToWorld = new Matrix4().fromArray(cameraToWorld).multiply(new Matrix4().makeRotationZ(Math.PI / 2));
  const projection = new Matrix4().makePerspective(-right, right, top, -top, NEAR_PLANE_M, FAR_PLANE_M);
  return projection.multiply(viewToWorld.invert()).toArray();
}
