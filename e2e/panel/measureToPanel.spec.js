import { createCompany } from "../support/accounts.js";
import { signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { captureWhenGood, expectDimensionsNear, openLiveMeasure } from "../support/liveMeasure.js";
import { getField, saveReview, waitForStoredMeasurements } from "../support/measurementScreens.js";
import { openPanel } from "./helpers.js";

test("a box measured from depth frames on a phone appears in the panel", async ({ page, createPhone }) => {
  const { owner, workspace } = await createCompany();
  const phone = await createPhone();
  await signInToApp(phone, owner, { workspace });
  await openLiveMeasure(phone);
  await captureWhenGood(phone);
  await getField(phone, "Reference").fill("PO-48213");
  await saveReview(phone);

  const [measurement] = await waitForStoredMeasurements(owner, workspace, 1);
  expectDimensionsNear(measurement, { lengthCm: 50, widthCm: 40, heightCm: 30 }, 1);

  await openPanel(page, { owner, workspace }, "measurements");
  const row = page.getByRole("row").filter({ hasText: "PO-48213" });
  await expect(row).toContainText(`${measurement.lengthCm} × ${measurement.widthCm} × ${measurement.heightCm}`);
  await expect(row).toContainText(`${measurement.chargeableWeightKg.toFixed(1)} kg`);
});
