import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { Button } from "../../components/Button.js";
import { Screen } from "../../components/Screen.js";
import { EmptyState, ErrorState, SkeletonRows } from "../../components/StateView.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useWorkspace } from "../../state/workspace.js";
import { BranchList } from "./BranchList.js";
import { InviteDialog } from "./InviteDialog.js";
import { MemberList } from "./MemberList.js";
import { PendingInvites } from "./PendingInvites.js";

export function TeamScreen({ navigation }) {
  const api = useApi();
  const { workspace, members, canManage } = useWorkspace();
  const { refreshAccount } = useSessionActions();
  const [isInviting, setIsInviting] = useState(false);
  const invites = useQuery({
    queryKey: ["invites", workspace.id],
    enabled: canManage,
    staleTime: 0,
    async queryFn() {
      const [{ items }] = await Promise.all([api.listInvites(workspace.id), refreshAccount()]);
      return items;
    },
  });
  const refreshInvites = () => invites.refetch();

  if (!canManage) {
    return (
      <Screen title="Team">
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title="For admins and owners"
          message="Your role in this workspace has changed, so you no longer manage its team."
        />
      </Screen>
    );
  }
  if (!invites.data) {
    return (
      <Screen title="Team">
        {invites.isError ? (
          <ErrorState title="Couldn't load the team" error={invites.error} onRetry={refreshInvites} />
        ) : (
          <SkeletonRows rowCount={4} />
        )}
      </Screen>
    );
  }

  // An invite accepted while this screen is open arrives as a new member.
  const pendingInvites = invites.data.filter((invite) => !members.some(({ email }) => email === invite.email));
  return (
    <Screen
      title="Team"
      footer={<Button title="Invite" icon="person-add-outline" onPress={() => setIsInviting(true)} />}
    >
      <MemberList onMemberPress={(member) => navigation.navigate("Member", { member })} />
      {pendingInvites.length > 0 && <PendingInvites invites={pendingInvites} onChange={refreshInvites} />}
      <BranchList />
      {isInviting && <InviteDialog onSent={refreshInvites} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
