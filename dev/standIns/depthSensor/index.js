import { getPreviewOptions } from "../../previewOptions.js";
import { createFixedDepthSensor } from "./fixedDepthSensor.js";
import { createSimulatedDepthSensor } from "./simulatedDepthSensor.js";

/** The simulated sensor, or the fixed one with the preview option `depthSensor=fixed`. */
export const depthSensor =
  getPreviewOptions().depthSensor === "fixed" ? createFixedDepthSensor() : createSimulatedDepthSensor();
