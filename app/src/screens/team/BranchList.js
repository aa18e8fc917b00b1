import { formatCount } from "@cubemark/common/numbers";
import { useState } from "react";

import { Badge } from "../../components/Badge.js";
import { RowCard } from "../../components/Card.js";
import { IconTile } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { SectionHeader } from "../../components/SectionHeader.js";
import { useWorkspace } from "../../state/workspace.js";
import { BranchDialog } from "./BranchDialog.js";

export function BranchList() {
  const { branches, members } = useWorkspace();
  const [dialogProps, setDialogProps] = useState(null);
  const countMembers = (branch) => members.filter(({ branchId }) => branchId === branch.id).length;

  return (
    <>
      <SectionHeader title="Branches" actionTitle="Add branch" onActionPress={() => setDialogProps({ branch: null })} />
      <RowCard>
        {branches.length === 0 && (
          <ListRow
            leading={<IconTile name="business-outline" tone="neutral" size={40} />}
            title="No branches yet"
            subtitle="Add one for each site, to compare them in the web panel."
          />
        )}
        {branches.map((branch) => (
          <ListRow
            key={branch.id}
            leading={<IconTile name="business-outline" tone={branch.archived ? "neutral" : "primary"} size={40} />}
            title={branch.name}
            subtitle={formatCount(countMembers(branch), "member")}
            trailing={branch.archived && <Badge label="Archived" />}
            onPress={() => setDialogProps({ branch })}
          />
        ))}
      </RowCard>
      {dialogProps && <BranchDialog {...dialogProps} onClose={() => setDialogProps(null)} />}
    </>
  );
}
