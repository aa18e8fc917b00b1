import { emailSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { EmailField } from "../../components/account/AccountFields.js";
import { FormDialog } from "../../components/Dialog.js";
import { useApi } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { RoleField } from "./RoleField.js";

const inviteSchema = z.object({ email: emailSchema, role: z.string() });

export function InviteDialog({ onSent, onClose }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: inviteSchema,
    defaultValues: { email: "", role: "member" },
    fieldsByErrorCode: { already_member: "email", already_invited: "email" },
    async onSubmit(values) {
      await api.createInvite({ workspaceId: workspace.id, ...values });
      onSent();
      onClose();
      showSuccessToast("Invite sent", "It works for 7 days.");
    },
  });

  return (
    <FormDialog
      icon="person-add-outline"
      title="Invite someone"
      submitTitle="Send invite"
      error={error}
      isBusy={isBusy}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <EmailField control={control} autoComplete="off" autoFocus />
      <RoleField control={control} />
    </FormDialog>
  );
}
