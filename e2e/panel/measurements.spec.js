import { readFile } from "node:fs/promises";

import { addMember, createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  createMeasurements,
  exportCsvRecords,
  expectRowTitles,
  getLink,
  interceptApi,
  listNumberedReferences,
  openPanel,
  selectOption,
} from "./helpers.js";

const SENSOR_FIELDS = { source: "lidar", sensorLengthCm: 50, sensorWidthCm: 40, sensorHeightCm: 30 };

async function openMeasurements(page, fieldsList, query = "") {
  const company = await createCompany();
  await createMeasurements(company, fieldsList);
  await openPanel(page, company, `measurements${query}`);
}

test("search is partial, literal and case-insensitive", async ({ page }) => {
  await openMeasurements(page, [
    { reference: "BARCODE", barcode: "4006381333931" },
    { reference: "PERCENT", notes: "50% full, for Müller" },
    { reference: "SLASH", notes: "500 a_b\\c" },
  ]);
  const expectedTitlesBySearch = { 333: "BARCODE", a_b: "SLASH", "50%": "PERCENT", "\\": "SLASH", MÜLLER: "PERCENT" };

  for (const [searchText, expectedTitle] of Object.entries(expectedTitlesBySearch)) {
    await page.getByRole("searchbox").fill(searchText);
    await expectRowTitles(page, [expectedTitle]);
  }
});

test("each flag keeps only its records", async ({ page }) => {
  const company = await createCompany();
  const [damaged] = await createMeasurements(company, [
    { reference: "Has damage" },
    { reference: "Edited by hand", ...SENSOR_FIELDS, sensorHeightCm: 33, trackingQuality: "good" },
    { reference: "Needs verifying", ...SENSOR_FIELDS, trackingQuality: "poor" },
    { reference: "Dim above actual", actualWeightKg: 2 },
  ]);
  await createInspection(company.owner, company.workspace, { measurementId: damaged.id });
  await openPanel(page, company, "measurements");

  for (const label of ["Has damage", "Edited by hand", "Needs verifying", "Dim above actual"]) {
    await getButton(page, label).click();
    await expectRowTitles(page, [label]);
    await getButton(page, "Clear filters").click();
  }
});

test("creator, mode and source filters combine", async ({ page }) => {
  const company = await createCompany();
  const account = await addMember(company, "member");
  await createMeasurements(company, [
    { reference: "OTHER-CREATOR", mode: "pallet" },
    { reference: "OTHER-MODE", account },
    { reference: "OTHER-SOURCE", account, mode: "pallet", ...SENSOR_FIELDS, trackingQuality: "good" },
    { reference: "MATCH", account, mode: "pallet" },
  ]);
  await openPanel(page, company, "measurements");
  await selectOption(page, "Measured by", "Operator A");
  await selectOption(page, "Mode", "Pallet");
  await selectOption(page, "Source", "Manual entry");

  await expectRowTitles(page, ["MATCH"]);
});

test("filters and the open record survive a reload, and Back undoes each step", async ({ page }) => {
  await openMeasurements(page, [{ reference: "BOX" }, { reference: "PALLET", mode: "pallet" }]);
  await selectOption(page, "Mode", "Pallet");
  await getLink(page, "PALLET").click();

  await page.reload();
  await expect(getHeading(page, "PALLET")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectRowTitles(page, ["PALLET"]);
  await page.goBack();
  await expectRowTitles(page, ["PALLET", "BOX"]);
});

test("invalid filters in a link are ignored", async ({ page }) => {
  await openMeasurements(page, [{ reference: "PO-1" }], "?mode=crate&fromDate=2025-02-30&branchId=7&measurement=..");

  await expectRowTitles(page, ["PO-1"]);
});

test("rows sort by chargeable weight in both directions", async ({ page }) => {
  await openMeasurements(page, [
    { reference: "MIDDLE", actualWeightKg: 20 },
    { reference: "HEAVY", actualWeightKg: 90 },
    { reference: "LIGHT" },
  ]);

  await getButton(page, "Chargeable").click();
  await expectRowTitles(page, ["HEAVY", "MIDDLE", "LIGHT"]);
  await getButton(page, "Chargeable").click();
  await expectRowTitles(page, ["LIGHT", "MIDDLE", "HEAVY"]);
});

test("Show more appends the next page", async ({ page }) => {
  const fieldsList = listNumberedReferences(53);
  await openMeasurements(page, fieldsList);
  await expect(page.getByText("Showing 50 of 53")).toBeVisible();

  await getButton(page, "Show more").click();

  await expectRowTitles(page, fieldsList.map(({ reference }) => reference).reverse());
});

test("rows appear without waiting for the totals", async ({ page }) => {
  await interceptApi(page, /\/summary$/, () => {});
  await openMeasurements(page, [{ reference: "PO-1" }]);

  await expectRowTitles(page, ["PO-1"]);
  await expect(page.getByText("Counting…")).toBeVisible();
});

test("a filter without matches says so and disables Export", async ({ page }) => {
  await openMeasurements(page, [{ reference: "PO-1" }], "?search=absent");

  await expect(getHeading(page, "No matches")).toBeVisible();
  await expect(getButton(page, "Export")).toBeDisabled();
});

test("Export takes every match, also beyond the loaded page", async ({ page }) => {
  await openMeasurements(page, [{ reference: "OTHER" }, ...listNumberedReferences(53)], "?search=PO-");

  expect(await exportCsvRecords(page)).toHaveLength(53);
});

test("Export takes only the selection, in 15 columns", async ({ page }) => {
  await openMeasurements(page, listNumberedReferences(3));
  await page.getByRole("checkbox", { name: "Select all shown" }).check();
  await page.getByRole("checkbox", { name: "Select PO-2" }).uncheck();

  const records = await exportCsvRecords(page);

  expect(records.map(({ reference }) => reference)).toEqual(["PO-3", "PO-1"]);
  expect(Object.keys(records[0])).toHaveLength(15);
});

test("Export downloads an Excel workbook", async ({ page }) => {
  await openMeasurements(page, [{ reference: "PO-1" }]);
  await getButton(page, "Export").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: /^Excel/ }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  expect(await readFile(await download.path(), "latin1")).toContain("xl/worksheets/sheet1.xml");
});

test("an export past the Excel row limit says what to do instead", async ({ page }) => {
  await openMeasurements(page, [{ reference: "PO-1" }]);
  await interceptApi(page, /^\/exports$/, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 422, json: { code: "xlsx_row_limit", message: "" } }),
  );
  await getButton(page, "Export").click();
  await page.getByRole("button", { name: /^Excel/ }).click();

  await expect(page.getByText(/at most 100,000 rows.*CSV/)).toBeVisible();
});

test("the first measurement replaces the empty state without a reload", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "measurements");
  await expect(getHeading(page, "No measurements yet")).toBeVisible();

  await createMeasurements(company, [{ reference: "PO-1" }]);

  await expectRowTitles(page, ["PO-1"]);
});

test("a narrow window shows the actual weight that dim weight exceeds", async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await openMeasurements(page, [{ reference: "PO-1", actualWeightKg: 2 }]);

  await expect(page.getByText("actual 2.0 kg")).toBeVisible();
});
