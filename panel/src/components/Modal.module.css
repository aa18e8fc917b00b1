:where(.modal) {
  padding: 0;
  border: 0;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
  font-size: 14px;
  text-align: left;
  white-space: normal;
  outline: none;
}

.modal::backdrop {
  background: var(--backdrop-color, var(--color-scrim));
  animation: fade 160ms ease-out;
}

@keyframes fade {
  from {
    opacity: 0;
  }
}
