import { createCompany, createMeasurement } from "../support/accounts.js";
import { disconnectApi, getVisibleText, reconnectApi, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
  describeDamage,
  getDamageItem,
  listInspections,
  setMediaFaults,
  startInspection,
  submitInspection,
  takePhoto,
} from "../support/inspections.js";
import { pressButton } from "../support/locators.js";
import { getField, reviewManualEntry, saveReview } from "../support/measurementScreens.js";
import { exportPdf, installPdfPrinter } from "../support/pdf.js";

const UPLOAD_RETRY_COUNT = 5;
const LONGEST_BACKOFF_MS = 20_000;

async function inspectOpenMeasurement(page) {
  await page.getByRole("button", { name: /start inspection/i }).click();
  await takePhoto(getDamageItem(page));
  await takePhoto(getDamageItem(page));
  await describeDamage(getDamageItem(page));
  await submitInspection(page);
}

/** Ends on Measurement Detail. */
async function saveMeasurement(page, reference) {
  await reviewManualEntry(page);
  await getField(page, "Reference").fill(reference);
  await saveReview(page);
}

function getSyncedBadge(page) {
  return getVisibleText(page, "Synced", { exact: true });
}

test("a report is submitted and exported offline, then arrives with its measurement and photos", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await installPdfPrinter(page);
  await signInToApp(page, owner, { workspace, previewOptions: { depthSensor: "none" } });
  await disconnectApi(page);
  await saveMeasurement(page, "PO-48213");
  await inspectOpenMeasurement(page);

  await expect(getVisibleText(page, "Still to upload: the report, with its measurement and 2 photos.")).toBeVisible();
  const pdf = await exportPdf(page);
  expect(pdf.imageSizes).toHaveLength(2);
  expect(pdf.text).toContain("50 × 40 × 30 cm");
  expect(await listInspections(owner, workspace)).toEqual([]);

  await reconnectApi(page);
  await expect(getSyncedBadge(page)).toBeVisible();
  const [inspection] = await listInspections(owner, workspace);
  expect(inspection.items[0].photos).toHaveLength(2);
  expect(await owner.api.getMeasurement(inspection.measurementId)).toMatchObject({
    reference: "PO-48213",
    hasDamage: true,
  });
});

test("a report arrives with its summary when the measurement was deleted meanwhile", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  const measurement = await createMeasurement(owner, workspace, { reference: "PO-48213" });
  await signInToApp(page, owner, { workspace });
  await expect(page.getByRole("button", { name: "PO-48213" })).toBeVisible();
  await disconnectApi(page);
  await page.getByRole("button", { name: "PO-48213" }).click();
  await inspectOpenMeasurement(page);

  await owner.api.deleteMeasurement(measurement.id);
  await reconnectApi(page);

  await expect(getSyncedBadge(page)).toBeVisible();
  await expect(getVisibleText(page, "The report keeps this summary.")).toBeVisible();
  expect(await listInspections(owner, workspace)).toMatchObject([
    { measurementId: null, measurementSummary: { reference: "PO-48213", chargeableWeightKg: 12 } },
  ]);
});

test("a correction of a report that is still queued arrives with the shared photo", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await signInToApp(page, owner, { workspace });
  await disconnectApi(page);
  await startInspection(page);
  await takePhoto(getDamageItem(page));
  await submitInspection(page);
  await pressButton(page, "Create correction");
  await expect(getDamageItem(page)).toBeVisible();

  await reconnectApi(page);
  await expect.poll(() => listInspections(owner, workspace)).toHaveLength(1);
  await submitInspection(page);

  await expect(getSyncedBadge(page)).toBeVisible();
  const [correction, original] = await listInspections(owner, workspace);
  expect(correction.correctsInspectionId).toBe(original.id);
  expect(correction.items[0].photos[0].sha256).toBe(original.items[0].photos[0].sha256);
});

test("an upload that fails five retries is shown, and succeeds on Retry", async ({ page, request }) => {
  const { owner, workspace } = await createCompany();
  await setMediaFaults(request, workspace, { failureCount: 1 + UPLOAD_RETRY_COUNT });
  await page.clock.install();
  await signInToApp(page, owner, { workspace });
  const uploadStatuses = [];
  page.on("response", (response) => {
    const isUpload = response.request().method() === "POST" && response.url().endsWith("/media");
    if (isUpload) uploadStatuses.push(response.status());
  });
  await startInspection(page);
  await takePhoto(getDamageItem(page));
  await submitInspection(page);

  await expect(async () => {
    await page.clock.fastForward(LONGEST_BACKOFF_MS);
    await expect(getVisibleText(page, "Upload failed – retry")).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  expect(uploadStatuses).toHaveLength(1 + UPLOAD_RETRY_COUNT);

  await pressButton(page, "Retry");
  await expect(getSyncedBadge(page)).toBeVisible();
  expect(await listInspections(owner, workspace)).toMatchObject([{ items: [{ photos: [{ width: 1600 }] }] }]);
});

test("a slow upload shows what is still uploading", async ({ page, request }) => {
  const { owner, workspace } = await createCompany();
  await setMediaFaults(request, workspace, { delayMs: 5000 });
  await signInToApp(page, owner, { workspace });
  await startInspection(page);
  await takePhoto(getDamageItem(page));
  await takePhoto(getDamageItem(page));

  await submitInspection(page);

  await expect(getVisibleText(page, "Still to upload: the report, with 2 photos.")).toBeVisible();
  await expect(getVisibleText(page, "Still to upload: the report, with 1 photo.")).toBeVisible();
  await expect(getSyncedBadge(page)).toBeVisible();
  await expect(getVisibleText(page, "Still to upload")).toHaveCount(0);
});

test("a report that this phone has sent is still exported offline", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await installPdfPrinter(page);
  await signInToApp(page, owner, { workspace });
  await startInspection(page);
  await takePhoto(getDamageItem(page));
  await submitInspection(page);
  await expect(getSyncedBadge(page)).toBeVisible();

  await disconnectApi(page);

  expect((await exportPdf(page)).imageSizes).toHaveLength(1);
});
