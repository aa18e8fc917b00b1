.figures {
  display: grid;
  gap: 14px;
  padding: 18px 14px 14px;
}

.dimensions,
.weights {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  font-variant-numeric: tabular-nums;
}

.dimensions > div {
  padding-inline: 14px;
  color: var(--color-muted-text);
}

.dimensions > div + div {
  border-left: var(--border);
}

:is(.dimensions, .weights) dt {
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.dimensions dt {
  color: var(--tone-solid);
}

.dimensions strong {
  color: var(--color-text);
  font-size: 28px;
  font-weight: 750;
  line-height: 1.25;
}

.dimensions small {
  display: block;
  color: var(--violet-on-tint);
  font-size: 12.5px;
  font-weight: 500;
}

.weights {
  border-radius: var(--radius-button);
  background: var(--color-page);
}

.weights > div {
  padding: 10px 14px;
  color: var(--color-muted-text);
}

.weights dd {
  color: var(--color-text);
  font-size: 18px;
  font-weight: 700;
}

.weights > div:last-child {
  border-radius: inherit;
  background: var(--primary-solid);
}

.weights > div:last-child > * {
  color: var(--color-inverse-text);
}

.history li {
  position: relative;
  margin-left: 5px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--color-divider);
}

.history li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}

.history li::before {
  position: absolute;
  top: 0;
  left: -10px;
  width: 18px;
  height: 20px;
  background: radial-gradient(circle, var(--marker-color, var(--primary-solid)) 5px, var(--color-surface) 5.5px);
  content: "";
}

.history li[data-applied="false"] {
  --marker-color: var(--warning-bright);
}

.history p {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 8px;
  overflow-wrap: anywhere;
}

.history time {
  display: block;
  margin-bottom: 6px;
  color: var(--color-muted-text);
  font-size: 12.5px;
}

.inspections {
  display: grid;
  gap: 12px;
}

.inspections li {
  display: grid;
  grid-template-columns: 200px 1fr;
  align-items: center;
  gap: 12px;
}

.inspections li > :last-child {
  justify-content: flex-end;
}
