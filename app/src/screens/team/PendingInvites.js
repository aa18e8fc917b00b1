import { describeError } from "@cubemark/common/api/errorMessages";
import { formatLocalDate, getLocalDate } from "@cubemark/common/dates";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ActionDialog } from "../../components/ActionDialog.js";
import { Button, ButtonRow } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useApi } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { spacing } from "../../theme/index.js";
import { showErrorToast, showSuccessToast } from "../../utils/toasts.js";

function InviteRow({ invite, onChange }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  const [isRevoking, setIsRevoking] = useState(false);
  const resend = useMutation({
    mutationFn: () => api.resendInvite(invite.id).then(onChange),
    onSuccess: () => showSuccessToast("Invite sent again", "It works for 7 days."),
    onError: (error) => showErrorToast("Invite not sent", describeError(error)),
  });
  const isExpired = invite.status === "expired";
  const expiryDate = formatLocalDate(getLocalDate(invite.expiresAt, workspace.timeZone), "d MMM");

  return (
    <View style={styles.invite}>
      <ListRow
        leading={
          <IconTile
            name={isExpired ? "time-outline" : "mail-outline"}
            tone={isExpired ? "danger" : "warning"}
            size={40}
            isRound
          />
        }
        title={invite.email}
        subtitle={`${ROLE_LABELS[invite.role]} · ${isExpired ? "Expired" : "Expires"} ${expiryDate}`}
      />
      <ButtonRow>
        <Button title="Revoke" variant="tinted" tone="neutral" isCompact onPress={() => setIsRevoking(true)} />
        <Button title="Resend" variant="tinted" isCompact isBusy={resend.isPending} onPress={() => resend.mutate()} />
      </ButtonRow>
      {isRevoking && (
        <ActionDialog
          icon="close-circle-outline"
          tone="danger"
          title="Revoke this invite?"
          message={`The link and code sent to ${invite.email} stop working.`}
          confirmTitle="Revoke invite"
          action={() => api.revokeInvite(invite.id).then(onChange)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </View>
  );
}

export function PendingInvites({ invites, onChange }) {
  return (
    <>
      <SectionHeader title="Pending invites" />
      <RowCard>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onChange={onChange} />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  invite: { paddingBottom: spacing.md },
});
