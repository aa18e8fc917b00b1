import { NO_ZOOM, constrainZoom, scaleAround } from "../zoom.js";

test("the image point under the fingers stays in place", () => {
  expect(scaleAround(NO_ZOOM, 3, { x: 50, y: -20 })).toEqual({ scale: 3, x: -100, y: 40 });
});

test.each([
  [0.2, 1],
  [100, 6],
])("a pinch by %d stops at scale %d", (factor, expectedScale) => {
  expect(scaleAround(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test("a drag stops at the image's edge, and an axis that fits stays centred", () => {
  const zoom = constrainZoom({ scale: 2, x: 900, y: 900 }, { width: 2000, height: 1500 }, { width: 400, height: 800 });
  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
