import { formatLocalDate } from "@cubemark/common/dates";
import { formatCount, formatNumber } from "@cubemark/common/numbers";
import { useState } from "react";
import { Link } from "react-router";

import { Button } from "../../components/Button.jsx";
import { formatDateRange } from "../../filters/period.js";
import { BranchName } from "./BranchName.jsx";
import { listBucketTotals, sumValues } from "./branchSeries.js";
import styles from "./BranchTable.module.css";

// A year of weeks fits. A year of days would be thousands of links, which take seconds to draw.
const MAX_COLUMN_COUNT = 54;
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
function CountRow({ heading, name, branchId, counts, total, maxCount, buckets, getRecordsPath }) {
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

function ColumnPager({ buckets, onShowEarlier, onShowLater }) {
  const range = { fromDate: buckets[0].range.fromDate, toDate: buckets.at(-1).range.toDate };
  return (
    <footer className={styles.pager}>
      <p role="status">Showing {formatDateRange(range)}. Totals cover the whole period.</p>
      <Button isSmall disabled={!onShowEarlier} onClick={onShowEarlier}>
        Earlier
      </Button>
      <Button isSmall disabled={!onShowLater} onClick={onShowLater}>
        Later
      </Button>
    </footer>
  );
}

/** Shows `MAX_COLUMN_COUNT` buckets at a time, the newest first. Give it a `key` that changes with the buckets. */
export function BranchTable({ buckets, series, interval, getRecordsPath }) {
  const [endIndex, setEndIndex] = useState(buckets.length);
  const startIndex = Math.max(0, endIndex - MAX_COLUMN_COUNT);
  const shownBuckets = buckets.slice(startIndex, endIndex);
  const maxCount = Math.max(1, ...series.map(({ counts }) => Math.max(...counts)));
  const getRowProps = (counts) => ({
    counts: counts.slice(startIndex, endIndex),
    total: sumValues(counts),
    buckets: shownBuckets,
    getRecordsPath,
  });
  return (
    <>
      <div className={styles.scroller}>
        <table className={styles.table} aria-label="Measurements by branch" onKeyDown={moveFocusWithArrows}>
          <thead>
            <tr>
              <th scope="col">Branch</th>
              {shownBuckets.map((bucket) => (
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
                name={entry.name}
                branchId={entry.branchId}
                maxCount={maxCount}
                {...getRowProps(entry.counts)}
              />
            ))}
          </tbody>
          {series.length > 1 && (
            <tfoot>
              <CountRow
                heading="All branches"
                name="all branches"
                {...getRowProps(listBucketTotals({ buckets, series }))}
              />
            </tfoot>
          )}
        </table>
      </div>
      {buckets.length > MAX_COLUMN_COUNT && (
        <ColumnPager
          buckets={shownBuckets}
          onShowEarlier={startIndex > 0 ? () => setEndIndex(startIndex) : undefined}
          onShowLater={endIndex < buckets.length ? () => setEndIndex(endIndex + MAX_COLUMN_COUNT) : undefined}
        />
      )}
    </>
  );
}
