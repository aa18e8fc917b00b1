// The choices of the branch and creator filters, with the values that the API's filters take.
import { NO_BRANCH_LABEL, REMOVED_USER_LABEL } from "./labels.js";

/** The filter values for records without a branch, and for those of deleted accounts. */
export const NO_BRANCH_ID = "none";
export const REMOVED_USER_ID = "removed";

export function formatBranchName({ name, archived }) {
  return archived ? `${name} (archived)` : name;
}

export function listBranchFilterOptions(branches) {
  const options = branches.map((branch) => ({ value: branch.id, label: formatBranchName(branch) }));
  return [...options, { value: NO_BRANCH_ID, label: NO_BRANCH_LABEL }];
}

export function listCreatorOptions(members) {
  const options = members
    .map(({ userId, displayName }) => ({ value: userId, label: displayName }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return [...options, { value: REMOVED_USER_ID, label: REMOVED_USER_LABEL }];
}
