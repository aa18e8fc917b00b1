import { decodePly } from "@cubemark/common/snapshot/ply";

import { createAccount } from "../support/accounts.js";
import { getVisibleText, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
  captureWhenGood,
  dragCursor,
  expectDimensionsNear,
  locateCarton,
  openLiveMeasure,
  tapPicture,
  waitForGoodTracking,
} from "../support/liveMeasure.js";
import { getButton } from "../support/locators.js";
import { saveReview, waitForStoredMeasurements } from "../support/measurementScreens.js";

// These flows run the real engine on depth frames of the simulated scenes.

const BOX_DIMENSIONS = { lengthCm: 50, widthCm: 40, heightCm: 30 };
const MODE_CASES = [
  { label: "Box", mode: "box", dimensions: BOX_DIMENSIONS, toleranceCm: 1 },
  { label: "Irregular", mode: "irregular", dimensions: { lengthCm: 80, widthCm: 40, heightCm: 55 }, toleranceCm: 1.5 },
  { label: "Pallet", mode: "pallet", dimensions: { lengthCm: 120, widthCm: 80, heightCm: 110 }, toleranceCm: 2 },
];

async function startMeasuring(page, modeLabel, previewOptions) {
  const account = await createAccount();
  await signInToApp(page, account, { previewOptions });
  await openLiveMeasure(page, modeLabel);
  return account;
}

async function saveMeasurement(page, account) {
  await saveReview(page);
  const [measurement] = await waitForStoredMeasurements(account, account.personalWorkspace, 1);
  return measurement;
}

async function startTappingCorners(page) {
  const account = await startMeasuring(page, "Box", { cameraMotion: "still" });
  await waitForGoodTracking(page);
  await getButton(page, "Tap corners").click();
  await expect(getVisibleText(page, "0 of 4 points")).toBeVisible();
  return account;
}

async function tapPoints(page, points) {
  for (const point of points) await tapPicture(page, point);
}

for (const { label, mode, dimensions, toleranceCm } of MODE_CASES) {
  test(`${label} mode measures within ${toleranceCm} cm`, async ({ page }) => {
    const account = await startMeasuring(page, label);

    await captureWhenGood(page);

    const measurement = await saveMeasurement(page, account);
    expect(measurement).toMatchObject({ mode, source: "lidar", trackingQuality: "good", editedAfterCapture: false });
    expectDimensionsNear(measurement, dimensions, toleranceCm);
  });
}

test("a capture uploads its picture and a 3D snapshot that fits the box", async ({ page }) => {
  const account = await startMeasuring(page, "Box");
  await captureWhenGood(page);

  const { photos, modelFileKey } = await saveMeasurement(page, account);

  expect(photos).toMatchObject([{ imported: false }]);
  const response = await page.request.get(`${process.env.E2E_API_URL}/media/${modelFileKey}`, {
    headers: { Authorization: `Bearer ${account.token}` },
  });
  const points = decodePly(await response.body());
  const maxima = [0, 1, 2].map((axis) => Math.max(...points.filter((_, index) => index % 3 === axis).map(Math.abs)));
  expect(points.length / 3).toBeLessThanOrEqual(20_000);
  expect(maxima).toEqual([0.25, 0.3, 0.2].map((expectedM) => expect.closeTo(expectedM, 1.3)));
});

test("a walk-around shows the sides that were seen, and cannot be captured from one side", async ({ page }) => {
  await startMeasuring(page, "Pallet", { cameraMotion: "still" });

  await expect(getVisibleText(page, "Walk slowly around the pallet.")).toBeVisible();
  await expect(getVisibleText(page, /^[12] of 4 sides$/)).toBeVisible();
  await expect(getButton(page, "Capture")).toBeDisabled();
});

test("tapping another carton measures that one", async ({ page }) => {
  const account = await startMeasuring(page, "Box", { cameraMotion: "still" });
  await waitForGoodTracking(page);

  await tapPicture(page, locateCarton(page, "neighbor").top);
  await expect(getVisibleText(page, /^H (19|20)\.\d cm$/)).toBeVisible();
  await getButton(page, "Capture").click();

  expectDimensionsNear(await saveMeasurement(page, account), { lengthCm: 32, widthCm: 24, heightCm: 20 }, 2);
});

test("three base corners and the top measure a box", async ({ page }) => {
  const account = await startTappingCorners(page);
  const { left, front, right, top } = locateCarton(page);

  await tapPoints(page, [left, front, right]);
  await expect(getVisibleText(page, "Now tap the top of the box.")).toBeVisible();
  await expect(getButton(page, "Capture")).toBeDisabled();
  await tapPicture(page, top);
  await getButton(page, "Capture").click();

  expectDimensionsNear(await saveMeasurement(page, account), BOX_DIMENSIONS, 1);
});

test("dragging moves a misplaced corner, and Undo takes back one step at a time", async ({ page }) => {
  await startTappingCorners(page);
  const { left, front, right, top } = locateCarton(page);
  const edgeMidpoint = { x: (left.x + front.x) / 2, y: (left.y + front.y) / 2 };
  const fullLengthChip = getVisibleText(page, /^L (49|50)\.\d cm$/);
  await tapPoints(page, [edgeMidpoint, front, right, top]);
  await expect(getVisibleText(page, /^L (≈ )?(39|40)\.\d cm$/)).toBeVisible();

  await dragCursor(page, edgeMidpoint, left);
  await expect(getVisibleText(page, "Corner 1")).toBeVisible();
  await page.mouse.up();
  await expect(fullLengthChip).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(fullLengthChip).toBeHidden();
  await getButton(page, "Undo").click();
  await expect(getVisibleText(page, "3 of 4 points")).toBeVisible();
});
