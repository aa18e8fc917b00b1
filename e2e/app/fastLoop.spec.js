import { createAccount } from "../support/accounts.js";
import { signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { captureWhenGood, openLiveMeasure, waitForGoodTracking } from "../support/liveMeasure.js";
import { getButton } from "../support/locators.js";
import { scanBarcode, waitForStoredMeasurements } from "../support/measurementScreens.js";

const BARCODES = ["4006381333931", "5901234123457"];

function startCountingTaps(page) {
  return page.evaluate(() => {
    globalThis.tapCount = 0;
    globalThis.addEventListener("pointerdown", () => (globalThis.tapCount += 1), { capture: true });
  });
}

test("each scanned parcel takes three taps: shutter, scan, Save and next", async ({ page }) => {
  const account = await createAccount();
  await signInToApp(page, account, { previewOptions: { depthSensor: "fixed" } });
  await openLiveMeasure(page);
  await startCountingTaps(page);

  for (const barcode of BARCODES) {
    await captureWhenGood(page);
    await scanBarcode(page, barcode, { barcodeType: "ean13" });
    await getButton(page, "Save and next").click();
    await waitForGoodTracking(page);
  }

  expect(await page.evaluate(() => globalThis.tapCount)).toBe(3 * BARCODES.length);
  const measurements = await waitForStoredMeasurements(account, account.personalWorkspace, BARCODES.length);
  expect(measurements.reverse()).toMatchObject(BARCODES.map((barcode) => ({ barcode, source: "lidar", lengthCm: 50 })));
});
