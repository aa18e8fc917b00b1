import { AxeBuilder } from "@axe-core/playwright";

import { addMember, createCompany, createEmail } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import {
  createMeasurements,
  createSensorMeasurement,
  expectRowTitles,
  getDialog,
  getLink,
  getPanelUrl,
  openPanel,
} from "./helpers.js";

const MAX_TAB_COUNT = 60;

// Each view is a page, and the controls to press on it.
const VIEWS = [
  { path: "branches" },
  { path: "branches", controlNames: [/^Period/] },
  { path: "measurements" },
  { path: "measurements", controlNames: ["PO-SENSOR"] },
  { path: "measurements", controlNames: ["PO-SENSOR", /^Edit$/] },
  { path: "measurements", controlNames: ["PO-SENSOR", "Open photo 1"] },
  { path: "inspections" },
  { path: "inspections", controlNames: ["SHP-20418"] },
  { path: "activity" },
  { path: "team" },
  { path: "team", controlNames: ["Invite member"] },
  { path: "team?tab=branches" },
  { path: "team?tab=settings" },
];

test.use({ reducedMotion: "reduce" });

async function createActiveCompany() {
  const company = await createCompany({ branchNames: ["Lyon"] });
  const { id } = await createSensorMeasurement(company, { branchId: company.branches[0].id, trackingQuality: "poor" });
  await createInspection(company.owner, company.workspace, { measurementId: id });
  await company.owner.api.createInvite({ workspaceId: company.workspace.id, email: createEmail(), role: "member" });
  return company;
}

async function expectNoSeriousViolation(page) {
  await expect(page.locator("h1")).toBeAttached();
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(seriousViolations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}

async function tabTo(page, locator) {
  await expect(locator).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await page.keyboard.press("Tab");
    if (await locator.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`${locator} was not focused after ${MAX_TAB_COUNT} presses of Tab`);
}

for (const { path, controlNames = [] } of VIEWS) {
  test(`${[path, ...controlNames].join(" > ")} has no serious axe finding`, async ({ page }) => {
    await openPanel(page, await createActiveCompany(), path);
    for (const name of controlNames) {
      await page.getByRole("link", { name }).or(page.getByRole("button", { name })).click();
    }
    await expect(page.locator("dialog[open], :popover-open")).toHaveCount(controlNames.length);

    await expectNoSeriousViolation(page);
  });
}

test("the sign-in and link pages have no serious axe finding", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  const { email } = await owner.api.createInvite({ workspaceId: workspace.id, email: createEmail(), role: "member" });

  for (const url of [getPanelUrl(), getPanelUrl("magic#token=example"), (await waitForMail(email)).link]) {
    await page.goto(url);
    await expectNoSeriousViolation(page);
  }
});

test("the not-an-admin page has no serious axe finding", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "branches", await addMember(company, "viewer"));

  await expectNoSeriousViolation(page);
});

for (const path of ["branches?period=365d&interval=week", "measurements", "inspections", "activity", "team"]) {
  test(`${path} fits a window 768 px wide`, async ({ page }) => {
    await page.setViewportSize({ width: 768, height: 1024 });
    await openPanel(page, await createActiveCompany(), path);
    await expect(page.getByRole("row").or(page.getByRole("listitem")).first()).toBeVisible();
    await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(768);
  });
}

test("the keyboard alone goes from a day's cell to an edited record and back", async ({ page }) => {
  const company = await createCompany();
  const [{ id }] = await createMeasurements(company, [{ reference: "PO-1", capturedAt: "2025-10-26T12:00:00Z" }]);
  await openPanel(page, company, "branches?fromDate=2025-10-25&toDate=2025-10-27");

  await tabTo(page, getLink(page, "0 measurements, No branch, Mon 27 Oct 2025"));
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.press("Enter");
  await expectRowTitles(page, ["PO-1"]);
  await tabTo(page, getLink(page, "PO-1"));
  await page.keyboard.press("Enter");
  await expect(getHeading(page, "PO-1")).toBeVisible();
  await tabTo(page, getButton(page, "Edit"));
  await page.keyboard.press("Enter");
  await expect(getDialog(page, "Edit measurement")).toBeVisible();
  await page.keyboard.press("ControlOrMeta+a");
  await page.keyboard.type("55\n");
  await expect(getDialog(page, "Edit measurement")).toBeHidden();
  await page.keyboard.press("Escape");

  await expect(getLink(page, "PO-1")).toBeFocused();
  expect(await company.owner.api.getMeasurement(id)).toMatchObject({ lengthCm: 55 });
});
