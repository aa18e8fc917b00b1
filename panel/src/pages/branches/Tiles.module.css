.tiles {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--page-gap);
}

@container (width < 960px) {
  .tiles {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.tile {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  min-height: 118px;
  padding: 15px 18px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  color: var(--color-muted-text);
  font-weight: 400;
  text-decoration: none;
  transition: box-shadow 150ms;
}

a.tile:hover {
  box-shadow:
    var(--shadow-card),
    0 0 0 1.5px var(--primary-bright);
}

.tile h2 {
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.03em;
  text-transform: uppercase;
}

.tile p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px 6px;
  font-size: 13px;
}

.figure {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.figure strong {
  color: var(--color-text);
  font-size: 29px;
  font-weight: 750;
  letter-spacing: -0.015em;
  white-space: nowrap;
}

.sparkline {
  flex: 0 1 36%;
  min-width: 0;
  height: 26px;
  overflow: visible;
}

.sparkline polygon {
  fill: var(--primary-solid);
  opacity: 0.08;
}

.sparkline polyline {
  fill: none;
  stroke: var(--primary-solid);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}
