import { addMember, createAccount, createCompany, createMeasurement } from "../support/accounts.js";
import { disconnectApi, getVisibleText, reconnectApi, signInToApp, submitSignIn } from "../support/app.js";
import { expect, test } from "../support/fixtures.js";
import { getButton, getHeading } from "../support/locators.js";
import {
  downloadCsvRows,
  editActualWeight,
  getFigure,
  getRow,
  saveManualMeasurement,
  signInWithoutSensor,
  waitForStoredMeasurements,
} from "../support/measurementScreens.js";

function getBanner(page, name) {
  return page.getByRole("button", { name });
}

async function signInAsMember(page) {
  const company = await createCompany();
  const member = await addMember(company, "member");
  await signInWithoutSensor(page, member, company.workspace);
  await expect(getHeading(page, "No measurements yet")).toBeVisible();
  return { ...company, member };
}

/** Saves PO-1 offline, runs `revokeAccess` on the server, reconnects and opens the queue. */
async function openRefusedRecord(page, revokeAccess) {
  await disconnectApi(page);
  await saveManualMeasurement(page, "PO-1");
  await revokeAccess();
  await reconnectApi(page);
  await getBanner(page, "1 item not sent").click();
}

test("acceptance 6: an offline measurement syncs and reaches another member's device", async ({
  page,
  createPhone,
}) => {
  const { owner, workspace } = await signInAsMember(page);
  const otherPhone = await createPhone();
  await signInToApp(otherPhone, owner, { workspace });
  await disconnectApi(page);

  await saveManualMeasurement(page, "PO-1");
  await expect(getBanner(page, "Offline · 1 item queued")).toBeVisible();
  await expect(getRow(page, "PO-1")).toContainText("Queued");
  await expect(getHeading(otherPhone, "No measurements yet")).toBeVisible();
  await reconnectApi(page);

  await expect(getRow(page, "PO-1")).toContainText("Synced");
  await expect(getBanner(page, "queued")).toBeHidden();
  await expect(getRow(otherPhone, "PO-1")).toBeVisible();
});

test("a cold start without a connection keeps the records and the queue", async ({ page }) => {
  const account = await createAccount();
  await createMeasurement(account, account.personalWorkspace, { reference: "PO-SYNCED" });
  await signInWithoutSensor(page, account);
  await expect(getRow(page, "PO-SYNCED")).toBeVisible();
  await disconnectApi(page);
  await saveManualMeasurement(page, "PO-QUEUED");

  await page.reload();
  await getButton(page, "History").click();
  await expect(getVisibleText(page, "Showing only the records stored on this device.")).toBeVisible();
  await expect(getRow(page, "PO-")).toHaveCount(2);
  await getButton(page, "Back").click();
  await getBanner(page, "Offline · 1 item queued").click();
  await expect(page.getByRole("button", { name: "PO-QUEUED" })).toContainText("New measurement");
  await reconnectApi(page);

  await expect(getHeading(page, "Nothing left to send")).toBeVisible();
  await waitForStoredMeasurements(account, account.personalWorkspace, 2);
});

test("after a corrupt login, signing in again sends the queue", async ({ page }) => {
  const { workspace, member } = await signInAsMember(page);
  await disconnectApi(page);
  await saveManualMeasurement(page, "PO-1");
  await page.evaluate(() => localStorage.setItem("cubemark/login", "{"));
  await page.reload();

  await getButton(page, "Sign in again").click();
  await reconnectApi(page);
  await submitSignIn(page, member);

  expect(await waitForStoredMeasurements(member, workspace, 1)).toMatchObject([{ reference: "PO-1" }]);
});

test("a queued record keeps the divisor that the operator saw", async ({ page }) => {
  const { owner, workspace } = await signInAsMember(page);
  await disconnectApi(page);
  await owner.api.updateWorkspace(workspace.id, { dimDivisor: 6000 });

  await saveManualMeasurement(page, "PO-1");
  await reconnectApi(page);

  expect(await waitForStoredMeasurements(owner, workspace, 1)).toMatchObject([{ dimDivisor: 5000, dimWeightKg: 12 }]);
});

test("a refused record shows its reason, and is sent by Retry once the cause is gone", async ({ page }) => {
  const { owner, workspace, member } = await signInAsMember(page);
  const setRole = (role) => owner.api.updateMember(workspace.id, member.user.id, { role });
  await openRefusedRecord(page, () => setRole("viewer"));
  await expect(getVisibleText(page, "Your role in this workspace doesn't allow this.")).toBeVisible();

  await setRole("member");
  await getButton(page, "Retry").click();

  await expect(getHeading(page, "Nothing left to send")).toBeVisible();
  await waitForStoredMeasurements(owner, workspace, 1);
});

test("a removed member can export their unsent record, and discard it after confirming", async ({ page }) => {
  const { owner, workspace, member } = await signInAsMember(page);
  await openRefusedRecord(page, () => owner.api.removeMember(workspace.id, member.user.id));

  const [, row] = await downloadCsvRows(page, getButton(page, "Export 1 unsent measurement"));
  expect(row).toContain("PO-1");
  await expect(getButton(page, "Edit")).toBeHidden();
  await getButton(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();

  await expect(page.getByRole("button", { name: member.personalWorkspace.name })).toBeVisible();
});

test("a removed member's History gives the removal as the reason for its short list", async ({ page }) => {
  const { owner, workspace, member } = await signInAsMember(page);
  await openRefusedRecord(page, () => owner.api.removeMember(workspace.id, member.user.id));

  await getButton(page, "Back").click();
  await getButton(page, "History").click();

  await expect(page.getByRole("status").filter({ hasText: "Showing only" })).toContainText("No longer a member");
});

test("the operator is told when their offline edit loses, and finds it in the history", async ({ page }) => {
  const { owner, workspace, member } = await signInAsMember(page);
  const { id } = await createMeasurement(member, workspace, { reference: "PO-1" });
  await getRow(page, "PO-1").click();
  await disconnectApi(page);
  await editActualWeight(page, "15");

  await owner.api.updateMeasurement(id, { actualWeightKg: 20 });
  await reconnectApi(page);
  await expect(getVisibleText(page, "Your change to PO-1 wasn't kept")).toBeVisible();
  await getButton(page, "View record").click();

  await expect(getFigure(page, "Chargeable weight 20.0 kg")).toBeVisible();
  await expect(getVisibleText(page, "Not applied: a later edit won")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Dismiss").click();
  await expect(getVisibleText(page, "wasn't kept")).toBeHidden();
});
