import { useState } from "react";

/** Returns the selected ids among `records`, and `select(ids, isSelected)`. A new `scopeKey` clears the selection. */
export function useSelection(records, scopeKey) {
  const [selection, setSelection] = useState({ scopeKey, ids: new Set() });
  if (selection.scopeKey !== scopeKey) setSelection({ scopeKey, ids: new Set() });

  function select(changedIds, isSelected) {
    const ids = new Set(selection.ids);
    changedIds.forEach((id) => (isSelected ? ids.add(id) : ids.delete(id)));
    setSelection({ scopeKey, ids });
  }

  return { selectedIds: records.map(({ id }) => id).filter((id) => selection.ids.has(id)), select };
}
