import { del, entries, get, set } from "idb-keyval";

const objectUrlsByPath = new Map();

// Private browsing contexts refuse to store a Blob, so files are stored as bytes.
async function writeBytes(path, bytes) {
  objectUrlsByPath.delete(path);
  await set(path, { bytes, modifiedAtMs: Date.now() });
}

async function readBytes(path) {
  const file = await get(path);
  if (!file) throw new Error(`File ${path} does not exist`);
  return file.bytes;
}

/** Keeps the app's files in IndexedDB, so that they survive a reload as they survive a restart on a phone. */
export const files = {
  writeBytes,
  readBytes,
  hasFile: async (path) => (await get(path)) !== undefined,
  deleteFile: (path) => del(path),
  getUploadPart: async (path, type) => new File([await readBytes(path)], path.split("/").pop(), { type }),
  writeExportFile: async (fileName, text) => URL.createObjectURL(new File([text], fileName)),

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  },

  async listFiles(directoryPath) {
    return (await entries())
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, { bytes, modifiedAtMs }]) => ({ path, byteCount: bytes.length, modifiedAtMs }));
  },

  async getUri(path) {
    if (!objectUrlsByPath.has(path)) {
      objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readBytes(path)], { type: "image/jpeg" })));
    }
    return objectUrlsByPath.get(path);
  },
};
