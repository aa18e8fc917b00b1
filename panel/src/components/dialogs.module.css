.confirmDialog {
  width: 360px;
}

.confirmBody {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 24px 24px 16px;
  text-align: center;
  overflow-wrap: anywhere;
}

.confirmBody > :first-child {
  align-self: center;
  margin-bottom: 6px;
}

.confirmBody > p {
  margin-bottom: 10px;
  color: var(--color-muted-text);
}

.confirmBody h2,
.form h2 {
  font-size: 18px;
  font-weight: 700;
}

.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  overflow-wrap: anywhere;
}

.form > header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.form h2 {
  flex: 1;
}

.form > footer {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin-top: 4px;
}
