import { listBranchOptions } from "@cubemark/common/branches";
import { useState } from "react";
import * as z from "zod";

import { RoleBadge } from "../../components/account/RoleBadge.js";
import { ActionDialog } from "../../components/ActionDialog.js";
import { Avatar } from "../../components/Avatar.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card, RowCard } from "../../components/Card.js";
import { DiscardGuard } from "../../components/DiscardGuard.js";
import { ActionRow, ListRow } from "../../components/ListRow.js";
import { FormPickerField } from "../../components/PickerField.js";
import { Screen } from "../../components/Screen.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useWorkspace } from "../../state/workspace.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { RoleField } from "./RoleField.js";

const memberSchema = z.object({ role: z.string(), branchId: z.string().transform((branchId) => branchId || null) });

export function MemberScreen({ navigation, route }) {
  const { member } = route.params;
  const api = useApi();
  const { workspace, role, userId, activeBranches } = useWorkspace();
  const { refreshAccount } = useSessionActions();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  async function finishChange(request, notice) {
    await request;
    await refreshAccount();
    showSuccessToast(notice);
    navigation.goBack();
  }

  const hasActiveBranch = activeBranches.some(({ id }) => id === member.branchId);
  const { control, submitForm, isBusy, isDirty, error } = useApiForm({
    schema: memberSchema,
    defaultValues: { role: member.role, branchId: hasActiveBranch ? member.branchId : "" },
    onSubmit: (values) => finishChange(api.updateMember(workspace.id, member.userId, values), "Member updated"),
  });

  return (
    <Screen title="Member" footer={<Button title="Save" isBusy={isBusy} isDisabled={!isDirty} onPress={submitForm} />}>
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <RowCard>
        <ListRow
          leading={<Avatar displayName={member.displayName} />}
          title={member.displayName}
          subtitle={member.email}
          trailing={<RoleBadge role={member.role} />}
        />
      </RowCard>
      <Card>
        <RoleField control={control} />
        <FormPickerField
          control={control}
          name="branchId"
          label="Default branch"
          hint="Their new records start with this branch."
          options={listBranchOptions(activeBranches)}
        />
      </Card>
      {member.userId !== userId && (
        <RowCard>
          {role === "owner" && (
            <ActionRow icon="swap-horizontal" title="Transfer ownership" onPress={() => setDialogName("transfer")} />
          )}
          <ActionRow
            icon="person-remove-outline"
            tone="danger"
            title="Remove from workspace"
            onPress={() => setDialogName("remove")}
          />
        </RowCard>
      )}
      {dialogName === "transfer" && (
        <ActionDialog
          icon="swap-horizontal"
          title="Transfer ownership?"
          message={`${member.displayName} becomes an owner of ${workspace.name}, and you become an admin.`}
          confirmTitle="Transfer"
          action={() => finishChange(api.transferOwnership(workspace.id, member.userId), "Ownership transferred")}
          onClose={closeDialog}
        />
      )}
      {dialogName === "remove" && (
        <ActionDialog
          icon="person-remove-outline"
          tone="danger"
          title={`Remove ${member.displayName}?`}
          message="They lose access at once. Their measurements and reports stay in the workspace."
          confirmTitle="Remove"
          action={() => finishChange(api.removeMember(workspace.id, member.userId), "Member removed")}
          onClose={closeDialog}
        />
      )}
      <DiscardGuard
        isActive={isDirty && !isBusy && !dialogName}
        title="Discard your changes?"
        message={`${member.displayName} keeps their role and default branch.`}
      />
    </Screen>
  );
}
