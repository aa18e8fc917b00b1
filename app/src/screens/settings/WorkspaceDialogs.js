import { divisorSchema, workspaceNameSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { DivisorField } from "../../components/account/DivisorField.js";
import { ActionDialog } from "../../components/ActionDialog.js";
import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { FormTextField } from "../../components/TextField.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useWorkspace } from "../../state/workspace.js";
import { colors } from "../../theme/index.js";
import { SettingDialog } from "./SettingDialog.js";

export function WorkspaceNameDialog({ onClose }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  return (
    <SettingDialog
      icon="business-outline"
      title="Rename workspace"
      schema={z.object({ name: workspaceNameSchema })}
      defaultValues={{ name: workspace.name }}
      saveValues={(values) => api.updateWorkspace(workspace.id, values)}
      notice="Workspace renamed"
      renderFields={(control) => <FormTextField control={control} name="name" label="Workspace name" autoFocus />}
      onClose={onClose}
    />
  );
}

export function DivisorDialog({ onClose }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  return (
    <SettingDialog
      icon="calculator-outline"
      title="Dim weight divisor"
      schema={z.object({ dimDivisor: divisorSchema })}
      defaultValues={{ dimDivisor: String(workspace.dimDivisor) }}
      saveValues={(values) => api.updateWorkspace(workspace.id, values)}
      notice="Divisor saved"
      renderFields={(control) => (
        <>
          <DivisorField control={control} />
          <Banner tone="primary" title="Affects new records only" message="Saved records keep their weights." />
        </>
      )}
      onClose={onClose}
    />
  );
}

export function LeaveWorkspaceDialog({ onClose }) {
  const api = useApi();
  const { workspace, userId } = useWorkspace();
  const { refreshAccount } = useSessionActions();
  return (
    <ActionDialog
      icon="exit-outline"
      tone="danger"
      title={`Leave ${workspace.name}?`}
      message="Your sent records stay with the team, and unsent ones can no longer be sent. You need a new invite to return."
      confirmTitle="Leave"
      action={() => api.removeMember(workspace.id, userId).then(() => refreshAccount())}
      onClose={onClose}
    />
  );
}

export function DeleteWorkspaceDialog({ onClose }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  const confirmNameSchema = z
    .string()
    .trim()
    .refine((name) => name === workspace.name, "Type the name exactly as it is shown.");
  return (
    <SettingDialog
      icon="trash-outline"
      tone="danger"
      title="Delete workspace?"
      submitTitle="Delete for everyone"
      schema={z.object({ confirmName: confirmNameSchema })}
      defaultValues={{ confirmName: "" }}
      saveValues={({ confirmName }) => api.deleteWorkspace(workspace.id, confirmName)}
      notice="Workspace deleted"
      renderFields={(control) => (
        <>
          <AppText color={colors.secondaryText}>
            Every measurement, report and photo in it is deleted, and can’t be restored. To confirm, type{" "}
            <AppText variant="strong">{workspace.name}</AppText>.
          </AppText>
          <FormTextField control={control} name="confirmName" label="Workspace name" autoCorrect={false} />
        </>
      )}
      onClose={onClose}
    />
  );
}
