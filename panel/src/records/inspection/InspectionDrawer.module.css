.stack {
  display: grid;
  gap: 14px;
}

.noticeLink {
  color: inherit;
  text-decoration: underline;
}
