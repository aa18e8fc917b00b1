import { Directory, File, Paths } from "expo-file-system";

function getFile(path) {
  return new File(Paths.document, path);
}

function prepareFile(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * The app's own files. Every `path` is relative to the documents directory, whose absolute location iOS changes
 * when the app is updated. All methods are asynchronous.
 */
export const files = {
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(getFile(path)), { overwrite: true });
  },

  /** Writes under a temporary name first, so that `path` never holds a partial file. */
  async writeBytes(path, bytes) {
    const temporaryFile = prepareFile(getFile(`${path}.partial`));
    temporaryFile.write(bytes);
    await temporaryFile.move(getFile(path), { overwrite: true });
  },

  readBytes: async (path) => getFile(path).bytes(),
  hasFile: async (path) => getFile(path).exists,

  /** Resolves also when the file does not exist. */
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  /** Resolves to `{path, byteCount, modifiedAtMs}` for each file in `directoryPath`. */
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory.list().map((file) => ({
      path: `${directoryPath}/${file.name}`,
      byteCount: file.size,
      modifiedAtMs: file.lastModified,
    }));
  },

  /** Resolves to a URI that `Image` can show. */
  getUri: async (path) => getFile(path).uri,

  /** Resolves to the value that React Native's `FormData` streams from disk. */
  async getUploadPart(path, contentType) {
    const { uri, name } = getFile(path);
    return { uri, name, type: contentType };
  },

  /** Writes `text` as UTF-8 to the cache directory, which the system may empty, and resolves to its URI. */
  async writeExportFile(fileName, text) {
    const file = prepareFile(new File(Paths.cache, "exports", fileName));
    file.write(text);
    return file.uri;
  },
};
