import { createPortraitPose, renderSceneFrame } from "../../../../../dev/simulator/index.js";
import { PREVIEW_SCENES, createWorldToClip } from "../../../../../dev/standIns/depthSensor/previewScenes.js";
import { createDimensioner } from "../../../dimensioning/index.js";
import { projectToView } from "../scan/projection.js";
import { createScan } from "../scan/scan.js";

const VIEW_SIZE = { width: 390, height: 844 };
const FRAMES = [0, 120, 240, 360, 480, 600].map((timeMs) => {
  const depthFrame = renderSceneFrame(PREVIEW_SCENES.box, timeMs);
  const worldToClip = createWorldToClip(depthFrame.cameraToWorld, VIEW_SIZE);
  return { tracking: "normal", originId: 1, worldToClip, depthFrame };
});
const LAST_FRAME = FRAMES.at(-1);
const FLOOR_POINT = projectToView(LAST_FRAME.worldToClip, VIEW_SIZE, [0.45, 0, 0]);

function createGoodScan() {
  const scan = createScan({ depthSensor: { createDimensioner }, mode: "box" });
  FRAMES.forEach(scan.addFrame);
  expect(scan.store.getState().result.quality).toBe("good");
  return scan;
}

function createScanWithCorner() {
  const scan = createGoodScan();
  scan.restart({ tool: "corners" });
  expect(scan.placeCorner(0, VIEW_SIZE, FLOOR_POINT)).not.toBeNull();
  return scan;
}

function addStatusFrame(scan, tracking) {
  scan.addFrame({ tracking, originId: 1, worldToClip: null, depthFrame: null });
}

test("limited tracking makes the result poor and keeps its dimensions", () => {
  const scan = createGoodScan();
  const { dimensions } = scan.store.getState().result;

  addStatusFrame(scan, "excessiveMotion");

  expect(scan.store.getState().result).toMatchObject({ quality: "poor", dimensions });
});

test.each(["relocalizing", "interrupted"])("%s discards the result", (tracking) => {
  const scan = createGoodScan();

  addStatusFrame(scan, tracking);

  expect(scan.store.getState().result).toMatchObject({ quality: "poor", dimensions: null });
});

test("a box that has left the picture cannot be captured", () => {
  const scan = createGoodScan();
  const worldToClip = createWorldToClip(createPortraitPose([0, 1, 1], [0, 0, 3]), VIEW_SIZE);

  scan.addFrame({ ...LAST_FRAME, worldToClip, depthFrame: null });

  expect(scan.store.getState().result).toMatchObject({ quality: "poor", reason: "out-of-view", dimensions: null });
});

test("a frozen result ignores later frames and restarts", () => {
  const scan = createGoodScan();
  const { result } = scan.store.getState();

  scan.freeze();
  addStatusFrame(scan, "interrupted");
  scan.restart();

  expect(scan.store.getState().result).toBe(result);
});

test("a new world origin discards tapped corners", () => {
  const scan = createScanWithCorner();

  scan.addFrame({ ...LAST_FRAME, originId: 2 });

  expect(scan.store.getState()).toMatchObject({ cornerPoints: [], cornerHistory: [] });
});

test("a tap outside the depth image places no corner", () => {
  const scan = createScanWithCorner();

  expect(scan.placeCorner(1, VIEW_SIZE, { x: -2000, y: 400 })).toBeNull();
  expect(scan.store.getState().cornerPoints).toHaveLength(1);
});

test("a drag whose earlier corners were discarded meanwhile places nothing", () => {
  const scan = createScanWithCorner();
  scan.addFrame({ ...LAST_FRAME, originId: 2 });

  expect(scan.placeCorner(1, VIEW_SIZE, FLOOR_POINT)).toBeNull();
});
