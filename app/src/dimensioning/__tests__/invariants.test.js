import * as fc from "fast-check";
import { createCamera, createScene, renderScan } from "../../../../dev/simulator/index.js";
import { rotateAboutY } from "../../../../dev/simulator/primitives.js";
import { createRandom } from "../../../../dev/simulator/random.js";
import { REASONS, createDimensioner, pickSurfacePoint, snapCornerPoint } from "../index.js";
import { createSectorStore } from "../viewpoints.js";
import { DIMENSION_KEYS, createCartonScene, createRayThrough, getWorstErrorCm, scanScene } from "./scenes.js";

const SEED = 20240;
const cartonScene = createCartonScene();
const machineScene = createScene({ category: "irregular-machine", seed: 1 });
const cartonFrames = renderScan(cartonScene, { frameCount: 3 });
const SCANS = [
  ["box", cartonScene, cartonFrames],
  ["irregular", machineScene, renderScan(machineScene, { frameCount: 8 })],
];

describe.each(SCANS)("a scan in %s mode", (_, scene, frames) => {
  const { estimates, estimate } = scanScene(scene, frames);

  test("is deterministic", () => {
    expect(scanScene(scene, frames).estimates).toEqual(estimates);
  });

  test("does not depend on the world's heading or origin", () => {
    const offsets = fc.tuple(...[0, 1, 2].map(() => fc.integer({ min: -100, max: 100 })));
    const property = fc.property(fc.integer({ min: 0, max: 359 }), offsets, (degrees, offset) => {
      const rotate = (vector) => rotateAboutY(vector, (degrees * Math.PI) / 180);
      const move = (point) => rotate(point).map((value, axis) => value + offset[axis]);
      const movedFrames = frames.map(({ cameraToWorld: pose, ...frame }) => ({
        ...frame,
        cameraToWorld: [...[0, 4, 8].flatMap((start) => [...rotate(pose.slice(start)), 0]), ...move(pose.slice(12)), 1],
      }));
      const moved = scanScene({ ...scene, targetPoint: move(scene.targetPoint) }, movedFrames).estimate;
      expect(getWorstErrorCm(moved.box, estimate.box)).toBeLessThan(0.1);
    });
    fc.assert(property, { seed: SEED, numRuns: 3 });
  });

  test("keeps no reference to a frame's buffers", () => {
    const copies = frames.map((frame) => ({ ...frame, depthMm: frame.depthMm.slice() }));
    const { dimensioner } = scanScene(scene, copies);
    const cloud = dimensioner.getPointCloud(500);
    copies.forEach((frame) => frame.depthMm.fill(0));
    expect(dimensioner.getPointCloud(500)).toEqual(cloud);
  });

  test("does not accumulate repeated views", () => {
    const countPoints = (passCount) => {
      const { dimensioner } = scanScene(scene, new Array(passCount).fill(frames).flat());
      return dimensioner.getPointCloud(1e7).length;
    };
    expect(countPoints(4) / countPoints(1)).toBeCloseTo(1, 1);
  });
});

test("a sector store holds at most one item per sector", () => {
  const store = createSectorStore({ x: 0, z: 0 }, 12);
  for (let index = 0; index < 600; index++) store.putItem({ x: Math.cos(index), z: Math.sin(index) }, index);
  expect(store.getItems()).toHaveLength(12);
});

describe("degenerate frames", () => {
  const [validFrame] = cartonFrames;
  const badNumbers = fc.constantFrom(NaN, Infinity, -Infinity, 0, -1, 1e12);

  function createFlatFrame([width, height], depthMm, noiseMm) {
    const random = createRandom(depthMm);
    const depths = new Uint16Array(width * height).map(() => depthMm + random.nextUniform(0, noiseMm));
    return { ...validFrame, ...createCamera(width, height), depthMm: depths, confidence: null };
  }

  const sizes = fc.constantFrom([0, 0], [1, 1], [160, 90], [256, 192], [640, 480]);
  const degenerateFrames = fc.oneof(
    fc.constantFrom(
      null,
      {},
      { ...validFrame, depthMm: new Uint16Array(7) },
      { ...validFrame, confidence: new Uint8Array(1) },
    ),
    fc
      .tuple(sizes, fc.constantFrom(0, 1, 900, 65535), fc.constantFrom(0, 30, 3000))
      .map((args) => createFlatFrame(...args)),
    fc.tuple(fc.nat(15), badNumbers).map(([badIndex, value]) => ({
      ...validFrame,
      cameraToWorld: validFrame.cameraToWorld.map((element, index) => (index === badIndex ? value : element)),
    })),
    fc.tuple(fc.constantFrom("fx", "fy", "cx", "cy"), badNumbers).map(([key, value]) => ({
      ...validFrame,
      intrinsics: { ...validFrame.intrinsics, [key]: value },
    })),
  );

  test("give a well-formed estimate, before and after valid frames", () => {
    const sequences = fc.array(fc.oneof(degenerateFrames, fc.constant(validFrame)), { minLength: 1, maxLength: 4 });
    const property = fc.property(fc.constantFrom("box", "irregular", "pallet"), sequences, (mode, frames) => {
      const dimensioner = createDimensioner({ mode });
      for (const frame of frames) {
        const { quality, reason, box, sideCoverage } = dimensioner.addFrame(frame);
        expect(quality === "good" ? [null] : Object.values(REASONS)).toContain(reason);
        const numbers = [...sideCoverage, ...DIMENSION_KEYS.map((key) => box?.[key] ?? 0)];
        expect(numbers.filter((value) => !(value >= 0 && value < Infinity))).toEqual([]);
      }
      expect(dimensioner.getPointCloud(50).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: SEED, numRuns: 60 });
  });

  test("give a finite point or null when picked", () => {
    const ray = createRayThrough(validFrame, cartonScene.targetPoint);
    const property = fc.property(degenerateFrames, fc.constantFrom("base", "height"), (frame, kind) => {
      const points = [pickSurfacePoint(frame, ray), snapCornerPoint(frame, ray, kind)?.position];
      expect(points.filter(Boolean).flat().every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: SEED, numRuns: 30 });
  });

  test("all-zero depth asks for a surface in range", () => {
    const { estimate } = scanScene(cartonScene, [createFlatFrame([256, 192], 0, 0)]);
    expect(estimate).toMatchObject({ quality: "poor", reason: REASONS.NO_DEPTH, box: null });
  });
});
