// Renaming a branch or a person, or deleting an account, does not resend the records that carry the old name.
import { REMOVED_USER_LABEL } from "@cubemark/common/labels";

import { catchNotFound } from "./errors.js";

const REMOVED_CREATOR = { createdBy: null, createdByName: REMOVED_USER_LABEL };

/** Returns `refreshNames(workspaceId)`, which applies the workspace's directory to its cached records. */
export function createNameRefresher({ api, records, account }) {
  // By user id. The server is asked once per launch about each person who has left a workspace.
  const formerMembers = new Map();

  async function fetchFormerMember({ id, kind, base }) {
    const record = await catchNotFound(kind === "measurement" ? api.getMeasurement(id) : api.getInspection(id));
    if (!record) return;
    formerMembers.set(base.createdBy, record.createdBy ? { createdByName: record.createdByName } : REMOVED_CREATOR);
  }

  return async function refreshNames(workspaceId) {
    const { branches, members } = account.getDirectory(workspaceId);
    const branchNames = new Map(branches.map(({ id, name }) => [id, { branchName: name }]));
    const memberNames = new Map(members.map(({ userId, displayName }) => [userId, { createdByName: displayName }]));
    const getCreator = ({ createdBy }) => memberNames.get(createdBy) ?? formerMembers.get(createdBy);
    const entries = records.listRows(workspaceId).map((row) => row.entry);

    for (const entry of entries) {
      if (entry.base?.createdBy && !getCreator(entry.base)) await fetchFormerMember(entry);
    }

    function applyNames(entry) {
      if (!entry?.base) return entry;
      const names = { ...branchNames.get(entry.base.branchId), ...getCreator(entry.base) };
      const isCurrent = Object.entries(names).every(([key, value]) => entry.base[key] === value);
      return isCurrent ? entry : { ...entry, base: { ...entry.base, ...names } };
    }
    await records.updateEntries(entries.map(({ id }) => [id, applyNames]));
  };
}
