import {
  PASSWORD,
  addMember,
  createAccount,
  createApi,
  createCompany,
  createMeasurement,
} from "../support/accounts.js";
import { disconnectApi, getVisibleText, openApp, signInToApp, submitSignIn } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";

async function openSetting(page, name) {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name }).click();
}

async function listWorkspaceTypes(account) {
  const { items } = await account.api.listWorkspaces();
  return items.map(({ type }) => type);
}

async function deleteMeasurementOffline(page) {
  await page.getByRole("button", { name: /PO-1/ }).click();
  await disconnectApi(page);
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
}

test("a company workspace is created with its units and divisor", async ({ page }) => {
  const account = await createAccount();
  await openApp(page);
  await submitSignIn(page, account);
  await page.getByRole("button", { name: "Create company workspace" }).click();
  await page.getByRole("textbox", { name: "Company name" }).fill("Harbor Lines");
  await page.getByRole("combobox", { name: "Default units" }).selectOption("imperial");
  await page.getByRole("radio", { name: "6000" }).click();
  await page.getByRole("button", { name: "Create workspace" }).click();
  await expect(getVisibleText(page, "No measurements yet")).toBeVisible();

  const { items } = await account.api.listWorkspaces();
  const expected = { name: "Harbor Lines", unitSystem: "imperial", dimDivisor: 6000, timeZone: "Europe/Amsterdam" };
  expect(items).toContainEqual(expect.objectContaining(expected));
});

test("a changed length unit converts what Home shows", async ({ page }) => {
  const account = await createAccount();
  await createMeasurement(account, account.personalWorkspace, { lengthCm: 30.48, widthCm: 30.48, heightCm: 30.48 });
  await signInToApp(page, account);
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("combobox", { name: "Length" }).selectOption("in");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(getVisibleText(page, "12 × 12 × 12 in")).toBeVisible();
});

test("a divisor preset updates the worked example and is saved", async ({ page }) => {
  await signInToApp(page, await createAccount());
  await openSetting(page, /Divisor/);
  await page.getByRole("radio", { name: "6000" }).click();
  await expect(page.getByText("60,000 cm³ ÷ 6000 = 10.0 kg")).toBeVisible();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /Divisor/ })).toContainText("6000");
});

test("the divisor 139 is refused with its metric equivalent", async ({ page }) => {
  await signInToApp(page, await createAccount());
  await openSetting(page, /Divisor/);
  await page.getByRole("textbox", { name: "Divisor" }).fill("139");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toHaveText("139 is an in³/lb figure. The equivalent in cm³/kg is 5022.");
});

test("the time zone is found by city and saved", async ({ page }) => {
  await signInToApp(page, await createAccount());
  await openSetting(page, /Time zone/);
  await page.getByRole("textbox", { name: "City or country" }).fill("hamburg");
  await page.getByRole("button", { name: /Europe\/Berlin/ }).click();
  await expect(page.getByRole("button", { name: /Time zone/ })).toContainText("Europe/Berlin");
});

test("a member sees the divisor but cannot change it", async ({ page }) => {
  const company = await createCompany();
  await signInToApp(page, await addMember(company, "member"), { workspace: company.workspace });
  await page.getByRole("button", { name: "Settings" }).click();
  await expect(getVisibleText(page, "5000 cm³/kg")).toBeVisible();
  await expect(page.getByRole("button", { name: /Divisor/ })).toHaveCount(0);
});

test("a changed password signs in", async ({ page }) => {
  const account = await createAccount();
  await signInToApp(page, account);
  await openSetting(page, "Change password");
  await page.getByRole("textbox", { name: "Current password" }).fill(PASSWORD);
  await page.getByRole("textbox", { name: "New password" }).fill("a-new-password");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Password changed")).toBeVisible();

  const { user } = await createApi().logIn({ email: account.email, password: "a-new-password" });
  expect(user.id).toBe(account.user.id);
});

test("a member leaves a workspace", async ({ page }) => {
  const company = await createCompany();
  const member = await addMember(company, "member");
  await signInToApp(page, member, { workspace: company.workspace });
  await openSetting(page, "Leave workspace");
  await page.getByRole("button", { name: "Leave", exact: true }).click();
  await expect.poll(() => listWorkspaceTypes(member)).toEqual(["personal"]);
});

test("an owner deletes a workspace by typing its name", async ({ page }) => {
  const { owner, workspace } = await createCompany();
  await signInToApp(page, owner, { workspace });
  await openSetting(page, "Delete workspace");
  await page.getByRole("textbox", { name: "Workspace name" }).fill(workspace.name);
  await page.getByRole("button", { name: "Delete for everyone" }).click();
  await expect(page.getByRole("button", { name: /Only you/ })).toBeVisible();
  expect(await listWorkspaceTypes(owner)).toEqual(["personal"]);
});

test("signing out with unsent work warns first", async ({ page }) => {
  const account = await createAccount();
  await createMeasurement(account, account.personalWorkspace, { reference: "PO-1" });
  await signInToApp(page, account);
  await deleteMeasurementOffline(page);
  await openSetting(page, "Sign out");
  await expect(page.getByRole("heading", { name: "1 record not sent yet" })).toBeVisible();
});

test("a deleted account's company records show 'Removed user'", async ({ page, createPhone }) => {
  const company = await createCompany();
  const member = await addMember(company, "member");
  await createMeasurement(member, company.workspace, { reference: "PO-1" });
  await signInToApp(page, member);
  await openSetting(page, "Delete account");
  await page.getByRole("button", { name: "Delete for good" }).click();
  await expect(page.getByText("Account deleted")).toBeVisible();

  const ownerPhone = await createPhone();
  await signInToApp(ownerPhone, company.owner, { workspace: company.workspace });
  await ownerPhone.getByRole("button", { name: /PO-1/ }).click();
  await expect(getVisibleText(ownerPhone, "Removed user").first()).toBeVisible();
});
