import { screen } from "@testing-library/react-native";

import { USER_ID } from "../../../../testing/fixtures.js";
import { renderScreen } from "../../../../testing/renderApp.js";
import { MemberScreen } from "../MemberScreen.js";
import { TeamScreen } from "../TeamScreen.js";

const ADMIN = { userId: USER_ID, displayName: "Admin A", email: "admin@example.com", role: "admin", branchId: null };
const OWNER = { ...ADMIN, userId: "owner-id", displayName: "Owner A", role: "owner" };
const MEMBER = { ...ADMIN, userId: "member-id", displayName: "Operator A", role: "member" };
const ADMIN_OPTIONS = { workspace: { role: "admin" }, members: [OWNER, ADMIN, MEMBER] };

test("an admin can open a member but not an owner", async () => {
  await renderScreen(TeamScreen, ADMIN_OPTIONS);
  expect(await screen.findByRole("button", { name: /Operator A/ })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Owner A/ })).toBeNull();
});

test("a member is told that the team is for admins", async () => {
  await renderScreen(TeamScreen, { workspace: { role: "member" } });
  expect(screen.getByText("For admins and owners")).toBeOnTheScreen();
});

test("an admin can remove a member but not transfer ownership", async () => {
  await renderScreen(MemberScreen, { ...ADMIN_OPTIONS, params: { member: MEMBER } });
  expect(screen.getByText("Remove from workspace")).toBeOnTheScreen();
  expect(screen.queryByText("Transfer ownership")).toBeNull();
});
