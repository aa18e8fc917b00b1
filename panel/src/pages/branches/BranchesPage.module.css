.dashboard,
.section {
  display: flex;
  flex-direction: column;
  gap: var(--page-gap);
}

.dashboard {
  flex: 1;
  container-type: inline-size;
}

.section[aria-busy="true"] {
  opacity: 0.6;
  transition: opacity 150ms 150ms;
}

.section > [role="alert"] {
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.columns {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr) clamp(320px, 29%, 420px);
  gap: var(--page-gap);
}

.chartCard,
.activityCard {
  display: flex;
  flex-direction: column;
}

.chartCard {
  flex: 1;
}

.hint {
  text-align: right;
}

.activityCard {
  padding-bottom: 0;
}

/* Size containment makes the feed take the height of the other column instead of adding to it. */
.activityScroller {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 360px;
  margin: -8px -22px 0;
  padding: 0 22px;
  overflow-y: auto;
  contain: size;
  scrollbar-width: thin;
}

.activityLink {
  margin: 0 -22px;
  padding: 12px;
  border-top: var(--border);
  border-radius: 0 0 var(--radius-card) var(--radius-card);
  font-size: 13px;
  text-align: center;
  outline-offset: -2px;
}

@container (width < 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
