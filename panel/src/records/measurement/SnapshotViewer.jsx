import { decodePly } from "@cubemark/common/snapshot/ply";
import { createSnapshotScene } from "@cubemark/common/snapshot/scene";
import { useEffect, useRef } from "react";
import { IoAdd, IoRemove } from "react-icons/io5";
import { WebGLRenderer } from "three";

import { IconButton } from "../../components/Button.jsx";
import styles from "./Snapshot.module.css";

const RADIANS_PER_PIXEL = 0.008;
const KEY_STEP_RADIANS = 0.15;
const ZOOM_STEP = 1.25;
const KEY_DIRECTIONS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };

/** Adds a canvas that fills `container`, and returns `{update(changeScene), dispose()}`. It draws only on change. */
function mountScene(container, sceneOptions) {
  const snapshot = createSnapshotScene(sceneOptions);
  const renderer = new WebGLRenderer({ antialias: true });
  renderer.setPixelRatio(window.devicePixelRatio);
  container.append(renderer.domElement);

  function update(changeScene) {
    changeScene(snapshot);
    renderer.render(snapshot.scene, snapshot.camera);
  }

  const observer = new ResizeObserver(([{ contentRect }]) => {
    renderer.setSize(contentRect.width, contentRect.height, false);
    update(({ setAspect }) => setAspect(contentRect.width / contentRect.height));
  });
  observer.observe(container);

  function dispose() {
    observer.disconnect();
    snapshot.dispose();
    renderer.dispose();
    renderer.forceContextLoss();
    renderer.domElement.remove();
  }

  return { update, dispose };
}

/** Draws the PLY `bytes` in the measured box. It throws when the file is unreadable or WebGL is unavailable. */
export function SnapshotViewer({ bytes, lengthCm, widthCm, heightCm }) {
  const containerRef = useRef(null);
  const viewRef = useRef(null);

  useEffect(() => {
    const dimensions = { lengthCm, widthCm, heightCm };
    viewRef.current = mountScene(containerRef.current, { points: decodePly(bytes), dimensions });
    return viewRef.current.dispose;
  }, [bytes, lengthCm, widthCm, heightCm]);

  const rotateScene = ([right, down], scale) =>
    viewRef.current.update(({ rotateBy }) => rotateBy(right * scale, down * scale));
  const zoomScene = (factor) => viewRef.current.update(({ zoomBy }) => zoomBy(factor));

  function rotateWithPointer({ currentTarget, pointerId, movementX, movementY }) {
    if (currentTarget.hasPointerCapture(pointerId)) rotateScene([movementX, movementY], RADIANS_PER_PIXEL);
  }

  function rotateWithKey(event) {
    if (!(event.key in KEY_DIRECTIONS)) return;
    event.preventDefault();
    rotateScene(KEY_DIRECTIONS[event.key], KEY_STEP_RADIANS);
  }

  return (
    <>
      <div
        ref={containerRef}
        className={styles.canvasContainer}
        role="application"
        aria-label="3D snapshot. Rotate it with the arrow keys."
        tabIndex={0}
        onPointerDown={({ currentTarget, pointerId }) => currentTarget.setPointerCapture(pointerId)}
        onPointerMove={rotateWithPointer}
        onKeyDown={rotateWithKey}
      />
      <p className={styles.hint}>3D snapshot · drag to rotate</p>
      <div className={styles.zoomControls}>
        <IconButton label="Zoom out" icon={IoRemove} onClick={() => zoomScene(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon={IoAdd} onClick={() => zoomScene(ZOOM_STEP)} />
      </div>
    </>
  );
}
