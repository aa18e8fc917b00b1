// Creates test data through the real API. Every call makes new accounts, so flows never share data.
import { randomUUID } from "node:crypto";

import { createApiClient } from "@cubemark/common/api/client";

import { waitForMail } from "./mail.js";

export const PASSWORD = "correct-horse-7";
const TIME_ZONE = "Europe/Amsterdam";

export function createEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function createApi(token = null) {
  return createApiClient({ baseUrl: process.env.E2E_API_URL, getToken: () => token });
}

/** Resolves to `{email, password, token, user, api, personalWorkspace}`. */
export async function createAccount({ email = createEmail(), displayName = "Operator A", inviteToken } = {}) {
  const signUpBody = { email, password: PASSWORD, displayName, timeZone: TIME_ZONE, inviteToken };
  const { token, user } = await createApi().signUp(signUpBody);
  const api = createApi(token);
  const { items: workspaces } = await api.listWorkspaces();
  const personalWorkspace = workspaces.find(({ type }) => type === "personal");
  return { email, password: PASSWORD, token, user, api, personalWorkspace };
}

/** Resolves to `{workspace, owner, branches}`; `branches` is in the order of `branchNames`. */
export async function createCompany({ name = "Northgate Freight", branchNames = [], ...settings } = {}) {
  const owner = await createAccount({ displayName: "Owner" });
  const workspace = await owner.api.createWorkspace({ name, timeZone: TIME_ZONE, ...settings });
  const branches = [];
  for (const branchName of branchNames) {
    branches.push(await owner.api.createBranch({ workspaceId: workspace.id, name: branchName }));
  }
  return { workspace, owner, branches };
}

/** Invites a new account to `company` with `role`, and resolves to that account once it has joined. */
export async function addMember({ workspace, owner }, role, { displayName, email = createEmail() } = {}) {
  await owner.api.createInvite({ workspaceId: workspace.id, email, role });
  const { token: inviteToken } = await waitForMail(email);
  return createAccount({ email, displayName, inviteToken });
}

/** Saves a manual 50 × 40 × 30 cm box, with any `fields` replacing those defaults. */
export function createMeasurement(account, workspace, fields) {
  const box = { mode: "box", source: "manual", lengthCm: 50, widthCm: 40, heightCm: 30 };
  return account.api.createMeasurement({ workspaceId: workspace.id, ...box, ...fields });
}
