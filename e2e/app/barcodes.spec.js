import { createAccount, createMeasurement } from "../support/accounts.js";
import { getVisibleText, setPreviewOptions } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  downloadCsvRows,
  getField,
  getRow,
  reviewManualEntry,
  saveReview,
  scanBarcode,
  signInWithoutSensor,
  waitForStoredMeasurements,
} from "../support/measurementScreens.js";

const EQUIVALENT_FORMS = {
  SSCC: ["]C100106141411234567897", "00106141411234567897", "(00)106141411234567897"],
  "UPC-A": ["036000291452", "0036000291452"],
};

async function openReview(page, earlierFields) {
  const account = await createAccount();
  if (earlierFields) await createMeasurement(account, account.personalWorkspace, earlierFields);
  await signInWithoutSensor(page, account);
  await reviewManualEntry(page);
  return (count) => waitForStoredMeasurements(account, account.personalWorkspace, count);
}

for (const [name, forms] of Object.entries(EQUIVALENT_FORMS)) {
  test(`scanning any form of one ${name} in History finds its other forms`, async ({ page }) => {
    const account = await createAccount();
    for (const barcode of [...forms, "4006381333931"]) {
      await createMeasurement(account, account.personalWorkspace, { barcode });
    }
    await signInWithoutSensor(page, account);
    await getButton(page, "History").click();

    for (const barcode of forms) {
      await expect(getRow(page, "")).toHaveCount(forms.length + 1);
      await scanBarcode(page, barcode, { buttonName: "Scan to search" });
      await expect(getRow(page, "")).toHaveCount(forms.length);
      await getButton(page, "Clear search").click();
    }
  });
}

test("a GS1-128 code is kept whole, shown readably and exported without control characters", async ({ page }) => {
  const barcode = "]C110ABC123\u001D2112345";
  const waitForStored = await openReview(page);

  await scanBarcode(page, barcode);
  await expect(getField(page, "Barcode")).toHaveValue("10ABC123<GS>2112345");
  await saveReview(page);

  expect(await waitForStored(1)).toMatchObject([{ barcode, barcodeType: "code128" }]);
  const [, row] = await downloadCsvRows(page);
  expect(row).toContain("10ABC123<GS>2112345");
});

test("a PDF417 payload of 1,000 characters is saved whole", async ({ page }) => {
  const barcode = "0123456789".repeat(100);
  const waitForStored = await openReview(page);

  await scanBarcode(page, barcode, { barcodeType: "pdf417" });
  await expect(getField(page, "Barcode")).toHaveValue(barcode);
  await saveReview(page);

  expect(await waitForStored(1)).toMatchObject([{ barcode, barcodeType: "pdf417" }]);
  await expect(getHeading(page, "Details")).toBeInViewport();
});

test("a known barcode links to the earlier record, and can still be saved", async ({ page }) => {
  const waitForStored = await openReview(page, { reference: "PO-EARLIER", barcode: "0036000291452" });

  await scanBarcode(page, "036000291452", { barcodeType: "upc_a" });
  await page.getByRole("button", { name: "Barcode already measured" }).click();
  await expect(getHeading(page, "PO-EARLIER")).toBeVisible();
  await getButton(page, "Back").click();
  await saveReview(page);

  await waitForStored(2);
});

test("the Enter of a keyboard-emulating scanner does not save the form", async ({ page }) => {
  const waitForStored = await openReview(page);

  await getField(page, "Barcode").fill("4006381333931");
  await getField(page, "Barcode").press("Enter");
  await getField(page, "Reference").fill("PO-1");
  await saveReview(page);

  expect(await waitForStored(1)).toMatchObject([{ barcode: "4006381333931", barcodeType: null, reference: "PO-1" }]);
});

test("without camera access the scanner explains why, and takes a typed code", async ({ page }) => {
  await openReview(page);
  await setPreviewOptions(page, { cameraPermission: "denied" });

  await getButton(page, "Scan barcode").click();
  await expect(getVisibleText(page, "Camera access is off")).toBeVisible();
  await getField(page, "Or type the code").fill(" 4006381333931 ");
  await getButton(page, "Use this code").click();

  await expect(getField(page, "Barcode")).toHaveValue("4006381333931");
});
