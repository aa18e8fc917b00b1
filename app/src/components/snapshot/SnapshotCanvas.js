import { createSnapshotScene } from "@cubemark/common/snapshot/scene";
import { GLView } from "expo-gl";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useViewSize } from "../useViewSize.js";
import { createSnapshotRenderer } from "./snapshotRenderer.js";

const RADIANS_PER_POINT = 0.01;
const DRAG_THRESHOLD = [-8, 8];

function createOrbitGesture(snapshotScene, onChange, isInsideScrollView) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      snapshotScene.rotateBy(changeX * RADIANS_PER_POINT, changeY * RADIANS_PER_POINT);
      onChange();
    });
  if (isInsideScrollView) pan.activeOffsetX(DRAG_THRESHOLD).failOffsetY(DRAG_THRESHOLD);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      snapshotScene.zoomBy(scaleChange);
      onChange();
    });
  return Gesture.Simultaneous(pan, pinch);
}

function SnapshotSurface({ points, dimensions: { lengthCm, widthCm, heightCm }, isInsideScrollView }) {
  const { showBoundary } = useErrorBoundary();
  const [renderer, setRenderer] = useState(null);
  const snapshotScene = useMemo(
    () => createSnapshotScene({ points, dimensions: { lengthCm, widthCm, heightCm } }),
    [points, lengthCm, widthCm, heightCm],
  );
  const requestRender = useCallback(() => renderer?.requestRender(snapshotScene), [renderer, snapshotScene]);

  useEffect(() => requestRender(), [requestRender]);
  useEffect(() => () => snapshotScene.dispose(), [snapshotScene]);
  useEffect(() => () => renderer?.dispose(), [renderer]);

  // Android creates a new context each time the view returns to the window.
  function handleContextCreate(gl) {
    try {
      setRenderer(createSnapshotRenderer(gl));
    } catch (error) {
      showBoundary(error);
    }
  }

  return (
    <GestureDetector
      gesture={createOrbitGesture(snapshotScene, requestRender, isInsideScrollView)}
      touchAction={isInsideScrollView ? "pan-y" : "none"}
    >
      <View accessible role="img" aria-label="3D snapshot" collapsable={false} style={styles.surface}>
        <GLView onContextCreate={handleContextCreate} onLayout={requestRender} style={styles.surface} />
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with a snapshot to rotate and pinch. `isInsideScrollView` leaves vertical drags to the page. */
export function SnapshotCanvas(surfaceProps) {
  const [size, handleLayout] = useViewSize();
  // An expo-gl context reports only its initial size, so each size gets a new surface.
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <SnapshotSurface key={`${size.width}x${size.height}`} {...surfaceProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
