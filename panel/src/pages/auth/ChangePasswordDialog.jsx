import { currentPasswordSchema, newPasswordSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import { IoKeyOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { TextField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { showToast } from "../../components/toastStore.js";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { NewPasswordField } from "./NewPasswordField.jsx";

const FORM_SCHEMA = z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordDialog({ onClose }) {
  const form = useSchemaForm(FORM_SCHEMA, { currentPassword: "", newPassword: "" });
  const mutation = useMutation({
    mutationFn: api.changePassword,
    onSuccess: () => {
      showToast("Password changed. Your other devices are signed out.");
      onClose();
    },
  });
  return (
    <FormDialog
      icon={IoKeyOutline}
      title="Change password"
      submitLabel="Save password"
      {...{ form, mutation, onClose }}
    >
      <TextField
        label="Current password"
        type="password"
        autoComplete="current-password"
        hint="Forgotten it? Sign out and choose “Forgot your password?”."
        data-autofocus
        {...form.getFieldProps("currentPassword")}
      />
      <NewPasswordField {...form.getFieldProps("newPassword")} />
    </FormDialog>
  );
}
