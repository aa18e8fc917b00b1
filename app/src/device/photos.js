import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { fitImageSize } from "../utils/imageSize.js";

/** @typedef {{uri: string, exif: object|null}} Picture An unprocessed image in the picker's cache. */
/** @typedef {{maxSide: number, quality: number}} JpegOptions */

// Quality 1 hands over the original bytes, so that a photo is compressed only once.
const PICKER_OPTIONS = { mediaTypes: ["images"], exif: true, quality: 1 };

function listPictures(result) {
  return (result?.assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
}

// The manipulator decodes by content, not by file name, and applies the EXIF orientation.
async function saveJpeg(uri, { maxSide, quality }, base64) {
  const context = ImageManipulator.manipulate(uri);
  let uprightImage, resizedImage;
  try {
    uprightImage = await context.renderAsync();
    resizedImage = await context.resize(fitImageSize(uprightImage, maxSide)).renderAsync();
    return await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 });
  } finally {
    // The bitmaps are native memory, which garbage collection would free too late for a run of 30 photos.
    [context, uprightImage, resizedImage].forEach((sharedObject) => sharedObject?.release());
  }
}

export const photos = {
  /** Opens the system camera, which needs the camera permission. @returns {Promise<Picture[]>} Empty on cancel. */
  async takePictures() {
    return listPictures(await launchCameraAsync(PICKER_OPTIONS));
  },

  /** Opens the system photo picker, which needs no permission. @returns {Promise<Picture[]>} Empty on cancel. */
  async pickPictures(maxCount) {
    const selection = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: maxCount };
    return listPictures(await launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selection }));
  },

  /** Returns, once, the result that arrived after Android killed the app. @returns {Promise<Picture[]>} */
  async getPendingPictures() {
    return listPictures(await getPendingResultAsync());
  },

  /**
   * Writes an upright JPEG without metadata to the cache.
   * @param {JpegOptions} options
   * @returns {Promise<{uri: string, width: number, height: number}>}
   */
  encodeJpegFile(uri, options) {
    return saveJpeg(uri, options, false);
  },

  /** @param {JpegOptions} options */
  async encodeJpegDataUri(uri, options) {
    const { base64 } = await saveJpeg(uri, options, true);
    return `data:image/jpeg;base64,${base64}`;
  },
};
