import { requireNativeView, requireOptionalNativeModule } from "expo";

import { createDimensioner } from "../dimensioning/index.js";

/**
 * @typedef {"normal"|"excessiveMotion"|"insufficientFeatures"|"insufficientLight"|"initializing"|"relocalizing"
 *   |"interrupted"} Tracking
 *
 * @typedef {object} SensorFrame
 * @property {Tracking} tracking
 * @property {number} originId Changes whenever earlier world coordinates stop being valid.
 * @property {number[]|null} worldToClip Column-major projection onto `CameraView`; null unless tracking is normal.
 * @property {object|null} depthFrame The engine's DepthFrame, about ten times a second.
 *
 * @typedef {object} DepthSensor
 * @property {() => Promise<boolean>} isSupported False once the device is known to have no depth sensor.
 * @property {import("react").ComponentType} CameraView Must be mounted while the session runs.
 * @property {() => Promise<"started"|"installing"|"unsupported">} startSession After "installing", ARCore's installer
 *   is open; call again when the app returns to the foreground.
 * @property {() => Promise<void>} stopSession Resolves once the camera is released.
 * @property {() => Promise<SensorFrame|null>} readFrame Null when nothing is new. Rejects once the session has failed.
 * @property {() => Promise<string>} takePicture Resolves to the URI of the picture that `CameraView` shows.
 * @property {typeof createDimensioner} createDimensioner Creates the engine that turns depth frames into a box.
 */

const MODULE_NAME = "DepthSensor";

// Null in a binary that was built without modules/depth-sensor.
const nativeModule = requireOptionalNativeModule(MODULE_NAME);

function toDepthFrame({ depth, confidence = null, ...fields }) {
  const depthMm = new Uint16Array(depth.buffer, depth.byteOffset, depth.byteLength / Uint16Array.BYTES_PER_ELEMENT);
  return { ...fields, depthMm, confidence };
}

async function readFrame() {
  const payload = await nativeModule.readFrame();
  if (!payload) return null;
  const { tracking, originId, worldToClip = null, depthFrame } = payload;
  return { tracking, originId, worldToClip, depthFrame: depthFrame ? toDepthFrame(depthFrame) : null };
}

/** @type {DepthSensor} */
export const depthSensor = {
  isSupported: async () => nativeModule !== null && nativeModule.isSupported(),
  CameraView: nativeModule && requireNativeView(MODULE_NAME),
  startSession: () => nativeModule.startSession(),
  stopSession: () => nativeModule.stopSession(),
  readFrame,
  takePicture: () => nativeModule.takePicture(),
  createDimensioner,
};
