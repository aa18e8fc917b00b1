import { createStore } from "zustand/vanilla";

import { LocalError } from "./errors.js";
import { createLock } from "./lock.js";

const FORMAT_VERSION = 1;
const VERSION_KEY = "cubemark/version";
const RESERVE_KEY = "cubemark/reserve";
const RESERVE_BYTE_COUNT = 32_768;

/** Marks a new store with `FORMAT_VERSION`, and rejects a store that another app version wrote. */
export async function checkFormatVersion(keyValueStore) {
  const storedVersion = await keyValueStore.getItem(VERSION_KEY);
  if (storedVersion === null) {
    await keyValueStore.setItem(VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(storedVersion) !== FORMAT_VERSION) {
    throw new LocalError("storage_version", `Store format is ${storedVersion}; expected ${FORMAT_VERSION}`);
  }
}

/**
 * Occupies space that saves cannot use. Sending a record writes its file keys and the server's version, so a queue
 * that has filled the storage can be sent only after `partition.releaseReservedSpace`.
 */
export async function reserveSpace(keyValueStore) {
  if ((await keyValueStore.getItem(RESERVE_KEY)) !== null) return;
  // Full storage must not prevent a launch. The next launch tries again.
  await keyValueStore.setItem(RESERVE_KEY, "0".repeat(RESERVE_BYTE_COUNT)).catch(() => {});
}

// An upper bound of the UTF-8 size in Android's SQLite file, which holds the key in both the table and its index.
function estimateByteCount(key, text) {
  const nonAsciiCount = /[^ -~]/.test(text) ? text.replace(/[ -~]+/g, "").length : 0;
  return 2 * key.length + text.length + 2 * nonAsciiCount;
}

/**
 * Reads all of one user's values. A key is `cubemark/USER_ID/NAME`, and a name is `TYPE/WORKSPACE_ID/ID` or a
 * prefix of that. A value that cannot be parsed stays in storage and is reported in `state.storageError`.
 */
export async function openPartition(keyValueStore, userId) {
  const keyPrefix = `cubemark/${userId}/`;
  const runExclusive = createLock();
  const byteCounts = new Map();
  const initialValues = new Map();
  const state = createStore(() => ({ storageError: null }));
  let totalByteCount = 0;
  let readError = null;
  let isClosed = false;

  async function listKeys() {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  function setByteCount(key, byteCount) {
    totalByteCount += byteCount - (byteCounts.get(key) ?? 0);
    if (byteCount > 0) byteCounts.set(key, byteCount);
    else byteCounts.delete(key);
  }

  function loadValue([key, text]) {
    try {
      const value = JSON.parse(text ?? "");
      const type = key.slice(keyPrefix.length).split("/", 1)[0];
      if (!initialValues.has(type)) initialValues.set(type, []);
      initialValues.get(type).push(value);
      setByteCount(key, estimateByteCount(key, text));
    } catch (error) {
      readError = new LocalError("storage_unreadable", `The value of ${key} is not JSON`, error);
      state.setState({ storageError: readError });
    }
  }

  function runWrite(write) {
    return runExclusive(async () => {
      if (isClosed) throw new LocalError("session_closed", `The partition of user ${userId} is closed`);
      try {
        await write();
      } catch (error) {
        const storageError = new LocalError("device_storage_full", `Writing under ${keyPrefix} failed`, error);
        state.setState({ storageError });
        throw storageError;
      }
      if (state.getState().storageError !== readError) state.setState({ storageError: readError });
    });
  }

  (await keyValueStore.multiGet(await listKeys())).forEach(loadValue);

  return {
    state,
    hasUnreadableValues: readError !== null,
    getByteCount: (name) => byteCounts.get(keyPrefix + name) ?? 0,
    getTotalByteCount: () => totalByteCount,

    /** Hands the values of `type` that were stored at opening to the one module that owns them. */
    takeValues(type) {
      const values = initialValues.get(type) ?? [];
      initialValues.delete(type);
      return values;
    },

    /** Writes `[name, value]` pairs. Each key is written atomically; the set of keys is not. */
    async writeValues(namedValues) {
      if (namedValues.length === 0) return;
      const pairs = namedValues.map(([name, value]) => [keyPrefix + name, JSON.stringify(value)]);
      await runWrite(() => keyValueStore.multiSet(pairs));
      pairs.forEach(([key, text]) => setByteCount(key, estimateByteCount(key, text)));
    },

    async removeValues(names) {
      if (names.length === 0) return;
      const keys = names.map((name) => keyPrefix + name);
      await runWrite(() => keyValueStore.multiRemove(keys));
      keys.forEach((key) => setByteCount(key, 0));
    },

    releaseReservedSpace: () => runWrite(() => keyValueStore.removeItem(RESERVE_KEY)),

    /** Waits for earlier writes and rejects later ones, so that a late response cannot overwrite a newer session. */
    close() {
      return runExclusive(() => {
        isClosed = true;
      });
    },

    async erase() {
      await keyValueStore.multiRemove(await listKeys());
    },
  };
}
