.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  text-align: left;
}

.field label {
  color: var(--color-secondary-text);
  font-size: 13px;
  font-weight: 600;
}

.frame {
  position: relative;
  display: flex;
  align-items: center;
}

.control {
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-input);
  background: var(--color-surface);
  outline-offset: -1px;
}

select.control {
  appearance: none;
  appearance: base-select;
  align-items: center;
  overflow: clip;
  overflow-clip-margin: content-box;
  white-space: nowrap;
  cursor: pointer;
}

textarea.control {
  resize: vertical;
}

.control:has(+ .suffix) {
  padding-right: 36px;
}

.control[aria-invalid="true"] {
  border-color: var(--danger-solid);
  outline-color: var(--danger-solid);
}

.suffix {
  position: absolute;
  right: 12px;
  display: flex;
  color: var(--color-muted-text);
  font-size: 13px;
  pointer-events: none;
}

.hint,
.error {
  color: var(--color-muted-text);
  font-size: 12.5px;
}

.error {
  color: var(--danger-solid);
  font-weight: 500;
}

.row {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 12px;
}
