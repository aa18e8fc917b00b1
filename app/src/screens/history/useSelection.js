import { useCallback, useState } from "react";

const NO_IDS = new Set();

/**
 * A selection among `items`, which is emptied when the `filters` object changes. `isAllSelected` means every match,
 * including those on pages that are not loaded.
 */
export function useSelection(items, filters) {
  const [state, setState] = useState(null);
  const { isAllSelected = false, ids = NO_IDS } = state?.filters === filters ? state : {};
  const isSelected = (id) => isAllSelected || ids.has(id);

  const toggleItem = useCallback(
    (id) => {
      const nextIds = new Set(isAllSelected ? items.map((item) => item.id) : ids);
      if (!nextIds.delete(id)) nextIds.add(id);
      setState({ filters, ids: nextIds });
    },
    [filters, ids, isAllSelected, items],
  );

  return {
    isAllSelected,
    isSelected,
    selectedItems: items.filter(({ id }) => isSelected(id)),
    toggleItem,
    selectAll: () => setState({ filters, isAllSelected: true }),
    clearSelection: () => setState(null),
  };
}
