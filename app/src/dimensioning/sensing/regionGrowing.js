const COLUMN_STEPS = [1, -1, 0, 0];
const ROW_STEPS = [0, 0, 1, -1];
const MEMBER = 1;
const REJECTED = 2;
const UNREADABLE = 3;
// A region this close to the image border may continue beyond it.
const BORDER_MARGIN_PX = 2;
const OVERFLOW_STRIDE_INCREMENT = 3;
// A seed moves to the nearest lattice pixel, which must not lie across an edge from it.
const MAX_SEED_SHIFT_M = 0.05;
const MIN_GAP_DEPTH_MM = 20;
// Low-confidence readings are noisy, so they must lie farther back to count as a gap.
const MIN_UNCERTAIN_GAP_DEPTH_MM = 100;

/**
 * Calls `growAtStride(stride)` at the stride that `expectedAreaPx` suggests for `targetCount` surfels, and again if the
 * count falls outside its limits, which bounds the cost of a frame.
 * Returns null, or the region with `stride` and `areaPx`.
 */
export function growSampledRegion(expectedAreaPx, { minCount, targetCount, maxCount }, growAtStride) {
  let stride = Math.max(1, Math.round(Math.sqrt(expectedAreaPx / targetCount)));
  let region = growAtStride(stride);
  if (region.surfels.length < minCount && stride > 1) {
    stride = 1;
    region = growAtStride(stride);
  }
  while (region.surfels.length >= maxCount) {
    stride += OVERFLOW_STRIDE_INCREMENT;
    region = growAtStride(stride);
  }
  return region.surfels.length < minCount ? null : { ...region, stride, areaPx: region.surfels.length * stride ** 2 };
}

/**
 * Grows a region over the pixel lattice of spacing `stride` that passes through `seed`. Only visited pixels are read.
 * `isMember(surfel)` tests a surfel, and `isConnected(from, to)` a step between two members. Growth crosses up to
 * `maxHolePx` of unreadable pixels, and stops near `maxCount` surfels.
 * Returns { surfels, boundary, touchesBorder, hasCrossedHole, growFrom(seed) }. Each entry of `boundary` is
 * { surfel, stepU, stepV }: a member and the direction of a neighbour that is not one.
 */
export function growRegion(camera, seed, { stride, readSurfel, isMember, isConnected, maxHolePx, maxCount }) {
  const { width, height, depthMm, confidence } = camera;
  const states = new Uint8Array(width * height);
  const surfels = [];
  const boundary = [];
  const maxU = width - BORDER_MARGIN_PX;
  const maxV = height - BORDER_MARGIN_PX;
  const region = { surfels, boundary, touchesBorder: false, hasCrossedHole: false, growFrom };

  /** Whether a pixel between two surfels lies well behind both, as in the narrow gap between two boxes. */
  function hasGapBetween(from, to, indexStep) {
    const farMm = 1000 * (from.depth > to.depth ? from.depth : to.depth);
    const endIndex = to.v * width + to.u;
    for (let index = from.v * width + from.u + indexStep; index !== endIndex; index += indexStep) {
      const excessMm = depthMm[index] - farMm;
      if (excessMm < MIN_GAP_DEPTH_MM) continue;
      if (excessMm > MIN_UNCERTAIN_GAP_DEPTH_MM || confidence === null || confidence[index] !== 0) return true;
    }
    return false;
  }

  /** Returns whether the neighbour of `from` in the given direction belongs to the region. */
  function visitNeighbor(from, stepU, stepV) {
    for (let distance = stride; distance <= stride + maxHolePx; distance += stride) {
      const u = from.u + stepU * distance;
      const v = from.v + stepV * distance;
      if (u < BORDER_MARGIN_PX || v < BORDER_MARGIN_PX || u >= maxU || v >= maxV) {
        region.touchesBorder = true;
        return false;
      }
      const index = v * width + u;
      const state = states[index];
      if (state === UNREADABLE) continue;
      if (state !== 0) return state === MEMBER;
      const surfel = readSurfel(u, v);
      if (surfel === null) {
        states[index] = UNREADABLE;
        continue;
      }
      if (!isMember(surfel)) {
        states[index] = REJECTED;
        return false;
      }
      if (!isConnected(from, surfel) || hasGapBetween(from, surfel, stepV * width + stepU)) return false;
      if (distance > stride) region.hasCrossedHole = true;
      states[index] = MEMBER;
      surfels.push(surfel);
      return true;
    }
    return false;
  }

  function growFrom({ u, v, depth }) {
    const latticeU = seed.u + stride * Math.round((u - seed.u) / stride);
    const latticeV = seed.v + stride * Math.round((v - seed.v) / stride);
    const start = states[latticeV * width + latticeU] === 0 ? readSurfel(latticeU, latticeV) : null;
    if (start === null || !isMember(start) || Math.abs(start.depth - depth) > MAX_SEED_SHIFT_M) return;
    states[latticeV * width + latticeU] = MEMBER;
    for (let next = surfels.push(start) - 1; next < surfels.length && surfels.length < maxCount; next++) {
      const surfel = surfels[next];
      for (let direction = 0; direction < 4; direction++) {
        const stepU = COLUMN_STEPS[direction];
        const stepV = ROW_STEPS[direction];
        if (states[(surfel.v + stepV * stride) * width + surfel.u + stepU * stride] === MEMBER) continue;
        if (!visitNeighbor(surfel, stepU, stepV)) boundary.push({ surfel, stepU, stepV });
      }
    }
  }

  growFrom(seed);
  return region;
}
