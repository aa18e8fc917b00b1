.snapshot {
  --icon-button-color: var(--color-inverse-text);

  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  height: 270px;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-ink);
  color: var(--color-inverse-muted-text);
  font-size: 13px;
}

.snapshot :focus-visible {
  outline-color: var(--primary-bright);
  outline-offset: -3px;
}

.canvasContainer {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  cursor: grab;
  touch-action: none;
}

.canvasContainer:active {
  cursor: grabbing;
}

.canvasContainer canvas {
  width: 100%;
  height: 100%;
}

.hint {
  position: absolute;
  bottom: 14px;
  left: 18px;
  font-size: 12px;
  pointer-events: none;
}

.zoomControls {
  position: absolute;
  right: 10px;
  bottom: 8px;
  display: flex;
}
