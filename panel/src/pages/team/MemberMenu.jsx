import { listBranchOptions } from "@cubemark/common/branches";
import { canManageMember } from "@cubemark/common/roles";
import { useState } from "react";
import { IoEllipsisHorizontal, IoCreateOutline, IoPersonRemoveOutline, IoSwapHorizontal } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { IconButton } from "../../components/Button.jsx";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { SelectField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { MenuItem, Popover } from "../../components/Popover.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import { RoleField } from "./RoleField.jsx";

const MEMBER_SCHEMA = z.object({ role: z.string(), branchId: z.string().transform((branchId) => branchId || null) });

function EditMemberDialog({ member, onClose }) {
  const { workspace, branches } = useWorkspace();
  const form = useSchemaForm(MEMBER_SCHEMA, { role: member.role, branchId: member.branchId ?? "" });
  const mutation = useWorkspaceMutation({
    mutationFn: (values) => api.updateMember(workspace.id, member.userId, form.pickChanges(values)),
    successMessage: `${member.displayName} was updated`,
    onSuccess: onClose,
  });
  return (
    <FormDialog icon={IoCreateOutline} title={member.displayName} submitLabel="Save" {...{ form, mutation, onClose }}>
      {workspace.type === "company" && <RoleField form={form} />}
      <SelectField
        label="Default branch"
        hint="Their new records start in this branch."
        options={listBranchOptions(branches, member.branchId)}
        {...form.getFieldProps("branchId")}
      />
    </FormDialog>
  );
}

function TransferDialog({ member, onClose }) {
  const { workspace } = useWorkspace();
  const mutation = useWorkspaceMutation({
    mutationFn: () => api.transferOwnership(workspace.id, member.userId),
    successMessage: `${member.displayName} is now an owner`,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      icon={IoSwapHorizontal}
      title={`Transfer ownership to ${member.displayName}?`}
      message="They become an owner and you become an admin. Only an owner can change that back."
      confirmLabel="Transfer ownership"
      {...{ mutation, onClose }}
    />
  );
}

function RemoveMemberDialog({ member, onClose }) {
  const { workspace } = useWorkspace();
  const mutation = useWorkspaceMutation({
    mutationFn: () => api.removeMember(workspace.id, member.userId),
    successMessage: `${member.displayName} was removed`,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      icon={IoPersonRemoveOutline}
      title={`Remove ${member.displayName}?`}
      message="They lose access at once. Their records stay, but anything still unsent on their phone is refused."
      confirmLabel="Remove member"
      {...{ mutation, onClose }}
    />
  );
}

const DIALOGS = { edit: EditMemberDialog, transfer: TransferDialog, remove: RemoveMemberDialog };

export function MemberMenu({ member }) {
  const { workspace, user } = useWorkspace();
  const [dialogName, setDialogName] = useState(null);
  if (!canManageMember(workspace.role, member)) return null;

  const Dialog = DIALOGS[dialogName];
  const isSelf = member.userId === user.id;
  return (
    <>
      <Popover
        renderTrigger={(triggerProps) => (
          <IconButton label={`Manage ${member.displayName}`} icon={IoEllipsisHorizontal} {...triggerProps} />
        )}
      >
        <MenuItem label="Change role or branch" icon={IoCreateOutline} onClick={() => setDialogName("edit")} />
        {!isSelf && workspace.role === "owner" && (
          <MenuItem label="Transfer ownership" icon={IoSwapHorizontal} onClick={() => setDialogName("transfer")} />
        )}
        {!isSelf && (
          <MenuItem label="Remove" icon={IoPersonRemoveOutline} isDanger onClick={() => setDialogName("remove")} />
        )}
      </Popover>
      {Dialog && <Dialog member={member} onClose={() => setDialogName(null)} />}
    </>
  );
}
