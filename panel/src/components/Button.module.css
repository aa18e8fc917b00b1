.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: var(--control-height);
  padding: 0 16px;
  border: 1px solid transparent;
  border-radius: var(--radius-input);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  transition:
    filter 120ms,
    background-color 120ms;
}

.small {
  gap: 6px;
  height: 32px;
  padding: 0 12px;
  border-radius: 10px;
  font-size: 13px;
}

.button:not(:disabled):hover {
  filter: brightness(0.95);
}

.button:not(:disabled):active {
  filter: brightness(0.88);
}

.button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

.primary {
  background: var(--primary-solid);
  color: var(--color-inverse-text);
}

.danger {
  background: var(--danger-solid);
  color: var(--color-inverse-text);
}

.secondary,
.dangerOutline {
  border-color: var(--color-divider);
  background: var(--color-surface);
  color: var(--color-text);
}

.dangerOutline {
  color: var(--danger-solid);
}

.quiet {
  color: var(--primary-on-tint);
}

.quiet:hover {
  background: var(--primary-tint);
}

.spinner {
  width: 16px;
  height: 16px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 700ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.iconButton {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  color: var(--icon-button-color, var(--color-muted-text));
}

.iconButton:hover {
  background: var(--color-track);
}
