import { canManageMember } from "@cubemark/common/roles";

import { RoleBadge } from "../../components/account/RoleBadge.js";
import { Avatar } from "../../components/Avatar.js";
import { RowCard } from "../../components/Card.js";
import { ListRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useWorkspace } from "../../state/workspace.js";

export function MemberList({ onMemberPress }) {
  const { members, role, userId } = useWorkspace();
  return (
    <>
      <SectionHeader title={`Members · ${members.length}`} />
      <RowCard>
        {members.map((member) => (
          <ListRow
            key={member.userId}
            leading={<Avatar displayName={member.displayName} />}
            title={member.userId === userId ? `${member.displayName} (you)` : member.displayName}
            subtitle={member.email}
            trailing={<RoleBadge role={member.role} />}
            onPress={canManageMember(role, member) ? () => onMemberPress(member) : undefined}
          />
        ))}
      </RowCard>
    </>
  );
}
