import { REASONS, getBoxCorners } from "../../../app/src/dimensioning/index.js";
import { getPreviewOptions } from "../../previewOptions.js";
import { PREVIEW_SCENES } from "./previewScenes.js";
import { createSimulatedCamera } from "./simulatedCamera.js";

const GRADES = {
  good: { reason: null, uncertaintyCm: 0.5, sideCoverage: [1, 1, 1, 1] },
  fair: { reason: REASONS.TOO_FAR, uncertaintyCm: 1.6, sideCoverage: [1, 1, 1, 0] },
  poor: { reason: REASONS.CUT_OFF, uncertaintyCm: null, sideCoverage: [1, 1, 0, 0] },
};

function getFixedEstimate({ expected, objects }) {
  const { quality = "good", reason, heightCm = expected.heightCm } = getPreviewOptions();
  const box = { ...expected, heightCm: Number(heightCm), baseCenter: [0, 0, 0], yawRadians: objects.at(-1).yawRadians };
  const grade = { quality, ...GRADES[quality], ...(reason && { reason }) };
  return { ...grade, box: reason === REASONS.NO_OBJECT ? null : box };
}

function createFixedDimensioner({ mode }) {
  const getEstimate = () => getFixedEstimate(PREVIEW_SCENES[mode]);
  return {
    addFrame: getEstimate,
    getEstimate,
    setTarget() {},
    getPointCloud: () => Float32Array.from(getBoxCorners({ ...getEstimate().box, yawRadians: 0 }).flat()),
  };
}

/**
 * A DepthSensor that reports the exact size of each mode's object, without depth data or the engine.
 * Preview options: `quality=good|fair|poor`, `reason` (one of the engine's) and `heightCm`.
 */
export function createFixedDepthSensor() {
  return createSimulatedCamera({ createDepthFrame: () => ({}), createDimensioner: createFixedDimensioner });
}
