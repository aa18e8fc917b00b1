import { formatLocalDate } from "@cubemark/common/dates";
import { formatNumber } from "@cubemark/common/numbers";
import { COLORS } from "@cubemark/common/tokens";
import { useNavigate } from "react-router";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";

import styles from "./BranchChart.module.css";
import { BranchName } from "./BranchName.jsx";
import { sumValues } from "./branchSeries.js";

const AXIS_PROPS = { axisLine: false, tickLine: false, tick: { fill: COLORS.mutedText, fontSize: 12 } };
const MIN_SEPARATED_SIZE = { width: 8, height: 4 };
const SEGMENT_GAP = 1.5;

/** One branch's part of a bar. Segments too small for a gap and rounded corners are drawn solid. */
function BarSegment({ x, y, width, height, fill }) {
  if (!height) return null;
  const gap = width >= MIN_SEPARATED_SIZE.width && height >= MIN_SEPARATED_SIZE.height ? SEGMENT_GAP : 0;
  return <rect className={styles.segment} {...{ x, y, width, fill }} height={height - gap} rx={gap * 2} />;
}

function BucketTooltip({ payload, series }) {
  const bucket = payload?.[0]?.payload;
  if (!bucket) return null;
  const rows = series.filter(({ branchId }) => bucket[branchId] > 0);
  return (
    <div className={styles.tooltip}>
      <p>
        <strong>{bucket.label}</strong>
        <strong>{formatNumber(sumValues(rows.map(({ branchId }) => bucket[branchId])))}</strong>
      </p>
      {rows.map((row) => (
        <p key={row.branchId}>
          <BranchName series={row} />
          {formatNumber(bucket[row.branchId])}
        </p>
      ))}
    </div>
  );
}

/** Stacked bars per bucket. Selecting a segment opens `getRecordsPath(filters)`; the table does so by keyboard. */
export function BranchChart({ buckets, series, interval, getRecordsPath }) {
  const navigate = useNavigate();
  const activeSeries = series.filter(({ total }) => total > 0);
  const rows = buckets.map(({ range, label }, index) => ({
    ...range,
    label,
    ...Object.fromEntries(activeSeries.map(({ branchId, counts }) => [branchId, counts[index]])),
  }));
  return (
    <>
      <div className={styles.plot}>
        <BarChart
          responsive
          className={styles.chart}
          data={rows}
          margin={{ top: 8, right: 0, bottom: 0, left: 0 }}
          barCategoryGap="18%"
          maxBarSize={56}
          aria-label={`Measurements per branch per ${interval}`}
        >
          <CartesianGrid vertical={false} stroke={COLORS.divider} />
          <XAxis
            dataKey="fromDate"
            height={26}
            minTickGap={6}
            interval="equidistantPreserveStart"
            tickFormatter={(localDate) => formatLocalDate(localDate, interval === "month" ? "MMM" : "d MMM")}
            {...AXIS_PROPS}
          />
          <YAxis width="auto" allowDecimals={false} tickFormatter={(count) => formatNumber(count)} {...AXIS_PROPS} />
          <Tooltip
            cursor={{ fill: COLORS.page }}
            isAnimationActive={false}
            wrapperStyle={{ zIndex: 3 }}
            content={<BucketTooltip series={activeSeries} />}
          />
          {activeSeries.map(({ branchId, color }) => (
            <Bar
              key={branchId}
              dataKey={branchId}
              stackId="branches"
              fill={color}
              shape={BarSegment}
              isAnimationActive={false}
              onClick={({ payload: { fromDate, toDate } }) => navigate(getRecordsPath({ fromDate, toDate, branchId }))}
            />
          ))}
        </BarChart>
      </div>
      <ul className={styles.legend} aria-label="Legend">
        {activeSeries.map((entry) => (
          <li key={entry.branchId}>
            <BranchName series={entry} />
          </li>
        ))}
      </ul>
    </>
  );
}
