import { createDimensioner } from "../../app/src/dimensioning/index.js";

/** Feeds `frames` in order to a new dimensioner and returns its final Estimate. */
export function replayScene({ mode, targetPoint, frames }) {
  const dimensioner = createDimensioner({ mode });
  dimensioner.setTarget(targetPoint);
  frames.forEach((frame) => dimensioner.addFrame(frame));
  return dimensioner.getEstimate();
}
