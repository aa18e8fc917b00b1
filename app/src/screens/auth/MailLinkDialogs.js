import { describeError } from "@cubemark/common/api/errorMessages";
import { getDeviceTimeZone } from "@cubemark/common/dates";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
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

function describeInvite({ workspaceName, email, role }) {
  return {
    icon: "people-outline",
    title: `Join ${workspaceName}`,
    message: `${email} is invited with the ${ROLE_LABELS[role]} role.`,
  };
}

// Every state returns a `ConfirmDialog`, so that one modal stays mounted: iOS cannot swap two modals in one render.
export function InviteLinkDialog({ token, onSignUp, onClose }) {
  const api = useApi();
  const { status, user } = useSession();
  const { signOut } = useSessionActions();
  const acceptInvite = useAcceptInvite();
  const [isAwaitingSignIn, setIsAwaitingSignIn] = useState(false);
  const preview = useQuery({
    queryKey: ["invitePreview", token],
    queryFn: () => api.previewInvite(token),
    // Signing out empties the query cache.
    placeholderData: keepPreviousData,
  });
  const invite = preview.data;
  const acceptance = useMutation({ mutationFn: () => acceptInvite(invite, { token }), onSuccess: () => onClose() });

  if ((preview.isPending && !preview.isFetched) || (isAwaitingSignIn && status !== "signedIn")) return null;
  if (!preview.isSuccess) {
    return (
      <ConfirmDialog
        isVisible
        icon="alert-circle-outline"
        tone="warning"
        title="Can't open this invite"
        message={preview.error ? describeError(preview.error) : "Trying again…"}
        confirmTitle="Try again"
        cancelTitle="Close"
        isBusy={preview.isFetching}
        onConfirm={() => preview.refetch()}
        onCancel={onClose}
      />
    );
  }

  const summary = describeInvite(invite);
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
    return (
      <ConfirmDialog
        {...summary}
        isVisible
        message={`${summary.message} You are signed in as ${user.email}; your unsent work stays on this device.`}
        confirmTitle="Sign out and continue"
        cancelTitle="Not now"
        onConfirm={signOut}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      {...summary}
      isVisible
      error={acceptance.error && describeError(acceptance.error)}
      confirmTitle="Accept invite"
      cancelTitle="Not now"
      isBusy={acceptance.isPending}
      onConfirm={() => acceptance.mutate()}
      onCancel={onClose}
    />
  );
}
