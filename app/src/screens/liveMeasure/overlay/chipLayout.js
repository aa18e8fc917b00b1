import { MathUtils } from "three";

const GAP = 8;

/** The unit normal of an edge that points away from `center`. A height chip always goes to the right. */
function getOutwardNormal({ start, end, dimensionKey }, midpoint, center) {
  if (dimensionKey === "heightCm") return { x: 1, y: 0 };
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  const normal = { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
  const sign = normal.x * (midpoint.x - center.x) + normal.y * (midpoint.y - center.y) < 0 ? -1 : 1;
  return { x: sign * normal.x, y: sign * normal.y };
}

function placeBesideEdge(edge, center, { width, height }) {
  const midpoint = { x: (edge.start.x + edge.end.x) / 2, y: (edge.start.y + edge.end.y) / 2 };
  const normal = getOutwardNormal(edge, midpoint, center);
  const distance = GAP + (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2;
  const left = midpoint.x + normal.x * distance - width / 2;
  return { left, top: midpoint.y + normal.y * distance - height / 2, width, height };
}

function clampToBounds(frame, bounds) {
  return {
    ...frame,
    left: MathUtils.clamp(frame.left, bounds.left + GAP, bounds.left + bounds.width - frame.width - GAP),
    top: MathUtils.clamp(frame.top, bounds.top + GAP, bounds.top + bounds.height - frame.height - GAP),
  };
}

function isOverlapping(a, b) {
  return a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;
}

/** Moves `frame` up or down to the nearest row that none of `placedFrames` occupies. */
function avoidOverlap(frame, placedFrames, bounds) {
  const tops = placedFrames.flatMap((placed) => [
    placed.top - frame.height - GAP / 2,
    placed.top + placed.height + GAP / 2,
  ]);
  const candidates = [frame.top, ...tops]
    .sort((a, b) => Math.abs(a - frame.top) - Math.abs(b - frame.top))
    .map((top) => clampToBounds({ ...frame, top }, bounds));
  return candidates.find((candidate) => !placedFrames.some((placed) => isOverlapping(candidate, placed))) ?? frame;
}

/**
 * Returns a `{left, top, width, height}` for each of `chips` ({edge, size}): beside its edge, away from `center`,
 * inside `bounds` and clear of the other chips.
 */
export function layOutChips(chips, center, bounds) {
  const frames = [];
  for (const { edge, size } of chips) {
    frames.push(avoidOverlap(clampToBounds(placeBesideEdge(edge, center, size), bounds), frames, bounds));
  }
  return frames;
}
