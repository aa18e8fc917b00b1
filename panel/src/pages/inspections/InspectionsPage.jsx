import { DAMAGE_TYPE_LABELS, listOptions, RESPONSIBLE_PARTY_LABELS, SEVERITY_LABELS } from "@cubemark/common/labels";
import { formatCount } from "@cubemark/common/numbers";
import { IoClipboardOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { Card } from "../../components/Card.jsx";
import { Page } from "../../components/Page.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { NoMatchState } from "../../components/StateMessage.jsx";
import { ListFooter } from "../../components/Table.jsx";
import { BranchFilter, FilterBar, FilterRowBreak, MemberFilter, SelectFilter } from "../../filters/FilterControls.jsx";
import { createKeyPredicate, isBranchId, isSearchText, isUserId } from "../../filters/filterSchema.js";
import { PERIOD_SCHEMA } from "../../filters/period.js";
import { PeriodFilter, PeriodNotice } from "../../filters/PeriodFilter.jsx";
import { SearchFilter } from "../../filters/SearchFilter.jsx";
import { useRecordFilters } from "../../filters/useRecordFilters.js";
import { NoRecordsState } from "../../records/NoRecordsState.jsx";
import { useRecordList } from "../../records/useRecordList.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { InspectionTable } from "./InspectionTable.jsx";

const DAMAGE_FILTERS = [
  { name: "damageType", label: "Damage type", allLabel: "All damage types", valueLabels: DAMAGE_TYPE_LABELS },
  { name: "severity", label: "Severity", allLabel: "All severities", valueLabels: SEVERITY_LABELS },
  {
    name: "responsibleParty",
    label: "Responsible party",
    allLabel: "All parties",
    valueLabels: RESPONSIBLE_PARTY_LABELS,
  },
];

const FILTER_SCHEMA = {
  ...PERIOD_SCHEMA,
  ...Object.fromEntries(DAMAGE_FILTERS.map(({ name, valueLabels }) => [name, createKeyPredicate(valueLabels)])),
  search: isSearchText,
  branchId: isBranchId,
  createdBy: isUserId,
};

const NO_INSPECTIONS_STATE = (
  <NoRecordsState
    icon={IoClipboardOutline}
    title="No inspections yet"
    message="When someone submits a damage inspection in the Cubemark app, its report appears here."
  />
);

export function InspectionsPage() {
  const { workspace } = useWorkspace();
  const { filters, setFilters, hasFilters, clearFilters, period, apiFilters } = useRecordFilters(FILTER_SCHEMA);
  const query = useRecordList("inspections", api.listInspections, apiFilters);
  const filterProps = { filters, onChange: setFilters };
  return (
    <Page title="Inspections" subtitle={`Damage reports, newest first · ${workspace.timeZone}`}>
      <FilterBar hasFilters={hasFilters} onClear={clearFilters}>
        <SearchFilter placeholder="Shipment reference or notes" {...filterProps} />
        <PeriodFilter period={period} onChange={setFilters} />
        <BranchFilter {...filterProps} />
        <FilterRowBreak />
        <MemberFilter name="createdBy" label="Inspected by" {...filterProps} />
        {DAMAGE_FILTERS.map(({ valueLabels, ...filter }) => (
          <SelectFilter key={filter.name} options={listOptions(valueLabels)} {...filter} {...filterProps} />
        ))}
      </FilterBar>
      <PeriodNotice period={period} />
      <Card isFlush>
        <QueryContent
          query={query}
          emptyState={hasFilters ? <NoMatchState onClear={clearFilters} /> : NO_INSPECTIONS_STATE}
        >
          {(inspections) => (
            <>
              <InspectionTable inspections={inspections} isStale={query.isPlaceholderData} />
              <ListFooter query={query} summary={`Showing ${formatCount(inspections.length, "report")}`} />
            </>
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
