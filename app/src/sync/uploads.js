import { getMeasurementTitle } from "@cubemark/common/measurements";

import { listPendingFileIds, MODEL_FILE_ID, removeFile, setFileKey } from "./entries.js";
import { LocalError } from "./errors.js";

function isUnusableFile(error) {
  return error.code === "file_missing" || error.status === 413 || error.status === 422;
}

/** Returns `uploadFiles(id, onUploaded)`, which uploads the files of a record's first change and stores their keys. */
export function createUploader({ api, records, lostEdits, files }) {
  async function uploadFile(entry, fileId) {
    const { path } = entry.files[fileId];
    if (!(await files.hasFile(path))) throw new LocalError("file_missing", `File ${path} does not exist`);
    const contentType = fileId === MODEL_FILE_ID ? "application/octet-stream" : "image/jpeg";
    const { fileKey } = await api.uploadMedia(entry.workspaceId, await files.getUploadPart(path, contentType));
    await records.updateEntry(entry.id, (current) => current && setFileKey(current, fileId, fileKey));
  }

  // The user can remove a photo from a refused record but not its snapshot, which must not block the figures.
  async function dropSnapshot({ id, workspaceId }) {
    const title = getMeasurementTitle(records.getRecord(id));
    await lostEdits.mergeValue(id, { workspaceId, measurementId: id, title, code: "snapshot_unusable" });
    await records.updateEntry(id, (current) => removeFile(current, MODEL_FILE_ID));
  }

  return async function uploadFiles(id, onUploaded) {
    for (;;) {
      const entry = records.getEntry(id);
      const [fileId] = listPendingFileIds(entry, entry.changes[0]);
      if (!fileId) return;
      try {
        await uploadFile(entry, fileId);
        onUploaded();
      } catch (error) {
        if (fileId !== MODEL_FILE_ID || !isUnusableFile(error)) throw error;
        await dropSnapshot(entry);
      }
    }
  };
}
