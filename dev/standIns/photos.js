import { load as loadExifTags } from "exifreader";

import { fitImageSize } from "../../app/src/utils/imageSize.js";
import { getPreviewOptions } from "../previewOptions.js";
import { drawDamagePicture } from "./damagePicture.js";

const PENDING_PICTURE_KEY = "standIns.hasPendingPicture";
let pictureCount = 0;

async function createCameraPicture() {
  const blob = await drawDamagePicture(pictureCount++).convertToBlob({ type: "image/jpeg", quality: 0.9 });
  return { uri: URL.createObjectURL(blob), exif: null };
}

function chooseFiles() {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*", multiple: true });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

// As on a phone, the tags are passed on as text, and a file that has none is still handed over.
async function createGalleryPicture(file) {
  const tags = await loadExifTags(file).catch(() => ({}));
  const exif = Object.fromEntries(Object.entries(tags).map(([name, tag]) => [name, tag.description]));
  return { uri: URL.createObjectURL(file), exif };
}

async function drawResizedImage(uri, maxSide) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = Object.assign(document.createElement("canvas"), fitImageSize(bitmap, maxSide));
  canvas.getContext("2d").drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
}

/**
 * The camera returns a drawn picture of damaged cargo, and the gallery is the browser's file chooser.
 * With the preview option `camera=stayOpen` the camera never returns: reloading the page then acts as Android
 * killing the app behind it, and the picture arrives as the pending result.
 */
export const photos = {
  async takePictures() {
    if (getPreviewOptions().camera !== "stayOpen") return [await createCameraPicture()];
    sessionStorage.setItem(PENDING_PICTURE_KEY, "true");
    return new Promise(() => {});
  },

  async pickPictures() {
    return Promise.all((await chooseFiles()).map(createGalleryPicture));
  },

  async getPendingPictures() {
    if (!sessionStorage.getItem(PENDING_PICTURE_KEY)) return [];
    sessionStorage.removeItem(PENDING_PICTURE_KEY);
    return [await createCameraPicture()];
  },

  async encodeJpegFile(uri, { maxSide, quality }) {
    const canvas = await drawResizedImage(uri, maxSide);
    return { uri: canvas.toDataURL("image/jpeg", quality), width: canvas.width, height: canvas.height };
  },

  async encodeJpegDataUri(uri, options) {
    return (await photos.encodeJpegFile(uri, options)).uri;
  },
};
