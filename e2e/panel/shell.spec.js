import { gzipSync } from "node:zlib";

import { addMember, createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  createMeasurements,
  createSensorMeasurement,
  exportCsvRecords,
  expectRowTitles,
  failApi,
  getDialog,
  getLink,
  getPanelUrl,
  getWorkspaceUrl,
  openPage,
  openPanel,
  storeSession,
} from "./helpers.js";

const FIRST_PAGE_BUDGET_BYTES = 250_000;
const MARKUP = `<img src=x onerror="document.title='injected'">`;

const PAGE_STATES = [
  { path: "branches", apiPath: /^\/panel\/branches/, emptyTitle: "No measurements in this period" },
  { path: "measurements", apiPath: /^\/measurements/, emptyTitle: "No measurements yet" },
  { path: "inspections", apiPath: /^\/inspections/, emptyTitle: "No inspections yet" },
  { path: "activity", apiPath: /^\/activity/, emptyTitle: "No activity yet" },
  { path: "team?tab=branches", apiPath: /^\/branches/, emptyTitle: "No branches yet" },
];

for (const { path, apiPath, emptyTitle } of PAGE_STATES) {
  test(`${path} offers a retry after a failed request, and then shows its empty state`, async ({ page }) => {
    const restoreApi = await failApi(page, apiPath);
    await openPanel(page, await createCompany(), path);
    await expect(page.getByRole("alert")).toContainText("Can't reach the server");

    await restoreApi();
    await getButton(page, "Try again").click();

    await expect(getHeading(page, emptyTitle)).toBeVisible();
  });
}

for (const role of ["member", "viewer"]) {
  test(`a ${role} is told that the panel is for admins`, async ({ page }) => {
    await storeSession(page, await addMember(await createCompany(), role));
    await page.goto(getPanelUrl());

    await expect(getHeading(page, "The panel is for admins and owners")).toBeVisible();
  });
}

test("an admin who is demoted loses the open page", async ({ page }) => {
  const company = await createCompany();
  const admin = await addMember(company, "admin");
  await openPanel(page, company, "activity", admin);
  await expect(page.getByText("Live", { exact: true })).toBeVisible();

  await company.owner.api.updateMember(company.workspace.id, admin.user.id, { role: "viewer" });

  await expect(getHeading(page, "The panel is for admins and owners")).toBeVisible();
});

test("another company's link is refused", async ({ page }) => {
  const [company, otherCompany] = [await createCompany(), await createCompany()];
  await openPanel(page, company, "measurements", otherCompany.owner);

  await expect(getHeading(page, "You can't open this workspace")).toBeVisible();
});

test("an unknown address shows the not-found page", async ({ page }) => {
  await page.goto(getPanelUrl("no/such/page"));

  await expect(getHeading(page, "Page not found")).toBeVisible();
});

test("a page whose code fails to load recovers through Reload", async ({ page }) => {
  await openPanel(page, await createCompany(), "branches");
  await page.route(/InspectionsPage.*\.js$/, (route) => route.abort());
  await openPage(page, "Inspections");
  await expect(getHeading(page, "This page ran into a problem")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Reload").click();

  await expect(getHeading(page, "No inspections yet")).toBeVisible();
});

test("the workspace switcher keeps the page and changes its records", async ({ page }) => {
  const company = await createCompany();
  await createMeasurements(company, [{ reference: "COMPANY-1" }]);
  await createMeasurements({ ...company, workspace: company.owner.personalWorkspace }, [{ reference: "PERSONAL-1" }]);
  await openPanel(page, company, "measurements");
  await expectRowTitles(page, ["COMPANY-1"]);

  await getButton(page, "Workspace: Northgate Freight").click();
  await page.getByRole("button", { name: "Personal workspace" }).click();

  await expectRowTitles(page, ["PERSONAL-1"]);
});

test("the unit switch converts the table and the export", async ({ page }) => {
  const company = await createCompany();
  await createMeasurements(company, [{ lengthCm: 30.48, widthCm: 30.48, heightCm: 30.48 }]);
  await openPanel(page, company, "measurements");
  await getButton(page, "in").click();

  await expect(page.getByText("12 × 12 × 12 in")).toBeVisible();
  expect(await exportCsvRecords(page)).toMatchObject([{ L: "12", unit: "in/kg" }]);
});

test("markup in a workspace name and in notes stays text", async ({ page }) => {
  const company = await createCompany({ name: MARKUP });
  const [{ id }] = await createMeasurements(company, [{ reference: "PO-1", notes: MARKUP }]);
  await createInspection(company.owner, company.workspace, { measurementId: id, notes: MARKUP });
  await openPanel(page, company, `branches?measurement=${id}`);

  await expect(page.getByRole("definition").filter({ hasText: MARKUP })).toBeVisible();
  await getDialog(page, "Measurement").getByRole("link", { name: /^DR-/ }).click();
  await getButton(page, "Print or save PDF").click();
  const report = page.getByTitle("Printable report").contentFrame();

  await expect(report.getByText(MARKUP)).toHaveCount(2);
  await expect(page.getByRole("banner").first()).toContainText(MARKUP);
  await expect(report.locator("img[src=x]")).toHaveCount(0);
  await expect(page.locator("img[src=x]")).toHaveCount(0);
});

test("the session token is in no URL", async ({ page }) => {
  const company = await createCompany();
  await createSensorMeasurement(company);
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));
  page.on("websocket", (socket) => urls.push(socket.url()));
  page.on("download", (download) => urls.push(download.url()));

  await openPanel(page, company, "measurements");
  await exportCsvRecords(page);
  await getLink(page, "PO-SENSOR").click();
  await expect(getButton(page, "Open photo 1").locator("img")).toBeVisible();

  const expectedUrls = ["/live", "/exports/", "/media/"].map((path) => expect.stringContaining(path));
  expect(urls).toEqual(expect.arrayContaining(expectedUrls));
  expect(urls.filter((url) => url.includes(company.owner.token))).toEqual([]);
});

test("the first page loads at most 250 KB of gzipped JavaScript", async ({ page }) => {
  const company = await createCompany();
  await createMeasurements(company, [{ reference: "PO-1" }]);
  await storeSession(page, company.owner);
  const scriptBodies = [];
  page.on("response", (response) => response.url().endsWith(".js") && scriptBodies.push(response.body()));

  await page.goto(getWorkspaceUrl(company.workspace, "branches"));
  await expect(page.getByRole("figure", { name: /^Bar chart/ })).toBeVisible();
  await expect(getLink(page, "PO-1")).toBeVisible();

  const byteCount = (await Promise.all(scriptBodies)).reduce((sum, body) => sum + gzipSync(body).length, 0);
  console.log(`Branches page: ${byteCount} bytes of gzipped JavaScript in ${scriptBodies.length} files`);
  expect(byteCount).toBeLessThanOrEqual(FIRST_PAGE_BUDGET_BYTES);
});

test("a menu opens under its button, aligned to its right edge", async ({ page }) => {
  await openPanel(page, await createCompany(), "branches");
  const trigger = page.getByRole("button", { name: /^Period/ });
  await trigger.click();

  const triggerBox = await trigger.boundingBox();
  const menuBox = await page.locator(":popover-open").boundingBox();
  expect(menuBox.x + menuBox.width).toBeCloseTo(triggerBox.x + triggerBox.width, -1);
  expect(menuBox.y).toBeCloseTo(triggerBox.y + triggerBox.height + 6, -1);
});
