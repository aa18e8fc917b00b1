import { addMember, createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { disconnectApi, getVisibleText, signInToApp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  downloadCsvRows,
  getField,
  getRow,
  reviewManualEntry,
  saveReview,
  signInWithoutSensor,
} from "../support/measurementScreens.js";

function searchHistory(page, text) {
  return page.getByRole("searchbox", { name: "Search" }).fill(text);
}

async function openHistory(page, fieldSets) {
  const account = await createAccount();
  for (const fields of fieldSets) await createMeasurement(account, account.personalWorkspace, fields);
  await signInToApp(page, account);
  await getButton(page, "History").click();
}

async function expectOnlyRow(page, title) {
  await expect(getRow(page, "")).toHaveCount(1);
  await expect(getRow(page, title)).toBeVisible();
}

async function applyFilter(page, chooseFilter) {
  await page.getByRole("button", { name: /^Filters/ }).click();
  await chooseFilter();
  await getButton(page, "Show results").click();
}

test("acceptance 5: searching for part of a barcode finds the record", async ({ page }) => {
  const account = await createAccount();
  await createMeasurement(account, account.personalWorkspace, { barcode: "5901234123457" });
  await signInWithoutSensor(page, account);
  await reviewManualEntry(page);
  await getField(page, "Barcode").fill("4006381333931");
  await saveReview(page);
  await getButton(page, "Back").click();

  await getButton(page, "History").click();
  await searchHistory(page, "333");

  await expectOnlyRow(page, "4006381333931");
});

test("acceptance 12: three selected measurements export as 3 rows of 15 columns", async ({ page }) => {
  await openHistory(page, [{ reference: "PO-1" }, { reference: "PO-2" }, { reference: "PO-3" }, { reference: "PO-4" }]);
  await getButton(page, "Select").click();
  await expect(getButton(page, "Export CSV")).toBeDisabled();

  for (const name of ["PO-1", "PO-2", "PO-4"]) await page.getByRole("checkbox", { name }).click();
  const [header, ...rows] = await downloadCsvRows(page);

  expect([header, ...rows].map((row) => row.length)).toEqual([15, 15, 15, 15]);
  expect(rows.map((row) => row[header.indexOf("reference")])).toEqual(["PO-4", "PO-2", "PO-1"]);
});

test("Select all exports every match, loaded or not, except those unticked", async ({ page }) => {
  const matches = Array.from({ length: 120 }, (_, index) => ({ reference: `PO-${index}` }));
  await openHistory(page, [...matches, { reference: "SO-1" }]);
  await searchHistory(page, "po-");

  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await expect(getVisibleText(page, "120 selected")).toBeVisible();
  await page.getByRole("checkbox", { name: "PO-119" }).click();
  await expect(getVisibleText(page, "119 selected")).toBeVisible();

  expect(await downloadCsvRows(page)).toHaveLength(1 + 119);
});

for (const isOffline of [false, true]) {
  test(`search is literal, partial and case-insensitive ${isOffline ? "offline" : "online"}`, async ({ page }) => {
    const matchesBySearch = { "50%": "Rebate 50% off", a_b: "Bay a_b", "\\": "Dock\\4", MÜLLER: "Müller GmbH" };
    const references = [...Object.values(matchesBySearch), "Rebate 500", "Bay axb"];
    await openHistory(
      page,
      references.map((reference) => ({ reference })),
    );
    await expect(getRow(page, "")).toHaveCount(references.length);
    if (isOffline) await disconnectApi(page);

    for (const [searchText, reference] of Object.entries(matchesBySearch)) {
      await searchHistory(page, searchText);
      await expectOnlyRow(page, reference);
    }
    await searchHistory(page, "pallet wrap");
    await expect(getHeading(page, "No matches")).toBeVisible();
  });
}

test("filters narrow the list by date, mode, damage, branch and creator", async ({ page }) => {
  const company = await createCompany({ branchNames: ["Antwerp"] });
  const { owner, workspace, branches } = company;
  const member = await addMember(company, "member", { displayName: "Night shift" });
  await createMeasurement(owner, workspace, { reference: "OLD", capturedAt: "2026-03-29T21:30:00.000Z" });
  await createMeasurement(owner, workspace, { reference: "PALLET", mode: "pallet" });
  await createMeasurement(owner, workspace, { reference: "BRANCH", branchId: branches[0].id });
  await createMeasurement(member, workspace, { reference: "MEMBER" });
  await signInToApp(page, owner, { workspace });
  await getButton(page, "History").click();
  const chooseChip = (name) => page.getByRole("radio", { name }).click();
  const chooseOption = (name, label) => page.getByRole("combobox", { name }).selectOption({ label });
  const choicesByReference = {
    PALLET: () => chooseChip("Pallet"),
    BRANCH: () => chooseOption("Branch", "Antwerp"),
    MEMBER: () => chooseOption("Created by", "Night shift"),
    // 23:30 in Amsterdam, on the day that daylight saving starts.
    async OLD() {
      await chooseChip("Choose dates");
      await page.getByLabel("To", { exact: true }).fill("2026-03-29");
    },
  };

  for (const [reference, chooseFilter] of Object.entries(choicesByReference)) {
    await applyFilter(page, chooseFilter);
    await expectOnlyRow(page, reference);
    await page.getByRole("button", { name: "Remove filter" }).click();
  }
  await applyFilter(page, () => chooseChip("Has damage"));
  await getButton(page, "Show everything").click();

  await expect(getRow(page, "")).toHaveCount(4);
  await expect(getHeading(page, "Sunday, 29 Mar 2026")).toBeVisible();
});
