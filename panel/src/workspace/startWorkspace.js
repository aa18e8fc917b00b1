import { canManageWorkspace } from "@cubemark/common/roles";

const LAST_WORKSPACE_KEY = "cubemark.lastWorkspaceId";

export function saveLastWorkspaceId(workspaceId) {
  localStorage.setItem(LAST_WORKSPACE_KEY, workspaceId);
}

/**
 * Returns the workspace that the panel opens on. An operator gets their company, where the panel explains that it
 * is for admins, rather than an empty personal workspace that would look like lost data.
 */
export function chooseStartWorkspace(workspaces, lastWorkspaceId = localStorage.getItem(LAST_WORKSPACE_KEY)) {
  const managedWorkspaces = workspaces.filter(({ role }) => canManageWorkspace(role));
  const isCompany = ({ type }) => type === "company";
  return (
    managedWorkspaces.find(({ id }) => id === lastWorkspaceId) ??
    managedWorkspaces.find(isCompany) ??
    workspaces.find(isCompany) ??
    workspaces[0]
  );
}
