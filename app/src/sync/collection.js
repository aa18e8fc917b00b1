import { createStore } from "zustand/vanilla";

import { createLock } from "./lock.js";

/**
 * A small persisted set of `{id, …}` values with one key each. `state` maps ids to values, and changes only after
 * the write has succeeded.
 */
export function createCollection(partition, type) {
  const state = createStore(() => Object.fromEntries(partition.takeValues(type).map((value) => [value.id, value])));
  const runExclusive = createLock();

  return {
    state,
    getValue: (id) => state.getState()[id] ?? null,
    listValues: () => Object.values(state.getState()),

    /** Merges `fields` into the value with `id`, creating it if necessary. */
    mergeValue(id, fields) {
      return runExclusive(async () => {
        const value = { ...state.getState()[id], ...fields, id };
        if (JSON.stringify(value) === JSON.stringify(state.getState()[id])) return;
        await partition.writeValues([[`${type}/${id}`, value]]);
        state.setState({ [id]: value });
      });
    },

    removeValue(id) {
      return runExclusive(async () => {
        await partition.removeValues([`${type}/${id}`]);
        const { [id]: removedValue, ...remainingValues } = state.getState();
        state.setState(remainingValues, true);
      });
    },
  };
}
