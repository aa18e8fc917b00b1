// Makes JPEG files for the gallery and for uploads.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { PYTHON_PATH, REPOSITORY_DIRECTORY } from "../../dev/python.js";

const CREATE_JPEG_SCRIPT = `
import json, sys
from PIL import ExifTags, Image
options = json.loads(sys.argv[1])
exif = Image.Exif()
exif[ExifTags.Base.Orientation] = options["orientation"]
exif.get_ifd(ExifTags.IFD.Exif).update({ExifTags.Base[name]: value for name, value in options["tags"].items()})
Image.linear_gradient("L").resize(options["size"]).convert("RGB").save(sys.stdout.buffer, "JPEG", exif=exif)
`;

/** Returns a file for a file chooser. `size` is `[width, height]` before `orientation`; `tags` are EXIF tags. */
export function createGalleryFile({ size = [640, 480], orientation = 1, tags = {} } = {}) {
  const buffer = execFileSync(PYTHON_PATH, ["-c", CREATE_JPEG_SCRIPT, JSON.stringify({ size, orientation, tags })]);
  return { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer };
}

/** Resolves to `count` JPEG Blobs from the camera stand-in's painter, which needs the canvas of `page`. */
export async function drawDamagePictures(page, count) {
  const source = readFileSync(join(REPOSITORY_DIRECTORY, "dev/standIns/damagePicture.js"), "base64");
  const pictures = [];
  for (let index = 0; index < count; index += 1) {
    const base64 = await page.evaluate(
      async ([moduleUrl, pictureIndex]) => {
        const { drawDamagePicture } = await import(moduleUrl);
        const blob = await drawDamagePicture(pictureIndex).convertToBlob({ type: "image/jpeg", quality: 0.8 });
        return new Uint8Array(await blob.arrayBuffer()).toBase64();
      },
      [`data:text/javascript;base64,${source}`, index],
    );
    pictures.push(new Blob([Buffer.from(base64, "base64")], { type: "image/jpeg" }));
  }
  return pictures;
}
