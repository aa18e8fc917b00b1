// In-memory versions of the data layer's device adapters, for tests and benchmarks.

export function createMemoryKeyValueStore(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, text) => void values.set(key, text),
    multiSet: async (pairs) => pairs.forEach(([key, text]) => values.set(key, text)),
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createMemoryTokenStore() {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** `contents` maps paths to bytes, and `exportedTexts` maps the URIs of export files to their text. */
function createMemoryFiles() {
  const contents = new Map();
  const exportedTexts = new Map();
  return {
    contents,
    exportedTexts,
    importFile: async (sourceUri, path) => void contents.set(path, new TextEncoder().encode(sourceUri)),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    readBytes: async (path) => contents.get(path),
    hasFile: async (path) => contents.has(path),
    deleteFile: async (path) => void contents.delete(path),
    getUri: async (path) => `file:///documents/${path}`,
    getUploadPart: async (path, type) => new Blob([contents.get(path)], { type }),

    async listFiles(directoryPath) {
      const paths = [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      return paths.map((path, index) => ({ path, byteCount: contents.get(path).length, modifiedAtMs: index }));
    },

    async writeExportFile(fileName, text) {
      exportedTexts.set(`file:///cache/${fileName}`, text);
      return `file:///cache/${fileName}`;
    },
  };
}

function createMemoryNetwork() {
  const listeners = new Set();
  return {
    emitChange: () => listeners.forEach((listener) => listener()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createMemoryAdapters(createId) {
  const sharedFiles = [];
  return {
    createId,
    keyValueStore: createMemoryKeyValueStore(),
    tokenStore: createMemoryTokenStore(),
    files: createMemoryFiles(),
    network: createMemoryNetwork(),
    sharing: { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) },
  };
}
