import { addMember, createCompany, createEmail } from "../support/accounts.js";
import { expect, test } from "../support/fixtures.js";
import { createInspection } from "../support/inspections.js";
import { getButton, getHeading } from "../support/locators.js";
import { waitForMail } from "../support/mail.js";
import {
  createMeasurements,
  expectRowTitles,
  getField,
  getLink,
  listNumberedReferences,
  openPanel,
  selectOption,
} from "./helpers.js";

function getMemberRow(page, displayName) {
  return page.getByRole("row").filter({ has: page.getByRole("rowheader", { name: displayName }) });
}

async function sendInvite(page, email, roleLabel = "Member") {
  await getButton(page, "Invite member").click();
  await getField(page, "Email").fill(email);
  await page.getByRole("radio", { name: new RegExp(`^${roleLabel}`) }).check();
  await getButton(page, "Send invite").click();
}

/** Opens the Team page of a company with "Operator A", and chooses `actionName` from that member's menu. */
async function chooseMemberAction(page, actionName) {
  const company = await createCompany({ branchNames: ["Lyon"] });
  await addMember(company, "member");
  await openPanel(page, company, "team");
  await getButton(page, "Manage Operator A").click();
  await getButton(page, actionName).click();
}

async function saveBranchName(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await getField(page, "Name").fill(name);
  await getButton(page, "Save").click();
}

test("each of a member's figures opens its records", async ({ page }) => {
  const company = await createCompany();
  const account = await addMember(company, "member");
  const operatorFields = listNumberedReferences(4).map((fields) => ({ ...fields, account }));
  const [{ id }] = await createMeasurements(company, [...operatorFields, { reference: "OWNER-1" }]);
  await account.api.updateMeasurement(id, { heightCm: 31 });
  await createInspection(account, company.workspace);
  await openPanel(page, company, "team");
  const expectedTitlesByLink = {
    "4 measurements by Operator A": ["PO-4", "PO-3", "PO-2", "PO-1"],
    "25.0% of Operator A's measurements edited by hand": ["PO-1"],
    "1 inspection by Operator A": ["SHP-20418"],
  };

  for (const [linkName, expectedTitles] of Object.entries(expectedTitlesByLink)) {
    await getLink(page, linkName).click();
    await expectRowTitles(page, expectedTitles);
    await page.goBack();
  }
});

test("a deleted account's records count under Removed user", async ({ page }) => {
  const company = await createCompany();
  const account = await addMember(company, "member");
  await createMeasurements(company, [{ reference: "PO-1", account }, { reference: "OWNER-1" }]);
  await account.api.deleteAccount();
  await openPanel(page, company, "team");
  await getLink(page, "1 measurement by Removed user").click();

  await expectRowTitles(page, ["PO-1"]);
  await expect(page.getByRole("row", { name: /PO-1/ })).toContainText("Removed user");
});

test("an invite is mailed, resent and revoked", async ({ page }) => {
  const email = createEmail();
  await openPanel(page, await createCompany(), "team");
  await sendInvite(page, email, "Viewer");
  const inviteRow = page.getByRole("listitem").filter({ hasText: email });
  await expect(inviteRow).toContainText("Viewer");
  await waitForMail(email);

  await getButton(page, `Resend ${email}`).click();
  await waitForMail(email, 1);
  await getButton(page, `Revoke ${email}`).click();

  await expect(inviteRow).toBeHidden();
});

test("inviting a member again says Already a member", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "team");
  await sendInvite(page, company.owner.email);

  await expect(page.getByRole("alert")).toHaveText("Already a member");
});

test("a member's role and default branch change", async ({ page }) => {
  await chooseMemberAction(page, "Change role or branch");
  await page.getByRole("radio", { name: /^Admin/ }).check();
  await selectOption(page, "Default branch", "Lyon");
  await getButton(page, "Save").click();

  await expect(getMemberRow(page, "Operator A")).toContainText(/Admin\s*Lyon/);
});

test("a member is removed after a confirmation", async ({ page }) => {
  await chooseMemberAction(page, "Remove");
  await getButton(page, "Remove member").click();

  await expect(page.getByText("Northgate Freight · 1 member")).toBeVisible();
  await expect(getMemberRow(page, "Operator A")).toBeHidden();
});

test("after a transfer the former owner cannot manage the new one", async ({ page }) => {
  await chooseMemberAction(page, "Transfer ownership");
  await getButton(page.getByRole("alertdialog"), "Transfer ownership").click();

  await expect(getMemberRow(page, "Operator A")).toContainText("Owner");
  await expect(getMemberRow(page, "(you)")).toContainText("Admin");
  await expect(getButton(page, "Manage Operator A")).toBeHidden();
});

test("a branch is added, renamed and archived", async ({ page }) => {
  await openPanel(page, await createCompany(), "team?tab=branches");
  await saveBranchName(page, "Add branch", "Lion");
  await saveBranchName(page, "Rename Lion", "Lyon");
  await getButton(page, "Archive Lyon").click();

  await expect(page.getByRole("listitem")).toHaveText([/Lyon\s*Archived/]);
});

test("the divisor and the time zone are saved", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "team?tab=settings");
  await getButton(page, "6000").click();
  await expect(page.getByText("60,000 cm³ ÷ 6000 = 10.0 kg")).toBeVisible();
  await selectOption(page, "Time zone", "America/New York");
  await getButton(page, "Save settings").click();
  await expect(page.getByText("Settings saved")).toBeVisible();

  const { items: workspaces } = await company.owner.api.listWorkspaces();
  expect(workspaces).toContainEqual(expect.objectContaining({ dimDivisor: 6000, timeZone: "America/New_York" }));
});

test("saving the settings keeps a divisor that someone else changed meanwhile", async ({ page }) => {
  const company = await createCompany();
  const { owner, workspace } = company;
  await openPanel(page, company, "team?tab=settings");
  await selectOption(page, "Time zone", "America/New York");
  await owner.api.updateWorkspace(workspace.id, { name: "Renamed", dimDivisor: 6000 });
  // Switching a unit refetches the workspace.
  await getButton(page, "lb").click();
  await expect(getButton(page, "Workspace: Renamed")).toBeVisible();

  await getButton(page, "Save settings").click();
  await expect(page.getByText("Settings saved")).toBeVisible();

  const { items: workspaces } = await owner.api.listWorkspaces();
  expect(workspaces).toContainEqual(expect.objectContaining({ dimDivisor: 6000, timeZone: "America/New_York" }));
});

test("an in³/lb divisor is refused with its equivalent", async ({ page }) => {
  await openPanel(page, await createCompany(), "team?tab=settings");
  await page.getByRole("textbox", { name: "Divisor" }).fill("139");
  await getButton(page, "Save settings").click();

  await expect(page.getByText("The equivalent in cm³/kg is 5022.")).toBeVisible();
});

test("the last owner cannot leave", async ({ page }) => {
  await openPanel(page, await createCompany(), "team?tab=settings");

  await expect(getButton(page, "Leave")).toBeDisabled();
});

test("an admin leaves and lands in their personal workspace", async ({ page }) => {
  const company = await createCompany();
  const admin = await addMember(company, "admin");
  await openPanel(page, company, "team?tab=settings", admin);
  await getButton(page, "Leave").click();
  await getButton(page, "Leave workspace").click();

  await expect(getButton(page, `Workspace: ${admin.personalWorkspace.name}`)).toBeVisible();
});

test("a workspace is deleted only after typing its name", async ({ page }) => {
  const company = await createCompany();
  await openPanel(page, company, "team?tab=settings");
  await getButton(page, "Delete").click();
  await getButton(page, "Delete workspace").click();
  await expect(page.getByText("That isn't the workspace's name.")).toBeVisible();

  await getField(page, "Type the workspace's name").fill("Northgate Freight");
  await getButton(page, "Delete workspace").click();

  await expect(getHeading(page, "Branches")).toBeVisible();
  expect((await company.owner.api.listWorkspaces()).items).toHaveLength(1);
});
