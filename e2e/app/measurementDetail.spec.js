import { addMember, createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { getVisibleText, setPreviewOptions, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  downloadCsvRows,
  getField,
  getFigure,
  getRow,
  saveReview,
  waitForStoredMeasurements,
} from "../support/measurementScreens.js";

async function openMeasurement(page, account, workspace) {
  await signInToApp(page, account, { workspace });
  await getRow(page, "PO-1").click();
  await expect(getHeading(page, "PO-1")).toBeVisible();
}

async function openOwnMeasurement(page) {
  const account = await createAccount();
  const workspace = account.personalWorkspace;
  const measurement = await createMeasurement(account, workspace, { reference: "PO-1" });
  await openMeasurement(page, account, workspace);
  return { account, workspace, getStored: () => account.api.getMeasurement(measurement.id) };
}

test("acceptance 9: a viewer cannot edit or delete, and can export", async ({ page }) => {
  const company = await createCompany();
  const { id } = await createMeasurement(company.owner, company.workspace, { reference: "PO-1" });
  await openMeasurement(page, await addMember(company, "viewer"), company.workspace);

  for (const name of ["Edit", "Delete measurement", "Start inspection"]) {
    await expect(getButton(page, name)).toHaveCount(0);
  }
  const [, row] = await downloadCsvRows(page);

  expect(row).toEqual(expect.arrayContaining([id, "PO-1"]));
});

test("an edited dimension is flagged, and the change is in the record's history", async ({ page }) => {
  const { getStored } = await openOwnMeasurement(page);

  await getButton(page, "Edit").click();
  await getField(page, "Height").fill("30,01");
  await saveReview(page);

  await expect(getFigure(page, "Dim weight 12.1 kg")).toBeVisible();
  await expect(getVisibleText(page, "Height: 30 cm → 30.01 cm")).toBeVisible();
  expect(await getStored()).toMatchObject({ heightCm: 30.01, editedAfterCapture: true });
});

test("an imperial user who saves a record untouched changes nothing", async ({ page }) => {
  const { owner, workspace } = await createCompany({ unitSystem: "imperial" });
  const fields = { reference: "PO-1", lengthCm: 50.01, actualWeightKg: 15.001 };
  const { id } = await createMeasurement(owner, workspace, fields);
  await openMeasurement(page, owner, workspace);

  await getButton(page, "Edit").click();
  await saveReview(page);
  await getButton(page, "Edit").click();
  await getField(page, "Notes").fill("Checked");
  await saveReview(page);

  await expect
    .poll(() => owner.api.getMeasurement(id))
    .toMatchObject({ ...fields, notes: "Checked", editedAfterCapture: false });
  expect((await owner.api.listMeasurementHistory(id)).items).toHaveLength(2);
});

test("an edit returns, with its photo, after the app was killed behind the camera", async ({ page }) => {
  const { getStored } = await openOwnMeasurement(page);
  await getButton(page, "Edit").click();
  await getField(page, "Notes").fill("Corner dented");
  await setPreviewOptions(page, { camera: "stayOpen" });
  await getButton(page, "Take photo").click();
  await page.waitForFunction(() => sessionStorage.length > 0);

  await page.reload();
  await expect(getButton(page, "Photo 1")).toBeVisible();
  await getButton(page, "Save").click();

  await expect.poll(getStored).toMatchObject({ notes: "Corner dented", photos: [{ imported: false }] });
});

test("deleting asks first, and removes the record everywhere", async ({ page }) => {
  const { account, workspace } = await openOwnMeasurement(page);

  await getButton(page, "Delete measurement").click();
  await getButton(page, "Cancel").click();
  await expect(getHeading(page, "PO-1")).toBeVisible();
  await getButton(page, "Delete measurement").click();
  await getButton(page, "Delete").click();

  await expect(getHeading(page, "No measurements yet")).toBeVisible();
  await waitForStoredMeasurements(account, workspace, 0);
});
