import { createScene, renderScan } from "../../../../dev/simulator/index.js";
import { rotateAboutY } from "../../../../dev/simulator/primitives.js";
import { createRandom } from "../../../../dev/simulator/random.js";
import { createCartonScene, getWorstErrorCm, scanScene } from "./scenes.js";

const MIN_STEP_MM = 50;

const scene = createCartonScene();
const [sharpFrame] = renderScan(scene, { sensor: "sharp", frameCount: 1 });

function measureFrame(frame) {
  return scanScene(scene, [frame]).estimate;
}

/** Removes a random 0 to `maxErosionPx` foreground pixels, and two of background, along each row's depth steps. */
function erodeEdges(frame, maxErosionPx) {
  const random = createRandom(1);
  const depthMm = frame.depthMm.slice();
  for (let index = 1; index < depthMm.length; index++) {
    const stepMm = frame.depthMm[index] - frame.depthMm[index - 1];
    if (Math.abs(stepMm) < MIN_STEP_MM) continue;
    const erosionPx = Math.floor(random.nextUniform(0, maxErosionPx + 1));
    if (stepMm > 0) depthMm.fill(0, index - erosionPx, index + 2);
    else depthMm.fill(0, index - 2, index + erosionPx);
  }
  return { ...frame, depthMm };
}

/** Adds a smooth depth error of `amplitudeMm`, which repeats every 100 pixels. */
function warpDepth(frame, amplitudeMm) {
  const getWarp = (pixel) => Math.sin((2 * Math.PI * pixel) / 100);
  const addWarp = (valueMm, index) =>
    valueMm && valueMm + Math.round(amplitudeMm * getWarp(index % frame.width) * getWarp(index / frame.width));
  return { ...frame, depthMm: frame.depthMm.map(addWarp) };
}

describe("sensor errors", () => {
  test("edges that lose readings do not shrink a box", () => {
    const [eroded, intact] = [3, 0].map((maxErosionPx) => measureFrame(erodeEdges(sharpFrame, maxErosionPx)).box);
    expect(getWorstErrorCm(eroded, intact)).toBeLessThan(0.3);
  });

  test("ragged edges give nearly the same size wherever the target lies", () => {
    const frames = [erodeEdges(sharpFrame, 2)];
    const [firstBox, ...otherBoxes] = [-0.2, -0.1, 0, 0.1, 0.2].map((x) => {
      const targetPoint = rotateAboutY([x, 0.3, 0.7 * x], scene.objects[1].yawRadians);
      return scanScene({ ...scene, targetPoint }, frames).estimate.box;
    });
    expect(Math.max(...otherBoxes.map((box) => getWorstErrorCm(box, firstBox)))).toBeLessThan(0.3);
  });

  test("the uncertainty grows with the noise", () => {
    const noisyEstimate = measureFrame(warpDepth(sharpFrame, 10));
    expect(noisyEstimate.uncertaintyCm).toBeGreaterThan(1.4 * measureFrame(sharpFrame).uncertaintyCm);
  });

  test("gaps in a rounded object's silhouette do not bound its far side", () => {
    const sack = createScene({ category: "irregular-sack", seed: 2 });
    const frames = renderScan(sack, { frameCount: 24 }).slice(3, 16);
    const { estimates } = scanScene({ ...sack, targetPoint: [0, sack.expected.heightCm / 100, 0] }, frames);
    const accepted = estimates.filter(({ quality }) => quality !== "poor");
    expect(accepted).not.toHaveLength(0);
    expect(accepted.filter(({ box }) => getWorstErrorCm(box, sack.expected) > 1.5)).toEqual([]);
  });
});
