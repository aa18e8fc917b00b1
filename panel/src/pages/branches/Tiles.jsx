import { formatNumber } from "@cubemark/common/numbers";
import { formatWeight } from "@cubemark/common/units";
import { IoArrowDown, IoArrowUp } from "react-icons/io5";
import { Link } from "react-router";

import { Badge } from "../../components/Badge.jsx";
import { LoadingRegion, Skeleton } from "../../components/Skeleton.jsx";
import { countDays } from "../../filters/period.js";
import { getPagePath } from "../../workspace/paths.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { describeChange, formatTotalWeight, listSparklineValues } from "./tileFigures.js";
import styles from "./Tiles.module.css";

const SPARKLINE_SIZE = { width: 88, height: 26 };

const TILES = [
  { key: "measurementCount", label: "Measurements", page: "measurements", riseTone: "success" },
  { key: "chargeableWeightKg", label: "Chargeable weight", page: "measurements", riseTone: "success", isWeight: true },
  {
    key: "dimAboveActualKg",
    label: "Dim above actual",
    page: "measurements",
    filters: { dimAboveActual: "true" },
    riseTone: "primary",
    isWeight: true,
  },
  {
    key: "damageReportCount",
    label: "Damage reports",
    page: "inspections",
    riseTone: "danger",
    fallTone: "success",
    isAbsolute: true,
  },
];

function Sparkline({ dailyValues }) {
  const { width, height } = SPARKLINE_SIZE;
  const values = listSparklineValues(dailyValues);
  const maxValue = Math.max(...values) || 1;
  const points = values.map((value, index) => [(index / (values.length - 1)) * width, (1 - value / maxValue) * height]);
  return (
    <svg className={styles.sparkline} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none" aria-hidden>
      <polygon points={[[0, height], ...points, [width, height]].join(" ")} />
      <polyline points={points.join(" ")} />
    </svg>
  );
}

function ChangeBadge({ change: { direction, text }, riseTone, fallTone = "neutral" }) {
  if (direction === 0) return <Badge>{text}</Badge>;
  const isRise = direction > 0;
  return (
    <Badge tone={isRise ? riseTone : fallTone} icon={isRise ? IoArrowUp : IoArrowDown}>
      <span className="visually-hidden">{isRise ? "Up" : "Down"} </span>
      {text}
    </Badge>
  );
}

function Tile({ tile, figure, scope }) {
  const { workspace, units } = useWorkspace();
  const formatValue = (value) => (tile.isWeight ? formatTotalWeight(value, units) : formatNumber(value));
  const change = describeChange(figure, { formatValue, isAbsolute: tile.isAbsolute });
  const dayCount = countDays(scope);
  return (
    <Link className={styles.tile} to={getPagePath(workspace.id, tile.page, { ...scope, ...tile.filters })}>
      <h2>{tile.label}</h2>
      <div className={styles.figure}>
        <strong title={tile.isWeight ? formatWeight(figure.value, units) : undefined}>
          {formatValue(figure.value)}
        </strong>
        <Sparkline dailyValues={figure.daily} />
      </div>
      <p>
        <ChangeBadge change={change} riseTone={tile.riseTone} fallTone={tile.fallTone} />
        <span>vs previous {dayCount === 1 ? "day" : `${dayCount} days`}</span>
      </p>
    </Link>
  );
}

/** `scope` is the date range and branch of `figures`; each tile links to the records behind it. */
export function Tiles({ figures, scope }) {
  return (
    <section className={styles.tiles} aria-label="Totals">
      {TILES.map((tile) => (
        <Tile key={tile.key} tile={tile} figure={figures[tile.key]} scope={scope} />
      ))}
    </section>
  );
}

export function TilesSkeleton() {
  return (
    <LoadingRegion className={styles.tiles}>
      {TILES.map(({ key }) => (
        <div key={key} className={styles.tile}>
          <Skeleton width="45%" height={12} />
          <Skeleton width="60%" height={30} />
          <Skeleton width="75%" />
        </div>
      ))}
    </LoadingRegion>
  );
}
