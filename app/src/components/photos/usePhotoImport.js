import { useIsMutating } from "@tanstack/react-query";

import { useMediaActions } from "../../state/media.js";
import { useDeviceAdapters } from "../../state/services.js";
import { readCaptureTime } from "../../utils/captureTime.js";

export const PHOTO_IMPORT_KEY = ["photoImport"];
const UPLOAD_JPEG_OPTIONS = { maxSide: 2048, quality: 0.85 };

/** Returns functions that turn a picture into a local Photo: an upright JPEG in the documents directory. */
export function usePhotoImport() {
  const { photos, createId } = useDeviceAdapters();
  const { storePhotoFile } = useMediaActions();

  async function importPicture(sourceUri, { takenAt, imported }) {
    const { uri, width, height } = await photos.encodeJpegFile(sourceUri, UPLOAD_JPEG_OPTIONS);
    const id = createId();
    const path = await storePhotoFile(uri, id);
    return { id, path, fileKey: null, takenAt, imported, width, height, uploadState: "pending" };
  }

  return {
    importCameraPicture: (uri, takenAt = new Date().toISOString()) => importPicture(uri, { takenAt, imported: false }),
    importGalleryPicture: ({ uri, exif }) => importPicture(uri, { takenAt: readCaptureTime(exif), imported: true }),
  };
}

/** True while a `PhotoField` is adding photos. A form that saved now would leave them out. */
export function useIsImportingPhotos() {
  return useIsMutating({ mutationKey: PHOTO_IMPORT_KEY }) > 0;
}
