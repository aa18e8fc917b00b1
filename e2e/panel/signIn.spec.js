import { addMember, createApi, createCompany } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import { getField, getPanelUrl, getWorkspaceUrl, openPage, openPanel, submitSignIn } from "./helpers.js";

const NEW_PASSWORD = "another-horse-8";

async function requestMail(page, buttonName, email) {
  await page.goto(getPanelUrl());
  await getButton(page, buttonName).click();
  await getField(page, "Email").fill(email);
  await getButton(page, "Send email").click();
  return waitForMail(email);
}

async function submitCode(page, code) {
  await getField(page, "6-digit code").fill(code);
  await getButton(page, "Continue").click();
}

async function saveNewPassword(page) {
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save password").click();
}

async function expectNewPasswordToWork({ email }) {
  expect((await createApi().logIn({ email, password: NEW_PASSWORD })).user.email).toBe(email);
}

test("a password opens the owner's company", async ({ page }) => {
  const { owner } = await createCompany();
  await page.goto(getPanelUrl());
  await submitSignIn(page, owner);

  await expect(getHeading(page, "Branches")).toBeVisible();
  await expect(getButton(page, "Workspace: Northgate Freight")).toBeVisible();
});

test("an empty form puts the focus on its first field", async ({ page }) => {
  await page.goto(getPanelUrl());
  await getButton(page, "Sign in").click();

  await expect(getField(page, "Password")).toHaveAccessibleDescription("Enter your password.");
  await expect(getField(page, "Email")).toBeFocused();
});

test("a wrong password is refused", async ({ page }) => {
  const { owner } = await createCompany();
  await page.goto(getPanelUrl());
  await submitSignIn(page, { ...owner, password: "wrong-horse-7" });

  await expect(page.getByRole("alert")).toContainText("don't match");
});

test("a pasted link opens with its filters after signing in", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await page.goto(getWorkspaceUrl(workspace, "measurements?search=PO-7"));
  await submitSignIn(page, owner);

  await expect(page.getByRole("searchbox")).toHaveValue("PO-7");
});

test("a typed code signs in, and an unverified account then chooses a password", async ({ page }) => {
  const { owner } = await createCompany();
  const { code } = await requestMail(page, "Email me a link", owner.email);
  await submitCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await saveNewPassword(page);

  await expect(getHeading(page, "Branches")).toBeVisible();
  await expectNewPasswordToWork(owner);
});

test("a forgotten password is replaced after typing the code", async ({ page }) => {
  const admin = await addMember(await createCompany(), "admin");
  await requestMail(page, "Forgot your password?", admin.email);
  await submitCode(page, (await waitForMail(admin.email, 1)).code);
  await saveNewPassword(page);

  await expect(getHeading(page, "Branches")).toBeVisible();
  await expectNewPasswordToWork(admin);
});

test("the account menu changes the password", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "branches");
  await getButton(page, "Account: Owner").click();
  await getButton(page, "Change password").click();
  await getField(page, "Current password").fill(company.owner.password);
  await saveNewPassword(page);

  await expect(page.getByText("Password changed")).toBeVisible();
  await expectNewPasswordToWork(company.owner);
});

test("signing out revokes the session", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "branches");
  await getButton(page, "Account: Owner").click();
  await getButton(page, "Sign out").click();

  await expect(getHeading(page, "Sign in")).toBeVisible();
  await expect(company.owner.api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test("an ended session leads to Sign in and back to the same page", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "branches");
  await openPage(page, "Inspections");
  await expect(getHeading(page, "No inspections yet")).toBeVisible();

  await company.owner.api.logOut();
  await expect(page.getByText("Your session has ended")).toBeVisible({ timeout: 45_000 });
  await submitSignIn(page, company.owner);

  await expect(getHeading(page, "Inspections")).toBeVisible();
});
