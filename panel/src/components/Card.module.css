:where(.card) {
  min-width: 0;
  padding: 18px 22px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.flush {
  padding: 0;
  overflow: clip;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 12px;
}

.flush > .header {
  margin: 0;
  padding: 18px 20px 14px;
}

.header h2 {
  font-size: 16px;
}

.header p {
  color: var(--color-muted-text);
  font-size: 13px;
}
