.viewport {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-width: 740px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 12px;
  height: 100dvh;
  padding: 20px 14px 12px;
  overflow-y: auto;
  border-right: var(--border);
  background: var(--color-surface);
}

.main {
  display: flex;
  flex-direction: column;
  justify-self: center;
  width: 100%;
  max-width: 1720px;
  padding: 22px 28px 26px;
  outline: none;
}

.skipButton {
  position: fixed;
  top: 12px;
  z-index: 2;
  padding: 12px 16px;
  border-radius: var(--radius-input);
  background: var(--color-ink);
  color: var(--color-inverse-text);
  font-weight: 600;
}

.skipButton:not(:focus) {
  top: -100px;
}

.brand {
  display: flex;
  padding: 0 8px 6px;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.switcher {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  height: var(--control-height);
  padding: 0 12px;
  border: var(--border);
  border-radius: var(--radius-input);
  font-weight: 600;
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  margin-top: 2px;
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 11px;
  padding: 10px 12px;
  border-radius: var(--radius-input);
  color: var(--color-secondary-text);
  text-decoration: none;
}

:is(.navigation a, .switcher, .account):hover {
  background: var(--color-hover);
}

.navigation a[aria-current] {
  background: var(--primary-tint);
  color: var(--primary-on-tint);
}

.units {
  --segment-padding: 0;

  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding-bottom: 14px;
  border-bottom: var(--border);
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: -4px;
  padding: 6px 8px;
  border-radius: var(--radius-input);
  text-align: left;
}

.accountName {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  color: var(--color-muted-text);
  font-size: 12px;
}

.accountName strong {
  color: var(--color-text);
  font-size: 14px;
}

@media (width < 1100px) {
  .shell {
    grid-template-columns: 104px minmax(0, 1fr);
  }

  .sidebar {
    padding-inline: 5px;
  }

  .main {
    padding-inline: 18px;
  }

  .expandedOnly,
  .accountName {
    display: none;
  }

  .brand,
  .account {
    justify-content: center;
  }

  .switcher {
    padding: 0 4px 0 8px;
    font-size: 12px;
  }

  .navigation a {
    flex-direction: column;
    gap: 3px;
    padding-inline: 0;
    font-size: 12px;
    letter-spacing: -0.02em;
  }

  .units {
    grid-template-columns: 1fr;
    padding-inline: 6px;
  }
}
