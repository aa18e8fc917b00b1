// Replays scene directories through the measuring engine and prints one JSON line per scene.
import { replayScene } from "./replayScene.js";
import { readScene, resolveArgumentPath } from "./sceneFiles.js";

const directories = process.argv.slice(2).map(resolveArgumentPath);
if (directories.length === 0) {
  console.error("Usage: npm run --silent measure:scenes -- SCENE_DIRECTORY...");
  process.exitCode = 2;
}

for (const directory of directories) {
  const scene = readScene(directory);
  const { box, uncertaintyCm, quality, reason } = replayScene(scene);
  const { lengthCm, widthCm, heightCm } = box ?? {};
  const { sceneName } = scene;
  console.log(JSON.stringify({ sceneName, lengthCm, widthCm, heightCm, uncertaintyCm, quality, reason }));
}
