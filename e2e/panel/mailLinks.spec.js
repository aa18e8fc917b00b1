import { addMember, createAccount, createApi, createCompany, createEmail, PASSWORD } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import { getField, getLink } from "./helpers.js";

/** Resolves to a sign-in mail for an admin whose address is already verified. */
async function requestMagicMail(client) {
  const { email } = await addMember(await createCompany(), "admin");
  await createApi().requestMagicLink({ email, client });
  return waitForMail(email, 1);
}

async function sendInvite({ workspace, owner }, role, email = createEmail()) {
  const invite = await owner.api.createInvite({ workspaceId: workspace.id, email, role });
  return { invite, ...(await waitForMail(email)) };
}

test("a magic link still works after a mail scanner opened it", async ({ page, createPhone }) => {
  const { link } = await requestMagicMail("panel");
  const scannerPage = await createPhone();
  await scannerPage.goto(link);
  await expect(getHeading(scannerPage, "Finish signing in")).toBeVisible();

  await page.goto(link);
  await getButton(page, "Continue to the panel").click();

  await expect(getHeading(page, "Branches")).toBeVisible();
});

test("a used magic link says so", async ({ page }) => {
  const { link, token } = await requestMagicMail("panel");
  await createApi().verifyMagicLink({ token });
  await page.goto(link);
  await getButton(page, "Continue to the panel").click();

  await expect(getHeading(page, "This link no longer works")).toBeVisible();
});

test("a magic link can lead to choosing a new password", async ({ page }) => {
  await page.goto((await requestMagicMail("panel")).link);
  await getButton(page, "Choose a new password").click();

  await expect(getHeading(page, "Choose a password")).toBeVisible();
});

test("on a phone, a magic link offers the app's deep link and fits the screen", async ({ createPhone }) => {
  const { link, token } = await requestMagicMail("app");
  const phone = await createPhone();
  await phone.goto(link);

  await expect(getLink(phone, "Open the Cubemark app")).toHaveAttribute("href", `cubemark://magic?token=${token}`);
  expect(await phone.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
});

test("an invited admin creates an account from the link and opens the panel", async ({ page }) => {
  await page.goto((await sendInvite(await createCompany(), "admin")).link);
  await getField(page, "Your name").fill("New Admin");
  await getField(page, "Password").fill(PASSWORD);
  await getButton(page, "Create account and join").click();
  await getLink(page, "Open the panel").click();

  await expect(getButton(page, "Workspace: Northgate Freight")).toBeVisible();
});

test("an existing account accepts an invite from the link", async ({ page }) => {
  const company = await createCompany();
  const account = await createAccount();
  await page.goto((await sendInvite(company, "member", account.email)).link);
  await getButton(page, "I already have an account").click();
  await getField(page, "Password").fill(account.password);
  await getButton(page, "Sign in and join").click();

  await expect(getHeading(page, "You've joined Northgate Freight")).toBeVisible();
  const { items: workspaces } = await account.api.listWorkspaces();
  expect(workspaces).toContainEqual(expect.objectContaining({ id: company.workspace.id, role: "member" }));
});

test("a revoked invite says so", async ({ page }) => {
  const company = await createCompany();
  const { invite, link } = await sendInvite(company, "member");
  await company.owner.api.revokeInvite(invite.id);
  await page.goto(link);

  await expect(getHeading(page, "This link no longer works")).toBeVisible();
});
