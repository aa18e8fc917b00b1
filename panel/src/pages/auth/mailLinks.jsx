import { IoPhonePortraitOutline, IoUnlinkOutline } from "react-icons/io5";
import { useLocation } from "react-router";

import { Button } from "../../components/Button.jsx";
import { AuthCard } from "./AuthCard.jsx";

/** Returns the parameters of a mail link. They are in the fragment, which browsers never send to a server. */
export function useLinkParams() {
  return Object.fromEntries(new URLSearchParams(useLocation().hash.slice(1)));
}

/** Hands the link's `token` to the phone app's deep link `path`. */
export function OpenAppButton({ path, token, variant }) {
  return (
    <Button variant={variant} icon={IoPhonePortraitOutline} to={`cubemark://${path}?${new URLSearchParams({ token })}`}>
      Open the Cubemark app
    </Button>
  );
}

export function InvalidLinkCard({ message }) {
  return (
    <AuthCard icon={IoUnlinkOutline} tone="warning" title="This link no longer works" message={message}>
      <Button variant="primary" to="/">
        Go to sign in
      </Button>
    </AuthCard>
  );
}
