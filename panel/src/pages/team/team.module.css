.tabs {
  display: flex;
  gap: 24px;
  box-shadow: inset 0 -1px var(--color-track);
}

.tabs a {
  padding: 6px 2px 10px;
  border-bottom: 2px solid transparent;
  color: var(--color-muted-text);
  text-decoration: none;
}

.tabs a:hover {
  color: var(--color-text);
}

.tabs a[aria-current] {
  border-color: var(--primary-solid);
  color: var(--primary-on-tint);
}

.muted,
.description,
.emptyRow {
  color: var(--color-muted-text);
}

.description {
  font-size: 13px;
}

.quietLink {
  color: var(--color-secondary-text);
  font-weight: 400;
}

.meterCell {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}

.meterCell > :last-child {
  min-width: 48px;
}

.meter {
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--color-page);
}

.meter::before {
  display: block;
  width: calc(var(--share) * 100%);
  height: 100%;
  border-radius: inherit;
  background: var(--primary-solid);
  content: "";
}

.menuCell > button {
  display: grid;
}

.settings {
  display: grid;
  align-items: start;
  gap: var(--page-gap);
}

@media (width >= 1280px) {
  .settings {
    grid-template-columns: 3fr 2fr;
  }
}

.rows > li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 20px;
  border-top: var(--border);
}

.rows > li > :first-child {
  flex: 1;
  min-width: 0;
}

.emptyRow {
  padding: 0 20px 20px;
}

.roles {
  display: grid;
  gap: 6px;
  border: 0;
}

.roles legend {
  margin-bottom: 6px;
  padding: 0;
  color: var(--color-secondary-text);
  font-size: 13px;
  font-weight: 600;
}

.roles label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 12px;
  border: var(--border);
  border-radius: var(--radius-input);
  color: var(--color-secondary-text);
  font-size: 13px;
  cursor: pointer;
}

.roles label:has(:checked) {
  border-color: var(--primary-solid);
  background: var(--primary-tint);
}

.roles input {
  flex: none;
}

.roles strong {
  display: block;
  color: var(--color-text);
  font-size: 14px;
}

.settingsForm {
  display: grid;
  gap: 16px;
}

.settingsForm > button {
  justify-self: end;
}

/* The offset aligns the presets with the neighbouring field's input, below its label. */
.presets {
  display: grid;
  align-self: start;
  margin-top: 30px;
}
