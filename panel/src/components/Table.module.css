.container {
  container-type: inline-size;
}

.container[data-stale="true"] tbody {
  opacity: 0.55;
  transition: opacity 150ms 150ms;
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table :is(th, td) {
  padding: 10px;
  border-bottom: var(--border);
  font-weight: inherit;
  text-align: left;
}

.table :is(th, td):first-child {
  padding-left: 20px;
}

.table :is(th, td):last-child {
  padding-right: 20px;
}

.container:last-child tbody tr:last-child > * {
  border-bottom: 0;
}

.table thead th {
  position: sticky;
  top: 0;
  z-index: 1;
  height: 42px;
  background: var(--color-surface);
  color: var(--color-muted-text);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
  white-space: nowrap;
}

.table :is(a, input) {
  scroll-margin-top: 60px;
}

.table [data-numeric] {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

@container (width >= 860px) {
  .table [data-until="medium"] {
    display: none;
  }
}

@container (width < 860px) {
  .table [data-from="medium"] {
    display: none;
  }
}

@container (width >= 970px) {
  .table [data-until="wide"] {
    display: none;
  }
}

@container (width < 970px) {
  .table [data-from="wide"] {
    display: none;
  }
}

.linkRow {
  cursor: pointer;
}

.linkRow:hover {
  background: var(--color-hover);
}

.linkRow[data-highlighted="true"] {
  background: color-mix(in srgb, var(--primary-tint) 45%, var(--color-surface));
}

.linkRow a {
  color: inherit;
}

.cellText {
  display: flex;
  align-items: center;
  gap: 12px;
}

.cellText > div:last-child {
  flex: 1;
  min-width: 0;
}

.mainLine,
.detailLine {
  overflow: clip;
  overflow-clip-margin: 3px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.mainLine a {
  outline-offset: 0;
}

.detailLine {
  color: var(--color-muted-text);
  font-size: 12.5px;
}

.checkbox {
  display: flex;
  margin: -10px -10px -10px -20px;
  padding: 12px 10px 12px 20px;
  cursor: pointer;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  border-radius: 4px;
  letter-spacing: inherit;
  text-transform: inherit;
}

.sortButton:hover,
[aria-sort] .sortButton {
  color: var(--color-text);
}

.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 56px;
  padding: 8px 20px;
  color: var(--color-muted-text);
  font-size: 13px;
}
