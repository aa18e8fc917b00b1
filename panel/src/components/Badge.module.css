.badge,
.avatar,
.iconTile {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  background: var(--tone-tint);
  color: var(--tone-on-tint);
  font-size: 12px;
  font-weight: 600;
}

.badge {
  gap: 4px;
  height: 22px;
  padding: 0 8px;
  border-radius: 11px;
  white-space: nowrap;
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.row:empty {
  display: none;
}

.avatar {
  width: 34px;
  height: 34px;
  border-radius: 50%;
  font-weight: 700;
}

.iconTile {
  border-radius: 30%;
}
