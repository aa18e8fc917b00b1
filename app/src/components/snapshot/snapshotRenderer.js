import { WebGLRenderer } from "three";

/** Draws snapshot scenes into an expo-gl context: one frame after each request, and none while idle. */
export function createSnapshotRenderer(gl) {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  // expo-gl has no canvas element. three reads only its size and registers context-loss listeners on it.
  const canvas = { width, height, addEventListener() {}, removeEventListener() {} };
  const renderer = new WebGLRenderer({ canvas, context: gl });
  let frameRequestId = null;

  function cancelRender() {
    if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
    frameRequestId = null;
  }

  return {
    requestRender(snapshotScene) {
      cancelRender();
      frameRequestId = requestAnimationFrame(() => {
        snapshotScene.setAspect(width / height);
        renderer.render(snapshotScene.scene, snapshotScene.camera);
        gl.endFrameEXP();
      });
    },
    dispose() {
      cancelRender();
      renderer.dispose();
    },
  };
}
