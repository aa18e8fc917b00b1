import { LIMITS } from "@cubemark/common/limits";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";

import { REASONS } from "../../../dimensioning/index.js";
import { isInView } from "./projection.js";

/** Reasons that the screen adds to the engine's. */
export const SCREEN_REASONS = { OUT_OF_RANGE: "out-of-range", OUT_OF_VIEW: "out-of-view" };

const TENTHS_PER_CM = 10;
const CM_PER_M = 100;

function roundDimensions(box) {
  return Object.fromEntries(DIMENSION_KEYS.map((key) => [key, Math.round(box[key] * TENTHS_PER_CM) / TENTHS_PER_CM]));
}

function isWithinLimits(dimensions) {
  const { min, max } = LIMITS.dimensionCm;
  return Object.values(dimensions).every((sideCm) => sideCm >= min && sideCm <= max);
}

function getBoxCenter({ baseCenter: [x, y, z], heightCm }) {
  return [x, y + heightCm / CM_PER_M / 2, z];
}

/**
 * Returns the engine's Estimate as the screen shows and saves it, with `dimensions` rounded to 0.1 cm.
 * `dimensions` is null when there is nothing that could be captured, even by force.
 */
export function createLiveResult(estimate, worldToClip) {
  const result = { ...estimate, dimensions: null };
  if (!estimate.box) return result;
  const dimensions = roundDimensions(estimate.box);
  if (!isWithinLimits(dimensions)) {
    const reason = estimate.quality === "poor" ? estimate.reason : SCREEN_REASONS.OUT_OF_RANGE;
    return { ...result, quality: "poor", reason };
  }
  if (!worldToClip) return { ...result, dimensions, quality: "poor", reason: REASONS.TRACKING_LIMITED };
  // The engine keeps a locked box for a while. Its size must not be saved with a picture of another parcel.
  if (!isInView(worldToClip, getBoxCenter(estimate.box))) {
    return { ...result, quality: "poor", reason: SCREEN_REASONS.OUT_OF_VIEW };
  }
  return { ...result, dimensions };
}
