import { listOptions } from "@cubemark/common/labels";
import { IoFlashOutline } from "react-icons/io5";

import { Card } from "../../components/Card.jsx";
import { Page } from "../../components/Page.jsx";
import { NoMatchState } from "../../components/StateMessage.jsx";
import { BranchFilter, FilterBar, MemberFilter, SelectFilter } from "../../filters/FilterControls.jsx";
import { createKeyPredicate, isBranchId, isUserId } from "../../filters/filterSchema.js";
import { useFilters } from "../../filters/useFilters.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { ACTION_LABELS } from "./activityEvents.js";
import { ActivityFeed, LiveBadge } from "./ActivityFeed.jsx";

const FILTER_SCHEMA = { branchId: isBranchId, userId: isUserId, action: createKeyPredicate(ACTION_LABELS) };

export function ActivityPage() {
  const { workspace } = useWorkspace();
  const { filters, setFilters, hasFilters, clearFilters } = useFilters(FILTER_SCHEMA);
  const filterProps = { filters, onChange: setFilters };
  return (
    <Page title="Activity" subtitle={`Who did what, newest first · ${workspace.timeZone}`} actions={<LiveBadge />}>
      <FilterBar hasFilters={hasFilters} onClear={clearFilters}>
        <BranchFilter {...filterProps} />
        <MemberFilter name="userId" label="Member" {...filterProps} />
        <SelectFilter
          name="action"
          label="Action"
          allLabel="All actions"
          icon={IoFlashOutline}
          options={listOptions(ACTION_LABELS)}
          {...filterProps}
        />
      </FilterBar>
      <Card isFlush>
        <ActivityFeed
          key={JSON.stringify(filters)}
          filters={filters}
          emptyState={hasFilters && <NoMatchState onClear={clearFilters} />}
        />
      </Card>
    </Page>
  );
}
