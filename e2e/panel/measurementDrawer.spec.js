import { addMember, createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  createMeasurements,
  createSensorMeasurement,
  failApi,
  getDialog,
  getField,
  getLink,
  getWorkspaceUrl,
  openPanel,
} from "./helpers.js";

async function openSensorRecord(page) {
  const company = await createCompany();
  const { id } = await createSensorMeasurement(company);
  await openPanel(page, company, `measurements?measurement=${id}`);
}

/** Opens the editor on a new measurement, and resolves to it with the API of its owner. */
async function openEditor(page, fields, companySettings) {
  const company = await createCompany(companySettings);
  const [measurement] = await createMeasurements(company, [{ reference: "PO-1", ...fields }]);
  await openPanel(page, company, `measurements?measurement=${measurement.id}`);
  await getButton(page, "Edit").click();
  return { measurement, api: company.owner.api };
}

async function saveChanges(page) {
  await getButton(page, "Save changes").click();
  await expect(getDialog(page, "Edit measurement")).toBeHidden();
}

test("an edited side is shown against the sensor's value", async ({ page }) => {
  await openSensorRecord(page);

  await expect(page.getByText("Sensor 31.2 cm (−1.2)")).toBeVisible();
});

test("dragging rotates the 3D snapshot", async ({ page }) => {
  await openSensorRecord(page);
  const canvas = page.getByRole("application", { name: /3D snapshot/ }).locator("canvas");
  const initialPicture = await canvas.screenshot();

  await canvas.dragTo(canvas, { sourcePosition: { x: 100, y: 100 }, targetPosition: { x: 200, y: 120 } });

  expect((await canvas.screenshot()).equals(initialPicture)).toBe(false);
});

test("the lightbox steps through the photos, and Escape closes only it", async ({ page }) => {
  await openSensorRecord(page);
  await getButton(page, "Open photo 1").click();
  await expect(page.getByRole("img", { name: "Photo 1 of 2" })).toHaveJSProperty("naturalWidth", 640);

  await page.keyboard.press("ArrowRight");
  await expect(page.getByRole("img", { name: "Photo 2 of 2" })).toHaveJSProperty("naturalWidth", 800);
  await page.keyboard.press("Escape");

  await expect(getButton(page, "Open photo 1")).toBeFocused();
});

test("an edit updates the record, its history and the table", async ({ page }) => {
  await openEditor(page);
  await getField(page, "Height").fill("32,5");
  await saveChanges(page);

  await expect(page.getByRole("region", { name: "History" })).toContainText("Height 30 cm → 32.5 cm");
  await getButton(page, "Close").click();
  await expect(page.getByRole("row", { name: /PO-1/ })).toContainText(/Edited.*50 × 40 × 32.5 cm.*13.0 kg/);
});

test("an invalid side is refused on its field, with the limits", async ({ page }) => {
  await openEditor(page);
  await getField(page, "Width").fill("12abc");
  await getButton(page, "Save changes").click();

  await expect(getField(page, "Width")).toHaveAccessibleDescription("Enter a number from 1 to 400 cm.");
});

test("saving untouched in inches changes no stored value", async ({ page }) => {
  const fields = { lengthCm: 50.01, barcode: "]C110ABC\u001D21\n7", barcodeType: "code128" };
  const { measurement, api } = await openEditor(page, fields, { unitSystem: "imperial" });
  await saveChanges(page);

  expect(await api.getMeasurement(measurement.id)).toEqual(measurement);
});

test("an edit keeps a change that someone else made meanwhile", async ({ page }) => {
  const { measurement, api } = await openEditor(page);
  await getField(page, "Notes").fill("Checked");
  await api.updateMeasurement(measurement.id, { actualWeightKg: 15 });
  await saveChanges(page);

  expect(await api.getMeasurement(measurement.id)).toMatchObject({ notes: "Checked", actualWeightKg: 15 });
});

test("the editor shows a change that someone else makes meanwhile", async ({ page }) => {
  const { measurement, api } = await openEditor(page);
  await api.updateMeasurement(measurement.id, { heightCm: 45 });

  await expect(getDialog(page, "Edit measurement").getByRole("status")).toContainText("Height 30 cm → 45 cm");
});

test("the editor warns that saving restores a record that was deleted meanwhile", async ({ page }) => {
  const { measurement, api } = await openEditor(page);
  await api.deleteMeasurement(measurement.id);

  await expect(getDialog(page, "Edit measurement").getByRole("status")).toContainText("Saving restores it.");
});

test("a barcode's type has its usual name", async ({ page }) => {
  const company = await createCompany();
  const [{ id }] = await createMeasurements(company, [{ barcode: "4006381333931", barcodeType: "ean13" }]);
  await openPanel(page, company, `measurements?measurement=${id}`);

  await expect(page.getByText("Barcode (EAN-13)")).toBeVisible();
});

test("a failed save shows why and keeps the typed text", async ({ page }) => {
  await openEditor(page);
  await getField(page, "Notes").fill("Checked");
  await failApi(page, /^\/measurements\//);
  await getButton(page, "Save changes").click();

  await expect(getDialog(page, "Edit measurement").getByRole("alert")).toContainText("Can't reach the server");
  await expect(getField(page, "Notes")).toHaveValue("Checked");
});

test("Escape asks before it discards typed text, however often it is pressed", async ({ page }) => {
  await openEditor(page);
  await getField(page, "Notes").fill("Checked");
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await page.keyboard.press("Escape");
  await getButton(page, "Keep editing").click();

  await expect(getField(page, "Notes")).toHaveValue("Checked");
});

test("Escape in the branch list closes only the list", async ({ page }) => {
  await openEditor(page);
  const branchSelect = getDialog(page, "Edit measurement").getByRole("combobox", { name: "Branch" });
  await branchSelect.click();
  await expect(branchSelect.getByRole("option")).toBeFocused();
  await page.keyboard.press("Escape");

  await expect(branchSelect).toBeFocused();
});

test("the history shows a version that lost a conflict", async ({ page }) => {
  const company = await createCompany();
  const account = await addMember(company, "member");
  const [{ id }] = await createMeasurements(company, [{ account }]);
  await company.owner.api.updateMeasurement(id, { heightCm: 35 });
  const staleEdit = account.api.updateMeasurement(id, { heightCm: 28, updatedAt: "2025-01-01T00:00:00Z" });
  await expect(staleEdit).rejects.toMatchObject({ code: "edit_conflict" });
  await openPanel(page, company, `measurements?measurement=${id}`);

  await expect(page.getByRole("listitem").filter({ hasText: "Not applied" })).toContainText(/Operator A.*28 cm/);
});

test("a deleted measurement leaves the table and keeps its history", async ({ page }) => {
  const company = await createCompany();
  const [{ id }] = await createMeasurements(company, [{ reference: "PO-1" }]);
  await openPanel(page, company, "measurements");
  await getLink(page, "PO-1").click();
  await getButton(page, "Delete").click();
  await getButton(page, "Delete measurement").click();
  await expect(getHeading(page, "No measurements yet")).toBeVisible();

  await page.goto(getWorkspaceUrl(company.workspace, `measurements?measurement=${id}`));

  await expect(getHeading(page, "This measurement isn't here")).toBeVisible();
  await expect(page.getByRole("region", { name: "History" })).toContainText("Deleted by Owner");
});
