import { createAccount } from "../support/accounts.js";
import { getVisibleText, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
  chooseGalleryFiles,
  getThumbnails,
  listInspections,
  startInspection,
  submitInspection,
  takePhoto,
} from "../support/inspections.js";
import { pressButton } from "../support/locators.js";
import { createGalleryFile } from "../support/pictures.js";

async function openForm(page, previewOptions) {
  const account = await createAccount();
  await signInToApp(page, account, { previewOptions });
  await startInspection(page);
  return account;
}

async function submitAndListPhotos(page, account) {
  await submitInspection(page);
  await expect(getVisibleText(page, "Synced", { exact: true })).toBeVisible();
  const [inspection] = await listInspections(account, account.personalWorkspace);
  return inspection.items[0].photos;
}

test("a gallery photo keeps its own capture time, or has none", async ({ page }) => {
  const account = await openForm(page);

  await chooseGalleryFiles(page, [
    createGalleryFile({ tags: { DateTimeOriginal: "2026:07:01 14:32:05" } }),
    createGalleryFile({ tags: { DateTimeOriginal: "2026:07:01 14:32:05", OffsetTimeOriginal: "+09:00" } }),
    createGalleryFile(),
  ]);
  await expect(getThumbnails(page)).toHaveCount(3);

  // The device's zone is Europe/Amsterdam, two hours ahead of UTC in July.
  const photos = await submitAndListPhotos(page, account);
  expect(photos.map(({ takenAt, imported }) => [takenAt && new Date(takenAt).toISOString(), imported])).toEqual([
    ["2026-07-01T12:32:05.000Z", true],
    ["2026-07-01T05:32:05.000Z", true],
    [null, true],
  ]);
  await expect(getVisibleText(page, "Imported, capture time unknown")).toBeVisible();
});

test("a large rotated photo is uploaded as an upright JPEG of 2048 pixels", async ({ page }) => {
  const account = await openForm(page);

  await chooseGalleryFiles(page, [createGalleryFile({ size: [4032, 3024], orientation: 6 })]);
  await expect(getThumbnails(page)).toHaveCount(1);

  expect(await submitAndListPhotos(page, account)).toMatchObject([{ width: 1536, height: 2048 }]);
});

test("another format that is named as a JPEG is uploaded as a JPEG", async ({ page }) => {
  const account = await openForm(page);
  const pngBuffer = await page.screenshot({ type: "png" });

  await chooseGalleryFiles(page, [{ name: "IMG_0002.jpg", mimeType: "image/jpeg", buffer: pngBuffer }]);
  await expect(getThumbnails(page)).toHaveCount(1);

  const [{ fileKey }] = await submitAndListPhotos(page, account);
  expect([...(await account.api.downloadMedia(fileKey)).slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
});

test("a damaged file is reported, and the other photos are kept", async ({ page }) => {
  await openForm(page);
  const damagedFile = { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not an image") };

  await chooseGalleryFiles(page, [damagedFile, createGalleryFile()]);

  await expect(getVisibleText(page, "1 photo couldn't be added.")).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(1);
});

test("the form returns with the new photo after the app is killed behind the camera", async ({ page }) => {
  await openForm(page, { camera: "stayOpen" });
  await pressButton(page, "Take photo");
  await page.waitForFunction(() => sessionStorage.length > 0);

  await page.reload();

  await expect(getThumbnails(page)).toHaveCount(1);
  await expect(page.getByRole("textbox", { name: "Shipment reference" })).toHaveValue("SHP-20418");
  await expect(page.getByRole("radio", { name: "Crushed" })).toBeChecked();
});

test("the full-screen gallery zooms, and moves to the next photo", async ({ page }) => {
  await openForm(page);
  await takePhoto(page);
  await takePhoto(page);
  await pressButton(page, "Photo 1");
  const picture = page.getByRole("img", { name: "Photo 1" });
  const { x, y, width, height } = await picture.boundingBox();
  const center = [x + width / 2, y + height / 2];

  await page.mouse.dblclick(...center, { delay: 30 });
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(2 * width);
  await pressButton(page, "Zoom out");
  await page.mouse.move(...center);
  await page.mouse.down();
  await page.mouse.move(x + 10, center[1], { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole("heading", { name: "Photo 2" })).toBeVisible();
});
