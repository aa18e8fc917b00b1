.toast:popover-open {
  inset: auto 0 24px;
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: min(520px, 90vw);
  padding: 12px 18px 12px 14px;
  border: 0;
  border-radius: var(--radius-button);
  background: var(--color-ink);
  box-shadow: var(--shadow-floating);
  color: var(--color-inverse-text);
  font-weight: 500;
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: rise 180ms ease-out;
}

.toast svg {
  color: var(--success-bright);
}

.toast[data-error="true"] svg {
  color: var(--danger-bright);
}

@keyframes rise {
  from {
    translate: 0 12px;
  }
}
