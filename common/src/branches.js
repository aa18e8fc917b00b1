import { NO_BRANCH_LABEL } from "./labels.js";

/** Lists the branches that a form can assign: "No branch" as "", the active ones, and those in `keptBranchIds`. */
export function listBranchOptions(branches, ...keptBranchIds) {
  const assignableBranches = branches.filter(({ id, archived }) => !archived || keptBranchIds.includes(id));
  return [
    { value: "", label: NO_BRANCH_LABEL },
    ...assignableBranches.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
