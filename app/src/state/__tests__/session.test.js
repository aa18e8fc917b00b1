import { useQueryClient } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

import { buildBranch, buildWorkspace, createTestId } from "../../../testing/fixtures.js";
import { flushUpdates, renderAppHook } from "../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../testing/simulatedPhone.js";
import { createErrorResponse } from "../../../testing/stubRecords.js";
import { useCapturePreferences } from "../preferences.js";
import { useSession, useSessionActions } from "../session.js";
import { useSyncActions } from "../syncStatus.js";
import { useWorkspace } from "../workspace.js";

const useSessionWithActions = () => ({ ...useSession(), ...useSessionActions() });

test("an offline cold start has the user, the open workspace and its branches", async () => {
  const branches = [buildBranch(), buildBranch({ archived: true })];
  const options = { branches, workspace: { role: "member" }, isOffline: true };
  const { result } = await renderAppHook(() => ({ ...useSession(), ...useWorkspace() }), options);

  expect(result.current).toMatchObject({ status: "signedIn", branches, activeBranches: [branches[0]] });
  expect(result.current).toMatchObject({ canCreate: true, canManage: false });
});

test("signing in lists the workspaces with none open", async () => {
  const { result, server } = await renderAppHook(useSessionWithActions, { isSignedIn: false });
  expect(result.current.status).toBe("signedOut");

  await act(() => result.current.signIn({ token: "test-token", user: server.user }));
  expect(result.current).toMatchObject({ status: "signedIn", workspaces: server.workspaces, workspace: null });
});

test("a workspace that was just created can be opened", async () => {
  const { result, server } = await renderAppHook(useSessionWithActions);
  const workspace = buildWorkspace({ id: createTestId() });
  server.workspaces.push(workspace);
  await act(() => result.current.selectWorkspace(workspace.id));
  await flushUpdates();
  expect(result.current.workspace).toEqual(workspace);
});

test("signing out clears the query cache", async () => {
  const { result } = await renderAppHook(() => ({ ...useSessionWithActions(), queryClient: useQueryClient() }));
  result.current.queryClient.setQueryData(["members"], []);
  await act(() => result.current.signOut());
  expect(result.current.queryClient.getQueryData(["members"])).toBeUndefined();
});

test("a workspace that the user was removed from stays until its unsent records are discarded", async () => {
  const id = createTestId();
  const routes = { "POST /measurements": () => Promise.reject(createErrorResponse(404, "workspace_not_found")) };
  async function prepare({ actions, server, workspaceId }) {
    Object.assign(server, { workspaces: [] });
    await actions.createMeasurement(workspaceId, { ...MANUAL_BOX, id });
  }
  const { result } = await renderAppHook(() => ({ ...useSession(), ...useSyncActions() }), { routes, prepare });
  expect(result.current.workspace).toMatchObject({ isRemoved: true, role: "viewer" });

  await act(() => result.current.discardRecord(id));
  expect(result.current).toMatchObject({ workspaces: [], workspace: null });
});

describe("useCapturePreferences", () => {
  test("starts with the member's default branch, and remembers a choice of no branch", async () => {
    const branch = buildBranch();
    const { result } = await renderAppHook(useCapturePreferences, {
      branches: [branch],
      workspace: { branchId: branch.id },
    });
    expect(result.current).toMatchObject({ mode: "box", branchId: branch.id });

    await act(() => Promise.all([result.current.setMode("pallet"), result.current.setBranchId(null)]));
    expect(result.current).toMatchObject({ mode: "pallet", branchId: null });
  });

  test("does not offer an archived branch", async () => {
    const branch = buildBranch({ archived: true });
    const { result } = await renderAppHook(useCapturePreferences, {
      branches: [branch],
      workspace: { branchId: branch.id },
    });
    expect(result.current.branchId).toBeNull();
  });
});
