import { REMOVED_USER_ID } from "@cubemark/common/filterOptions";
import { ROLE_LABELS } from "@cubemark/common/labels";
import { formatCount, formatNumber } from "@cubemark/common/numbers";
import { ROLE_TONES } from "@cubemark/common/tokens";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { Link } from "react-router";

import { api } from "../../api/client.js";
import { Avatar, Badge } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { ListSkeleton } from "../../components/Skeleton.jsx";
import { CellText, Table } from "../../components/Table.jsx";
import { formatDateRange, MAX_REPORT_DAY_COUNT, PERIOD_SCHEMA } from "../../filters/period.js";
import { PeriodFilter, PeriodNotice } from "../../filters/PeriodFilter.jsx";
import { useFilters } from "../../filters/useFilters.js";
import { usePeriod } from "../../filters/usePeriod.js";
import { getPagePath } from "../../workspace/paths.js";
import { useNow } from "../../workspace/useNow.js";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { formatAge } from "../activity/activityEvents.js";
import { MemberMenu } from "./MemberMenu.jsx";
import styles from "./team.module.css";

const PERIOD_OPTIONS = { defaultPreset: "30d", maxDayCount: MAX_REPORT_DAY_COUNT };

/** A figure that links to the records behind it. Zero has none. */
function FigureLink({ count, text = formatNumber(count), label, to }) {
  if (count === 0) return <span className={styles.muted}>{text}</span>;
  return (
    <Link to={to} aria-label={label}>
      {text}
    </Link>
  );
}

function FigureCells({ figures, range, maxMeasurementCount }) {
  const { workspace } = useWorkspace();
  const nowMs = useNow();
  const { displayName, measurementCount, editedCount, inspectionCount, lastActivityAt } = figures;
  const userId = figures.userId ?? REMOVED_USER_ID;
  const getPath = (page, filters) => getPagePath(workspace.id, page, { ...range, createdBy: userId, ...filters });
  const editedPercentage = formatNumber((100 * editedCount) / (measurementCount || 1), {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  return (
    <>
      <td data-numeric>
        <div className={styles.meterCell}>
          <span
            className={styles.meter}
            data-from="medium"
            style={{ "--share": measurementCount / maxMeasurementCount }}
          />
          <FigureLink
            count={measurementCount}
            label={`${formatCount(measurementCount, "measurement")} by ${displayName}`}
            to={getPath("measurements")}
          />
        </div>
      </td>
      <td data-numeric>
        <FigureLink
          count={editedCount}
          text={measurementCount > 0 ? `${editedPercentage}%` : "–"}
          label={`${editedPercentage}% of ${displayName}'s measurements edited by hand`}
          to={getPath("measurements", { edited: "true" })}
        />
      </td>
      <td data-numeric>
        <FigureLink
          count={inspectionCount}
          label={`${formatCount(inspectionCount, "inspection")} by ${displayName}`}
          to={getPath("inspections")}
        />
      </td>
      <td data-numeric>
        {lastActivityAt ? (
          <Link className={styles.quietLink} to={getPagePath(workspace.id, "activity", { userId })}>
            {formatAge(lastActivityAt, nowMs, workspace.timeZone)}
          </Link>
        ) : (
          <span className={styles.muted}>None yet</span>
        )}
      </td>
    </>
  );
}

function MemberRow({ figures, ...figureProps }) {
  const { user, members, branches } = useWorkspace();
  const member = members.find(({ userId }) => userId === figures.userId);
  const roleLabel = member ? ROLE_LABELS[member.role] : "Former";
  const defaultBranch = branches.find(({ id }) => id === member?.branchId);
  return (
    <tr>
      <th scope="row">
        <CellText
          leading={<Avatar name={figures.displayName} tone={member ? "primary" : "neutral"} />}
          detail={
            <>
              <span data-from="medium">{member?.email}</span>
              <span data-until="medium">{roleLabel}</span>
            </>
          }
        >
          <strong>{figures.displayName}</strong>
          {figures.userId === user.id && <span className={styles.muted}> (you)</span>}
        </CellText>
      </th>
      <td data-from="medium">
        <Badge tone={ROLE_TONES[member?.role]}>{roleLabel}</Badge>
      </td>
      <td data-from="wide">
        <CellText>{defaultBranch?.name ?? <span className={styles.muted}>–</span>}</CellText>
      </td>
      <FigureCells figures={figures} {...figureProps} />
      <td className={styles.menuCell}>{member && <MemberMenu member={member} />}</td>
    </tr>
  );
}

function MemberTable({ teamFigures, range, isStale }) {
  const maxMeasurementCount = Math.max(1, ...teamFigures.map(({ measurementCount }) => measurementCount));
  return (
    <Table label="Members" isStale={isStale}>
      <thead>
        <tr>
          <th scope="col">Member</th>
          <th scope="col" data-from="medium" style={{ width: "max(88px, 9cqw)" }}>
            Role
          </th>
          <th scope="col" data-from="wide" style={{ width: "12cqw" }} title="Default branch">
            Branch
          </th>
          <th scope="col" data-numeric style={{ width: "max(96px, 15cqw)" }}>
            Measured
          </th>
          <th scope="col" data-numeric style={{ width: "max(72px, 8cqw)" }} title="Share edited by hand">
            Edited
          </th>
          <th scope="col" data-numeric style={{ width: "max(104px, 10cqw)" }}>
            Inspections
          </th>
          <th scope="col" data-numeric style={{ width: "max(118px, 14cqw)" }}>
            Last activity
          </th>
          <th scope="col" style={{ width: 60 }}>
            <span className="visually-hidden">Actions</span>
          </th>
        </tr>
      </thead>
      <tbody>
        {teamFigures.map((figures) => (
          <MemberRow key={figures.userId} {...{ figures, range, maxMeasurementCount }} />
        ))}
      </tbody>
    </Table>
  );
}

export function MembersCard() {
  const { workspace } = useWorkspace();
  const { filters, setFilters } = useFilters(PERIOD_SCHEMA);
  const period = usePeriod(filters, PERIOD_OPTIONS);
  const query = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "teamFigures", period.range),
    queryFn: ({ signal }) => api.listTeamFigures({ workspaceId: workspace.id, ...period.range }, signal),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PeriodNotice period={period} />
      <Card
        isFlush
        title="Members"
        description={`Figures for ${formatDateRange(period.range)}`}
        aside={<PeriodFilter period={period} onChange={setFilters} />}
      >
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={5} />}>
          {({ items }) => <MemberTable teamFigures={items} range={period.range} isStale={query.isPlaceholderData} />}
        </QueryContent>
      </Card>
    </>
  );
}
