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

.day {
  container-type: inline-size;
}

.event,
.compactEvent {
  display: flex;
  gap: 12px;
  padding: 10px 0;
  border-bottom: var(--border);
  line-height: 1.35;
}

.event {
  align-items: center;
  padding-inline: 20px;
}

:is(.event, .compactEvent)[data-new="true"] {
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

.event time,
.branch {
  flex: none;
  color: var(--color-muted-text);
  font-size: 13px;
}

.event time {
  width: 42px;
  font-variant-numeric: tabular-nums;
}

.branch {
  width: 14%;
  overflow: hidden;
  text-align: right;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.description,
.compactEvent > div {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-items: center;
}

:is(.description, .compactEvent > div) > :not(p) {
  margin-block: 4px;
}

@container (width >= 860px) {
  .description {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 16px;
  }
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

.facts strong {
  color: var(--color-text);
}
