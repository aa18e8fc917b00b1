import { formatReportNumber } from "@cubemark/common/labels";

import { createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { getVisibleText, setPreviewOptions, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import {
  createInspection,
  describeDamage,
  getDamageItem,
  getThumbnails,
  listInspections,
  openInspection,
  openInspectionList,
  startInspection,
  submitInspection,
  takePhoto,
} from "../support/inspections.js";
import { pressButton } from "../support/locators.js";

async function signInNewAccount(page) {
  const account = await createAccount();
  await signInToApp(page, account);
  return account;
}

async function waitForInspections(account, workspace, count) {
  await expect.poll(() => listInspections(account, workspace)).toHaveLength(count);
  return listInspections(account, workspace);
}

test("acceptance 7: an item without a photo blocks submission", async ({ page }) => {
  const account = await signInNewAccount(page);
  await startInspection(page);

  await pressButton(page, "Submit");

  await expect(getDamageItem(page).getByText(/photo required/i)).toBeInViewport();
  await expect(page.getByRole("button", { name: "Submit and lock" })).toHaveCount(0);
  expect(await listInspections(account, account.personalWorkspace)).toEqual([]);
});

test("a blocked submit scrolls to the item that lacks a photo", async ({ page }) => {
  await signInNewAccount(page);
  await startInspection(page);
  await takePhoto(getDamageItem(page));
  await pressButton(page, "Add damage item");
  await pressButton(page, "Add damage item");
  await takePhoto(getDamageItem(page, 2));
  await page.getByRole("textbox", { name: "Shipment reference" }).scrollIntoViewIfNeeded();

  await pressButton(page, "Submit");

  await expect(getDamageItem(page, 3).getByText(/photo required/i)).toBeInViewport();
});

test("removing an item keeps the other items' photos and text", async ({ page }) => {
  const account = await signInNewAccount(page);
  await startInspection(page, { notes: "First" });
  await pressButton(page, "Add damage item");
  await describeDamage(getDamageItem(page, 2), { type: "Wet", severity: "Minor", notes: "Second" });
  await takePhoto(getDamageItem(page, 2));

  await pressButton(getDamageItem(page, 1), "Remove item");
  await pressButton(page, "Remove");
  await submitInspection(page);

  const [{ items }] = await waitForInspections(account, account.personalWorkspace, 1);
  expect(items).toMatchObject([{ type: "wet", responsibleParty: "unknown", notes: "Second", photos: [{}] }]);
});

test("an inspection started from a measurement takes its reference and branch", async ({ page }) => {
  const { owner, workspace, branches } = await createCompany({ branchNames: ["Antwerp", "Rotterdam"] });
  const measurement = await createMeasurement(owner, workspace, { reference: "PO-48213", branchId: branches[1].id });
  await signInToApp(page, owner, { workspace });
  await page.getByRole("button", { name: "PO-48213" }).click();

  await page.getByRole("button", { name: /start inspection/i }).click();
  await takePhoto(getDamageItem(page));
  await describeDamage(getDamageItem(page));
  await submitInspection(page);

  const [inspection] = await waitForInspections(owner, workspace, 1);
  expect(inspection).toMatchObject({ shipmentRef: "PO-48213", branchName: "Rotterdam", measurementId: measurement.id });
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /PO-48213.*Severe/ })).toBeVisible();
});

test("the reference is scanned, and a measurement is found by its barcode", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await createMeasurement(owner, workspace, { reference: "PO-1", barcode: "036000291452" });
  await createMeasurement(owner, workspace, { reference: "PO-2" });
  await signInToApp(page, owner, { workspace, previewOptions: { barcode: "]C100106141411234567897" } });
  await pressButton(page, "New Inspection");

  await pressButton(page, "Scan the reference");
  await expect(page.getByRole("textbox", { name: "Shipment reference" })).toHaveValue("00106141411234567897");
  await setPreviewOptions(page, { barcode: "0036000291452" });
  await page.getByRole("button", { name: "Link a measurement" }).click();
  await expect(page.getByRole("button", { name: "PO-2" })).toBeVisible();
  await pressButton(page, "Scan to search");
  await expect(page.getByRole("button", { name: "PO-2" })).toHaveCount(0);
  await page.getByRole("button", { name: "PO-1" }).click();

  await expect(page.getByRole("button", { name: "Unlink measurement" })).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Shipment reference" })).toHaveValue("00106141411234567897");
});

test("a draft survives a restart, and is resumed and discarded", async ({ page }) => {
  await signInNewAccount(page);
  await startInspection(page, { type: "Wet", party: "Shipper" });
  await takePhoto(getDamageItem(page));
  await page.getByRole("textbox", { name: "Overall notes" }).fill("Seal was intact");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("Seal was intact"));

  await page.reload();
  await page.getByRole("button", { name: "Resume inspection draft" }).click();

  await expect(page.getByRole("textbox", { name: "Shipment reference" })).toHaveValue("SHP-20418");
  await expect(page.getByRole("radio", { name: "Wet" })).toBeChecked();
  await expect(page.getByRole("combobox", { name: "Responsible party" })).toHaveValue("shipper");
  await expect(page.getByRole("textbox", { name: "Overall notes" })).toHaveValue("Seal was intact");
  await expect(getThumbnails(page).locator("img")).toHaveJSProperty("naturalWidth", 1600);

  await pressButton(page, "Discard draft");
  await pressButton(page, "Discard");
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes("Seal was intact"));
  await page.reload();
  await openInspectionList(page);
  await expect(getVisibleText(page, "No inspections yet")).toBeVisible();
});

test("a correction starts from a copy, and each report shows the other", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  const original = await createInspection(owner, workspace, { items: [{ photoCount: 2, notes: "Top corner" }] });
  await signInToApp(page, owner, { workspace });
  await openInspection(page);

  await pressButton(page, "Create correction");
  await expect(getThumbnails(getDamageItem(page))).toHaveCount(2);
  await describeDamage(getDamageItem(page), { severity: "Severe" });
  await submitInspection(page);

  const [correction, storedOriginal] = await waitForInspections(owner, workspace, 2);
  expect(storedOriginal.items).toEqual(original.items);
  expect(correction).toMatchObject({ shipmentRef: original.shipmentRef, correctsInspectionId: original.id });
  expect(correction.items).toMatchObject([
    {
      severity: "severe",
      notes: "Top corner",
      photos: original.items[0].photos.map(({ sha256, takenAt }) => ({ sha256, takenAt })),
    },
  ]);
  await page.getByRole("button", { name: `Corrects ${formatReportNumber(original.id)}` }).click();
  await expect(page.getByRole("button", { name: `Corrected by ${formatReportNumber(correction.id)}` })).toBeVisible();
});
