import { createDimensioner } from "../../../app/src/dimensioning/index.js";
import { createCamera, renderDepthFrame } from "../../simulator/index.js";
import { createSimulatedCamera } from "./simulatedCamera.js";

/** A DepthSensor that feeds the real engine with noisy depth frames of the scene that its camera view shows. */
export function createSimulatedDepthSensor() {
  return createSimulatedCamera({
    createDepthFrame: (scene, cameraToWorld, timestampMs) =>
      renderDepthFrame(scene, cameraToWorld, createCamera(), { timestampMs }),
    createDimensioner,
  });
}
