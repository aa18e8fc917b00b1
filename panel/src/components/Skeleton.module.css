.block {
  display: block;
  flex: none;
  max-width: 100%;
  border-radius: var(--radius-hint);
  background: var(--color-track);
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  from {
    opacity: 0.8;
  }

  to {
    opacity: 0.4;
  }
}

.stack,
.lines {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.list {
  padding: 8px 20px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 60px;
}

.lines {
  flex: 1;
  gap: 8px;
}
