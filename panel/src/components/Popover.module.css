:where(.popover) {
  inset: 0 auto auto 0;
  width: max-content;
  min-width: 216px;
  max-width: 340px;
  max-height: 80vh;
  margin: 0;
  padding: 6px;
  border: var(--border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
  font-size: 14px;
  text-align: left;
  white-space: normal;
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 8px 10px;
  border-radius: var(--radius-hint);
  font-weight: 500;
  text-align: left;
  outline-offset: -2px;
}

.item > span {
  flex: 1;
  overflow-wrap: anywhere;
}

.item small {
  display: block;
  color: var(--color-muted-text);
  font-size: 12px;
  font-weight: 400;
}

.item:hover {
  background: var(--color-page);
}

.item[aria-current] {
  color: var(--primary-on-tint);
  font-weight: 600;
}

.danger {
  color: var(--danger-solid);
}

.heading {
  padding: 8px 10px 6px;
  color: var(--color-muted-text);
  font-size: 12px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
