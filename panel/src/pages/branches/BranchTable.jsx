import { formatLocalDate } from "@cubemark/common/dates";
import { formatCount, formatNumber } from "@cubemark/common/numbers";
import { Link } from "react-router";

import { BranchName } from "./BranchName.jsx";
import { listBucketTotals, sumValues } from "./branchSeries.js";
import styles from "./BranchTable.module.css";

const HEADING_PATTERNS = { day: ["EEEEEE", "d"], week: ["MMM", "d"], month: ["yyyy", "MMM"] };
const ARROW_STEPS = { ArrowLeft: [0, -1], ArrowRight: [0, 1], ArrowUp: [-1, 0], ArrowDown: [1, 0] };

/** Arrow keys move between the cells' links, so that Tab needs only two stops a row. */
function moveFocusWithArrows(event) {
  const cell = event.target.closest("td, th");
  if (!cell || !(event.key in ARROW_STEPS)) return;
  event.preventDefault();
  const [rowStep, columnStep] = ARROW_STEPS[event.key];
  const row = event.currentTarget.rows[cell.parentElement.rowIndex + rowStep];
  row?.cells[cell.cellIndex + columnStep]?.querySelector("a")?.focus();
}

function BucketHeading({ bucket: { range, label }, interval }) {
  const isMonthStart = interval === "day" && range.fromDate.endsWith("-01");
  const [upperPattern, lowerPattern] = HEADING_PATTERNS[interval];
  return (
    <th scope="col" aria-label={label} title={label}>
      <small data-emphasized={isMonthStart}>
        {formatLocalDate(range.fromDate, isMonthStart ? "MMM" : upperPattern)}
      </small>
      {formatLocalDate(range.fromDate, lowerPattern)}
    </th>
  );
}

/** One row of counts. With `maxCount`, each cell is shaded by its share of it. */
function CountRow({ heading, name, branchId, counts, maxCount, buckets, getRecordsPath }) {
  const total = sumValues(counts);
  const describeCell = (count, periodLabel) => `${formatCount(count, "measurement")}, ${name}, ${periodLabel}`;
  return (
    <tr>
      <th scope="row">{heading}</th>
      {buckets.map(({ range, label }, index) => (
        <td key={range.fromDate}>
          <Link
            to={getRecordsPath({ ...range, branchId })}
            tabIndex={index === buckets.length - 1 ? undefined : -1}
            aria-label={describeCell(counts[index], label)}
            data-zero={counts[index] === 0}
            style={maxCount && { "--intensity": counts[index] / maxCount }}
          >
            {formatNumber(counts[index])}
          </Link>
        </td>
      ))}
      <td>
        <Link to={getRecordsPath({ branchId })} aria-label={describeCell(total, "whole period")}>
          {formatNumber(total)}
        </Link>
      </td>
    </tr>
  );
}

export function BranchTable({ buckets, series, interval, getRecordsPath }) {
  const maxCount = Math.max(1, ...series.map(({ counts }) => Math.max(...counts)));
  const rowProps = { buckets, getRecordsPath };
  return (
    <div className={styles.scroller}>
      <table className={styles.table} aria-label="Measurements by branch" onKeyDown={moveFocusWithArrows}>
        <thead>
          <tr>
            <th scope="col">Branch</th>
            {buckets.map((bucket) => (
              <BucketHeading key={bucket.range.fromDate} bucket={bucket} interval={interval} />
            ))}
            <th scope="col">Total</th>
          </tr>
        </thead>
        <tbody>
          {series.map((entry) => (
            <CountRow
              key={entry.branchId}
              heading={<BranchName series={entry} />}
              maxCount={maxCount}
              {...entry}
              {...rowProps}
            />
          ))}
        </tbody>
        {series.length > 1 && (
          <tfoot>
            <CountRow
              heading="All branches"
              name="all branches"
              counts={listBucketTotals({ buckets, series })}
              {...rowProps}
            />
          </tfoot>
        )}
      </table>
    </div>
  );
}
