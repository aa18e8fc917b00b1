import { describeError } from "@cubemark/common/api/errorMessages";
import { formatCount } from "@cubemark/common/numbers";
import { useQuery } from "@tanstack/react-query";
import { RefreshControl } from "react-native";

import { RoleBadge } from "../../components/account/RoleBadge.js";
import { Avatar } from "../../components/Avatar.js";
import { Badge } from "../../components/Badge.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { RowCard } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Screen } from "../../components/Screen.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { SkeletonRows } from "../../components/StateView.js";
import { usePullToRefresh } from "../../components/usePullToRefresh.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { useUnsentCounts } from "../../state/syncStatus.js";
import { showErrorToast } from "../../utils/toasts.js";
import { ReceivedInvites } from "./ReceivedInvites.js";
import { RECEIVED_INVITES_KEY } from "./useAcceptInvite.js";

const TYPE_APPEARANCES = {
  company: { icon: "business-outline", tone: "primary", description: "Company" },
  personal: { icon: "person-outline", tone: "violet", description: "Only you" },
};

function WorkspaceRow({ workspace, isOpen, onPress }) {
  const { icon, tone, description } = TYPE_APPEARANCES[workspace.type];
  const { queuedCount, refusedCount } = useUnsentCounts(workspace.id);
  const unsentCount = queuedCount + refusedCount;
  const subtitle = unsentCount > 0 ? `${formatCount(unsentCount, "unsent item")} here` : description;
  return (
    <ListRow
      leading={<IconTile name={icon} tone={tone} />}
      title={workspace.name}
      subtitle={isOpen ? `${subtitle} · Open now` : subtitle}
      trailing={workspace.isRemoved ? <Badge label="Removed" tone="danger" /> : <RoleBadge role={workspace.role} />}
      onPress={onPress}
    />
  );
}

export function WorkspacePickerScreen({ navigation }) {
  const api = useApi();
  const { user, workspaces, workspace: currentWorkspace } = useSession();
  const { refreshAccount, selectWorkspace } = useSessionActions();
  const invites = useQuery({
    queryKey: RECEIVED_INVITES_KEY,
    staleTime: 0,
    async queryFn() {
      const [{ items }] = await Promise.all([api.listReceivedInvites(), refreshAccount()]);
      return items;
    },
  });
  const refreshProps = usePullToRefresh(invites.refetch);

  // Selecting another workspace restarts the navigator at its Home.
  function openWorkspace({ id, name }) {
    if (id === currentWorkspace?.id) navigation.popToTop();
    else selectWorkspace(id).catch((error) => showErrorToast(`Couldn't open ${name}`, describeError(error)));
  }

  return (
    <Screen title="Workspaces" refreshControl={<RefreshControl {...refreshProps} />}>
      {invites.isError && (
        <Banner
          icon="cloud-offline-outline"
          title="Couldn't check for invites"
          message="These are the workspaces on this device. Tap to try again."
          onPress={refreshProps.onRefresh}
        />
      )}
      {invites.data?.length > 0 && <ReceivedInvites invites={invites.data} />}
      <SectionHeader title="Your workspaces" />
      {workspaces.length === 0 ? (
        <SkeletonRows rowCount={1} />
      ) : (
        <RowCard>
          {workspaces.map((workspace) => (
            <WorkspaceRow
              key={workspace.id}
              workspace={workspace}
              isOpen={workspace.id === currentWorkspace?.id}
              onPress={() => openWorkspace(workspace)}
            />
          ))}
        </RowCard>
      )}
      <Button
        title="Create company workspace"
        icon="add"
        variant="tinted"
        onPress={() => navigation.navigate("CreateWorkspace")}
      />
      <SectionHeader title="Signed in as" />
      <RowCard>
        <ListRow
          leading={<Avatar displayName={user.displayName} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate("Settings")}
        />
      </RowCard>
    </Screen>
  );
}
