import { createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  createMeasurements,
  exportCsvRecords,
  expectRowTitles,
  getLink,
  openPage,
  openPanel,
  selectCustomRange,
  selectOption,
} from "./helpers.js";

// Amsterdam's clocks went back on 26 October 2025, which made that day 25 hours long.
const DST_DAY_QUERY = "fromDate=2025-10-26&toDate=2025-10-26";
const YEAR_BY_DAY_QUERY = "fromDate=2025-01-01&toDate=2025-12-31&interval=day";

// The browser is in another zone than the workspace, whose zone alone decides a record's day.
test.use({ timezoneId: "America/Los_Angeles" });

async function createDaylightSavingCompany() {
  const company = await createCompany({ branchNames: ["A", "B"] });
  const [branchA, branchB] = company.branches.map(({ id }) => id);
  await createMeasurements(company, [
    { reference: "SAT-2359", branchId: branchA, capturedAt: "2025-10-25T23:59:59+02:00" },
    { reference: "SUN-0000", branchId: branchA, capturedAt: "2025-10-26T00:00:00+02:00", actualWeightKg: 15 },
    { reference: "SUN-0230", branchId: branchB, capturedAt: "2025-10-26T02:30:00+01:00", actualWeightKg: 4.5 },
    { reference: "SUN-2330", branchId: branchA, capturedAt: "2025-10-26T23:30:00+01:00" },
    { reference: "MON-0000", capturedAt: "2025-10-27T00:00:00+01:00" },
  ]);
  return company;
}

function getTile(page, label) {
  return page.getByRole("region", { name: "Totals" }).getByRole("link", { name: new RegExp(`^${label}`) });
}

function getCountCells(page, branchName) {
  const heading = page.getByRole("rowheader", { name: branchName, exact: true });
  return page.getByRole("row").filter({ has: heading }).getByRole("cell");
}

test("acceptance 11: filtering by branch A shows only its records and their creation events", async ({ page }) => {
  const company = await createCompany({ branchNames: ["A", "B"] });
  const [branchA, branchB] = company.branches.map(({ id }) => id);
  await createMeasurements(company, [
    { reference: "A-1", branchId: branchA },
    { reference: "B-1", branchId: branchB },
    { reference: "A-2", branchId: branchA },
  ]);
  const expectedEvents = [/Owner measured A-2/, /Owner measured A-1/];
  await openPanel(page, company, "branches");

  await selectOption(page, "Branch", "A");
  await expect(page.getByRole("rowheader")).toHaveText(["A"]);
  await expect(page.getByRole("region", { name: "Team activity" }).getByRole("listitem")).toHaveText(expectedEvents);

  await getTile(page, "Measurements").click();
  await expectRowTitles(page, ["A-2", "A-1"]);

  await openPage(page, "Activity");
  await expect(getHeading(page, "Activity")).toBeVisible();
  await selectOption(page, "Branch", "A");
  await expect(page.getByRole("listitem")).toHaveText(expectedEvents);
});

test("the tiles, the table and the CSV agree on a daylight-saving day", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), `branches?${DST_DAY_QUERY}`);
  await expect(getTile(page, "Measurements").getByRole("strong")).toHaveText("3");
  await expect(getTile(page, "Chargeable weight").getByRole("strong")).toHaveText("39 kg");
  await expect(getTile(page, "Dim above actual").getByRole("strong")).toHaveText("7.5 kg");
  const dashboardRecords = await exportCsvRecords(page);

  await getTile(page, "Measurements").click();
  await expectRowTitles(page, ["SUN-2330", "SUN-0230", "SUN-0000"]);
  await expect(page.getByText("3 measurements · 39.0 kg chargeable")).toBeVisible();

  expect(await exportCsvRecords(page)).toEqual(dashboardRecords);
  expect(dashboardRecords.map(({ capturedAt, chargeable }) => [capturedAt, Number(chargeable)])).toEqual([
    ["2025-10-26T23:30:00+01:00", 12],
    ["2025-10-26T02:30:00+01:00", 12],
    ["2025-10-26T00:00:00+02:00", 15],
  ]);
});

test("a custom range counts each local day, with zero days and No branch", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), "branches");
  await selectCustomRange(page, "2025-10-24", "2025-10-27");

  await expect(getCountCells(page, "A")).toHaveText(["0", "1", "2", "0", "3"]);
  await expect(getCountCells(page, "No branch")).toHaveText(["0", "0", "0", "1", "1"]);
  await expect(getCountCells(page, "All branches")).toHaveText(["0", "1", "3", "1", "5"]);
});

test("a cell opens exactly its measurements", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), "branches?fromDate=2025-10-24&toDate=2025-10-27");
  await getLink(page, "2 measurements, A, Sun 26 Oct 2025").click();

  await expectRowTitles(page, ["SUN-2330", "SUN-0000"]);
});

test("a bar segment opens exactly its measurements", async ({ page }) => {
  const company = await createDaylightSavingCompany();
  await openPanel(page, company, "branches?fromDate=2025-10-24&toDate=2025-10-27");
  await page.locator(`[data-branch-id="${company.branches[1].id}"]`).click();

  await expectRowTitles(page, ["SUN-0230"]);
});

test("a week opens only its days within the period", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), "branches?fromDate=2025-10-26&toDate=2025-11-02");
  await getButton(page, "Week").click();
  await getLink(page, "2 measurements, A, 26 Oct 2025").click();

  await expectRowTitles(page, ["SUN-2330", "SUN-0000"]);
});

test("a tile compares with the previous period", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), `branches?${DST_DAY_QUERY}`);

  await expect(getTile(page, "Measurements")).toContainText(/Up 200%\s*vs previous day/);
});

test("a range of more than 366 days is refused with a message", async ({ page }) => {
  await openPanel(page, await createCompany(), "branches");
  await selectCustomRange(page, "2024-01-01", "2025-01-01");

  await expect(page.getByRole("alert")).toHaveText("Choose at most 366 days.");
});

test("a link with a range of more than 366 days says which period is shown instead", async ({ page }) => {
  await openPanel(page, await createCompany(), "branches?fromDate=2020-01-01&toDate=2025-01-01");

  await expect(page.getByText("so the period is “Last 14 days”. Choose at most 366 days.")).toBeVisible();
});

test("the table pages through a year of days and keeps the period's totals", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), `branches?${YEAR_BY_DAY_QUERY}`);
  const sundayCell = getLink(page, "2 measurements, A, Sun 26 Oct 2025");
  await expect(getLink(page, "3 measurements, A, whole period")).toBeVisible();
  await expect(sundayCell).toBeHidden();

  await getButton(page, "Earlier").click();

  await expect(sundayCell).toBeAttached();
});

test("a narrow bar opens its day in every branch", async ({ page }) => {
  await openPanel(page, await createDaylightSavingCompany(), `branches?${YEAR_BY_DAY_QUERY}`);
  await page.getByRole("figure").locator("a").nth(1).click();

  await expectRowTitles(page, ["SUN-2330", "SUN-0230", "SUN-0000"]);
});

test("the tiles follow new records without a reload", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "branches");
  const damageCount = getTile(page, "Damage reports").getByRole("strong");
  await expect(damageCount).toHaveText("0");

  await createInspection(company.owner, company.workspace);

  await expect(damageCount).toHaveText("1");
});
