.state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 56px 24px;
  text-align: center;
  overflow-wrap: anywhere;
}

.title {
  margin: 16px 0 4px;
  font-size: 18px;
  font-weight: 700;
}

.state p {
  max-width: 420px;
  color: var(--color-muted-text);
  text-wrap: balance;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px;
  margin-top: 20px;
}
