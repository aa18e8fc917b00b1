.drawer {
  --backdrop-color: color-mix(in srgb, var(--color-ink) 32%, transparent);

  width: clamp(620px, 44vw, 760px);
  max-width: 100vw;
  height: 100dvh;
  max-height: none;
  margin: 0 0 0 auto;
  border-radius: 0;
  background: var(--color-page);
  animation: slide 200ms ease-out;
}

.drawer dialog {
  --backdrop-color: var(--color-scrim);
}

@keyframes slide {
  from {
    translate: 48px 0;
  }
}

.frame {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.header {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 76px;
  padding: 14px 16px 14px 20px;
  border-bottom: var(--border);
  background: var(--color-surface);
}

.heading {
  flex: 1;
  min-width: 0;
  margin-inline: 4px;
}

.heading > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.heading h2 {
  font-size: 19px;
  font-weight: 750;
  line-height: 1.3;
}

.heading p {
  color: var(--color-muted-text);
  font-size: 13px;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px 24px;
  overflow-y: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}

.facts {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px 20px;
}

.facts [data-wide="true"] {
  grid-column: 1 / -1;
}

.facts dt {
  color: var(--color-muted-text);
  font-size: 12.5px;
}

.facts dd {
  font-weight: 500;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
