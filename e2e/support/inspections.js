// Creates inspections through the API, and drives the app's inspection screens.
import { expect } from "@playwright/test";

import { pressButton } from "./locators.js";
import { createGalleryFile } from "./pictures.js";

const PHOTO_TIME = "2026-07-01T12:32:05.000Z";

/**
 * Submits an inspection. Each of `items` has any damage item fields and a `photoCount`; its photos cycle through
 * `pictures`, a list of Blobs. Every third photo is imported, and every sixth has no capture time.
 */
export async function createInspection({ api }, workspace, { items = [{}], pictures, ...fields } = {}) {
  const fileKeys = [];
  for (const picture of pictures ?? [new Blob([createGalleryFile().buffer])]) {
    fileKeys.push((await api.uploadMedia(workspace.id, picture)).fileKey);
  }
  let photoNumber = 0;
  function createPhoto() {
    const fileKey = fileKeys[photoNumber++ % fileKeys.length];
    return { fileKey, takenAt: photoNumber % 6 === 0 ? null : PHOTO_TIME, imported: photoNumber % 3 === 0 };
  }
  return api.submitInspection({
    workspaceId: workspace.id,
    shipmentRef: "SHP-20418",
    items: items.map(({ photoCount = 1, ...itemFields }) => ({
      type: "crushed",
      severity: "moderate",
      responsibleParty: "carrier",
      photos: Array.from({ length: photoCount }, createPhoto),
      ...itemFields,
    })),
    ...fields,
  });
}

export async function listInspections({ api }, workspace) {
  return (await api.listInspections({ workspaceId: workspace.id })).items;
}

/** Makes the workspace's next `failureCount` uploads fail, and each upload take `delayMs`. */
export async function setMediaFaults(request, workspace, { failureCount = 0, delayMs = 0 }) {
  const data = { workspaceId: workspace.id, failureCount, delayMs };
  await expect(await request.put(`${process.env.E2E_API_URL}/dev/media-faults`, { data })).toBeOK();
}

export function getDamageItem(page, number = 1) {
  return page.getByRole("group", { name: `Damage item ${number}`, exact: true });
}

export function getThumbnails(scope) {
  return scope.getByRole("button", { name: /^Photo \d+/ });
}

export async function takePhoto(scope) {
  const photoCount = await getThumbnails(scope).count();
  await pressButton(scope, "Take photo");
  await expect(getThumbnails(scope)).toHaveCount(photoCount + 1);
}

export async function chooseGalleryFiles(page, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, "Gallery")]);
  await fileChooser.setFiles(files);
}

export async function describeDamage(item, { type = "Crushed", severity = "Severe", party, notes } = {}) {
  await item.getByRole("radio", { name: type }).click();
  await item.getByRole("combobox", { name: "Severity" }).selectOption({ label: severity });
  if (party) await item.getByRole("combobox", { name: "Responsible party" }).selectOption({ label: party });
  if (notes) await item.getByRole("textbox", { name: "Notes" }).fill(notes);
}

/** Starts on Home, and ends on a form whose one item lacks only a photo. */
export async function startInspection(page, { shipmentRef = "SHP-20418", ...damage } = {}) {
  await pressButton(page, "New Inspection");
  await page.getByRole("textbox", { name: "Shipment reference" }).fill(shipmentRef);
  await describeDamage(getDamageItem(page), damage);
}

export async function submitInspection(page) {
  await pressButton(page, "Submit");
  await pressButton(page, "Submit and lock");
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeVisible();
}

/** Starts on Home. */
export async function openInspectionList(page) {
  await pressButton(page, "History");
  await page.getByRole("radio", { name: "Inspections" }).click();
}

/** Starts on Home. */
export async function openInspection(page, shipmentRef = "SHP-20418") {
  await openInspectionList(page);
  await page.getByRole("button", { name: shipmentRef }).first().click();
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeVisible();
}
