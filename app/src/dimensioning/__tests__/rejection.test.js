import { createPortraitPose, createScene, renderDepthFrame, renderScan } from "../../../../dev/simulator/index.js";
import { REASONS } from "../index.js";
import { addCuboid, changeCameraPath, createCartonScene, scanScene } from "./scenes.js";

/** Every frame of a short scan must be poor, and the last must give `reason`. */
function expectRejected(scene, reason, frames = renderScan(scene, { frameCount: 3 })) {
  const { estimates, estimate } = scanScene(scene, frames);
  expect(estimates.map(({ quality }) => quality)).toEqual(frames.map(() => "poor"));
  expect(estimate.reason).toBe(reason);
}

describe("what cannot be measured", () => {
  test.each(["box", "irregular", "pallet"])("a bare floor in %s mode", (mode) => {
    expectRejected({ ...createScene({ category: "reject-empty", seed: 1 }), mode }, REASONS.NO_OBJECT);
  });

  test.each(["box", "irregular", "pallet"])("an object cut off by the frame in %s mode", (mode) => {
    expectRejected({ ...createScene({ category: "reject-cropped", seed: 1 }), mode }, REASONS.CUT_OFF);
  });

  test("a wall", () => {
    const scene = addCuboid(createCartonScene(), [0, 0, 0.25], [8, 3, 0.1]);
    expectRejected(scene, REASONS.TOP_HIDDEN);
  });

  test("a box without a floor", () => {
    const scene = createCartonScene();
    expectRejected({ ...scene, objects: scene.objects.slice(1) }, REASONS.NO_SUPPORT);
  });

  test("a box beyond the sensor's range", () => {
    expectRejected(createCartonScene({ distanceScale: 6 }), REASONS.TOO_FAR);
  });

  test("a box too close to the sensor", () => {
    const scene = { ...createCartonScene(), targetPoint: [0, 0.3, 0] };
    const frame = renderDepthFrame(scene, createPortraitPose([0, 0.42, 0.05], scene.targetPoint));
    expectRejected(scene, REASONS.TOO_CLOSE, [frame]);
  });

  test("a box seen only from directly above", () => {
    const scene = changeCameraPath(createCartonScene(), { heightM: 1.4, radiusM: 0.1 });
    expectRejected({ ...scene, targetPoint: [0, 0.3, 0] }, REASONS.SIDE_HIDDEN);
  });

  test("a drum in box mode", () => {
    expectRejected({ ...createScene({ category: "irregular-drum", seed: 1 }), mode: "box" }, REASONS.NOT_A_BOX);
  });

  test("a box with something on top", () => {
    expectRejected(addCuboid(createCartonScene(), [-0.12, 0.3, 0], [0.15, 0.08, 0.15]), REASONS.NOT_A_BOX);
  });

  test("a box under a wider lid", () => {
    const scene = addCuboid(createCartonScene({ distanceScale: 1.2 }), [0, 0.28, 0], [0.58, 0.02, 0.48]);
    expectRejected(scene, REASONS.NOT_A_BOX);
  });

  test("a lower carton in front is not taken for the floor", () => {
    const scene = addCuboid(createCartonScene({ distanceScale: 1.3 }), [0, 0, 0.35], [0.9, 0.12, 0.3]);
    const accepted = scanScene(scene).estimates.filter(({ quality }) => quality !== "poor");
    expect(accepted.filter(({ box }) => Math.abs(box.heightCm - 30) > 1)).toEqual([]);
  });

  test("an irregular object seen from one side", () => {
    const scene = changeCameraPath(createScene({ category: "irregular-sack", seed: 1 }), { arcRadians: 1 });
    expectRejected(scene, REASONS.WALK_AROUND);
  });

  test("half a walk-around that leaves a protrusion behind the object", () => {
    const scene = changeCameraPath(createScene({ category: "irregular-machine", seed: 1 }), { arcRadians: 3.2 });
    expectRejected(scene, REASONS.WALK_AROUND, renderScan(scene));
  });

  test("a pallet whose upper part returns only low confidence", () => {
    const scene = createScene({ category: "pallet-open", seed: 1 });
    const darkenUpperColumns = (frame) => ({
      ...frame,
      confidence: frame.confidence.map((level, index) => (index % frame.width < 105 ? 0 : level)),
    });
    expectRejected(scene, REASONS.NO_DEPTH, renderScan(scene, { frameCount: 6 }).map(darkenUpperColumns));
  });
});
