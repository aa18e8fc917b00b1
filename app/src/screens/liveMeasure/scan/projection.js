import { Matrix4, Vector3, Vector4 } from "three";

// A view point is `{x, y}` in points from the camera view's top left corner. A world point is `[x, y, z]` in metres.

const MIN_DEPTH_M = 0.05;

/** Returns the view point of `worldPoint`, or null when it lies behind the camera. */
export function projectToView(worldToClip, viewSize, worldPoint) {
  const { x, y, w } = new Vector4(...worldPoint, 1).applyMatrix4(new Matrix4().fromArray(worldToClip));
  if (w < MIN_DEPTH_M) return null;
  return { x: ((1 + x / w) * viewSize.width) / 2, y: ((1 - y / w) * viewSize.height) / 2 };
}

export function isInView(worldToClip, worldPoint) {
  const viewPoint = projectToView(worldToClip, { width: 1, height: 1 }, worldPoint);
  return viewPoint !== null && [viewPoint.x, viewPoint.y].every((fraction) => fraction >= 0 && fraction <= 1);
}

/** The camera is the one world point whose clip x, y and w are all zero. */
export function getCameraPosition(worldToClip) {
  const { x, y, z, w } = new Vector4(0, 0, 1, 0).applyMatrix4(new Matrix4().fromArray(worldToClip).invert());
  return [x / w, y / w, z / w];
}

/** Returns the engine's Ray from the camera through `viewPoint`. */
export function createViewRay(worldToClip, viewSize, viewPoint) {
  const origin = getCameraPosition(worldToClip);
  const clipPoint = new Vector3((2 * viewPoint.x) / viewSize.width - 1, 1 - (2 * viewPoint.y) / viewSize.height, 0.5);
  const worldPoint = clipPoint.applyMatrix4(new Matrix4().fromArray(worldToClip).invert());
  const direction = worldPoint.sub(new Vector3(...origin)).normalize();
  return { origin, direction: direction.toArray() };
}
