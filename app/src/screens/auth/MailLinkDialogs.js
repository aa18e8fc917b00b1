import { describeError } from "@cubemark/common/api/errorMessages";
import { getDeviceTimeZone } from "@cubemark/common/dates";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { ActionDialog } from "../../components/ActionDialog.js";
import { ConfirmDialog } from "../../components/Dialog.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { useAcceptInvite } from "../workspaces/useAcceptInvite.js";

/** Opening a link consumes nothing: the token is sent only when the user confirms. */
export function MagicLinkDialog({ token, onClose }) {
  const api = useApi();
  const { status, user } = useSession();
  const { signIn, signOut } = useSessionActions();
  const isSignedIn = status === "signedIn";

  async function signInWithLink() {
    const session = await api.verifyMagicLink({ token, timeZone: getDeviceTimeZone() });
    if (isSignedIn) await signOut();
    await signIn(session);
  }

  return (
    <ActionDialog
      icon="mail-open-outline"
      title="Sign in with this link?"
      message={
        isSignedIn
          ? `This signs out ${user.email} first. Unsent work stays on this device.`
          : "Continue only if you asked for this email yourself."
      }
      confirmTitle="Continue"
      action={signInWithLink}
      onClose={onClose}
    />
  );
}

export function InviteLinkDialog({ token, onSignUp, onClose }) {
  const api = useApi();
  const { status, user } = useSession();
  const acceptInvite = useAcceptInvite();
  const [isAwaitingSignIn, setIsAwaitingSignIn] = useState(false);
  const preview = useQuery({ queryKey: ["invitePreview", token], queryFn: () => api.previewInvite(token) });

  if (preview.isPending || (isAwaitingSignIn && status !== "signedIn")) return null;
  if (preview.isError) {
    return (
      <ConfirmDialog
        isVisible
        icon="alert-circle-outline"
        title="Couldn't open this invite"
        message={describeError(preview.error)}
        confirmTitle="Try again"
        cancelTitle="Close"
        isBusy={preview.isFetching}
        onConfirm={() => preview.refetch()}
        onCancel={onClose}
      />
    );
  }

  const invite = preview.data;
  const summary = {
    icon: "people-outline",
    title: `Join ${invite.workspaceName}`,
    message: `${invite.email} is invited with the ${ROLE_LABELS[invite.role]} role.`,
  };
  if (status !== "signedIn") {
    return (
      <ConfirmDialog
        {...summary}
        isVisible
        confirmTitle="Create account"
        cancelTitle="I already have an account"
        onConfirm={() => onSignUp({ ...invite, token })}
        onCancel={() => setIsAwaitingSignIn(true)}
      />
    );
  }
  if (user.email !== invite.email) {
    return <OtherAccountDialog {...summary} onClose={onClose} />;
  }
  return (
    <ActionDialog
      {...summary}
      confirmTitle="Accept invite"
      cancelTitle="Not now"
      action={() => acceptInvite(invite, { token })}
      onClose={onClose}
    />
  );
}

function OtherAccountDialog({ icon, title, message, onClose }) {
  const { user } = useSession();
  const { signOut } = useSessionActions();
  return (
    <ConfirmDialog
      isVisible
      icon={icon}
      title={title}
      message={`${message} You are signed in as ${user.email}; your unsent work stays on this device.`}
      confirmTitle="Sign out and continue"
      cancelTitle="Not now"
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
