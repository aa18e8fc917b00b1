import { describeError } from "@cubemark/common/api/errorMessages";
import { getDeviceTimeZone } from "@cubemark/common/dates";
import { mailCodeSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import * as z from "zod";

import { MailCodeField } from "../../components/account/AccountFields.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { showErrorToast, showSuccessToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { FormIntro } from "./FormIntro.js";

const emailCodeSchema = z.object({ code: mailCodeSchema });

export function EmailCodeScreen({ route }) {
  const { email } = route.params;
  const api = useApi();
  const { signIn } = useSessionActions();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: emailCodeSchema,
    defaultValues: { code: "" },
    fieldsByErrorCode: { invalid_code: "code" },
    onSubmit: async ({ code }) => signIn(await api.verifyMagicLink({ email, code, timeZone: getDeviceTimeZone() })),
  });
  const resend = useMutation({
    mutationFn: () => api.requestMagicLink({ email, client: "app" }),
    onSuccess: () => showSuccessToast("Email sent again"),
    onError: (resendError) => showErrorToast("Email not sent", describeError(resendError)),
  });

  return (
    <Screen title="" footer={<Button title="Sign in" isBusy={isBusy} onPress={submitForm} />}>
      <FormIntro
        icon="mail-open-outline"
        title="Check your email"
        message={`A link and a code are on their way to ${email}. They work for 15 minutes.`}
      />
      {Boolean(error) && <Banner tone="danger" title={error} />}
      <Card>
        <MailCodeField control={control} hint="Or open the link on this device." onSubmitEditing={submitForm} />
      </Card>
      <Button
        title="Send it again"
        variant="plain"
        isCompact
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
