import { NO_BRANCH_LABEL } from "@cubemark/common/labels";

/** Lists the branches that a form can assign: "No branch" as "", the active ones, and `currentBranchId`. */
export function listBranchOptions(branches, currentBranchId) {
  const assignableBranches = branches.filter(({ id, archived }) => !archived || id === currentBranchId);
  return [
    { value: "", label: NO_BRANCH_LABEL },
    ...assignableBranches.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
