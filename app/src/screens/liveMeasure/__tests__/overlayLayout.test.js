import { assert, double, integer, property, record } from "fast-check";

import { createPortraitPose } from "../../../../../dev/simulator/index.js";
import { createWorldToClip } from "../../../../../dev/standIns/depthSensor/previewScenes.js";
import { layOutBox } from "../overlay/boxLayout.js";
import { layOutChips } from "../overlay/chipLayout.js";
import { createViewRay, projectToView } from "../scan/projection.js";

const VIEW_SIZE = { width: 360, height: 640 };
const BOUNDS = { left: 0, top: 110, width: 360, height: 300 };
const CHIP_SIZE = { width: 104, height: 28 };
const BOX = { baseCenter: [0, 0, 0], yawRadians: 0, lengthCm: 50, widthCm: 40, heightCm: 30 };
const CAMERA_POSITION = [0.7, 0.9, 0.8];
const WORLD_TO_CLIP = createWorldToClip(createPortraitPose(CAMERA_POSITION, [0, 0, 0]), VIEW_SIZE);

const createRange = (min, max) => double({ min, max, noNaN: true });
const projectPoint = (worldPoint) => projectToView(WORLD_TO_CLIP, VIEW_SIZE, worldPoint);
const expectPointNear = ({ x, y }) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });

test("a tap's ray starts at the camera and projects back to the tap", () => {
  assert(
    property(record({ x: createRange(0, 360), y: createRange(0, 640) }), (tap) => {
      const { origin, direction } = createViewRay(WORLD_TO_CLIP, VIEW_SIZE, tap);

      expect(origin).toEqual(CAMERA_POSITION.map((value) => expect.closeTo(value, 6)));
      expect(projectPoint(origin.map((value, axis) => value + direction[axis]))).toEqual(expectPointNear(tap));
    }),
    { seed: 1 },
  );
});

test("a point behind the camera has no view point", () => {
  expect(projectPoint([1.4, 1.8, 1.6])).toBeNull();
});

test("a box seen from above a corner shows nine edges and seven corners", () => {
  const { edges, corners } = layOutBox(BOX, WORLD_TO_CLIP, VIEW_SIZE);

  expect(edges.filter(({ isVisible }) => isVisible)).toHaveLength(9);
  expect(corners).toHaveLength(7);
});

test.each([
  ["lengthCm", [-0.25, 0, 0.2]],
  ["widthCm", [0.25, 0, -0.2]],
  ["heightCm", [0.25, 0.3, 0.2]],
])("the %s edge runs from the nearest base corner along that dimension", (key, farCorner) => {
  const { start, end } = layOutBox(BOX, WORLD_TO_CLIP, VIEW_SIZE).edges.find((edge) => edge.dimensionKey === key);

  const expectedEnds = [[0.25, 0, 0.2], farCorner].map(projectPoint).map(expectPointNear);
  expect([start, end]).toEqual(expect.arrayContaining(expectedEnds));
});

test("chips stay inside their bounds and never cover each other", () => {
  const sideCm = integer({ min: 2, max: 90 });
  const boxes = record({ yawRadians: createRange(-3, 3), lengthCm: sideCm, widthCm: sideCm, heightCm: sideCm });
  assert(
    property(boxes, createRange(-0.5, 0.2), (box, x) => {
      const { edges, center } = layOutBox({ ...box, baseCenter: [x, 0, 0] }, WORLD_TO_CLIP, VIEW_SIZE);
      const chips = edges.filter((edge) => edge.dimensionKey).map((edge) => ({ edge, size: CHIP_SIZE }));

      const frames = layOutChips(chips, center, BOUNDS);

      frames.forEach(({ left, top, width, height }, index) => {
        expect(left >= 0 && left + width <= BOUNDS.width).toBe(true);
        expect(top >= BOUNDS.top && top + height <= BOUNDS.top + BOUNDS.height).toBe(true);
        const next = frames[(index + 1) % frames.length];
        expect(Math.abs(next.left - left) >= width || Math.abs(next.top - top) >= height).toBe(true);
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
