// The panel's loading, empty, error and extreme states, and the pages outside a workspace.
import {
  createMeasurements,
  createSensorMeasurement,
  failApi,
  getField,
  getPanelUrl,
  getWorkspaceUrl,
  interceptApi,
  openPanel,
} from "../panel/helpers.js";
import { addMember, createCompany, createEmail } from "../support/accounts.js";
import { PANEL_VIEWPORT, PHONE_VIEWPORT } from "../support/config.js";
import { expect } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import { logInToSeededCompany, test } from "./panelSupport.js";

const PAGES = ["branches", "measurements", "inspections", "activity", "team"];
const PAGE_DATA_PATHS = /^\/(panel|measurements|inspections|activity|invites)/;
const LONG_NAME = "Internationale Speditions- und Lagerhausgesellschaft Müller-Lüdenscheidt & Söhne";
const DAY_MS = 86_400_000;

for (const path of PAGES) {
  test(`${path} loading, failed and empty`, async ({ page, saveAtEachWidth }) => {
    const releaseRequests = await interceptApi(page, PAGE_DATA_PATHS, () => {});
    await openPanel(page, await createCompany(), path);
    await expect(page.locator("h1")).toBeVisible();
    await saveAtEachWidth(`${path}-loading`, { isLoading: true });
    await releaseRequests();

    const restoreApi = await failApi(page, PAGE_DATA_PATHS);
    await page.reload();
    await saveAtEachWidth(`${path}-error`);
    await restoreApi();

    await page.reload();
    await saveAtEachWidth(`${path}-empty`);
  });
}

test("no matches", async ({ page, saveAtEachWidth }) => {
  const company = await createCompany();
  for (const path of ["measurements", "inspections", "activity"]) {
    await openPanel(page, company, `${path}?search=absent&action=role_changed`);
    await saveAtEachWidth(`${path}-no-match`);
  }
});

test("crash", async ({ page, saveAtEachWidth }) => {
  await page.route(/ActivityPage.*\.js$/, (route) => route.abort());
  await openPanel(page, await createCompany(), "activity");
  await saveAtEachWidth("crash");
});

test("long text", async ({ page, saveAtEachWidth }) => {
  const company = await createCompany({ name: LONG_NAME, branchNames: [LONG_NAME] });
  const account = await addMember(company, "admin", { displayName: LONG_NAME });
  const branchId = company.branches[0].id;
  const texts = { reference: "REF-".repeat(30), barcode: "0123456789".repeat(100), notes: `${LONG_NAME} `.repeat(8) };
  const { id } = await createSensorMeasurement(
    { ...company, owner: account },
    { ...texts, branchId, trackingQuality: "poor" },
  );
  await account.api.updateMeasurement(id, { notes: LONG_NAME, lengthCm: 399.99, widthCm: 399.99, heightCm: 399.99 });
  const staleEdit = account.api.updateMeasurement(id, { actualWeightKg: 4999.999, updatedAt: "2025-01-01T00:00:00Z" });
  await expect(staleEdit).rejects.toMatchObject({ code: "edit_conflict" });
  await createInspection(account, company.workspace, { measurementId: id, branchId, shipmentRef: texts.reference });

  for (const path of PAGES) {
    await openPanel(page, company, `${path}?branchId=${branchId}`, account);
    await saveAtEachWidth(`${path}-long-text`);
  }
  await page.goto(getWorkspaceUrl(company.workspace, `measurements?measurement=${id}`));
  await page.getByText("Not applied").scrollIntoViewIfNeeded();
  await saveAtEachWidth("measurement-long-text");
});

test("twenty branches over a year", async ({ page, saveAtEachWidth }) => {
  test.slow();
  const company = await createCompany({ branchNames: Array.from({ length: 20 }, (_, index) => `Depot ${index + 1}`) });
  const fieldsList = Array.from({ length: 730 }, (_, index) => ({
    branchId: company.branches[(index * index + Math.floor(index / 7)) % 20].id,
    capturedAt: new Date(Date.now() - ((index * index * 7 + index * 3) % 3641) * (DAY_MS / 10)).toISOString(),
  }));
  await createMeasurements(company, fieldsList);

  for (const interval of ["month", "week", "day"]) {
    await openPanel(page, company, `branches?period=365d&interval=${interval}`);
    await saveAtEachWidth(`branches-year-by-${interval}`, { fullPage: true });
  }
});

test("pages outside a workspace", async ({ page, saveAtEachWidth }) => {
  const savePage = (name) => saveAtEachWidth(name, { viewports: [PHONE_VIEWPORT, PANEL_VIEWPORT] });
  const { owner, workspace } = await createCompany();
  const { email } = await owner.api.createInvite({ workspaceId: workspace.id, email: createEmail(), role: "member" });
  const urlsByName = {
    "invite-link": (await waitForMail(email)).link,
    "magic-link": getPanelUrl("magic#token=example&client=app"),
    "invalid-link": getPanelUrl("invite#token=example"),
    "not-found": getPanelUrl("no-such-page"),
  };
  for (const [name, url] of Object.entries(urlsByName)) {
    await page.goto(url);
    await savePage(name);
  }

  await openPanel(page, { workspace, owner: { token: "expired" } }, "branches");
  await getButton(page, "Sign in").click();
  await saveAtEachWidth("signed-out");
  await getButton(page, "Forgot your password?").click();
  await getField(page, "Email").fill(owner.email);
  await savePage("reset-password");
  await getButton(page, "Send email").click();
  await getField(page, "6-digit code").fill((await waitForMail(owner.email)).code);
  await savePage("email-code");
  await getButton(page, "Continue").click();
  await expect(getHeading(page, "Choose a password")).toBeVisible();
  await savePage("choose-password");

  await openPanel(page, await logInToSeededCompany("viewer"), "branches");
  await savePage("viewer-role");
});
