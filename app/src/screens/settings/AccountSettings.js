import { useState } from "react";

import { Avatar } from "../../components/Avatar.js";
import { RowCard } from "../../components/Card.js";
import { ActionRow, ListRow } from "../../components/ListRow.js";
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
        <ListRow
          leading={<Avatar displayName={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => setDialogName("name")}
        />
        <ActionRow icon="key-outline" title="Change password" onPress={() => setDialogName("password")} />
        <ActionRow icon="log-out-outline" title="Sign out" onPress={() => setDialogName("signOut")} />
        <ActionRow icon="trash-outline" tone="danger" title="Delete account" onPress={() => setDialogName("delete")} />
      </RowCard>
      {OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}
    </>
  );
}
