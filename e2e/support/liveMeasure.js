// Drives Capture and Live Measure.
import { expect } from "@playwright/test";

import { projectToView } from "../../app/src/screens/liveMeasure/scan/projection.js";
import { getCameraPose, getPrimitiveCorners } from "../../dev/simulator/index.js";
import { PREVIEW_SCENES, createWorldToClip } from "../../dev/standIns/depthSensor/previewScenes.js";
import { getVisibleText } from "./app.js";
import { getButton, getHeading } from "./locators.js";

// A walk around the simulated object takes a fixed number of frames, however slowly the computer renders them.
const SCAN_TIMEOUT_MS = 90_000;
const CURSOR_OFFSET = 40;

/** Goes from Home to Live Measure. */
export async function openLiveMeasure(page, modeLabel = "Box") {
  await getButton(page, "New Measurement").click();
  await getButton(page, modeLabel).click();
}

export function waitForGoodTracking(page) {
  return expect(getVisibleText(page, "Tracking good")).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
}

/** Presses the shutter once the result is good, ending on Review. */
export async function captureWhenGood(page) {
  await waitForGoodTracking(page);
  await getButton(page, "Capture").click();
  await expect(getHeading(page, "Review Measurement")).toBeVisible();
}

export function expectDimensionsNear(measurement, expectedDimensions, toleranceCm) {
  for (const [key, expectedCm] of Object.entries(expectedDimensions)) {
    expect(Math.abs(measurement[key] - expectedCm), `${key} is ${measurement[key]}`).toBeLessThanOrEqual(toleranceCm);
  }
}

/**
 * Returns where the picture shows the box scene's carton of `role` ("cargo" or "neighbor"), under the preview option
 * `cameraMotion=still`: its visible base corners and the centre of its top.
 */
export function locateCarton(page, role = "cargo") {
  const scene = PREVIEW_SCENES.box;
  const carton = scene.objects.find((object) => object.role === role);
  const worldToClip = createWorldToClip(getCameraPose(scene, 0), page.viewportSize());
  const project = (worldPoint) => projectToView(worldToClip, page.viewportSize(), worldPoint);
  const corners = getPrimitiveCorners(carton).map(project);
  const top = project([carton.center[0], carton.size[1], carton.center[2]]);
  return { left: corners[4], front: corners[5], right: corners[1], top };
}

export function tapPicture(page, { x, y }) {
  return page.mouse.click(x, y);
}

/** Touches `start` and drags until the cursor, which floats above the finger, is on `target`. Does not release. */
export async function dragCursor(page, start, target) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + CURSOR_OFFSET, { steps: 6 });
}
