import { emailSchema } from "@cubemark/common/validation";
import * as z from "zod";

import { EmailField } from "../../components/account/AccountFields.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { setPasswordPrompt } from "../../state/passwordPrompt.js";
import { useApi } from "../../state/services.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { FormIntro } from "./FormIntro.js";

const emailLinkSchema = z.object({ email: emailSchema });

const SIGN_IN_INTRO = {
  icon: "mail-outline",
  title: "Sign in by email",
  message: "We send you a link and a code. Either one signs you in, with no password.",
};
const RESET_INTRO = {
  icon: "key-outline",
  title: "Reset your password",
  message: "We send you a link and a code. Sign in with either one, then choose a new password.",
};

export function EmailLinkScreen({ navigation, route }) {
  const { email: typedEmail, isReset } = route.params;
  const api = useApi();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: emailLinkSchema,
    defaultValues: { email: typedEmail },
    async onSubmit({ email }) {
      await api.requestMagicLink({ email, client: "app" });
      setPasswordPrompt(isReset ? "requested" : "none");
      navigation.navigate("EmailCode", { email });
    },
  });

  return (
    <Screen title="" footer={<Button title="Send email" isBusy={isBusy} onPress={submitForm} />}>
      <FormIntro {...(isReset ? RESET_INTRO : SIGN_IN_INTRO)} />
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Card>
        <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
      </Card>
    </Screen>
  );
}
