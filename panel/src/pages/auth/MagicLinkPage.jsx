import { getDeviceTimeZone } from "@cubemark/common/dates";
import { useMutation } from "@tanstack/react-query";
import { IoDesktopOutline, IoLogInOutline } from "react-icons/io5";
import { useNavigate } from "react-router";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { ErrorNotice } from "../../components/Notice.jsx";
import { startSession } from "../../session/sessionStore.js";
import { AuthCard } from "./AuthCard.jsx";
import { InvalidLinkCard, OpenAppButton, useLinkParams } from "./mailLinks.jsx";

/** Uses the link only when a button is pressed, so that a mail scanner that opens the page leaves it valid. */
export function MagicLinkPage() {
  const { token, client } = useLinkParams();
  const navigate = useNavigate();
  const verification = useMutation({
    mutationFn: () => api.verifyMagicLink({ token, timeZone: getDeviceTimeZone() }),
    onSuccess: (session, options) => {
      startSession(session.token, options);
      navigate("/", { replace: true });
    },
  });

  if (!token || verification.error?.isRetryable === false) {
    return <InvalidLinkCard message="A sign-in link works once, for 15 minutes. Ask for a new one." />;
  }

  const isForPanel = client === "panel";
  const getPanelButtonProps = (isResettingPassword) => ({
    isBusy: verification.isPending,
    onClick: () => verification.mutate({ isResettingPassword }),
  });
  return (
    <AuthCard
      icon={IoLogInOutline}
      title="Finish signing in"
      message="This link works once. Choose where to use it."
      footer="Reading this on another device? Type the code from the email instead."
    >
      <ErrorNotice error={verification.error} />
      {!isForPanel && <OpenAppButton path="magic" token={token} variant="primary" />}
      <Button variant={isForPanel ? "primary" : "secondary"} icon={IoDesktopOutline} {...getPanelButtonProps(false)}>
        Continue to the panel
      </Button>
      {isForPanel && <OpenAppButton path="magic" token={token} />}
      <Button variant="quiet" {...getPanelButtonProps(true)}>
        Choose a new password
      </Button>
    </AuthCard>
  );
}
