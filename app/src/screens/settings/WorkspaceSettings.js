import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { RowCard } from "../../components/Card.js";
import { ActionRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useWorkspace } from "../../state/workspace.js";
import { formatTimeZoneName } from "./timeZones.js";
import { DeleteWorkspaceDialog, DivisorDialog, LeaveWorkspaceDialog, WorkspaceNameDialog } from "./WorkspaceDialogs.js";

const DIALOGS = {
  name: WorkspaceNameDialog,
  divisor: DivisorDialog,
  leave: LeaveWorkspaceDialog,
  delete: DeleteWorkspaceDialog,
};

export function WorkspaceSettings() {
  const navigation = useNavigation();
  const { workspace, role, canManage } = useWorkspace();
  const [dialogName, setDialogName] = useState(null);
  const OpenDialog = DIALOGS[dialogName];
  const isCompanyMember = workspace.type === "company" && !workspace.isRemoved;
  const allowForAdmins = (onPress) => (canManage ? onPress : undefined);

  return (
    <>
      <SectionHeader title="Workspace" />
      <RowCard>
        <ActionRow
          icon="business-outline"
          title="Name"
          value={workspace.name}
          onPress={allowForAdmins(() => setDialogName("name"))}
        />
        <ActionRow
          icon="calculator-outline"
          title="Divisor"
          value={`${workspace.dimDivisor} cm³/kg`}
          onPress={allowForAdmins(() => setDialogName("divisor"))}
        />
        <ActionRow
          icon="globe-outline"
          title="Time zone"
          value={formatTimeZoneName(workspace.timeZone)}
          onPress={allowForAdmins(() => navigation.navigate("TimeZone"))}
        />
        {isCompanyMember && (
          <ActionRow icon="exit-outline" tone="danger" title="Leave workspace" onPress={() => setDialogName("leave")} />
        )}
        {isCompanyMember && role === "owner" && (
          <ActionRow
            icon="trash-outline"
            tone="danger"
            title="Delete workspace"
            onPress={() => setDialogName("delete")}
          />
        )}
      </RowCard>
      {OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}
    </>
  );
}
