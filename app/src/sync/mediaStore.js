import { LocalError } from "./errors.js";

export const MAX_DOWNLOAD_BYTE_COUNT = 100_000_000;

/**
 * Manages one user's files: captures, which records and drafts refer to, and a bounded cache of downloads.
 *
 * @param {object} options
 * @param {() => string[]} options.listReferencedPaths A capture in this list is never deleted.
 */
export async function openMediaStore({ api, files, userId, listReferencedPaths }) {
  const captureDirectory = `users/${userId}/captures`;
  const downloadDirectory = `users/${userId}/downloads`;
  const initialCaptures = await files.listFiles(captureDirectory);
  const initialDownloads = await files.listFiles(downloadDirectory);
  // Ordered from least to most recently used.
  const downloadByteCounts = new Map(
    initialDownloads
      .sort((left, right) => left.modifiedAtMs - right.modifiedAtMs)
      .map((file) => [file.path, file.byteCount]),
  );
  const activeDownloads = new Map();

  // A file that cannot be deleted now is found again at the next launch.
  const deleteFiles = (paths) => Promise.allSettled(paths.map((path) => files.deleteFile(path)));

  async function releaseFiles(paths) {
    const referencedPaths = new Set(listReferencedPaths());
    await deleteFiles(paths.filter((path) => !referencedPaths.has(path)));
  }

  async function trimDownloads(maxByteCount) {
    let totalByteCount = [...downloadByteCounts.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const evictedPaths = [];
    for (const [path, byteCount] of downloadByteCounts) {
      if (totalByteCount <= maxByteCount) break;
      totalByteCount -= byteCount;
      evictedPaths.push(path);
    }
    evictedPaths.forEach((path) => downloadByteCounts.delete(path));
    await deleteFiles(evictedPaths);
  }

  async function writeFile(path, write) {
    try {
      await write(path);
    } catch (error) {
      throw new LocalError("device_storage_full", `Writing ${path} failed`, error);
    }
    return path;
  }

  async function downloadFile(path, fileKey, size) {
    const bytes = await api.downloadMedia(fileKey, size);
    await writeFile(path, () => files.writeBytes(path, bytes));
    downloadByteCounts.set(path, bytes.length);
    await trimDownloads(MAX_DOWNLOAD_BYTE_COUNT);
    return path;
  }

  async function resolvePath({ capturePath, fileKey, size, extension }) {
    if (capturePath && (await files.hasFile(capturePath))) return capturePath;
    if (!fileKey) throw new LocalError("file_missing", `File ${capturePath} does not exist and has no fileKey`);
    const path = `${downloadDirectory}/${fileKey}-${size}.${extension}`;
    const byteCount = downloadByteCounts.get(path);
    if (downloadByteCounts.delete(path)) {
      downloadByteCounts.set(path, byteCount);
      return path;
    }
    if (!activeDownloads.has(path)) {
      activeDownloads.set(
        path,
        downloadFile(path, fileKey, size).finally(() => activeDownloads.delete(path)),
      );
    }
    return activeDownloads.get(path);
  }

  return {
    releaseFiles,
    deleteOrphanFiles: () => releaseFiles(initialCaptures.map((file) => file.path)),
    clearDownloads: () => trimDownloads(0),

    async eraseFiles() {
      await trimDownloads(0);
      await deleteFiles((await files.listFiles(captureDirectory)).map((file) => file.path));
    },

    storePhotoFile(sourceUri, photoId) {
      return writeFile(`${captureDirectory}/${photoId}.jpg`, (path) => files.importFile(sourceUri, path));
    },

    storeModelFile(bytes, id) {
      return writeFile(`${captureDirectory}/${id}.ply`, (path) => files.writeBytes(path, bytes));
    },

    async getPhotoUri({ path, fileKey }, size = "original") {
      return files.getUri(await resolvePath({ capturePath: path, fileKey, size, extension: "jpg" }));
    },

    async readModelBytes({ modelPath, modelFileKey }) {
      const source = { capturePath: modelPath, fileKey: modelFileKey, size: "original", extension: "ply" };
      return files.readBytes(await resolvePath(source));
    },
  };
}
