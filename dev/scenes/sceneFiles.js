import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { PNG } from "pngjs";

const GRAYSCALE_COLOR_TYPE = 0;
const RGBA_CHANNEL_COUNT = 4;

/** Resolves command-line paths against the directory in which `npm run` was typed. */
export function resolveArgumentPath(path) {
  return resolve(process.env.INIT_CWD ?? ".", path);
}

function readGrayscaleImage(path, ArrayType) {
  const { data, width, height } = PNG.sync.read(readFileSync(path), { skipRescale: true });
  return new ArrayType(width * height).map((_, index) => data[index * RGBA_CHANNEL_COUNT]);
}

function writeGrayscaleImage(path, values, { width, height }) {
  const options = {
    colorType: GRAYSCALE_COLOR_TYPE,
    inputColorType: GRAYSCALE_COLOR_TYPE,
    inputHasAlpha: false,
    bitDepth: 8 * values.BYTES_PER_ELEMENT,
  };
  writeFileSync(path, PNG.sync.write({ width, height, data: Buffer.from(values.buffer) }, options));
}

/** Reads the engine's inputs from a scene directory: { sceneName, mode, targetPoint, frames }. */
export function readScene(directory) {
  const { mode, targetPoint, frames } = JSON.parse(readFileSync(join(directory, "scene.json"), "utf8"));
  return {
    sceneName: basename(directory),
    mode,
    targetPoint,
    frames: frames.map(({ depth, confidence, ...frame }) => ({
      ...frame,
      depthMm: readGrayscaleImage(join(directory, depth), Uint16Array),
      confidence: confidence ? readGrayscaleImage(join(directory, confidence), Uint8Array) : null,
    })),
  };
}

/** Writes a simulated `scene` and its `frames` in the format that readScene reads. */
export function writeScene(directory, { mode, category, expected, expectRejection, targetPoint }, frames) {
  mkdirSync(directory, { recursive: true });
  const frameEntries = frames.map(({ depthMm, confidence, ...frame }, index) => {
    const suffix = `${String(index).padStart(3, "0")}.png`;
    const entry = { ...frame, depth: `depth-${suffix}`, confidence: confidence && `confidence-${suffix}` };
    writeGrayscaleImage(join(directory, entry.depth), depthMm, frame);
    if (confidence) writeGrayscaleImage(join(directory, entry.confidence), confidence, frame);
    return entry;
  });
  const description = { mode, sensor: "simulated", category, expected, expectRejection, targetPoint };
  writeFileSync(join(directory, "scene.json"), JSON.stringify({ ...description, frames: frameEntries }));
}
