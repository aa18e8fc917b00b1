import { listOptions } from "@cubemark/common/labels";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { memo } from "react";
import { IoBarChartOutline } from "react-icons/io5";
import { Link } from "react-router";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { Page } from "../../components/Page.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { SegmentedControl } from "../../components/SegmentedControl.jsx";
import { LoadingRegion, Skeleton } from "../../components/Skeleton.jsx";
import { StateMessage } from "../../components/StateMessage.jsx";
import { BranchFilter } from "../../filters/FilterControls.jsx";
import { createKeyPredicate, isBranchId } from "../../filters/filterSchema.js";
import { countDays, formatDateRange, MAX_REPORT_DAY_COUNT, PERIOD_SCHEMA } from "../../filters/period.js";
import { PeriodFilter, PeriodNotice } from "../../filters/PeriodFilter.jsx";
import { useFilters } from "../../filters/useFilters.js";
import { usePeriod } from "../../filters/usePeriod.js";
import { useLiveQueryOptions } from "../../workspace/liveContext.js";
import { getPagePath } from "../../workspace/paths.js";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { ActivityFeed, LiveBadge } from "../activity/ActivityFeed.jsx";
import { ExportMenu } from "../measurements/ExportMenu.jsx";
import { BranchChart } from "./BranchChart.jsx";
import styles from "./BranchesPage.module.css";
import { buildBranchSeries, chooseInterval, INTERVAL_LABELS } from "./branchSeries.js";
import { BranchTable } from "./BranchTable.jsx";
import { Tiles, TilesSkeleton } from "./Tiles.jsx";

const FILTER_SCHEMA = { ...PERIOD_SCHEMA, branchId: isBranchId, interval: createKeyPredicate(INTERVAL_LABELS) };
const PERIOD_OPTIONS = { defaultPreset: "14d", maxDayCount: MAX_REPORT_DAY_COUNT };
const LIVE_REFRESH_INTERVAL_MS = 5000;

/** The result carries its `scope`, because the previous one stays on screen while the next loads. */
function useReportQuery(name, fetchReport, scope) {
  const { workspace } = useWorkspace();
  const fetchScopedReport = async ({ signal }) => ({
    report: await fetchReport({ workspaceId: workspace.id, ...scope }, signal),
    scope,
  });
  return useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, name, scope),
    placeholderData: keepPreviousData,
    ...useLiveQueryOptions(fetchScopedReport, LIVE_REFRESH_INTERVAL_MS),
  });
}

// The page renders on every live signal, and these cards can hold thousands of links.
const CountCards = memo(function CountCards({ report, scope }) {
  const { filters, setFilters } = useFilters(FILTER_SCHEMA);
  const { workspace, branches } = useWorkspace();
  const interval = filters.interval ?? chooseInterval(countDays(scope));
  const { buckets, series } = buildBranchSeries(report, interval);
  const getRecordsPath = ({ branchId = scope.branchId, ...range }) =>
    getPagePath(workspace.id, "measurements", { ...scope, ...range, branchId });
  const viewProps = { buckets, series, interval, getRecordsPath };
  const intervalControl = (
    <SegmentedControl
      label="Group by"
      options={listOptions(INTERVAL_LABELS)}
      value={interval}
      onChange={(value) => setFilters({ interval: value })}
    />
  );
  return (
    <>
      <Card title={`Measurements per ${interval}`} aside={intervalControl} className={styles.chartCard}>
        {series.some(({ total }) => total > 0) ? (
          <BranchChart {...viewProps} />
        ) : (
          <StateMessage
            icon={IoBarChartOutline}
            title="No measurements in this period"
            message="Measurements from the Cubemark app appear here as soon as they sync. Try a longer period."
          >
            {branches.length === 0 && (
              <Button to={getPagePath(workspace.id, "team", { tab: "branches" })}>Add your branches</Button>
            )}
          </StateMessage>
        )}
      </Card>
      {series.length > 0 && (
        <Card title="By branch" aside={<p className={styles.hint}>Select a {interval} to see its measurements</p>}>
          <BranchTable key={`${scope.fromDate} ${scope.toDate} ${interval}`} {...viewProps} />
        </Card>
      )}
    </>
  );
});

function CountsSkeleton() {
  return (
    <Card className={styles.chartCard}>
      <LoadingRegion>
        <Skeleton width={180} height={20} />
        <Skeleton height={260} />
        <Skeleton width={120} height={20} />
        <Skeleton height={160} />
      </LoadingRegion>
    </Card>
  );
}

function ActivityCard({ branchId }) {
  const { workspace } = useWorkspace();
  return (
    <Card title="Team activity" aside={<LiveBadge />} className={styles.activityCard}>
      <div className={styles.activityScroller}>
        <ActivityFeed key={branchId} filters={{ branchId }} isCompact />
      </div>
      <Link className={styles.activityLink} to={getPagePath(workspace.id, "activity", { branchId })}>
        See all activity
      </Link>
    </Card>
  );
}

export function BranchesPage() {
  const { workspace } = useWorkspace();
  const { filters, setFilters } = useFilters(FILTER_SCHEMA);
  const period = usePeriod(filters, PERIOD_OPTIONS);
  const scope = { ...period.range, branchId: filters.branchId };
  const tilesQuery = useReportQuery("tiles", api.getTiles, scope);
  const countsQuery = useReportQuery("branchCounts", api.getBranchCounts, scope);
  // When both fail, one error state speaks for both.
  const hasOutage = tilesQuery.isLoadingError && countsQuery.isLoadingError;
  const actions = (
    <>
      <BranchFilter filters={filters} onChange={setFilters} />
      <PeriodFilter period={period} onChange={(changes) => setFilters({ ...changes, interval: null })} />
      <ExportMenu filters={scope} matchCount={tilesQuery.data?.report.measurementCount.value ?? 0} />
    </>
  );
  return (
    <Page title="Branches" subtitle={`${formatDateRange(period.range)} · ${workspace.timeZone}`} actions={actions}>
      <PeriodNotice period={period} />
      <div className={styles.dashboard}>
        {!hasOutage && (
          <div className={styles.section} aria-busy={tilesQuery.isPlaceholderData}>
            <QueryContent query={tilesQuery} skeleton={<TilesSkeleton />}>
              {({ report, scope: reportScope }) => <Tiles figures={report} scope={reportScope} />}
            </QueryContent>
          </div>
        )}
        <div className={styles.columns}>
          <div className={styles.section} aria-busy={countsQuery.isPlaceholderData}>
            <QueryContent query={countsQuery} skeleton={<CountsSkeleton />}>
              {(result) => <CountCards report={result.report} scope={result.scope} />}
            </QueryContent>
          </div>
          <ActivityCard branchId={filters.branchId} />
        </div>
      </div>
    </Page>
  );
}
