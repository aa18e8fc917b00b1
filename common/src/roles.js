// These functions decide what the clients show. The server enforces the same rules on every call.

export function canManageWorkspace(role) {
  return role === "owner" || role === "admin";
}

export function canCreateRecords(role) {
  return canManageWorkspace(role) || role === "member";
}

export function canChangeRecord({ role, userId, record }) {
  return canManageWorkspace(role) || (role === "member" && record.createdBy === userId);
}

/** Only an owner grants the owner role. */
export function listGrantableRoles(role) {
  return role === "owner" ? ["owner", "admin", "member", "viewer"] : ["admin", "member", "viewer"];
}

/** Only an owner changes or removes an owner. */
export function canManageMember(role, member) {
  return role === "owner" || (role === "admin" && member.role !== "owner");
}
