// A zoom is `{scale, x, y}`: the image's scale, and the offset of its centre from the frame's centre in points.
export const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Multiplies the scale by `factor`, keeping the image point under `focus` (relative to the frame's centre) fixed. */
export function scaleAround(zoom, factor, focus) {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focus.x + (zoom.x - focus.x) * ratio, y: focus.y + (zoom.y - focus.y) * ratio };
}

/** Limits the offset so that no edge of the image is dragged into the frame. */
export function constrainZoom({ scale, x, y }, imageSize, frameSize) {
  const displayScale = scale * Math.min(frameSize.width / imageSize.width, frameSize.height / imageSize.height);
  const maxX = Math.max(0, (imageSize.width * displayScale - frameSize.width) / 2);
  const maxY = Math.max(0, (imageSize.height * displayScale - frameSize.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
