import { formatCount, formatNumber } from "@cubemark/common/numbers";
import { formatWeight } from "@cubemark/common/units";
import { useQuery } from "@tanstack/react-query";
import { IoCubeOutline } from "react-icons/io5";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { Page } from "../../components/Page.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { NoMatchState } from "../../components/StateMessage.jsx";
import { ListFooter } from "../../components/Table.jsx";
import { FilterBar } from "../../filters/FilterControls.jsx";
import { PeriodNotice } from "../../filters/PeriodFilter.jsx";
import { useFilters } from "../../filters/useFilters.js";
import { useRecordFilters } from "../../filters/useRecordFilters.js";
import { NoRecordsState } from "../../records/NoRecordsState.jsx";
import { useRecordList } from "../../records/useRecordList.js";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { ExportMenu } from "./ExportMenu.jsx";
import { MEASUREMENT_FILTER_SCHEMA, MeasurementFilters } from "./MeasurementFilters.jsx";
import { MeasurementTable } from "./MeasurementTable.jsx";
import { useSelection } from "./useSelection.js";

const SORT_SCHEMA = {
  sort: (value) => value === "capturedAt" || value === "chargeableWeightKg",
  order: (value) => value === "asc" || value === "desc",
};
const DEFAULT_SORTING = { sort: "capturedAt", order: "desc" };

const NO_MEASUREMENTS_STATE = (
  <NoRecordsState
    icon={IoCubeOutline}
    title="No measurements yet"
    message="Measure something in the Cubemark app. It appears here as soon as the phone syncs."
  />
);

function useSummaryQuery(apiFilters) {
  const { workspace } = useWorkspace();
  return useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "measurementSummary", apiFilters),
    queryFn: ({ signal }) => api.summarizeMeasurements({ workspaceId: workspace.id, ...apiFilters }, signal),
  });
}

function SummaryText({ query }) {
  const { units } = useWorkspace();
  if (!query.data) return query.isError ? "The totals didn't load." : "Counting…";
  return (
    <>
      <strong>{formatCount(query.data.count, "measurement")}</strong> ·{" "}
      <strong>{formatWeight(query.data.chargeableWeightKg, units)}</strong> chargeable
    </>
  );
}

function describeShownRows(shownCount, matchCount) {
  const shownText = `Showing ${formatNumber(shownCount)}`;
  return matchCount ? `${shownText} of ${formatNumber(matchCount)}` : shownText;
}

export function MeasurementsPage() {
  const { workspace } = useWorkspace();
  const { filters, setFilters, hasFilters, clearFilters, period, apiFilters } =
    useRecordFilters(MEASUREMENT_FILTER_SCHEMA);
  const { filters: selectedSorting, setFilters: setSorting } = useFilters(SORT_SCHEMA);
  const sorting = { ...DEFAULT_SORTING, ...selectedSorting };
  const sortedFilters = { ...apiFilters, ...sorting };
  const listQuery = useRecordList("measurements", api.listMeasurements, sortedFilters);
  const summaryQuery = useSummaryQuery(apiFilters);
  const { selectedIds, select } = useSelection(listQuery.data ?? [], JSON.stringify(sortedFilters));
  const matchCount = listQuery.data?.length ? summaryQuery.data?.count : 0;

  const subtitle = (
    <span role="status">
      <SummaryText query={summaryQuery} /> · {workspace.timeZone}
    </span>
  );
  const actions = (
    <>
      {selectedIds.length > 0 && (
        <Button variant="quiet" onClick={() => select(selectedIds, false)}>
          Clear selection
        </Button>
      )}
      <ExportMenu filters={sortedFilters} matchCount={matchCount} selectedIds={selectedIds} />
    </>
  );
  return (
    <Page title="Measurements" subtitle={subtitle} actions={actions}>
      <FilterBar hasFilters={hasFilters} onClear={clearFilters}>
        <MeasurementFilters period={period} filters={filters} onChange={setFilters} />
      </FilterBar>
      <PeriodNotice period={period} />
      <Card isFlush>
        <QueryContent
          query={listQuery}
          emptyState={hasFilters ? <NoMatchState onClear={clearFilters} /> : NO_MEASUREMENTS_STATE}
        >
          {(measurements) => (
            <>
              <MeasurementTable
                measurements={measurements}
                isStale={listQuery.isPlaceholderData}
                selectedIds={selectedIds}
                onSelect={select}
                sorting={sorting}
                onSort={setSorting}
              />
              <ListFooter query={listQuery} summary={describeShownRows(measurements.length, matchCount)} />
            </>
          )}
        </QueryContent>
      </Card>
    </Page>
  );
}
