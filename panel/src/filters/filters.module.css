.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 8px;
  margin-block: -4px;
}

.bar > :not(.rowBreak, [popover]) {
  margin-block: 4px;
}

.group {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.rowBreak {
  flex-basis: 100%;
}

.control,
.flag,
.search input {
  height: var(--control-height);
  border: var(--border);
  border-radius: var(--radius-input);
  background: var(--color-surface);
  font-weight: 600;
  white-space: nowrap;
  transition: border-color 120ms;
}

:is(.control, .flag, .search input):hover {
  border-color: var(--color-outline);
}

.control,
.flag {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
}

.flag {
  gap: 6px;
  height: 32px;
  border-radius: 16px;
  color: var(--color-secondary-text);
  font-size: 13px;
}

:is(.control, .flag)[data-active="true"] {
  border-color: color-mix(in srgb, var(--primary-solid) 30%, transparent);
  background: var(--primary-tint);
  color: var(--primary-on-tint);
}

.selectedLabel {
  max-width: 160px;
  overflow: hidden;
  text-overflow: ellipsis;
}

/* The select lies invisibly over its control, whose label can then be truncated. */
.control select {
  appearance: base-select;
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  overflow: hidden;
  opacity: 0;
  cursor: pointer;
}

.control:has(select:focus-visible) {
  outline: 2px solid var(--primary-solid);
  outline-offset: 2px;
}

.search {
  position: relative;
  display: inline-flex;
  flex: 1 1 250px;
  align-items: center;
  color: var(--color-muted-text);
}

.search > svg {
  position: absolute;
  left: 12px;
  pointer-events: none;
}

.search input {
  width: 100%;
  padding: 0 10px 0 37px;
  color: var(--color-text);
  font-weight: 400;
  outline-offset: -1px;
}

.search input::placeholder {
  color: var(--color-muted-text);
}

.clear {
  height: 32px;
  padding: 0 8px;
  border-radius: var(--radius-hint);
  color: var(--primary-on-tint);
  font-size: 13px;
  font-weight: 600;
}

.clear:hover {
  text-decoration: underline;
}

.periodPopover:popover-open {
  display: grid;
  grid-template-columns: 164px 216px;
  gap: 6px;
  max-width: none;
}

.rangeForm {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 8px 10px 10px 16px;
  border-left: var(--border);
}
