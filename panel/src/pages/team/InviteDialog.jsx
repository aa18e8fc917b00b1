import { emailSchema } from "@cubemark/common/validation";
import { IoPersonAddOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { TextField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import { RoleField } from "./RoleField.jsx";

const FORM_SCHEMA = z.object({ email: emailSchema, role: z.string() });

export function InviteDialog({ onClose }) {
  const { workspace } = useWorkspace();
  const form = useSchemaForm(FORM_SCHEMA, { email: "", role: "member" });
  const mutation = useWorkspaceMutation({
    mutationFn: (values) => api.createInvite({ workspaceId: workspace.id, ...values }),
    successMessage: "Invite sent",
    onSuccess: onClose,
  });
  return (
    <FormDialog
      icon={IoPersonAddOutline}
      title="Invite a member"
      submitLabel="Send invite"
      {...{ form, mutation, onClose }}
    >
      <TextField
        label="Email"
        type="email"
        autoComplete="off"
        hint="They get a link and a code that work for 7 days."
        data-autofocus
        {...form.getFieldProps("email")}
      />
      <RoleField form={form} />
    </FormDialog>
  );
}
