import { addMember, createCompany, createEmail } from "../support/accounts.js";
import { disconnectApi, holdRequests, openApp, signInToApp, submitSignIn } from "../support/app.js";
import { test } from "../support/fixtures.js";
import { pressButton } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import { LONG_NAME } from "./sampleData.js";

test("sign-in screens", async ({ page, saveScreenshot }) => {
  const email = createEmail();
  await openApp(page);
  await page.getByRole("heading", { name: "Cubemark" }).waitFor();
  await saveScreenshot("sign-in");
  await submitSignIn(page, { email, password: "not-the-password" });
  await page.getByRole("alert").waitFor();
  await saveScreenshot("sign-in-error");

  await pressButton(page, "Create account");
  await saveScreenshot("sign-up");
  await pressButton(page, "Create account");
  await saveScreenshot("sign-up-invalid");
  await pressButton(page, "Back");

  await pressButton(page, "Forgot password?");
  await saveScreenshot("sign-in-email");
  await pressButton(page, "Send email");
  await page.getByRole("textbox", { name: "Code" }).fill((await waitForMail(email)).code);
  await saveScreenshot("sign-in-code");
  await pressButton(page, "Sign in");
  await page.getByRole("heading", { name: "Choose a password" }).waitFor();
  await saveScreenshot("sign-in-choose-password");
});

test("workspace screens", async ({ page, saveScreenshot }) => {
  const account = await addMember(await createCompany(), "admin", { displayName: "Operator A" });
  await account.api.createWorkspace({ name: LONG_NAME });
  const { owner, workspace } = await createCompany({ name: "Harbor Lines" });
  await owner.api.createInvite({ workspaceId: workspace.id, email: account.email, role: "viewer" });
  const { token } = await waitForMail(account.email, 1);

  await openApp(page, { link: `cubemark://invite?token=${token}` });
  await page.getByRole("dialog").waitFor();
  await saveScreenshot("invite-link");
  await pressButton(page, "I already have an account");
  await submitSignIn(page, account);
  await pressButton(page, "Not now");
  await saveScreenshot("workspace-picker");
  await pressButton(page, "Create company workspace");
  await saveScreenshot("workspace-create");

  await disconnectApi(page);
  await page.reload();
  await page.getByRole("dialog").waitFor();
  await saveScreenshot("invite-link-offline");
  await pressButton(page, "Close");
  await saveScreenshot("workspace-picker-offline");
});

test("team screens", async ({ page, saveScreenshot }) => {
  const company = await createCompany({ branchNames: ["Rotterdam", "Hamburg", LONG_NAME] });
  const { owner, workspace, branches } = company;
  await addMember(company, "member", { displayName: "Operator A" });
  await addMember(company, "viewer", { displayName: LONG_NAME });
  await owner.api.createInvite({ workspaceId: workspace.id, email: createEmail(), role: "member" });
  await owner.api.updateBranch(branches[2].id, { archived: true });

  await signInToApp(page, owner, { workspace });
  const releaseInvites = await holdRequests(page, "**/invites?*");
  await pressButton(page, "Team");
  await saveScreenshot("team-loading");
  releaseInvites();
  await page.getByText("Pending invites").waitFor();
  await saveScreenshot("team");
  await pressButton(page, "Invite");
  await saveScreenshot("team-invite");
  await pressButton(page, "Close");
  await pressButton(page, /Operator A/);
  await saveScreenshot("team-member");
  await pressButton(page, "Back");
  await pressButton(page, /Rotterdam/);
  await saveScreenshot("team-branch");

  await disconnectApi(page);
  await page.reload();
  await pressButton(page, "Team");
  await saveScreenshot("team-offline");
});

test("settings screens", async ({ page, saveScreenshot }) => {
  const { owner, workspace } = await createCompany();
  await signInToApp(page, owner, { workspace });
  await pressButton(page, "Settings");
  await saveScreenshot("settings");

  for (const [name, buttonName, closeName] of [
    ["divisor", /Divisor/, "Close"],
    ["time-zone", /Time zone/, "Back"],
    ["delete-workspace", /Delete workspace/, "Close"],
    ["password", /Change password/, "Close"],
    ["sign-out", /Sign out/, "Cancel"],
    ["delete-account", /Delete account/, "Cancel"],
  ]) {
    await pressButton(page, buttonName);
    await saveScreenshot(`settings-${name}`);
    await pressButton(page, closeName);
  }
});

test("settings of a viewer with long names", async ({ page, saveScreenshot }) => {
  const company = await createCompany({ name: LONG_NAME, unitSystem: "imperial" });
  await signInToApp(
    page,
    await addMember(company, "viewer", { displayName: "Night shift supervisor, dock doors 12 to 24" }),
    company,
  );
  await pressButton(page, "Settings");
  await saveScreenshot("settings-viewer-long-text");
});
