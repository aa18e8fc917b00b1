// Writes a set of random simulated scenes, in every category, for measureScenes.js and the benchmark.
import { join } from "node:path";
import { parseArgs } from "node:util";
import { SCENE_CATEGORIES, createScene, renderScan } from "../simulator/index.js";
import { resolveArgumentPath, writeScene } from "./sceneFiles.js";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: "string", default: "1" },
    count: { type: "string", default: "3" },
    sensor: { type: "string", default: "lidar" },
  },
});
if (positionals.length !== 1) {
  console.error(
    "Usage: node dev/scenes/generateScenes.js OUTPUT_DIRECTORY [--seed 1] [--count 3] [--sensor lidar|sharp]",
  );
  process.exit(2);
}

const outputDirectory = resolveArgumentPath(positionals[0]);
for (const category of SCENE_CATEGORIES) {
  for (let index = 0; index < Number(values.count); index++) {
    const scene = createScene({ category, seed: Number(values.seed) + index });
    writeScene(join(outputDirectory, `${category}-${scene.seed}`), scene, renderScan(scene, { sensor: values.sensor }));
  }
}
