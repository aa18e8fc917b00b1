import { useState } from "react";

import { RowCard } from "../../components/Card.js";
import { ActionRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useSession } from "../../state/session.js";
import { DeleteAccountDialog, DisplayNameDialog, PasswordDialog } from "./AccountDialogs.js";
import { SignOutDialog } from "./SignOutDialog.js";

const DIALOGS = {
  name: DisplayNameDialog,
  password: PasswordDialog,
  signOut: SignOutDialog,
  delete: DeleteAccountDialog,
};

export function AccountSettings() {
  const { user } = useSession();
  const [dialogName, setDialogName] = useState(null);
  const OpenDialog = DIALOGS[dialogName];

  return (
    <>
      <SectionHeader title="Account" />
      <RowCard>
        <ActionRow
          icon="person-outline"
          title="Your name"
          value={user.displayName}
          onPress={() => setDialogName("name")}
        />
        <ActionRow icon="mail-outline" title="Email" value={user.email} />
        <ActionRow icon="key-outline" title="Change password" onPress={() => setDialogName("password")} />
        <ActionRow icon="log-out-outline" title="Sign out" onPress={() => setDialogName("signOut")} />
        <ActionRow icon="trash-outline" tone="danger" title="Delete account" onPress={() => setDialogName("delete")} />
      </RowCard>
      {OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}
    </>
  );
}
