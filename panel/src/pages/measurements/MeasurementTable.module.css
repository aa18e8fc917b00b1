.identity {
  display: flex;
  align-items: center;
  gap: 4px 8px;
}

.identity > :first-child {
  flex: 1;
  min-width: 0;
}

.identity > span {
  flex: none;
  justify-content: flex-end;
  max-width: 45%;
}

/* A figure wraps rather than losing digits to an ellipsis. */
.wrappedFigure {
  white-space: normal;
}

.secondaryWeight {
  color: var(--color-secondary-text);
}

.timeColumn {
  width: max(110px, 10cqw);
}

.branchColumn {
  width: max(116px, 12cqw);
}

.dimensionsColumn {
  width: max(204px, 17cqw);
}

.weightColumn {
  width: max(100px, 8cqw);
}

@container (width < 1100px) {
  .identity {
    flex-direction: column;
    align-items: stretch;
  }

  .identity > span {
    justify-content: flex-start;
    max-width: none;
    margin-left: 48px;
  }
}
