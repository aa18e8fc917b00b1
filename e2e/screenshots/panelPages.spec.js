// The panel's pages and dialogs, with the seeded company.
import { getDialog, openPanel } from "../panel/helpers.js";
import { expect } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import { logInToSeededCompany, test } from "./panelSupport.js";

const PAGE_PATHS = {
  branches: "branches",
  "branches-30-days": "branches?period=30d",
  measurements: "measurements",
  "measurements-filtered": "measurements?period=30d&source=lidar&edited=true&sort=chargeableWeightKg",
  inspections: "inspections",
  activity: "activity",
  team: "team",
  "team-branches": "team?tab=branches",
  "team-settings": "team?tab=settings",
};

// Each overlay is a page, and the buttons that open it.
const OVERLAYS = {
  "period-menu": ["branches", /^Period/],
  "workspace-menu": ["branches", /^Workspace/],
  "export-menu": ["measurements", "Export"],
  "change-password": ["branches", /^Account/, "Change password"],
  invite: ["team", "Invite member"],
  "member-menu": ["team", "Manage Operator A"],
  "edit-member": ["team", "Manage Operator A", "Change role or branch"],
  "remove-member": ["team", "Manage Operator A", /^Remove$/],
  "delete-workspace": ["team?tab=settings", "Delete"],
};

for (const [name, path] of Object.entries(PAGE_PATHS)) {
  test(name, async ({ page, saveAtEachWidth }) => {
    await openPanel(page, await logInToSeededCompany(), path);
    await saveAtEachWidth(name);
  });
}

for (const [name, [path, ...buttonNames]] of Object.entries(OVERLAYS)) {
  test(name, async ({ page, saveAtEachWidth }) => {
    await openPanel(page, await logInToSeededCompany(), path);
    for (const buttonName of buttonNames) await page.getByRole("button", { name: buttonName }).click();
    await saveAtEachWidth(name);
  });
}

test("chart tooltip and branch list", async ({ page, saveScreenshot }) => {
  await openPanel(page, await logInToSeededCompany(), "branches");
  await page.locator("[data-branch-id]").nth(9).hover();
  await saveScreenshot("chart-tooltip-1440");
  await page.getByRole("combobox", { name: "Branch" }).click();
  await saveScreenshot("branch-list-1440");
});

test("measurement drawer", async ({ page, saveAtEachWidth }) => {
  await openPanel(page, await logInToSeededCompany(), "measurements?source=lidar&edited=true&hasDamage=true");
  await page.getByRole("checkbox").nth(1).check();
  await page.getByRole("rowheader").getByRole("link").first().click();
  await expect(page.locator("canvas")).toBeVisible();
  await saveAtEachWidth("measurement");
  await page.getByRole("region", { name: "History" }).scrollIntoViewIfNeeded();
  await saveAtEachWidth("measurement-history");
  await getButton(page, "Edit").click();
  await expect(getDialog(page, "Edit measurement")).toBeVisible();
  await saveAtEachWidth("measurement-edit");
  await getButton(page, "Cancel").click();
  await getButton(page, "Delete").click();
  await saveAtEachWidth("measurement-delete");
});

test("damage report", async ({ page, saveAtEachWidth }) => {
  await openPanel(page, await logInToSeededCompany(), "inspections");
  await page.getByRole("rowheader").getByRole("link").first().click();
  await expect(getHeading(page, "Overview")).toBeVisible();
  await saveAtEachWidth("report");
  await getButton(page, "Open photo 1").first().click();
  await expect(page.getByRole("img", { name: /^Photo 1/ })).toBeVisible();
  await saveAtEachWidth("lightbox");
});

test("imperial units", async ({ page, saveAtEachWidth }) => {
  const company = await logInToSeededCompany("admin");
  await company.owner.api.updateAccount({ lengthUnit: "in", weightUnit: "lb" });
  for (const path of ["branches", "measurements"]) {
    await openPanel(page, company, path);

    await saveAtEachWidth(`${path}-imperial`);
  }
  await company.owner.api.updateAccount({ lengthUnit: "cm", weightUnit: "kg" });
});
