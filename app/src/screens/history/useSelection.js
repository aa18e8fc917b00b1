import { useCallback, useState } from "react";

// `toggledIds` are the selected records, or after "Select all" (`isInverted`) the records that are left out.
const EMPTY_SELECTION = { filters: null, isInverted: false, toggledIds: new Set() };

function getSelection(state, filters) {
  return state.filters === filters ? state : EMPTY_SELECTION;
}

/** A selection among the matches of `filters`, loaded or not. It is emptied when that object changes. */
export function useSelection(filters) {
  const [state, setState] = useState(EMPTY_SELECTION);
  const { isInverted, toggledIds } = getSelection(state, filters);

  const toggleItem = useCallback(
    (id) =>
      setState((previousState) => {
        const selection = getSelection(previousState, filters);
        const nextIds = new Set(selection.toggledIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return { ...selection, filters, toggledIds: nextIds };
      }),
    [filters],
  );

  return {
    isInverted,
    isSelected: (id) => toggledIds.has(id) !== isInverted,
    toggleItem,
    selectAll: () => setState({ ...EMPTY_SELECTION, filters, isInverted: true }),
    clearSelection: () => setState(EMPTY_SELECTION),
  };
}
