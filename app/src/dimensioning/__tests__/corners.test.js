import { renderScan } from "../../../../dev/simulator/index.js";
import { rotateAboutY } from "../../../../dev/simulator/primitives.js";
import { REASONS, fitBoxToCorners, snapCornerPoint } from "../index.js";
import { CARTON_CM, changeCameraPath, createCartonScene, createRayThrough, getWorstErrorCm } from "./scenes.js";

const carton = createCartonScene();
const { yawRadians } = carton.objects[1];
const scene = {
  ...changeCameraPath(carton, { startAzimuthRadians: yawRadians + 0.7 }),
  trackingError: { tiltRadians: [0, 0], driftAmplitudesM: [[], [], []] },
};
const [frame] = renderScan(scene, { frameCount: 1 });

/** Taps the point [x, y, z] in the carton's own coordinates. */
function tapPoint(point, kind) {
  return snapCornerPoint(frame, createRayThrough(frame, rotateAboutY(point, yawRadians)), kind);
}

function createCorner(position) {
  return { position, uncertaintyCm: 0.4, isSnapped: true };
}

describe("snapCornerPoint", () => {
  test("taps that miss the corners by 2 cm still give the box", () => {
    const baseCorners = [
      [-0.27, 0, 0.2],
      [0.25, 0.02, 0.2],
      [0.27, 0, -0.2],
    ].map((point) => tapPoint(point, "base"));
    const estimate = fitBoxToCorners(baseCorners, tapPoint([0.25, 0.28, 0.2], "height"));
    expect(baseCorners.map(({ isSnapped }) => isSnapped)).toEqual([true, true, true]);
    expect(estimate.quality).toBe("good");
    expect(getWorstErrorCm(estimate.box, CARTON_CM)).toBeLessThanOrEqual(estimate.uncertaintyCm);
  });

  test("a base tap away from any corner lands on the floor", () => {
    const corner = tapPoint([0.45, 0, 0.1], "base");
    expect(corner.isSnapped).toBe(false);
    expect(corner.position).toEqual(rotateAboutY([0.45, 0, 0.1], yawRadians).map((value) => expect.closeTo(value)));
  });

  test("a height tap on a smeared far edge takes the height of the top", () => {
    expect(tapPoint([0, 0.3, -0.195], "height").position[1]).toBeCloseTo(0.3);
  });
});

describe("fitBoxToCorners", () => {
  const baseCorners = [
    [0, 0, 0],
    [0.5, 0, 0],
    [0.5, 0, 0.4],
  ].map(createCorner);
  const top = createCorner([0.2, 0.3, 0.1]);

  test.each([[[0, 1, 2]], [[1, 2, 0]], [[2, 0, 1]]])("accepts the base corners in the order %j", (order) => {
    const { box } = fitBoxToCorners(
      order.map((index) => baseCorners[index]),
      top,
    );
    expect(box).toMatchObject({ ...CARTON_CM, baseCenter: [0.25, 0, 0.2].map((value) => expect.closeTo(value)) });
  });

  test("a corner that misses the right angle widens the uncertainty", () => {
    const skewed = fitBoxToCorners([...baseCorners.slice(0, 2), createCorner([0.515, 0, 0.4])], top);
    expect(skewed.uncertaintyCm).toBeGreaterThanOrEqual(1.5);
  });

  test.each([
    ["collinear corners", [1, 0, 0], 0.3],
    ["a repeated corner", [0.5, 0, 0], 0.3],
    ["a skewed base", [0.7, 0, 0.4], 0.3],
    ["a top under the base", [0.5, 0, 0.4], -0.1],
  ])("%s is poor", (_, thirdPosition, topY) => {
    const estimate = fitBoxToCorners(
      [...baseCorners.slice(0, 2), createCorner(thirdPosition)],
      createCorner([0, topY, 0]),
    );
    expect(estimate).toMatchObject({ quality: "poor", reason: REASONS.NOT_A_BOX });
  });
});
