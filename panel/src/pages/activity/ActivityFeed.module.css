.top {
  outline: none;
}

/* It has no height, so the button appears without moving the list. */
.pendingAnchor {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  justify-content: center;
  height: 0;
}

.pendingAnchor button {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 30px;
  margin-top: 6px;
  padding: 0 14px;
  border-radius: 15px;
  background: var(--primary-solid);
  box-shadow: var(--shadow-floating);
  color: var(--color-inverse-text);
  font-size: 13px;
  font-weight: 600;
}

.day h2 {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 12px 20px;
  border-bottom: var(--border);
  background: var(--color-hover);
  color: var(--color-secondary-text);
  font-size: 12px;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.event {
  display: flex;
  gap: 12px;
  padding: 10px 0;
  border-bottom: var(--border);
}

.day .event {
  padding-inline: 20px;
}

.event[data-new="true"] {
  animation: highlight 2.5s ease-out;
}

@keyframes highlight {
  from {
    background: var(--color-page);
  }
}

.event a {
  scroll-margin-top: 60px;
}

.event time {
  flex: none;
  width: 44px;
  color: var(--color-muted-text);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
  line-height: 34px;
}

.event > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  min-width: 0;
  line-height: 1.35;
}

.event > div > :not(p) {
  margin-block: 4px;
}

.sentence {
  overflow-wrap: anywhere;
}

/* An inline block wraps as a whole, so a reference does not break at its hyphen. */
.sentence > :last-child {
  display: inline-block;
  max-width: min(100%, 60ch);
  overflow: hidden;
  text-overflow: ellipsis;
  vertical-align: bottom;
  white-space: nowrap;
}

.facts {
  color: var(--color-muted-text);
  font-size: 13px;
  overflow-wrap: anywhere;
}
