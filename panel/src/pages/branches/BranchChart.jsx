import { formatNumber } from "@cubemark/common/numbers";
import { useState } from "react";
import { Link } from "react-router";

import styles from "./BranchChart.module.css";
import { BranchName } from "./BranchName.jsx";
import { createStackGradient, listBucketTotals, listLegendEntries } from "./branchSeries.js";
import { listBucketLabels, listCountTicks } from "./chartAxes.js";

// With more bars than this, each is too narrow to point at one of its segments.
const MAX_SEGMENTED_BAR_COUNT = 92;

function BucketTooltip({ label, total, segments, activeBranchId, side }) {
  return (
    <div className={styles.tooltip} data-side={side}>
      <p>
        <strong>{label}</strong>
        <strong>{formatNumber(total)}</strong>
      </p>
      {segments.map((segment) => (
        <p key={segment.branchId} data-active={segment.branchId === activeBranchId}>
          <BranchName series={segment} />
          {formatNumber(segment.count)}
        </p>
      ))}
    </div>
  );
}

function SegmentLinks({ range, segments, getRecordsPath }) {
  return segments.map(({ branchId, color, count }) => (
    <Link
      key={branchId}
      to={getRecordsPath({ ...range, branchId })}
      tabIndex={-1}
      className={styles.segment}
      data-branch-id={branchId}
      style={{ flexGrow: count, "--segment-color": color }}
    />
  ));
}

/** One element for the whole bar, which keeps a year of days cheap to draw. */
function BarLink({ range, segments, getRecordsPath }) {
  return (
    <Link to={getRecordsPath(range)} tabIndex={-1} style={{ flexGrow: 1, background: createStackGradient(segments) }} />
  );
}

function BucketColumn({ bucket, axisLabel, segments, total, axisMax, tooltipSide, isSegmented, getRecordsPath }) {
  const [hover, setHover] = useState(null);
  const BarContent = isSegmented ? SegmentLinks : BarLink;
  return (
    <div
      className={styles.column}
      onPointerOver={({ target }) => setHover({ branchId: target.dataset.branchId })}
      onPointerLeave={() => setHover(null)}
    >
      <div className={styles.bar} style={{ height: `${(100 * total) / axisMax}%` }} aria-hidden>
        {total > 0 && <BarContent range={bucket.range} segments={segments} getRecordsPath={getRecordsPath} />}
      </div>
      <span className={styles.columnLabel}>{axisLabel}</span>
      {hover && (
        <BucketTooltip
          label={bucket.label}
          activeBranchId={hover.branchId}
          side={tooltipSide}
          {...{ total, segments }}
        />
      )}
    </div>
  );
}

/** Stacked bars whose segments link to their records. The table offers the same links to the keyboard. */
export function BranchChart({ buckets, series, interval, getRecordsPath }) {
  const totals = listBucketTotals({ buckets, series });
  const ticks = listCountTicks(Math.max(...totals));
  const axisLabels = listBucketLabels(buckets, interval);
  const listSegments = (index) =>
    series.map((entry) => ({ ...entry, count: entry.counts[index] })).filter(({ count }) => count > 0);
  return (
    <>
      <div className={styles.chart} role="figure" aria-label={`Bar chart of measurements per branch per ${interval}`}>
        <div className={styles.countAxis}>
          {ticks.map((tick) => (
            <span key={tick}>{formatNumber(tick)}</span>
          ))}
        </div>
        <div className={styles.plot} style={{ "--step-count": ticks.length - 1 }}>
          {buckets.map((bucket, index) => (
            <BucketColumn
              key={bucket.range.fromDate}
              bucket={bucket}
              axisLabel={axisLabels[index]}
              segments={listSegments(index)}
              total={totals[index]}
              axisMax={ticks.at(-1)}
              tooltipSide={index < buckets.length / 2 ? "right" : "left"}
              isSegmented={buckets.length <= MAX_SEGMENTED_BAR_COUNT}
              getRecordsPath={getRecordsPath}
            />
          ))}
        </div>
      </div>
      <ul className={styles.legend} aria-label="Legend">
        {listLegendEntries(series).map((entry) => (
          <li key={entry.color}>
            <BranchName series={entry} />
          </li>
        ))}
      </ul>
    </>
  );
}
