import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { replayScene } from "../../../../dev/scenes/replayScene.js";
import { readScene, writeScene } from "../../../../dev/scenes/sceneFiles.js";
import { renderScan } from "../../../../dev/simulator/index.js";
import { createCartonScene, scanScene } from "./scenes.js";

test.each(["lidar", "sharp"])("a %s scene replays from its files to the same estimate", (sensor) => {
  const scene = createCartonScene();
  const frames = renderScan(scene, { sensor, frameCount: 2 });
  const directory = mkdtempSync(join(tmpdir(), "cubemark-scene-"));
  try {
    writeScene(directory, scene, frames);
    expect(replayScene(readScene(directory))).toEqual(scanScene(scene, frames).estimate);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
