import { useEffect, useState } from "react";

import { closeModals } from "../components/AppModal.js";
import { InviteLinkDialog, MagicLinkDialog } from "../screens/auth/MailLinkDialogs.js";
import { useDeviceAdapters } from "../state/services.js";
import { parseMailLink } from "./mailLinks.js";

/** Shows the dialog of the sign-in or invite link that opened the app, on a cold start or later. */
export function MailLinkHandler({ navigationRef }) {
  const { links } = useDeviceAdapters();
  const [link, setLink] = useState(null);
  const closeLink = () => setLink(null);

  useEffect(() => {
    return links.subscribe(async (url) => {
      const mailLink = parseMailLink(url);
      if (!mailLink) return;
      await closeModals();
      setLink(mailLink);
    });
  }, [links]);

  function openSignUp(invite) {
    closeLink();
    navigationRef.reset({ routes: [{ name: "SignIn" }, { name: "SignUp", params: { invite } }] });
  }

  if (!link) return null;
  if (link.kind === "magic") return <MagicLinkDialog key={link.token} token={link.token} onClose={closeLink} />;
  return <InviteLinkDialog key={link.token} token={link.token} onSignUp={openSignUp} onClose={closeLink} />;
}
