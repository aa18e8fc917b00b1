import { formatDateTime } from "@cubemark/common/dates";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { canManageMember } from "@cubemark/common/roles";
import { ROLE_TONES } from "@cubemark/common/tokens";
import { useQuery } from "@tanstack/react-query";
import { IoMailOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { Badge, IconTile } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { ListSkeleton } from "../../components/Skeleton.jsx";
import { CellText } from "../../components/Table.jsx";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { RowAction } from "./RowAction.jsx";
import styles from "./team.module.css";

function InviteRow({ invite }) {
  const { workspace } = useWorkspace();
  const isExpired = invite.status === "expired";
  return (
    <li>
      <CellText
        leading={<IconTile icon={IoMailOutline} tone={isExpired ? "warning" : "neutral"} size={34} />}
        detail={`${isExpired ? "Expired" : "Expires"} ${formatDateTime(invite.expiresAt, workspace.timeZone)}`}
      >
        <strong>{invite.email}</strong>
      </CellText>
      <Badge tone={ROLE_TONES[invite.role]}>{ROLE_LABELS[invite.role]}</Badge>
      {canManageMember(workspace.role, invite) && (
        <>
          <RowAction
            label="Resend"
            subject={invite.email}
            mutationFn={() => api.resendInvite(invite.id)}
            successMessage="Invite sent again"
          />
          <RowAction
            label="Revoke"
            subject={invite.email}
            variant="dangerOutline"
            mutationFn={() => api.revokeInvite(invite.id)}
            successMessage="Invite revoked"
          />
        </>
      )}
    </li>
  );
}

export function InvitesCard() {
  const { workspace } = useWorkspace();
  const query = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "invites"),
    queryFn: async () => (await api.listInvites(workspace.id)).items,
  });
  return (
    <Card isFlush title="Pending invites">
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCount={1} />}
        emptyState={<p className={styles.emptyRow}>Nobody is waiting to join. Use “Invite member” to add someone.</p>}
      >
        {(invites) => (
          <ul className={styles.rows}>
            {invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ul>
        )}
      </QueryContent>
    </Card>
  );
}
