import { getDeviceTimeZone } from "@cubemark/common/dates";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { displayNameSchema, emailSchema, newPasswordSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { EmailField, PasswordField } from "../../components/account/AccountFields.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { FormTextField } from "../../components/TextField.js";
import { setPasswordPrompt } from "../../state/passwordPrompt.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { FormIntro } from "./FormIntro.js";

const signUpSchema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });

function describeSignUp(invite) {
  if (!invite) return "You get a personal workspace, and can create or join a company's.";
  return `You will join ${invite.workspaceName} with the ${ROLE_LABELS[invite.role]} role.`;
}

/** `route.params.invite` is the previewed invite, with its `token`, when an invite link opened the app. */
export function SignUpScreen({ route }) {
  const invite = route.params?.invite;
  const api = useApi();
  const { signIn } = useSessionActions();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: signUpSchema,
    defaultValues: { displayName: "", email: invite?.email ?? "", password: "" },
    fieldsByErrorCode: { email_taken: "email" },
    async onSubmit(values) {
      setPasswordPrompt("none");
      await signIn(await api.signUp({ ...values, timeZone: getDeviceTimeZone(), inviteToken: invite?.token }));
    },
  });

  return (
    <Screen title="" footer={<Button title="Create account" isBusy={isBusy} onPress={submitForm} />}>
      <FormIntro icon="person-add-outline" title="Create your account" message={describeSignUp(invite)} />
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Name"
          hint="Shown on your measurements and reports."
          autoComplete="name"
          autoCapitalize="words"
        />
        <EmailField control={control} readOnly={Boolean(invite)} />
        <PasswordField control={control} name="password" label="Password" isNew onSubmitEditing={submitForm} />
      </Card>
    </Screen>
  );
}
