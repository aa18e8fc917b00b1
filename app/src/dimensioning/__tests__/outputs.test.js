import { renderScan } from "../../../../dev/simulator/index.js";
import { extractPointCloud, getBoxCorners, pickSurfacePoint } from "../index.js";
import { createCartonScene, createRayThrough, scanScene } from "./scenes.js";

const scene = createCartonScene();
const frames = renderScan(scene, { frameCount: 3 });
const { dimensioner, estimate } = scanScene(scene, frames);

function getDistance(a, b) {
  return Math.hypot(...a.map((value, axis) => value - b[axis]));
}

test("getBoxCorners lists the base, then the top, starting with a length edge", () => {
  const box = { baseCenter: [1, 2, 3], yawRadians: Math.PI / 2, lengthCm: 200, widthCm: 100, heightCm: 50 };
  const footprint = [
    [0.5, 4],
    [0.5, 2],
    [1.5, 2],
    [1.5, 4],
  ];
  const expected = [2, 2.5].flatMap((y) => footprint.map(([x, z]) => [x, y, z].map((value) => expect.closeTo(value))));
  expect(getBoxCorners(box)).toEqual(expected);
});

test("the box is posed on the object", () => {
  expect(getDistance(estimate.box.baseCenter, [0, 0, 0])).toBeLessThan(0.02);
  expect(Math.sin(estimate.box.yawRadians - scene.objects[1].yawRadians)).toBeCloseTo(0, 1);
});

test("sideCoverage is highest for the side that joins the two corners nearest to the camera", () => {
  const corners = getBoxCorners(estimate.box);
  const cameraPosition = frames[1].cameraToWorld.slice(12, 15);
  const distances = [0, 1, 2, 3].map(
    (index) => getDistance(corners[index], cameraPosition) + getDistance(corners[(index + 1) % 4], cameraPosition),
  );
  const nearestIndex = distances.indexOf(Math.min(...distances));
  expect(estimate.sideCoverage[nearestIndex]).toBe(1);
  expect(estimate.sideCoverage[(nearestIndex + 2) % 4]).toBe(0);
});

describe.each([
  ["getPointCloud", (maxPointCount) => dimensioner.getPointCloud(maxPointCount)],
  ["extractPointCloud", (maxPointCount) => extractPointCloud(frames, estimate.box, maxPointCount)],
])("%s", (_, getCloud) => {
  test("returns at most maxPointCount points", () => {
    expect(getCloud(1000)).toHaveLength(3000);
  });

  test("fills the box, with the origin at the centre of its base", () => {
    const cloud = getCloud(5000);
    const getRange = (axis) => {
      const values = cloud.filter((_value, index) => index % 3 === axis);
      return [Math.min(...values), Math.max(...values)];
    };
    const expected = [-0.25, 0.25, 0, 0.3, -0.2, 0.2].map((value) => expect.closeTo(value, 1.3));
    expect([0, 1, 2].flatMap(getRange)).toEqual(expected);
  });
});

describe("pickSurfacePoint", () => {
  test("finds the surface along a ray", () => {
    const point = pickSurfacePoint(frames[0], createRayThrough(frames[0], scene.targetPoint));
    expect(getDistance(point, scene.targetPoint)).toBeLessThan(0.01);
  });

  test("gives null for a ray outside the image", () => {
    expect(pickSurfacePoint(frames[0], createRayThrough(frames[0], [0, 50, 0]))).toBeNull();
  });
});
