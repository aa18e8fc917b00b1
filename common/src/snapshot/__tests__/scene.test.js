import { Vector3 } from "three";
import { expect, test, vi } from "vitest";

import { createSnapshotScene } from "../scene.js";

const DIMENSIONS = { lengthCm: 120, widthCm: 80, heightCm: 150 };
const CORNERS = [-0.6, 0.6].flatMap((x) => [0, 1.5].flatMap((y) => [-0.4, 0.4].map((z) => [x, y, z])));

function createPalletScene() {
  return createSnapshotScene({ points: Float32Array.from(CORNERS.flat()), dimensions: DIMENSIONS });
}

function getLargestScreenOffset({ camera }) {
  camera.updateMatrixWorld();
  const projectedCorners = CORNERS.map((corner) => new Vector3(...corner).project(camera));
  return Math.max(...projectedCorners.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
}

test.each([0.45, 1, 2.4])("the box stays in view while it rotates at aspect %d", (aspect) => {
  const snapshotScene = createPalletScene();
  snapshotScene.setAspect(aspect);

  for (let step = 0; step < 20; step++) {
    snapshotScene.rotateBy(0.4, 0.1);
    expect(getLargestScreenOffset(snapshotScene)).toBeLessThanOrEqual(1);
  }
});

test("the camera starts in front of the sides that were scanned", () => {
  const points = Float32Array.of(-0.6, 0.2, 0, 0, 0.2, 0.4);

  const { position } = createSnapshotScene({ points, dimensions: DIMENSIONS }).camera;

  expect([Math.sign(position.x), Math.sign(position.z)]).toEqual([-1, 1]);
});

test("zoomBy enlarges the box", () => {
  const snapshotScene = createPalletScene();
  const initialOffset = getLargestScreenOffset(snapshotScene);

  snapshotScene.zoomBy(1.5);

  expect(getLargestScreenOffset(snapshotScene)).toBeGreaterThan(1.4 * initialOffset);
});

test("the camera stays outside the box at the largest zoom", () => {
  const snapshotScene = createPalletScene();

  snapshotScene.zoomBy(1000);

  expect(snapshotScene.camera.position.distanceTo(new Vector3(0, 0.75, 0))).toBeGreaterThan(Math.hypot(0.6, 0.75, 0.4));
});

test("dispose frees every geometry and material", () => {
  const snapshotScene = createPalletScene();
  const resources = snapshotScene.scene.children.flatMap(({ geometry, material }) => [geometry, material]);
  const onDispose = vi.fn();
  resources.forEach((resource) => resource.addEventListener("dispose", onDispose));

  snapshotScene.dispose();

  expect(onDispose).toHaveBeenCalledTimes(resources.length);
});
