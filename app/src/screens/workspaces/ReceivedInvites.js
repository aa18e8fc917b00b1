import { describeError } from "@cubemark/common/api/errorMessages";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { mailCodeSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import * as z from "zod";

import { MailCodeField } from "../../components/account/AccountFields.js";
import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { FormDialog } from "../../components/Dialog.js";
import { IconTile } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { colors } from "../../theme/index.js";
import { showErrorToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { useAcceptInvite } from "./useAcceptInvite.js";

const inviteCodeSchema = z.object({ code: mailCodeSchema });

function InviteCodeDialog({ invite, onClose }) {
  const acceptInvite = useAcceptInvite();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: inviteCodeSchema,
    defaultValues: { code: "" },
    fieldsByErrorCode: { invalid_code: "code" },
    onSubmit: (proof) => acceptInvite(invite, proof),
  });

  return (
    <FormDialog
      icon="mail-open-outline"
      title={`Join ${invite.workspaceName}`}
      submitTitle="Join"
      error={error}
      isBusy={isBusy}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color={colors.secondaryText}>Enter the code from the invite email, to show that it reached you.</AppText>
      <MailCodeField control={control} autoFocus onSubmitEditing={submitForm} />
    </FormDialog>
  );
}

function InviteRow({ invite }) {
  const acceptInvite = useAcceptInvite();
  const [isAskingForCode, setIsAskingForCode] = useState(false);
  const acceptance = useMutation({
    mutationFn: () => acceptInvite(invite, {}),
    onError: (error) => showErrorToast("Invite not accepted", describeError(error)),
  });
  const startAcceptance = () => (invite.needsCode ? setIsAskingForCode(true) : acceptance.mutate());

  return (
    <>
      <ListRow
        leading={<IconTile name="mail-unread-outline" tone="warning" />}
        title={invite.workspaceName}
        subtitle={`Invited as ${ROLE_LABELS[invite.role]}`}
        trailing={
          <Button title="Accept" variant="tinted" isCompact isBusy={acceptance.isPending} onPress={startAcceptance} />
        }
      />
      {isAskingForCode && <InviteCodeDialog invite={invite} onClose={() => setIsAskingForCode(false)} />}
    </>
  );
}

export function ReceivedInvites({ invites }) {
  return (
    <>
      <SectionHeader title="Invites" />
      <RowCard>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </RowCard>
    </>
  );
}
