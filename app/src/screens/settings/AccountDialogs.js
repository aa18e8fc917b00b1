import { formatCount } from "@cubemark/common/numbers";
import { displayNameSchema, newPasswordSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { PasswordField } from "../../components/account/AccountFields.js";
import { ActionDialog } from "../../components/ActionDialog.js";
import { Banner } from "../../components/Banner.js";
import { FormTextField } from "../../components/TextField.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { SettingDialog } from "./SettingDialog.js";
import { useUnsentRecordCount } from "./useUnsentRecordCount.js";

// The server asks for no current password shortly after a sign-in by email link.
const passwordChangeSchema = z.object({
  currentPassword: z.string().transform((password) => password || undefined),
  newPassword: newPasswordSchema,
});

export function DisplayNameDialog({ onClose }) {
  const api = useApi();
  const { user } = useSession();
  return (
    <SettingDialog
      icon="person-outline"
      title="Your name"
      schema={z.object({ displayName: displayNameSchema })}
      defaultValues={{ displayName: user.displayName }}
      saveValues={api.updateAccount}
      notice="Name saved"
      renderFields={(control) => (
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="Shown on your measurements and reports."
          autoComplete="name"
          autoFocus
        />
      )}
      onClose={onClose}
    />
  );
}

export function PasswordDialog({ onClose }) {
  const api = useApi();
  const { user } = useSession();
  return (
    <SettingDialog
      icon="key-outline"
      title="Change password"
      schema={passwordChangeSchema}
      defaultValues={{ currentPassword: "", newPassword: "" }}
      fieldsByErrorCode={{ wrong_password: "currentPassword" }}
      saveValues={api.changePassword}
      notice="Password changed"
      renderFields={(control) => (
        <>
          {user.hasPassword && (
            <PasswordField
              control={control}
              name="currentPassword"
              label="Current password"
              hint="Not needed just after signing in by email."
            />
          )}
          <PasswordField control={control} name="newPassword" label="New password" isNew />
        </>
      )}
      onClose={onClose}
    />
  );
}

export function DeleteAccountDialog({ onClose }) {
  const api = useApi();
  const { eraseAccountData } = useSessionActions();
  const unsentCount = useUnsentRecordCount();

  async function deleteAccount() {
    await api.deleteAccount();
    await eraseAccountData();
    showSuccessToast("Account deleted");
  }

  return (
    <ActionDialog
      icon="trash-outline"
      tone="danger"
      title="Delete your account?"
      message="Your personal workspace and its photos are deleted for good. Your records in company workspaces stay, as “Removed user”."
      confirmTitle="Delete for good"
      action={deleteAccount}
      onClose={onClose}
    >
      {unsentCount > 0 && <Banner title={`${formatCount(unsentCount, "unsent record")} will be lost`} />}
    </ActionDialog>
  );
}
