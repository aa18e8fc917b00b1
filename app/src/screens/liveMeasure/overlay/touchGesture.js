import { Gesture } from "react-native-gesture-handler";

import { scaleSize } from "../../../theme/index.js";
import { playHaptic } from "../../../utils/haptics.js";
import { projectToView } from "../scan/projection.js";
import { CORNER_POINT_COUNT } from "../scan/scan.js";

// The cursor floats above the finger, which would otherwise hide the corner.
const CURSOR_OFFSET = scaleSize(40);
const GRAB_RADIUS = scaleSize(28);
const MIN_DRAG_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 5000;

/** Returns the index of the handle under `touch`, else that of the next point, else null when all are placed. */
function findDraggedIndex({ cornerPoints, worldToClip }, viewSize, touch) {
  const distances = cornerPoints.map(({ position }) => {
    const handle = worldToClip && projectToView(worldToClip, viewSize, position);
    return handle ? Math.hypot(handle.x - touch.x, handle.y - touch.y) : Infinity;
  });
  const minDistance = Math.min(...distances);
  if (minDistance <= GRAB_RADIUS) return distances.indexOf(minDistance);
  return cornerPoints.length < CORNER_POINT_COUNT ? cornerPoints.length : null;
}

function getCursorPoint({ x, y }) {
  return { x, y: y - CURSOR_OFFSET };
}

/**
 * The gestures on the camera picture. A tap selects an object, or places the next corner under the finger. A drag
 * moves a cursor, reported to `onCursorChange` as `{index, viewPoint}` or null, and places its corner on release.
 */
export function createTouchGesture({ scan, viewSize, onCursorChange }) {
  let draggedIndex = null;

  function placeCorner(index, viewPoint) {
    playHaptic(scan.placeCorner(index, viewSize, viewPoint) ? "placePoint" : "error");
  }

  function handleTap(touch, isCompleted) {
    const { tool, cornerPoints } = scan.store.getState();
    if (!isCompleted) return;
    if (tool === "auto") playHaptic(scan.selectObject(viewSize, touch) ? "tap" : "error");
    else if (cornerPoints.length < CORNER_POINT_COUNT) placeCorner(cornerPoints.length, touch);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_DRAG_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd(handleTap);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin((touch) => {
      const state = scan.store.getState();
      draggedIndex = state.tool === "corners" ? findDraggedIndex(state, viewSize, touch) : null;
    })
    .onUpdate((touch) => {
      if (draggedIndex !== null) onCursorChange({ index: draggedIndex, viewPoint: getCursorPoint(touch) });
    })
    .onEnd((touch, isCompleted) => {
      if (draggedIndex !== null && isCompleted) placeCorner(draggedIndex, getCursorPoint(touch));
      onCursorChange(null);
    });
  return Gesture.Race(drag, tap);
}
