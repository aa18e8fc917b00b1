import { getDeviceTimeZone } from "@cubemark/common/dates";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@cubemark/common/labels";
import { canManageWorkspace } from "@cubemark/common/roles";
import { currentPasswordSchema, displayNameSchema, newPasswordSchema } from "@cubemark/common/validation";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { IoCheckmarkCircleOutline, IoPeopleOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { TextField } from "../../components/Field.jsx";
import { Notice } from "../../components/Notice.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { LoadingRegion, Skeleton } from "../../components/Skeleton.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { startSession } from "../../session/sessionStore.js";
import { saveLastWorkspaceId } from "../../workspace/startWorkspace.js";
import { AuthCard, AuthForm, OrDivider } from "./AuthCard.jsx";
import { InvalidLinkCard, OpenAppButton, useLinkParams } from "./mailLinks.jsx";
import { NewPasswordField } from "./NewPasswordField.jsx";

const SIGN_UP_SCHEMA = z.object({ displayName: displayNameSchema, password: newPasswordSchema });
const SIGN_IN_SCHEMA = z.object({ password: currentPasswordSchema });

function SignUpForm({ invite, token, onJoin }) {
  const form = useSchemaForm(SIGN_UP_SCHEMA, { displayName: "", password: "" });
  const mutation = useMutation({
    mutationFn: async (values) => {
      const account = { ...values, email: invite.email, timeZone: getDeviceTimeZone() };
      startSession((await api.signUp({ ...account, inviteToken: token })).token);
    },
    onSuccess: onJoin,
  });
  return (
    <AuthForm form={form} mutation={mutation} submitLabel="Create account and join">
      <TextField label="Your name" autoComplete="name" {...form.getFieldProps("displayName")} />
      <NewPasswordField label="Password" {...form.getFieldProps("password")} />
    </AuthForm>
  );
}

function SignInForm({ invite, token, onJoin }) {
  const form = useSchemaForm(SIGN_IN_SCHEMA, { password: "" });
  const mutation = useMutation({
    mutationFn: async ({ password }) => {
      startSession((await api.logIn({ email: invite.email, password })).token);
      const workspace = await api.acceptInvite(invite.id, { token });
      saveLastWorkspaceId(workspace.id);
    },
    onSuccess: onJoin,
  });
  return (
    <AuthForm form={form} mutation={mutation} submitLabel="Sign in and join">
      <TextField
        label="Password"
        type="password"
        autoComplete="current-password"
        hint="Forgotten it? Reset it from the sign-in page, then open this invite again."
        {...form.getFieldProps("password")}
      />
    </AuthForm>
  );
}

function InviteChoices({ invite, token, onJoin }) {
  const [hasAccount, setHasAccount] = useState(false);
  const Form = hasAccount ? SignInForm : SignUpForm;
  return (
    <>
      <Notice>
        <strong>{ROLE_LABELS[invite.role]}:</strong> {ROLE_DESCRIPTIONS[invite.role]}
      </Notice>
      <Form invite={invite} token={token} onJoin={onJoin} />
      <OrDivider />
      <OpenAppButton path="invite" token={token} />
      <Button variant="quiet" onClick={() => setHasAccount(!hasAccount)}>
        {hasAccount ? "I need an account" : "I already have an account"}
      </Button>
    </>
  );
}

function JoinedCard({ invite }) {
  return (
    <AuthCard
      icon={IoCheckmarkCircleOutline}
      tone="success"
      title={`You've joined ${invite.workspaceName}`}
      message={`Sign in to the Cubemark app on your phone as ${invite.email} to see its records.`}
    >
      {canManageWorkspace(invite.role) && (
        <Button variant="primary" to="/" replace>
          Open the panel
        </Button>
      )}
    </AuthCard>
  );
}

export function InvitePage() {
  const { token } = useLinkParams();
  const [hasJoined, setHasJoined] = useState(false);
  const inviteQuery = useQuery({
    queryKey: ["invite", token],
    queryFn: () => api.previewInvite(token),
    enabled: Boolean(token),
    staleTime: Infinity,
    meta: { isPublic: true },
  });
  const invite = inviteQuery.data;

  if (hasJoined) return <JoinedCard invite={invite} />;
  if (!token || inviteQuery.error?.isRetryable === false) {
    return <InvalidLinkCard message="The invite was used, withdrawn or is older than 7 days. Ask for a new one." />;
  }

  const skeleton = (
    <LoadingRegion>
      <Skeleton height={280} />
    </LoadingRegion>
  );
  return (
    <AuthCard
      icon={IoPeopleOutline}
      title={invite ? `Join ${invite.workspaceName}` : "Your invite"}
      message={invite && `This invite is for ${invite.email}.`}
    >
      <QueryContent query={inviteQuery} skeleton={skeleton}>
        {() => <InviteChoices invite={invite} token={token} onJoin={() => setHasJoined(true)} />}
      </QueryContent>
    </AuthCard>
  );
}
