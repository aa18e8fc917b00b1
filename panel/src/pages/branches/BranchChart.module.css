.plot {
  position: relative;
  flex: 1;
  min-height: 220px;
}

.plot > .chart {
  position: absolute !important;
  inset: 0;
  width: 100%;
  height: 100%;
}

.chart :focus:not(:focus-visible) {
  outline: none;
}

.segment {
  cursor: pointer;
}

.segment:hover {
  filter: brightness(0.85);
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
  display: grid;
  gap: 2px;
  max-width: 280px;
  padding: 10px 14px;
  border-radius: var(--radius-input);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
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
