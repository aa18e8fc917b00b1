import { createAccount, createCompany } from "../support/accounts.js";
import { getVisibleText, setPreviewOptions, signInToApp } from "../support/app.js";
import { test } from "../support/fixtures.js";
import {
  captureWhenGood,
  dragCursor,
  locateCarton,
  openLiveMeasure,
  tapPicture,
  waitForGoodTracking,
} from "../support/liveMeasure.js";
import { getButton, getHeading } from "../support/locators.js";
import { getRow, saveReview, waitForStoredMeasurements } from "../support/measurementScreens.js";

test("a box, from the permission to its snapshot", async ({ page, saveScreenshot }) => {
  await signInToApp(page, await createAccount(), { previewOptions: { cameraPermission: "denied" } });
  await getButton(page, "New Measurement").click();
  await getHeading(page, "Camera access is off").waitFor();
  await saveScreenshot("capture-denied");
  await getButton(page, "Open Settings").click();
  await getButton(page, "Box").waitFor();
  await saveScreenshot("capture");

  await getButton(page, "Box").click();
  await getVisibleText(page, "Box found").waitFor();
  await saveScreenshot("live-box");
  await getButton(page, "Help").click();
  await saveScreenshot("live-help");
  await getButton(page, "Close").click();

  await captureWhenGood(page);
  await page.getByRole("img", { name: "3D snapshot" }).waitFor();
  await saveScreenshot("live-review");
  await getButton(page, "Show 3D snapshot full screen").click();
  await saveScreenshot("snapshot-full-screen");
});

for (const modeLabel of ["Irregular", "Pallet"]) {
  test(`a walk-around in ${modeLabel} mode`, async ({ page, saveScreenshot }) => {
    const name = `live-${modeLabel.toLowerCase()}`;
    await signInToApp(page, await createAccount());
    await openLiveMeasure(page, modeLabel);
    await getVisibleText(page, "Walk slowly around").waitFor();
    await saveScreenshot(`${name}-walking`);
    await waitForGoodTracking(page);
    await saveScreenshot(name);
    await captureWhenGood(page);
    await getButton(page, "Show 3D snapshot full screen").click();
    await saveScreenshot(`${name}-snapshot`);
  });
}

test("a snapshot that is loading, and then unreachable", async ({ page, createPhone, saveScreenshot }) => {
  const account = await createAccount();
  const otherPhone = await createPhone();
  await signInToApp(otherPhone, account, { previewOptions: { depthSensor: "fixed" } });
  await openLiveMeasure(otherPhone);
  await captureWhenGood(otherPhone);
  await saveReview(otherPhone);
  const [{ modelFileKey }] = await waitForStoredMeasurements(account, account.personalWorkspace, 1);

  await signInToApp(page, account);
  let failDownload;
  const failurePromise = new Promise((resolve) => (failDownload = resolve));
  await page.route(`**/media/${modelFileKey}*`, (route) => failurePromise.then(() => route.abort()));
  await getRow(page, "Box measurement").click();
  await saveScreenshot("snapshot-loading");
  failDownload();
  await getVisibleText(page, "Connect to the internet to see").waitFor();
  await saveScreenshot("snapshot-offline");
});

test("corner tapping", async ({ page, saveScreenshot }) => {
  await signInToApp(page, await createAccount(), { previewOptions: { cameraMotion: "still" } });
  await openLiveMeasure(page);
  await waitForGoodTracking(page);
  await getButton(page, "Tap corners").click();
  const { left, front, right, top } = locateCarton(page);
  await tapPicture(page, left);
  await tapPicture(page, front);
  await dragCursor(page, top, right);
  await getVisibleText(page, "Tap a third bottom corner.").waitFor();
  await saveScreenshot("live-corners-dragging");
  await page.mouse.up();
  await tapPicture(page, top);
  await getVisibleText(page, "Drag a point to adjust it").waitFor();
  await saveScreenshot("live-corners");
});

for (const startStatus of ["starting", "installing", "paused"]) {
  test(`a sensor that is ${startStatus}`, async ({ page, saveScreenshot }) => {
    await signInToApp(page, await createAccount(), { previewOptions: { startStatus } });
    await openLiveMeasure(page);
    await saveScreenshot(`live-${startStatus}`);
  });
}

test("imperial units, weak results and sensor faults", async ({ page, saveScreenshot }) => {
  const { owner, workspace } = await createCompany({ unitSystem: "imperial" });
  await signInToApp(page, owner, { workspace, previewOptions: { depthSensor: "fixed" } });
  await openLiveMeasure(page);
  const states = [
    ["live-searching", { quality: "poor", reason: "no-object" }, "Aim the crosshair"],
    ["live-poor", { reason: null }, "Step back until"],
    ["live-fair-imperial", { quality: "fair" }, "Move closer"],
    ["live-out-of-range", { quality: "good", heightCm: 0.5 }, "Each side must be"],
    ["live-interrupted", { tracking: "interrupted" }, "Camera interrupted"],
    ["live-failed", { sensorFault: "frame" }, "The depth sensor stopped"],
  ];
  for (const [name, previewOptions, text] of states) {
    await setPreviewOptions(page, previewOptions);
    await getVisibleText(page, text).waitFor();
    await saveScreenshot(name);
  }
});
