import { newPasswordSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import { IoKeyOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { showToast } from "../../components/toastStore.js";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useAccount, useRefreshAccount, useSignOut } from "../../session/account.js";
import { finishPasswordReset } from "../../session/sessionStore.js";
import { AuthCard, AuthForm } from "./AuthCard.jsx";
import { NewPasswordField } from "./NewPasswordField.jsx";

const FORM_SCHEMA = z.object({ newPassword: newPasswordSchema });

export function ChoosePasswordPage() {
  const { user } = useAccount();
  const refreshAccount = useRefreshAccount();
  const signOut = useSignOut();
  const form = useSchemaForm(FORM_SCHEMA, { newPassword: "" });
  const mutation = useMutation({
    mutationFn: api.changePassword,
    onSuccess: async () => {
      await refreshAccount();
      finishPasswordReset();
      showToast("Password saved");
    },
  });
  return (
    <AuthCard
      icon={IoKeyOutline}
      title="Choose a password"
      message={`Set a new password for ${user.email}. Your other devices will need it to sign in again.`}
    >
      <AuthForm form={form} mutation={mutation} submitLabel="Save password">
        <NewPasswordField autoFocus {...form.getFieldProps("newPassword")} />
      </AuthForm>
      <Button variant="quiet" onClick={user.hasPassword ? finishPasswordReset : signOut}>
        {user.hasPassword ? "Keep my current password" : "Sign out"}
      </Button>
    </AuthCard>
  );
}
