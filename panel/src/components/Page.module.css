.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--page-gap);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.header > :first-child {
  flex: 1 1 300px;
  overflow-wrap: anywhere;
}

.header h1 {
  font-size: 26px;
  font-weight: 750;
  letter-spacing: -0.015em;
  line-height: 1.25;
}

.header p {
  color: var(--color-muted-text);
  font-size: 13px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}
