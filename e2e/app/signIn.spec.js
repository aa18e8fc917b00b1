import { PASSWORD, createAccount, createApi, createEmail } from "../support/accounts.js";
import { disconnectApi, getVisibleText, openApp, signInToApp, submitSignIn, submitSignUp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { waitForMail } from "../support/mail.js";

async function requestMail(page, email, buttonName) {
  await openApp(page);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("button", { name: "Send email" }).click();
  return waitForMail(email);
}

async function submitCode(page, code) {
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

function getPickerHeading(page) {
  return page.getByRole("heading", { name: "Workspaces", exact: true });
}

test("signing up leads to a personal workspace that the user owns", async ({ page }) => {
  await openApp(page);
  await submitSignUp(page, { email: createEmail(), password: PASSWORD });
  await expect(page.getByRole("button", { name: /Only you/ })).toContainText("Owner");
});

test("signing up with a registered address says so on the email field", async ({ page }) => {
  const account = await createAccount();
  await openApp(page);
  await submitSignUp(page, account);
  await expect(page.getByRole("alert")).toContainText("An account with this email already exists");
});

test("a wrong password is refused", async ({ page }) => {
  const { email } = await createAccount();
  await openApp(page);
  await submitSignIn(page, { email, password: "not-the-password" });
  await expect(page.getByRole("alert")).toContainText("That email and password don't match");
});

test("an unreachable server gives a retry message", async ({ page }) => {
  await openApp(page);
  await disconnectApi(page);
  await submitSignIn(page, { email: createEmail(), password: PASSWORD });
  await expect(page.getByRole("alert")).toContainText("Can't reach the server. Check your connection and try again.");
});

test("the session survives a restart", async ({ page }) => {
  await signInToApp(page, await createAccount());
  await page.reload();
  await expect(getVisibleText(page, "No measurements yet")).toBeVisible();
});

test("a revoked session leads to Sign in with the address filled in", async ({ page }) => {
  const account = await createAccount();
  await signInToApp(page, account);
  await account.api.changePassword({ currentPassword: PASSWORD, newPassword: "another-password" });
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(account.email);
});

test("the code from the sign-in mail signs in", async ({ page }) => {
  const { email } = await createAccount();
  const { code } = await requestMail(page, email, "Email me a sign-in link");
  await submitCode(page, code);
  await page.getByRole("button", { name: "Not now" }).click();
  await expect(getPickerHeading(page)).toBeVisible();
});

test("a forgotten password is replaced after a code sign-in", async ({ page }) => {
  const { email } = await createAccount();
  const { code } = await requestMail(page, email, "Forgot password?");
  await submitCode(page, code);
  await page.getByRole("textbox", { name: "New password" }).fill("a-new-password");
  await page.getByRole("button", { name: "Save password" }).click();
  await expect(getPickerHeading(page)).toBeVisible();

  const { user } = await createApi().logIn({ email, password: "a-new-password" });
  expect(user.email).toBe(email);
});

test.describe("a sign-in link that starts the app", () => {
  async function requestToken() {
    const { email } = await createAccount();
    await createApi().requestMagicLink({ email, client: "app" });
    return (await waitForMail(email)).token;
  }

  async function confirmLink(page, token) {
    await openApp(page, { link: `cubemark://magic?token=${token}` });
    await page.getByRole("button", { name: "Continue" }).click();
  }

  test("signs in, and asks an unverified account for a new password", async ({ page }) => {
    await confirmLink(page, await requestToken());
    await expect(page.getByRole("heading", { name: "Choose a password" })).toBeVisible();
  });

  test("is refused when it was already used", async ({ page }) => {
    const token = await requestToken();
    await createApi().verifyMagicLink({ token });
    await confirmLink(page, token);
    await expect(page.getByRole("alert")).toContainText("This link has expired or was already used");
  });
});
