import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Svg } from "react-native-svg";
import { useStore } from "zustand";

import { projectToView } from "../scan/projection.js";
import { layOutBox } from "./boxLayout.js";
import { BoxOutline } from "./BoxOutline.js";
import { CornerCursor, CornerHandles } from "./CornerMarkers.js";
import { Crosshair } from "./Crosshair.js";
import { DimensionChips } from "./DimensionChips.js";
import { createTouchGesture } from "./touchGesture.js";

/** The only component that renders on every camera frame. */
function ScanGraphics({ scan, viewSize, chipBounds }) {
  const { tool, worldToClip, cornerPoints, result } = useStore(scan.store);
  const layout = worldToClip && result.box && layOutBox(result.box, worldToClip, viewSize);
  const isReliable = result.quality !== "poor";
  const handlePoints = cornerPoints.map(
    ({ position }) => worldToClip && projectToView(worldToClip, viewSize, position),
  );
  return (
    <>
      <Svg {...viewSize}>
        {layout && <BoxOutline layout={layout} isReliable={isReliable} />}
        {tool === "auto" && !isReliable && <Crosshair viewSize={viewSize} />}
        <CornerHandles viewPoints={handlePoints} isConnected={!layout} />
      </Svg>
      {layout?.center && result.dimensions && (
        <DimensionChips layout={layout} dimensions={result.dimensions} isReliable={isReliable} bounds={chipBounds} />
      )}
    </>
  );
}

/** Draws the scan over the camera picture and takes the touches on it. `chipBounds` is the area free of controls. */
export function CameraOverlay({ scan, viewSize, chipBounds }) {
  const [cursor, setCursor] = useState(null);
  const gesture = useMemo(() => createTouchGesture({ scan, viewSize, onCursorChange: setCursor }), [scan, viewSize]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View style={styles.graphics}>
          <ScanGraphics scan={scan} viewSize={viewSize} chipBounds={chipBounds} />
          {cursor && <CornerCursor cursor={cursor} />}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  graphics: { flex: 1, pointerEvents: "none" },
});
