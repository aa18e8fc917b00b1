import { getDeviceTimeZone } from "@cubemark/common/dates";
import { currentPasswordSchema, emailSchema, mailCodeSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { IoKeyOutline, IoMailOpenOutline, IoMailOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { TextField } from "../../components/Field.jsx";
import { Notice } from "../../components/Notice.jsx";
import { showErrorToast, showToast } from "../../components/toastStore.js";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { startSession, useSession } from "../../session/sessionStore.js";
import { AuthCard, AuthForm, OrDivider } from "./AuthCard.jsx";

const PASSWORD_FORM_SCHEMA = z.object({ email: emailSchema, password: currentPasswordSchema });
const EMAIL_FORM_SCHEMA = z.object({ email: emailSchema });
const CODE_FORM_SCHEMA = z.object({ code: mailCodeSchema });

const LINK_TEXTS = {
  icon: IoMailOutline,
  title: "Sign in by email",
  message: "We'll send you a link and a code. Either one signs you in.",
};
const RESET_TEXTS = {
  icon: IoKeyOutline,
  title: "Reset your password",
  message: "We'll send you a link and a code. After using one, you choose a new password.",
};

function requestLink(email) {
  return api.requestMagicLink({ email, client: "panel" });
}

function EmailField(props) {
  return <TextField label="Email" type="email" autoComplete="username" autoFocus {...props} />;
}

function PasswordStep({ email, onChange }) {
  const { isExpired } = useSession();
  const form = useSchemaForm(PASSWORD_FORM_SCHEMA, { email, password: "" });
  const mutation = useMutation({ mutationFn: api.logIn, onSuccess: ({ token }) => startSession(token) });
  const openEmailStep = (isResettingPassword) =>
    onChange({ step: "email", email: form.getValues("email"), isResettingPassword });
  return (
    <AuthCard
      title="Sign in"
      message="The panel for workspace admins and owners."
      footer="New to Cubemark? Create your account in the app, or from an invite."
    >
      {isExpired && <Notice tone="warning">Your session has ended. Sign in to continue where you were.</Notice>}
      <AuthForm form={form} mutation={mutation} submitLabel="Sign in">
        <EmailField {...form.getFieldProps("email")} />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          {...form.getFieldProps("password")}
        />
      </AuthForm>
      <OrDivider />
      <Button icon={IoMailOutline} onClick={() => openEmailStep(false)}>
        Email me a link
      </Button>
      <Button variant="quiet" onClick={() => openEmailStep(true)}>
        Forgot your password?
      </Button>
    </AuthCard>
  );
}

function EmailStep({ email, isResettingPassword, onChange }) {
  const form = useSchemaForm(EMAIL_FORM_SCHEMA, { email });
  const mutation = useMutation({
    mutationFn: (values) => requestLink(values.email),
    onSuccess: (_, values) => onChange({ step: "code", email: values.email }),
  });
  return (
    <AuthCard {...(isResettingPassword ? RESET_TEXTS : LINK_TEXTS)}>
      <AuthForm form={form} mutation={mutation} submitLabel="Send email">
        <EmailField {...form.getFieldProps("email")} />
      </AuthForm>
      <Button variant="quiet" onClick={() => onChange({ step: "password", email: form.getValues("email") })}>
        Back to sign in
      </Button>
    </AuthCard>
  );
}

function CodeStep({ email, isResettingPassword, onChange }) {
  const form = useSchemaForm(CODE_FORM_SCHEMA, { code: "" });
  const verification = useMutation({
    mutationFn: ({ code }) => api.verifyMagicLink({ email, code, timeZone: getDeviceTimeZone() }),
    onSuccess: ({ token }) => startSession(token, { isResettingPassword }),
  });
  const resend = useMutation({
    mutationFn: () => requestLink(email),
    onSuccess: () => showToast("Sent again. Use the newest email."),
    onError: showErrorToast,
  });
  return (
    <AuthCard
      icon={IoMailOpenOutline}
      title="Check your email"
      message={`A link and a code are on their way to ${email}. They work for 15 minutes.`}
    >
      <AuthForm form={form} mutation={verification} submitLabel="Continue">
        <TextField
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...form.getFieldProps("code")}
        />
      </AuthForm>
      <Button isBusy={resend.isPending} onClick={() => resend.mutate()}>
        Send it again
      </Button>
      <Button variant="quiet" onClick={() => onChange({ step: "email" })}>
        Use another address
      </Button>
    </AuthCard>
  );
}

const STEPS = { password: PasswordStep, email: EmailStep, code: CodeStep };

export function SignInPage() {
  const [{ step, ...stepProps }, setState] = useState({ step: "password", email: "", isResettingPassword: false });
  const Step = STEPS[step];
  return <Step {...stepProps} onChange={(changes) => setState((state) => ({ ...state, ...changes }))} />;
}
