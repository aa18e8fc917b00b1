import { formatNumber } from "@cubemark/common/numbers";
import { useState } from "react";
import { Link } from "react-router";

import styles from "./BranchChart.module.css";
import { BranchName } from "./BranchName.jsx";
import { listBucketTotals, listLegendEntries } from "./branchSeries.js";
import { listBucketLabels, listCountTicks } from "./chartAxes.js";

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

function BucketColumn({ bucket, axisLabel, segments, total, axisMax, tooltipSide, getRecordsPath }) {
  const [hover, setHover] = useState(null);
  return (
    <div
      className={styles.column}
      onPointerOver={({ target }) => setHover({ branchId: target.dataset.branchId })}
      onPointerLeave={() => setHover(null)}
    >
      <div className={styles.bar} style={{ height: `${(100 * total) / axisMax}%` }} aria-hidden>
        {segments.map(({ branchId, color, count }) => (
          <Link
            key={branchId}
            to={getRecordsPath({ ...bucket.range, branchId })}
            tabIndex={-1}
            data-branch-id={branchId}
            style={{ flexGrow: count, "--segment-color": color }}
          />
        ))}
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
