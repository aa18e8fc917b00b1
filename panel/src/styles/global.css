:root {
  --color-hover: color-mix(in srgb, var(--color-page) 65%, var(--color-surface));
  --control-height: 40px;
  --page-gap: 16px;
  --border: 1px solid var(--color-divider);

  overflow-y: scroll;
  background: var(--color-page);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  color: var(--color-text);
  font:
    14px/1.45 "Inter Variable",
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset) {
  margin: 0;
  padding: 0;
}

:where(ul, ol) {
  list-style: none;
}

:where(strong, h2, h3) {
  font-weight: 650;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:where(a) {
  color: var(--primary-solid);
  font-weight: 600;
  text-decoration: none;
}

:where(a:hover) {
  text-decoration: underline;
}

:where(svg) {
  flex: none;
}

:where(:focus-visible) {
  outline: 2px solid var(--primary-solid);
  outline-offset: 2px;
}

:where(input[type="checkbox"], input[type="radio"]) {
  width: 16px;
  height: 16px;
  margin: 0;
  accent-color: var(--primary-solid);
  cursor: pointer;
}

/* Browsers without customisable selects keep their own option list. */
::picker(select) {
  appearance: base-select;
  max-width: 360px;
  max-height: 380px;
  margin-block: 6px;
  padding: 6px;
  border: var(--border);
  border-radius: var(--radius-button);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  color: var(--color-text);
}

::picker-icon {
  display: none;
}

option {
  padding: 8px 10px;
  border-radius: var(--radius-hint);
  font-weight: 500;
  white-space: normal;
  outline-offset: -2px;
}

option:hover {
  background: var(--color-page);
}

option:checked {
  color: var(--primary-on-tint);
  font-weight: 600;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
