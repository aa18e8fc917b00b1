import { createAccount } from "../support/accounts.js";
import { getVisibleText, setPreviewOptions, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { captureWhenGood, openLiveMeasure, waitForGoodTracking } from "../support/liveMeasure.js";
import { getButton, getHeading } from "../support/locators.js";
import { saveReview, waitForStoredMeasurements } from "../support/measurementScreens.js";

async function signInWithFixedSensor(page, previewOptions) {
  const account = await createAccount();
  await signInToApp(page, account, { previewOptions: { depthSensor: "fixed", ...previewOptions } });
  return account;
}

async function expectVerifyWarning(page) {
  await expect(getVisibleText(page, "Verify before operational use")).toBeVisible();
  await saveReview(page);
  await expect(getVisibleText(page, "Verify", { exact: true })).toBeVisible();
}

test("a forced capture is stored as poor, with the Verify badge and warning", async ({ page }) => {
  const account = await signInWithFixedSensor(page, { quality: "poor" });
  await openLiveMeasure(page);
  await expect(getVisibleText(page, "Step back until the whole box is in view.")).toBeVisible();
  await expect(getButton(page, "Capture")).toBeDisabled();

  await getButton(page, "Capture anyway").click();

  await expectVerifyWarning(page);
  const measurements = await waitForStoredMeasurements(account, account.personalWorkspace, 1);
  expect(measurements).toMatchObject([{ trackingQuality: "poor", needsVerification: true }]);
});

test("a good capture with a side under 10 cm also has the Verify warning", async ({ page }) => {
  await signInWithFixedSensor(page, { heightCm: 6 });
  await openLiveMeasure(page);

  await captureWhenGood(page);

  await expectVerifyWarning(page);
});

test("denied camera access is explained, and measuring starts once Settings allow it", async ({ page }) => {
  await signInWithFixedSensor(page, { cameraPermission: "denied" });
  await getButton(page, "New Measurement").click();
  await expect(getVisibleText(page, "so it needs camera access")).toBeVisible();

  await getButton(page, "Open Settings").click();
  await getButton(page, "Box").click();

  await waitForGoodTracking(page);
});

test("an interruption hides the result, and measuring resumes by itself", async ({ page }) => {
  await signInToApp(page, await createAccount());
  await openLiveMeasure(page);
  await waitForGoodTracking(page);

  await setPreviewOptions(page, { tracking: "interrupted" });
  await expect(getHeading(page, "Camera interrupted")).toBeVisible();
  await expect(getButton(page, "Capture")).toBeHidden();

  await setPreviewOptions(page, { tracking: "normal" });
  await waitForGoodTracking(page);
});

test("a sensor that fails to start can be retried", async ({ page }) => {
  await signInWithFixedSensor(page, { sensorFault: "start" });
  await openLiveMeasure(page);
  await expect(getHeading(page, "The depth sensor stopped")).toBeVisible();

  await setPreviewOptions(page, { sensorFault: null });
  await getButton(page, "Try again").click();

  await waitForGoodTracking(page);
});

test("Save and next returns to the camera in the mode that was last chosen", async ({ page }) => {
  const account = await signInWithFixedSensor(page);
  await openLiveMeasure(page);
  await page.getByRole("radio", { name: "Pallet" }).click();
  await captureWhenGood(page);

  await getButton(page, "Save and next").click();
  await expect(page.getByRole("radio", { name: "Pallet" })).toBeChecked();
  await captureWhenGood(page);
  await saveReview(page);

  const measurements = await waitForStoredMeasurements(account, account.personalWorkspace, 2);
  expect(measurements.map(({ mode }) => mode)).toEqual(["pallet", "pallet"]);
});

test("discarding a capture in Review returns to a running camera", async ({ page }) => {
  const account = await signInWithFixedSensor(page);
  await openLiveMeasure(page);
  await captureWhenGood(page);

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await setPreviewOptions(page, { heightCm: 35 });
  await expect(getVisibleText(page, "H 35.0 cm")).toBeVisible();
  await captureWhenGood(page);
  await saveReview(page);

  expect(await waitForStoredMeasurements(account, account.personalWorkspace, 1)).toMatchObject([{ heightCm: 35 }]);
});
