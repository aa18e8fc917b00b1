.track {
  display: inline-grid;
  flex: none;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  padding: 2px;
  border-radius: 10px;
  background: var(--color-track);
}

.track button {
  height: 26px;
  padding: 0 var(--segment-padding, 12px);
  border-radius: var(--radius-hint);
  color: var(--color-secondary-text);
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
  outline-offset: 0;
}

.track button[aria-pressed="true"] {
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  color: var(--primary-solid);
}
