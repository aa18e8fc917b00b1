import { createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { getVisibleText } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  fillDimensions,
  getField,
  getFigure,
  getRow,
  reviewManualEntry,
  saveReview,
  signInWithoutSensor,
  waitForStoredMeasurements,
} from "../support/measurementScreens.js";

async function signInAsNewAccount(page) {
  const account = await createAccount();
  await signInWithoutSensor(page, account);
  return { account, workspace: account.personalWorkspace };
}

test("acceptance 1: a new account is empty", async ({ page }) => {
  await signInAsNewAccount(page);
  await expect(getHeading(page, "No measurements yet")).toBeVisible();
  await expect(getButton(page, "New Measurement")).toBeVisible();

  await getButton(page, "History").click();

  await expect(getHeading(page, "History")).toBeVisible();
  await expect(getHeading(page, "No measurements yet")).toBeVisible();
  await expect(getRow(page, "")).toHaveCount(0);
});

test("acceptance 2: a manual entry gets its dimensional weight", async ({ page }) => {
  const { account, workspace } = await signInAsNewAccount(page);

  await reviewManualEntry(page, ["50", "40", "30"]);
  await saveReview(page);

  await expect(getVisibleText(page, "60,000 cm³")).toBeVisible();
  await expect(getFigure(page, "Dim weight 12.0 kg")).toBeVisible();
  await expect(getFigure(page, "Chargeable weight 12.0 kg")).toBeVisible();
  const [measurement] = await waitForStoredMeasurements(account, workspace, 1);
  expect(measurement).toMatchObject({ volumeCm3: 60000, dimWeightKg: 12, chargeableWeightKg: 12, source: "manual" });
});

test("acceptance 3: chargeable weight uses the larger value", async ({ page }) => {
  const account = await createAccount();
  const { id } = await createMeasurement(account, account.personalWorkspace);
  await signInWithoutSensor(page, account);
  await getRow(page, "Box measurement").click();

  await getButton(page, "Edit").click();
  await getField(page, "Actual weight").fill("15");
  await saveReview(page);

  await expect(getFigure(page, "Chargeable weight 15.0 kg")).toBeVisible();
  await expect.poll(() => account.api.getMeasurement(id)).toMatchObject({ dimWeightKg: 12, chargeableWeightKg: 15 });
});

test("acceptance 4: a device without a depth sensor opens Manual Entry", async ({ page }) => {
  await signInAsNewAccount(page);

  await getButton(page, "New Measurement").click();

  await expect(getVisibleText(page, "Automatic measurement unavailable on this device")).toBeVisible();
  await expect(getHeading(page, "Manual Entry")).toBeVisible();
});

test("inches are stored as centimetres and shown again as typed", async ({ page }) => {
  const { owner, workspace } = await createCompany({ unitSystem: "imperial" });
  await signInWithoutSensor(page, owner, workspace);

  await reviewManualEntry(page, ["12", "12", "12"]);
  await saveReview(page);

  await expect(getFigure(page, "Length 12 in")).toBeVisible();
  const [measurement] = await waitForStoredMeasurements(owner, workspace, 1);
  expect(measurement).toMatchObject({ lengthCm: 30.48, widthCm: 30.48, heightCm: 30.48, dimWeightKg: 5.7 });
});

test("a double tap on Save makes one record", async ({ page }) => {
  const { account, workspace } = await signInAsNewAccount(page);
  await reviewManualEntry(page);

  await getButton(page, "Save").evaluate((button) => [button.click(), button.click()]);

  await expect(getVisibleText(page, "Synced")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getRow(page, "Box measurement")).toHaveCount(1);
  await waitForStoredMeasurements(account, workspace, 1);
});

test("Save and next returns to an empty Manual Entry, and remembers the mode and branch", async ({ page }) => {
  const { owner, workspace, branches } = await createCompany({ branchNames: ["Antwerp", "Rotterdam"] });
  await signInWithoutSensor(page, owner, workspace);
  await getButton(page, "New Measurement").click();
  await page.getByRole("radio", { name: "Pallet" }).click();
  await fillDimensions(page, ["120", "80", "150"]);
  await getButton(page, "Continue").click();
  await page.getByRole("combobox", { name: "Branch" }).selectOption({ label: "Rotterdam" });

  await getButton(page, "Save and next").click();
  await expect(getHeading(page, "Manual Entry")).toBeVisible();
  await expect(getField(page, "Length")).toHaveValue("");
  await fillDimensions(page, ["120", "80", "90"]);
  await getField(page, "Height").press("Enter");
  await saveReview(page);

  const remembered = { mode: "pallet", branchId: branches[1].id };
  expect(await waitForStoredMeasurements(owner, workspace, 2)).toMatchObject([
    { ...remembered, heightCm: 90 },
    { ...remembered, heightCm: 150 },
  ]);
});

test("leaving Review asks first, and discarding leaves nothing behind", async ({ page }) => {
  await signInAsNewAccount(page);
  await reviewManualEntry(page);
  await getField(page, "Reference").fill("PO-1");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await expect(getField(page, "Reference")).toHaveValue("PO-1");
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getHeading(page, "Manual Entry")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getHeading(page, "No measurements yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Resume unsaved" })).toBeHidden();
});

test("an unsaved measurement can be resumed after the app was killed", async ({ page }) => {
  const { account, workspace } = await signInAsNewAccount(page);
  await reviewManualEntry(page);
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Photo 1")).toBeVisible();
  await getField(page, "Reference").fill("PO-48213");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("PO-48213"));

  await page.reload();
  await page.getByRole("button", { name: "Resume unsaved measurement" }).click();
  await expect(getField(page, "Reference")).toHaveValue("PO-48213");
  await getButton(page, "Save and next").click();

  await expect(getHeading(page, "Manual Entry")).toBeVisible();
  const [measurement] = await waitForStoredMeasurements(account, workspace, 1);
  expect(measurement).toMatchObject({ reference: "PO-48213", lengthCm: 50, photos: [{ imported: false }] });
});
