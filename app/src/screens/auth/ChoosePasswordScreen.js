import { newPasswordSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { PasswordField } from "../../components/account/AccountFields.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { setPasswordPrompt } from "../../state/passwordPrompt.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { FormIntro } from "./FormIntro.js";

const choosePasswordSchema = z.object({ newPassword: newPasswordSchema });

export function ChoosePasswordScreen() {
  const api = useApi();
  const { user } = useSession();
  const { refreshAccount } = useSessionActions();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: choosePasswordSchema,
    defaultValues: { newPassword: "" },
    async onSubmit(values) {
      await api.changePassword(values);
      await refreshAccount();
      setPasswordPrompt("dismissed");
      showSuccessToast("Password saved");
    },
  });

  const footer = (
    <>
      <Button title="Save password" isBusy={isBusy} onPress={submitForm} />
      <Button title="Not now" variant="plain" tone="neutral" isCompact onPress={() => setPasswordPrompt("dismissed")} />
    </>
  );
  return (
    <Screen title="" footer={footer}>
      <FormIntro
        icon="key-outline"
        title="Choose a password"
        message={`You are signed in as ${user.email}. Saving a password signs you out on other devices.`}
      />
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Card>
        <PasswordField control={control} name="newPassword" label="New password" isNew onSubmitEditing={submitForm} />
      </Card>
    </Screen>
  );
}
