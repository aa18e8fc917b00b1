.notice {
  display: flex;
  gap: 8px;
  padding: 10px 12px;
  border-radius: var(--radius-input);
  background: var(--tone-tint);
  color: var(--tone-on-tint);
  font-size: 13px;
  font-weight: 500;
  text-align: left;
  overflow-wrap: anywhere;
}

.notice > div {
  min-width: 0;
}
