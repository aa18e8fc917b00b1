import { createCollection } from "./collection.js";
import { createLock } from "./lock.js";

export const EMPTY_DIRECTORY = { branches: [], members: [] };

// A workspace that the server no longer lists stays known, so that its unsent records can be shown and exported.
function mergeWorkspaces(knownWorkspaces, listedWorkspaces) {
  const listedIds = new Set(listedWorkspaces.map((workspace) => workspace.id));
  const removedWorkspaces = knownWorkspaces
    .filter((workspace) => !listedIds.has(workspace.id))
    .map((workspace) => ({ ...workspace, role: "viewer", isRemoved: true }));
  return [...listedWorkspaces, ...removedWorkspaces];
}

/** Caches the user, their workspaces, and each opened workspace's directory: its branches and members. */
export function createAccountStore({ api, partition, userId }) {
  const accounts = createCollection(partition, "account");
  const directories = createCollection(partition, "directory");
  const runExclusive = createLock();

  const getAccount = () => accounts.getValue(userId);
  const listWorkspaces = () => getAccount()?.workspaces ?? [];
  const getWorkspace = (id) => listWorkspaces().find((workspace) => workspace.id === id) ?? null;

  return {
    state: accounts.state,
    directories,
    getWorkspace,
    listWorkspaces,
    getUser: () => getAccount()?.user ?? null,
    getOpenWorkspace: () => getWorkspace(getAccount()?.openWorkspaceId),
    getDirectory: (workspaceId) => directories.getValue(workspaceId) ?? EMPTY_DIRECTORY,
    saveUser: (user) => accounts.mergeValue(userId, { user }),
    saveOpenWorkspaceId: (openWorkspaceId) => accounts.mergeValue(userId, { openWorkspaceId }),

    refreshWorkspaces() {
      return runExclusive(async () => {
        const [user, { items }] = await Promise.all([api.getAccount(), api.listWorkspaces()]);
        await accounts.mergeValue(userId, { user, workspaces: mergeWorkspaces(listWorkspaces(), items) });
      });
    },

    refreshDirectory(workspaceId) {
      return runExclusive(async () => {
        const [branches, members] = await Promise.all([api.listBranches(workspaceId), api.listMembers(workspaceId)]);
        await directories.mergeValue(workspaceId, { branches: branches.items, members: members.items });
      });
    },
  };
}
