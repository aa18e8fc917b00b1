.changes {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.change {
  max-width: min(100%, 80ch);
  padding: 2px 9px;
  overflow: hidden;
  border-radius: 11px;
  background: var(--color-page);
  color: var(--color-secondary-text);
  font-size: 12px;
  font-weight: 500;
  line-height: 18px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

[data-expanded="true"] > .change {
  white-space: normal;
  overflow-wrap: anywhere;
}

.change del {
  color: var(--color-muted-text);
}

/* A long old value must not push the new one out of the chip. */
.changes:not([data-expanded="true"]) del {
  display: inline-block;
  max-width: 18ch;
  overflow: hidden;
  text-overflow: ellipsis;
  vertical-align: bottom;
}

.change ins {
  color: var(--color-text);
  font-weight: 650;
  text-decoration: none;
}
