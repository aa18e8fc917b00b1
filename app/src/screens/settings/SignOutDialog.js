import { formatCount } from "@cubemark/common/numbers";

import { useSessionActions } from "../../state/session.js";
import { ActionDialog } from "../../components/ActionDialog.js";
import { useUnsentRecordCount } from "./useUnsentRecordCount.js";

export function SignOutDialog({ onClose }) {
  const { signOut } = useSessionActions();
  const unsentCount = useUnsentRecordCount();
  if (unsentCount === undefined) return null;

  const hasUnsentRecords = unsentCount > 0;
  return (
    <ActionDialog
      icon={hasUnsentRecords ? "cloud-offline-outline" : "log-out-outline"}
      tone={hasUnsentRecords ? "warning" : "primary"}
      title={hasUnsentRecords ? `${formatCount(unsentCount, "record")} not sent yet` : "Sign out?"}
      message={
        hasUnsentRecords
          ? "Unsent work stays on this device, and is sent when you sign in here again."
          : "You will need your password or an email link to sign in again."
      }
      confirmTitle={hasUnsentRecords ? "Sign out anyway" : "Sign out"}
      action={signOut}
      onClose={onClose}
    />
  );
}
