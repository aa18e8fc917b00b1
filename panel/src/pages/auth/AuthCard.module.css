.layout {
  --control-height: 46px;

  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--color-surface);
  font-size: 15px;
}

.main {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 32px;
  padding: 28px clamp(20px, 4vw, 40px);
  overflow-wrap: anywhere;
}

.content,
.form {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.content {
  align-self: center;
  width: min(100%, 380px);
}

.content h1 {
  font-size: 28px;
  font-weight: 750;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

/* Phones zoom in on a focused field whose text is smaller than 16px. */
.content input {
  font-size: 16px;
}

.content a > span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.message {
  margin: 8px 0;
  color: var(--color-muted-text);
}

.footer,
.divider {
  color: var(--color-muted-text);
  font-size: 13px;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-top: var(--border);
  content: "";
}

.artwork {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin: 14px 14px 14px 0;
  padding: 40px;
  border-radius: 28px;
  background: var(--color-ink);
  color: var(--color-inverse-muted-text);
  text-align: center;
}

.artwork svg {
  width: min(100%, 560px);
}

.artwork p {
  max-width: 420px;
}

.artwork strong {
  display: block;
  margin-bottom: 6px;
  color: var(--color-inverse-text);
  font-size: 22px;
  letter-spacing: -0.015em;
}

@media (width < 900px) {
  .layout {
    grid-template-columns: minmax(0, 1fr);
  }

  .artwork {
    display: none;
  }
}
