.chart {
  display: flex;
  flex: 1;
  gap: 10px;
  min-height: 220px;
  padding: 10px 0 26px;
  color: var(--color-muted-text);
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}

.countAxis {
  display: flex;
  flex-direction: column-reverse;
  justify-content: space-between;
  line-height: 0;
  text-align: right;
}

/* The background repeats one grid line per step of the count axis. */
.plot {
  display: flex;
  flex: 1;
  min-width: 0;
  border-bottom: var(--border);
  background: linear-gradient(var(--color-divider) 1px, transparent 1px) 0 0 / 100% calc(100% / var(--step-count));
}

.column {
  --bar-width: min(64%, 56px);

  position: relative;
  display: flex;
  flex: 1;
  align-items: flex-end;
  justify-content: center;
  min-width: 0;
}

.column:hover {
  background: color-mix(in srgb, var(--primary-solid) 5%, transparent);
}

.bar {
  display: flex;
  flex-direction: column-reverse;
  width: max(var(--bar-width), min(100%, 4px));
}

.segment {
  flex-basis: 0;
  container-type: size;
}

.segment::before {
  display: block;
  height: 100%;
  background: var(--segment-color);
  content: "";
}

/* Only a segment that is large enough gives up room for a gap and rounded corners. */
@container (width >= 12px) and (height >= 5px) {
  .segment::before {
    height: calc(100% - 1.5px);
    border-radius: 3px;
  }
}

.bar a:hover {
  filter: brightness(0.85);
}

.columnLabel {
  position: absolute;
  top: calc(100% + 7px);
  white-space: nowrap;
  pointer-events: none;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 2px 16px;
  margin-top: 4px;
  color: var(--color-muted-text);
  font-size: 13px;
}

.legend li {
  max-width: 200px;
}

.branchName {
  display: flex;
  align-items: center;
  gap: 7px;
  min-width: 0;
}

.branchName i {
  flex: none;
  width: 9px;
  height: 9px;
  border-radius: 3px;
}

.branchName span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tooltip {
  position: absolute;
  top: 0;
  z-index: 3;
  display: grid;
  gap: 2px;
  width: max-content;
  max-width: 280px;
  padding: 10px 14px;
  border-radius: var(--radius-input);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
  font-size: 13px;
  pointer-events: none;
}

.tooltip[data-side="right"] {
  left: calc(50% + var(--bar-width) / 2 + 10px);
}

.tooltip[data-side="left"] {
  right: calc(50% + var(--bar-width) / 2 + 10px);
}

.tooltip [data-active="true"] {
  font-weight: 650;
}

.tooltip p {
  display: flex;
  justify-content: space-between;
  gap: 24px;
}

.tooltip p:first-child:not(:last-child) {
  margin-bottom: 4px;
  padding-bottom: 6px;
  border-bottom: var(--border);
}
