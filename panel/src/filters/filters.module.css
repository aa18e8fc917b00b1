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

.rowBreak {
  flex-basis: 100%;
}

.control,
.flag,
.selectFrame select,
.search input {
  height: var(--control-height);
  border: var(--border);
  border-radius: var(--radius-input);
  background: var(--color-surface);
  font-weight: 600;
  white-space: nowrap;
  transition: border-color 120ms;
}

:is(.control, .flag, .selectFrame select, .search input):hover {
  border-color: var(--color-outline);
}

.control,
.flag {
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

:is(.control, .flag, .selectFrame)[data-active="true"] {
  color: var(--primary-on-tint);
}

:is(.control, .flag)[data-active="true"],
.selectFrame[data-active="true"] select {
  border-color: color-mix(in srgb, var(--primary-solid) 30%, transparent);
  background: var(--primary-tint);
}

.selectFrame,
.search {
  position: relative;
  display: inline-flex;
  align-items: center;
}

:is(.selectFrame, .search) > svg {
  position: absolute;
  right: 12px;
  pointer-events: none;
}

:is(.selectFrame, .search) > svg:first-child {
  right: auto;
  left: 12px;
}

.selectFrame select {
  appearance: none;
  appearance: base-select;
  display: block;
  field-sizing: content;
  max-width: 240px;
  padding: 0 34px 0 12px;
  overflow: clip;
  overflow-clip-margin: content-box;
  line-height: calc(var(--control-height) - 2px);
  text-overflow: ellipsis;
  cursor: pointer;
}

.selectFrame option {
  line-height: 1.45;
}

.selectFrame svg + select,
.search input {
  padding-left: 37px;
}

.search {
  flex: 1 1 250px;
  color: var(--color-muted-text);
}

.search input {
  width: 100%;
  padding-right: 10px;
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
