import { createStore } from "zustand";

import { extractPointCloud, fitBoxToCorners, pickSurfacePoint, snapCornerPoint } from "../../../dimensioning/index.js";
import { createLiveResult } from "./liveResult.js";
import { createViewRay } from "./projection.js";

export const BASE_CORNER_COUNT = 3;
export const CORNER_POINT_COUNT = BASE_CORNER_COUNT + 1;

const MAX_SNAPSHOT_POINT_COUNT = 20_000;
const NO_ESTIMATE = { quality: "poor", reason: null, box: null, uncertaintyCm: null, sideCoverage: [0, 0, 0, 0] };
const NO_CORNERS = { cornerPoints: [], cornerHistory: [] };
const NO_TRACKING = { tracking: "initializing", worldToClip: null };
const TRACKING_STATES = {
  normal: "normal",
  excessiveMotion: "limited",
  insufficientFeatures: "limited",
  insufficientLight: "limited",
  initializing: "lost",
  relocalizing: "lost",
  interrupted: "lost",
};

function fitCornerPoints(cornerPoints) {
  if (cornerPoints.length < CORNER_POINT_COUNT) return NO_ESTIMATE;
  return fitBoxToCorners(cornerPoints.slice(0, BASE_CORNER_COUNT), cornerPoints[BASE_CORNER_COUNT]);
}

/**
 * The measurement of one object: it takes the sensor's frames and the operator's taps. Depth frames stay in this
 * closure. `store` holds only what the screen draws, and each component selects its own part of it.
 * `tool` is "auto" (the engine detects the object) or "corners" (the operator taps them).
 */
export function createScan({ depthSensor, mode }) {
  const store = createStore(() => ({
    mode,
    tool: "auto",
    sensorStatus: "starting",
    ...NO_TRACKING,
    result: createLiveResult(NO_ESTIMATE, null),
    isFrozen: false,
    ...NO_CORNERS,
  }));
  let dimensioner = null;
  let latestDepthFrame = null;
  let latestOriginId = null;

  function updateState(changes) {
    if (store.getState().isFrozen) return;
    const state = { ...store.getState(), ...changes };
    const estimate = state.tool === "corners" ? fitCornerPoints(state.cornerPoints) : dimensioner?.getEstimate();
    store.setState({ ...state, result: createLiveResult(estimate ?? NO_ESTIMATE, state.worldToClip) });
  }

  function addFrame({ tracking, originId, worldToClip, depthFrame }) {
    const state = store.getState();
    const trackingState = TRACKING_STATES[tracking];
    const hasLostOrigin = originId !== latestOriginId || trackingState === "lost";
    latestOriginId = originId;
    latestDepthFrame = depthFrame ?? (hasLostOrigin ? null : latestDepthFrame);
    if (state.tool === "auto" && (depthFrame || trackingState !== "normal")) {
      dimensioner ??= depthSensor.createDimensioner({ mode: state.mode });
      dimensioner.addFrame({ ...depthFrame, trackingState, trackingEpoch: originId });
    }
    updateState({ tracking, worldToClip, ...(hasLostOrigin && NO_CORNERS) });
  }

  /** Discards what was measured. `settings` may hold another `mode` or `tool`. */
  function restart(settings) {
    dimensioner = null;
    updateState({ ...NO_CORNERS, ...settings });
  }

  /** Takes a status of the sensor loop, or "paused". A result does not outlive the session that produced it. */
  function setSensorStatus(sensorStatus) {
    restart({ sensorStatus, ...NO_TRACKING });
  }

  function createRay(viewSize, viewPoint) {
    const { worldToClip } = store.getState();
    return worldToClip && latestDepthFrame && createViewRay(worldToClip, viewSize, viewPoint);
  }

  /** Measures the object at `viewPoint` from now on. Returns false when the sensor has no reading there. */
  function selectObject(viewSize, viewPoint) {
    const ray = createRay(viewSize, viewPoint);
    const worldPoint = ray && pickSurfacePoint(latestDepthFrame, ray);
    if (!worldPoint || !dimensioner) return false;
    dimensioner.setTarget(worldPoint);
    updateState({});
    return true;
  }

  /** Places or moves the corner point at `index`. Returns it, or null when the sensor has no reading there. */
  function placeCorner(index, viewSize, viewPoint) {
    const { cornerPoints, cornerHistory } = store.getState();
    const ray = index <= cornerPoints.length && createRay(viewSize, viewPoint);
    const point = ray && snapCornerPoint(latestDepthFrame, ray, index < BASE_CORNER_COUNT ? "base" : "height");
    if (!point) return null;
    updateState({
      cornerPoints: [...cornerPoints.slice(0, index), point, ...cornerPoints.slice(index + 1)],
      cornerHistory: [...cornerHistory, cornerPoints],
    });
    return point;
  }

  function undoCorner() {
    const { cornerHistory } = store.getState();
    updateState({ cornerPoints: cornerHistory.at(-1) ?? [], cornerHistory: cornerHistory.slice(0, -1) });
  }

  function getPointCloud() {
    const { tool, result } = store.getState();
    return tool === "corners"
      ? extractPointCloud([latestDepthFrame], result.box, MAX_SNAPSHOT_POINT_COUNT)
      : dimensioner.getPointCloud(MAX_SNAPSHOT_POINT_COUNT);
  }

  return {
    store,
    addFrame,
    restart,
    setSensorStatus,
    selectObject,
    placeCorner,
    undoCorner,
    getPointCloud,
    /** Keeps the current result, whatever frames follow. */
    freeze: () => store.setState({ isFrozen: true }),
  };
}
