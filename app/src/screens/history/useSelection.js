import { useCallback, useState } from "react";

const EMPTY_SELECTION = { filters: null, isAllSelected: false, ids: new Set() };

function getSelection(state, filters) {
  return state.filters === filters ? state : EMPTY_SELECTION;
}

/**
 * A selection among `items`, which is emptied when the `filters` object changes. `isAllSelected` means every match,
 * including those on pages that are not loaded.
 */
export function useSelection(items, filters) {
  const [state, setState] = useState(EMPTY_SELECTION);
  const { isAllSelected, ids } = getSelection(state, filters);
  const isSelected = (id) => isAllSelected || ids.has(id);

  const toggleItem = useCallback(
    (id) =>
      setState((previousState) => {
        const selection = getSelection(previousState, filters);
        const nextIds = new Set(selection.isAllSelected ? items.map((item) => item.id) : selection.ids);
        if (!nextIds.delete(id)) nextIds.add(id);
        return { filters, isAllSelected: false, ids: nextIds };
      }),
    [filters, items],
  );

  return {
    isAllSelected,
    isSelected,
    selectedItems: items.filter(({ id }) => isSelected(id)),
    toggleItem,
    selectAll: () => setState({ ...EMPTY_SELECTION, filters, isAllSelected: true }),
    clearSelection: () => setState(EMPTY_SELECTION),
  };
}
