import { LIMITS } from "@cubemark/common/limits";
import { formatRange } from "@cubemark/common/units";

import { REASONS } from "../../dimensioning/index.js";
import { SCREEN_REASONS } from "./scan/liveResult.js";
import { CORNER_POINT_COUNT } from "./scan/scan.js";

const OBJECT_NAMES = { box: "box", irregular: "object", pallet: "pallet" };

const TRACKING_LINES = {
  initializing: "Move the phone slowly from side to side.",
  excessiveMotion: "Move the phone more slowly.",
  insufficientFeatures: "Add light, or show more of the surroundings.",
  insufficientLight: "It's too dark here. Add light.",
};

const READY_LINES = {
  box: "Box found. Tap the shutter to capture.",
  irregular: "Object measured. Tap the shutter to capture.",
  pallet: "Pallet measured. Tap the shutter to capture.",
};

const CORNER_LINES = [
  "Tap a bottom corner of the box.",
  "Tap the next bottom corner.",
  "Tap a third bottom corner.",
  "Now tap the top of the box.",
];

function listReasonLines(objectName, { lengthUnit }) {
  return {
    [REASONS.NO_DEPTH]: `Aim at a part of the ${objectName} that isn't shiny or black.`,
    [REASONS.NO_OBJECT]: `Aim the crosshair at the ${objectName}.`,
    [REASONS.NO_SUPPORT]: `Tilt down to show what the ${objectName} stands on.`,
    [REASONS.CUT_OFF]: `Step back until the whole ${objectName} is in view.`,
    [REASONS.TOO_FAR]: `Move closer to the ${objectName}.`,
    [REASONS.TOO_CLOSE]: "Too close. Step back.",
    [REASONS.TOP_HIDDEN]: "Raise the phone to show the top of the box.",
    [REASONS.SIDE_HIDDEN]: "Move to a corner of the box to show two sides.",
    [REASONS.NOT_A_BOX]: "This doesn't look like a box. Try Irregular.",
    [REASONS.WALK_AROUND]: `Walk slowly around the ${objectName}.`,
    [REASONS.HOLD_STEADY]: "Hold steady.",
    [REASONS.TRACKING_LIMITED]: "Move slowly, and add light if you can.",
    [REASONS.TRACKING_LOST]: "Position lost. Move the phone slowly.",
    [SCREEN_REASONS.OUT_OF_VIEW]: `Aim at the ${objectName} again, or tap another one.`,
    [SCREEN_REASONS.OUT_OF_RANGE]: `Each side must be ${formatRange(LIMITS.dimensionCm, lengthUnit)}.`,
  };
}

function getCornerLine(cornerPoints, { quality, reason }) {
  if (cornerPoints.length < CORNER_POINT_COUNT) return CORNER_LINES[cornerPoints.length];
  if (quality !== "poor") return "Drag a point to adjust it, or tap the shutter.";
  if (reason === REASONS.NOT_A_BOX) return "These points don't make a box. Drag one to fix it.";
  if (reason === REASONS.TOO_FAR) return "Move closer, then drag each point onto its corner.";
  return reason === SCREEN_REASONS.OUT_OF_VIEW ? "Aim at the box again." : null;
}

/** Returns the one most urgent instruction for a state of the scan's store. */
export function getGuidance({ mode, tool, tracking, cornerPoints, result, isFrozen }, units) {
  if (isFrozen) return "Captured";
  const reasonLines = listReasonLines(OBJECT_NAMES[mode], units);
  if (tracking !== "normal") return TRACKING_LINES[tracking] ?? reasonLines[REASONS.TRACKING_LOST];
  const cornerLine = tool === "corners" ? getCornerLine(cornerPoints, result) : null;
  if (cornerLine) return cornerLine;
  return result.quality === "good" ? READY_LINES[mode] : reasonLines[result.reason ?? REASONS.NO_OBJECT];
}
