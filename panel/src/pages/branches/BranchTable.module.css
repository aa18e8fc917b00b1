/* Right-to-left scrolling starts a table that is wider than its card at its newest days. */
.scroller {
  container-type: scroll-state;
  direction: rtl;
  overflow-x: auto;
  scroll-padding-inline: 170px 80px;
  scrollbar-width: thin;
}

.table {
  direction: ltr;
  width: 100%;
  border-spacing: 0;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
  text-align: center;
  white-space: nowrap;
}

.table :is(th, td) {
  padding: 2px;
}

.table thead th {
  color: var(--color-muted-text);
  font-weight: 500;
  line-height: 1.3;
  vertical-align: bottom;
}

.table small {
  display: block;
  font-size: 12px;
  font-weight: 400;
}

.table small[data-emphasized="true"] {
  color: var(--color-text);
  font-weight: 650;
}

.table a {
  display: block;
  min-width: 26px;
  padding: 0 4px;
  border-radius: var(--radius-hint);
  color: var(--color-text);
  line-height: 32px;
  text-decoration: none;
  outline-offset: -1px;
}

.table tbody td:not(:last-child) a {
  background: color-mix(in srgb, var(--primary-solid) calc(7% + var(--intensity) * 40%), var(--color-surface));
}

.table tbody td:not(:last-child) a[data-zero="true"] {
  background: var(--color-hover);
  color: var(--color-muted-text);
  font-weight: 400;
}

.table a:hover {
  box-shadow: inset 0 0 0 1.5px var(--primary-solid);
}

.table tr > :is(:first-child, :last-child) {
  position: sticky;
  width: 1%;
  background: var(--color-surface);
}

.table tr > :first-child {
  left: 0;
  padding: 0 12px 0 0;
  text-align: left;
}

.table tr > :first-child > span {
  width: max-content;
  max-width: 150px;
}

.table tr > :last-child {
  right: 0;
  padding: 0 0 0 8px;
  text-align: right;
}

.table thead th:last-child {
  padding: 0 4px 2px 8px;
}

.table :is(tbody, tfoot) tr > :is(:first-child, :last-child) {
  font-size: 14px;
  font-weight: 600;
}

.table td:last-child a {
  font-weight: 700;
}

.table tfoot :is(th, td:not(:last-child) a) {
  color: var(--color-muted-text);
}

/* Cells fade out beside a pinned column, so that a half-hidden number is not read as a smaller one. */
.table tr > :is(:first-child, :last-child)::after {
  position: absolute;
  inset-block: 0;
  width: 40px;
  pointer-events: none;
}

@container scroll-state(scrollable: left) {
  .table tr > :first-child::after {
    left: 100%;
    background: linear-gradient(to right, var(--color-surface) 20%, transparent);
    content: "";
  }
}

@container scroll-state(scrollable: right) {
  .table tr > :last-child::after {
    right: 100%;
    background: linear-gradient(to left, var(--color-surface) 20%, transparent);
    content: "";
  }
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
}

.pager p {
  flex: 1;
  color: var(--color-muted-text);
  font-size: 13px;
}
