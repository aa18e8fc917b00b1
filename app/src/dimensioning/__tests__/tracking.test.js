import { createScene, renderScan } from "../../../../dev/simulator/index.js";
import { REASONS } from "../index.js";
import { createCartonScene, getWorstErrorCm, scanScene } from "./scenes.js";

const cartonScene = createCartonScene();
const cartonFrames = renderScan(cartonScene);

/** `frame` with its reported position moved by `offsetM` along the world's x axis. */
function shiftPose(frame, offsetM) {
  return {
    ...frame,
    cameraToWorld: frame.cameraToWorld.map((value, index) => (index === 12 ? value + offsetM : value)),
  };
}

describe("reported tracking states", () => {
  test("lost tracking discards the estimate", () => {
    const { dimensioner } = scanScene(cartonScene, cartonFrames);
    const estimate = dimensioner.addFrame({ ...cartonFrames[0], trackingState: "lost" });
    expect(estimate).toMatchObject({ quality: "poor", reason: REASONS.TRACKING_LOST, box: null });
    expect(dimensioner.addFrame(cartonFrames[0])).toMatchObject({ quality: "fair", reason: REASONS.HOLD_STEADY });
  });

  test("limited tracking blocks capture but keeps what was measured", () => {
    const { dimensioner, estimate } = scanScene(cartonScene, cartonFrames);
    const limited = dimensioner.addFrame({ ...cartonFrames[0], trackingState: "limited" });
    expect(limited).toMatchObject({ quality: "poor", reason: REASONS.TRACKING_LIMITED, box: estimate.box });
    expect(dimensioner.addFrame(cartonFrames[0]).quality).toBe("good");
  });

  test("a new tracking epoch discards the accumulated views", () => {
    const scene = createScene({ category: "irregular-drum", seed: 1 });
    const frames = renderScan(scene, { frameCount: 8 }).map((frame) => ({ ...frame, trackingEpoch: 1 }));
    const { dimensioner, estimate } = scanScene(scene, frames);
    expect(estimate.quality).toBe("good");
    expect(dimensioner.addFrame({ ...frames[0], trackingEpoch: 2 }).reason).toBe(REASONS.WALK_AROUND);
  });
});

describe("an unreported tracking jump during a walk-around", () => {
  const scene = createScene({ category: "irregular-drum", seed: 1 });
  const frames = renderScan(scene);
  const shiftFrames = (offsetM) => frames.map((frame) => shiftPose(frame, offsetM));

  test.each([0.06, -0.1, 0.15])("of %f m never gives a wrong size", (offsetM) => {
    const { estimates } = scanScene(scene, [...frames.slice(0, 7), ...shiftFrames(offsetM).slice(7)]);
    const accepted = estimates.filter(({ quality }) => quality !== "poor");
    expect(Math.max(...accepted.map(({ box }) => getWorstErrorCm(box, scene.expected)))).toBeLessThanOrEqual(1.5);
  });

  test("discards the side coverage after three frames", () => {
    const { estimate } = scanScene(scene, [...frames, ...shiftFrames(0.06).slice(0, 3)]);
    expect(estimate).toMatchObject({ quality: "poor", reason: REASONS.WALK_AROUND });
    expect(Math.min(...estimate.sideCoverage)).toBe(0);
  });

  test("is followed by a new measurement in the shifted coordinates", () => {
    const { estimate } = scanScene(scene, [...frames.slice(6), ...shiftFrames(0.1)]);
    expect(estimate.quality).toBe("good");
    expect(Math.abs(estimate.box.baseCenter[0] - 0.1)).toBeLessThan(0.01);
  });

  test("is skipped when it lasts one frame", () => {
    const { estimate } = scanScene(scene, [...frames, shiftPose(frames[0], 0.1), frames[1]]);
    expect(estimate.quality).toBe("good");
    expect(getWorstErrorCm(estimate.box, scanScene(scene, frames).estimate.box)).toBeLessThan(0.1);
  });
});
