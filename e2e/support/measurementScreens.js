// Drives the app's measurement screens.
import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { setPreviewOptions, signInToApp } from "./app.js";
import { getButton, getHeading } from "./locators.js";

export function getField(page, name) {
  return page.getByRole("textbox", { name });
}

/** Finds a labelled figure, such as "Dim weight 12.0 kg". */
export function getFigure(page, name) {
  return page.getByRole("group", { name, exact: true });
}

/** Finds the list row of the measurement named `title`. */
export function getRow(page, title) {
  return page.getByRole("button", { name: title }).filter({ hasText: "×" });
}

/** Signs in on a phone that has no depth sensor, so that New Measurement opens Manual Entry. */
export function signInWithoutSensor(page, account, workspace) {
  return signInToApp(page, account, { workspace, previewOptions: { depthSensor: "none" } });
}

export async function fillDimensions(page, [length, width, height]) {
  await getField(page, "Length").fill(length);
  await getField(page, "Width").fill(width);
  await getField(page, "Height").fill(height);
}

/** Goes from Home, through Manual Entry, to Review. */
export async function reviewManualEntry(page, dimensionTexts = ["50", "40", "30"]) {
  await getButton(page, "New Measurement").click();
  await fillDimensions(page, dimensionTexts);
  await getButton(page, "Continue").click();
  await expect(getHeading(page, "Review Measurement")).toBeVisible();
}

/** Saves from Review, ending on Measurement Detail. */
export async function saveReview(page) {
  await getButton(page, "Save").click();
  await expect(getHeading(page, "Measurement")).toBeVisible();
}

/** Saves a manual 50 × 40 × 30 cm box from Home, and returns there. */
export async function saveManualMeasurement(page, reference) {
  await reviewManualEntry(page);
  await getField(page, "Reference").fill(reference);
  await saveReview(page);
  await getButton(page, "Back").click();
}

/** Changes the actual weight from Measurement Detail, and goes back to the screen below it. */
export async function editActualWeight(page, weightText) {
  await getButton(page, "Edit").click();
  await getField(page, "Actual weight").fill(weightText);
  await saveReview(page);
  await getButton(page, "Back").click();
}

/** Opens the scanner with the button `buttonName` and shows `barcode` to it. */
export async function scanBarcode(page, barcode, { barcodeType = "code128", buttonName = "Scan barcode" } = {}) {
  await setPreviewOptions(page, { barcode, barcodeType });
  await getButton(page, buttonName).click();
  await expect(getButton(page, "Close scanner")).toBeHidden();
}

/** Presses `button` and resolves to the shared CSV's lines, split at commas. No cell may be quoted. */
export async function downloadCsvRows(page, button = getButton(page, "Export CSV")) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  const text = await readFile(await download.path(), "utf8");
  const lines = text.replace(/^\uFEFF/, "").split("\r\n");
  return lines.filter(Boolean).map((line) => line.split(","));
}

/** Resolves to the workspace's measurements on the server, newest first, once there are `count` of them. */
export async function waitForStoredMeasurements(account, workspace, count) {
  const listItems = async () => (await account.api.listMeasurements({ workspaceId: workspace.id })).items;
  await expect.poll(listItems).toHaveLength(count);
  return listItems();
}
