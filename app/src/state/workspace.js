import { canChangeRecord, canCreateRecords, canManageWorkspace } from "@cubemark/common/roles";
import { resolveUnits } from "@cubemark/common/units";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { EMPTY_DIRECTORY } from "../sync/accountStore.js";
import { useUserSession } from "./services.js";

/** A screen that is still closing after its workspace was closed keeps that workspace. */
export function useOpenWorkspace() {
  const { account } = useUserSession();
  const workspace = useStore(account.state, account.getOpenWorkspace);
  const [lastWorkspace, setLastWorkspace] = useState(workspace);
  if (workspace && workspace !== lastWorkspace) setLastWorkspace(workspace);
  return workspace ?? lastWorkspace;
}

export function useWorkspace() {
  const { account, userId } = useUserSession();
  const workspace = useOpenWorkspace();
  const directory = useStore(account.directories.state, (state) => state[workspace?.id] ?? EMPTY_DIRECTORY);
  return useMemo(() => {
    const role = workspace?.role ?? "viewer";
    return {
      workspace,
      role,
      userId,
      branches: directory.branches,
      activeBranches: directory.branches.filter((branch) => !branch.archived),
      members: directory.members,
      canCreate: canCreateRecords(role),
      canManage: canManageWorkspace(role),
      canChange: (record) => canChangeRecord({ role, userId, record }),
    };
  }, [workspace, userId, directory]);
}

export function useUnits() {
  const { account } = useUserSession();
  const user = useStore(account.state, account.getUser);
  const { lengthUnit, weightUnit } = resolveUnits(user, useOpenWorkspace());
  return useMemo(() => ({ lengthUnit, weightUnit }), [lengthUnit, weightUnit]);
}
