import { createRef } from "react";
import { Dimensions, View, useWindowDimensions } from "react-native";
import { createStore, useStore } from "zustand";

import { getPreviewOptions } from "../../previewOptions.js";
import { applyTrackingError } from "../../simulator/cameraPath.js";
import { getCameraPose } from "../../simulator/index.js";
import { PREVIEW_SCENES, createWorldToClip } from "./previewScenes.js";
import { ScenePicture } from "./ScenePicture.js";

// Simulated time advances per frame, so a slow computer sees the same frames as a fast one.
const FRAME_INTERVAL_MS = 60;
const FRAMES_PER_DEPTH_FRAME = 2;

function throwOnFault(stage) {
  if (getPreviewOptions().sensorFault === stage) throw new Error(`Simulated sensor fault: sensorFault=${stage}`);
}

/**
 * Creates a DepthSensor around a hand-held camera that moves through the scene of the current mode.
 * `createDepthFrame(scene, cameraToWorld, timestampMs)` and `createDimensioner({mode})` supply the measuring.
 *
 * Preview options: `depthSensor=none`; `tracking`, any of the sensor's tracking values, such as `excessiveMotion` or
 * `interrupted`; `sensorFault=start|frame|picture`; `startStatus=installing|unsupported`; `cameraMotion=still`,
 * which repeats one frame.
 */
export function createSimulatedCamera({ createDepthFrame, createDimensioner }) {
  const store = createStore(() => ({ scene: PREVIEW_SCENES.box, cameraToWorld: null }));
  const pictureRef = createRef();
  let isRunning = false;
  let originId = 0;
  let frameIndex = 0;

  function CameraView({ style }) {
    const { scene, cameraToWorld } = useStore(store);
    const { width, height } = useWindowDimensions();
    return (
      <View style={style}>
        {cameraToWorld && (
          <ScenePicture ref={pictureRef} scene={scene} cameraToWorld={cameraToWorld} viewSize={{ width, height }} />
        )}
      </View>
    );
  }

  function resetOrigin(scene) {
    originId += 1;
    frameIndex = 0;
    store.setState({ scene, cameraToWorld: getCameraPose(scene, 0) });
  }

  async function startSession() {
    throwOnFault("start");
    isRunning = true;
    resetOrigin(store.getState().scene);
    return getPreviewOptions().startStatus ?? "started";
  }

  async function readFrame() {
    throwOnFault("frame");
    if (!isRunning) return null;
    const { tracking = "normal", cameraMotion } = getPreviewOptions();
    if (tracking !== "normal") return { tracking, originId, worldToClip: null, depthFrame: null };
    const { scene } = store.getState();
    frameIndex += 1;
    const timestampMs = frameIndex * FRAME_INTERVAL_MS;
    const motionTimeMs = cameraMotion === "still" ? 0 : timestampMs;
    const cameraToWorld = getCameraPose(scene, motionTimeMs);
    const reportedPose = applyTrackingError(scene, cameraToWorld, motionTimeMs);
    const hasDepth = frameIndex % FRAMES_PER_DEPTH_FRAME === 0;
    const depthFrame = hasDepth ? { ...createDepthFrame(scene, cameraToWorld, motionTimeMs), timestampMs } : null;
    store.setState({ cameraToWorld });
    return { tracking, originId, worldToClip: createWorldToClip(reportedPose, Dimensions.get("window")), depthFrame };
  }

  async function takePicture() {
    throwOnFault("picture");
    const base64 = await new Promise((resolve) => pictureRef.current.toDataURL(resolve));
    return `data:image/png;base64,${base64}`;
  }

  return {
    isSupported: async () => getPreviewOptions().depthSensor !== "none",
    CameraView,
    startSession,
    async stopSession() {
      isRunning = false;
    },
    readFrame,
    takePicture,
    createDimensioner({ mode }) {
      if (store.getState().scene !== PREVIEW_SCENES[mode]) resetOrigin(PREVIEW_SCENES[mode]);
      return createDimensioner({ mode });
    },
  };
}
