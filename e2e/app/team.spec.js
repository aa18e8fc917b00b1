import { PASSWORD, addMember, createAccount, createCompany, createEmail } from "../support/accounts.js";
import { getVisibleText, openApp, signInToApp, submitSignIn, submitSignUp } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { waitForMail } from "../support/mail.js";

async function openTeam(page, account, { workspace }) {
  await signInToApp(page, account, { workspace });
  await page.getByRole("button", { name: "Team" }).click();
}

async function sendInvite(page, email, roleLabel) {
  await page.getByRole("button", { name: "Invite", exact: true }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("combobox", { name: "Role" }).selectOption({ label: roleLabel });
  await page.getByRole("button", { name: "Send invite" }).click();
}

async function inviteByApi({ workspace, owner }, email = createEmail()) {
  await owner.api.createInvite({ workspaceId: workspace.id, email, role: "member" });
  return { email, ...(await waitForMail(email)) };
}

async function listRoles({ workspace, owner }) {
  const { items } = await owner.api.listMembers(workspace.id);
  return Object.fromEntries(items.map(({ displayName, role }) => [displayName, role]));
}

function getCompanyRow(page) {
  return page.getByRole("button", { name: /Northgate Freight/ });
}

test("acceptance 10: an invited member signs up and finds the workspace", async ({ page, createPhone }) => {
  const company = await createCompany();
  const email = createEmail();
  await openTeam(page, await addMember(company, "admin"), company);
  await sendInvite(page, email, "Member");
  const { token } = await waitForMail(email);

  const inviteePhone = await createPhone();
  await openApp(inviteePhone, { link: `cubemark://invite?token=${token}` });
  await inviteePhone.getByRole("dialog").getByRole("button", { name: "Create account" }).click();
  await inviteePhone.getByRole("textbox", { name: "Name" }).fill("Operator B");
  await inviteePhone.getByRole("textbox", { name: "Password" }).fill(PASSWORD);
  await inviteePhone.getByRole("button", { name: "Create account" }).click();

  await expect(getCompanyRow(inviteePhone)).toContainText("Member");
});

test("after a plain sign-up, the invite is accepted with the mail's code", async ({ page }) => {
  const { email, code } = await inviteByApi(await createCompany());
  await openApp(page);
  await submitSignUp(page, { email, password: PASSWORD });
  await page.getByRole("button", { name: "Accept" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill(code);
  await page.getByRole("button", { name: "Join" }).click();
  await expect(getCompanyRow(page)).toContainText("Member");
});

test("an invite link waits for an existing account to sign in", async ({ page }) => {
  const account = await createAccount();
  const { token } = await inviteByApi(await createCompany(), account.email);
  await openApp(page, { link: `cubemark://invite?token=${token}` });
  await page.getByRole("button", { name: "I already have an account" }).click();
  await submitSignIn(page, account);
  await page.getByRole("button", { name: "Accept invite" }).click();
  await expect(getCompanyRow(page)).toContainText("Member");
});

test("a tap beside the invite dialog keeps the typed address", async ({ page }) => {
  const company = await createCompany();
  await openTeam(page, company.owner, company);
  await page.getByRole("button", { name: "Invite", exact: true }).click();
  const email = createEmail();
  await page.getByRole("textbox", { name: "Email" }).fill(email);

  await page.mouse.click(5, 5);
  await page.getByRole("button", { name: "Send invite" }).click();

  await expect(page.getByText(email)).toBeVisible();
});

test("inviting a member says 'Already a member'", async ({ page }) => {
  const company = await createCompany();
  await openTeam(page, company.owner, company);
  await sendInvite(page, company.owner.email, "Viewer");
  await expect(page.getByRole("alert")).toHaveText("Already a member");
});

test("resending an invite sends another mail", async ({ page }) => {
  const company = await createCompany();
  const { email } = await inviteByApi(company);
  await openTeam(page, company.owner, company);
  await page.getByRole("button", { name: "Resend" }).click();
  expect((await waitForMail(email, 1)).subject).toContain("Northgate Freight");
});

test("a revoked invite leaves the list", async ({ page }) => {
  const company = await createCompany();
  const { email } = await inviteByApi(company);
  await openTeam(page, company.owner, company);
  await page.getByRole("button", { name: "Revoke" }).click();
  await page.getByRole("button", { name: "Revoke invite" }).click();
  await expect(page.getByText(email)).toHaveCount(0);
});

test.describe("a member's screen", () => {
  let company;
  let member;

  test.beforeEach(async ({ page }) => {
    company = await createCompany({ branchNames: ["Rotterdam"] });
    member = await addMember(company, "member", { displayName: "Operator B" });
    await openTeam(page, company.owner, company);
    await page.getByRole("button", { name: /Operator B/ }).click();
  });

  test("changes the role", async ({ page }) => {
    await page.getByRole("combobox", { name: "Role" }).selectOption({ label: "Viewer" });
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("button", { name: /Operator B/ })).toContainText("Viewer");
  });

  test("asks before an unsaved role is left", async ({ page }) => {
    await page.getByRole("combobox", { name: "Role" }).selectOption({ label: "Viewer" });
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByRole("dialog")).toContainText("Discard your changes?");
  });

  test("changes the default branch", async ({ page }) => {
    await page.getByRole("combobox", { name: "Default branch" }).selectOption({ label: "Rotterdam" });
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("button", { name: /Rotterdam/ })).toContainText("1 member");
  });

  test("transfers ownership", async ({ page }) => {
    await page.getByRole("button", { name: "Transfer ownership" }).click();
    await page.getByRole("button", { name: "Transfer", exact: true }).click();
    await expect.poll(() => listRoles(company)).toEqual({ Owner: "admin", "Operator B": "owner" });
  });

  test("removes the member, whose open phone leaves the workspace", async ({ page, createPhone }) => {
    const memberPhone = await createPhone();
    await signInToApp(memberPhone, member, { workspace: company.workspace });
    await page.getByRole("button", { name: "Remove from workspace" }).click();
    await page.getByRole("button", { name: "Remove", exact: true }).click();
    await expect(memberPhone.getByRole("button", { name: /Only you/ })).toBeVisible();
    await expect(getCompanyRow(memberPhone)).toHaveCount(0);
  });
});

test("the last owner cannot step down", async ({ page }) => {
  const company = await createCompany();
  await openTeam(page, company.owner, company);
  await page.getByRole("button", { name: /Owner \(you\)/ }).click();
  await page.getByRole("combobox", { name: "Role" }).selectOption({ label: "Admin" });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toContainText("A company workspace needs an owner");
});

test.describe("branches", () => {
  test.beforeEach(async ({ page }) => {
    const company = await createCompany({ branchNames: ["Rotterdam"] });
    await openTeam(page, company.owner, company);
  });

  test("can be added", async ({ page }) => {
    await page.getByRole("button", { name: "Add branch" }).click();
    await page.getByRole("textbox", { name: "Branch name" }).fill("Łódź");
    await page.getByRole("button", { name: "Add", exact: true }).click();
    await expect(getVisibleText(page, "Łódź")).toBeVisible();
  });

  test("can be renamed", async ({ page }) => {
    await page.getByRole("button", { name: /Rotterdam/ }).click();
    await page.getByRole("textbox", { name: "Branch name" }).fill("Maasvlakte");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(getVisibleText(page, "Maasvlakte")).toBeVisible();
  });

  test("can be archived", async ({ page }) => {
    await page.getByRole("button", { name: /Rotterdam/ }).click();
    await page.getByRole("button", { name: "Archive branch" }).click();
    await expect(page.getByRole("button", { name: /Rotterdam/ })).toContainText("Archived");
  });
});
