import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { spacing } from "../../theme/index.js";
import { IconButton } from "../Button.js";
import { useViewSize } from "../useViewSize.js";
import { NO_ZOOM, constrainZoom, scaleAround } from "./zoom.js";

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;
const MAX_TAP_DISTANCE = 20;

/** Pinch or double tap zooms and a drag pans. Unzoomed, a horizontal swipe calls `onSwipe` with 1 or -1. */
export function ZoomableImage({ uri, imageSize, label, onSwipe }) {
  const [frameSize, handleLayout] = useViewSize();
  const [zoom, setZoom] = useState(NO_ZOOM);
  const isZoomed = zoom.scale > 1;

  function updateZoom(getNextZoom) {
    if (frameSize) setZoom((currentZoom) => constrainZoom(getNextZoom(currentZoom), imageSize, frameSize));
  }

  function getFocus(x, y) {
    return { x: x - frameSize.width / 2, y: y - frameSize.height / 2 };
  }

  function toggleZoom(focus) {
    updateZoom((current) => (current.scale > 1 ? NO_ZOOM : scaleAround(current, DOUBLE_TAP_SCALE, focus)));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateZoom((current) => scaleAround(current, scaleChange, getFocus(focalX, focalY))),
    );
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => updateZoom(({ scale, x, y }) => ({ scale, x: x + changeX, y: y + changeY })))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && !isZoomed && Math.abs(translationX) > MIN_SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoom(getFocus(x, y)));

  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} style={styles.frame}>
          <View accessible role="img" aria-label={label} style={[styles.picture, { transform }]}>
            <Image source={{ uri }} resizeMode="contain" resizeMethod="scale" style={styles.picture} />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        variant="camera"
        icon={isZoomed ? "remove" : "add"}
        label={isZoomed ? "Zoom out" : "Zoom in"}
        onPress={() => toggleZoom({ x: 0, y: 0 })}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  picture: { flex: 1, pointerEvents: "none" },
  zoomButton: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
});
