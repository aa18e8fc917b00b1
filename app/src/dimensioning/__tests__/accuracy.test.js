import { createCamera, createScene, renderScan } from "../../../../dev/simulator/index.js";
import { CARTON_CM, addCuboid, changeCameraPath, createCartonScene, getWorstErrorCm, scanScene } from "./scenes.js";

const TOLERANCES_CM = { box: 1, irregular: 1.5, pallet: 2 };
const BOX_CATEGORIES = ["floor", "dark", "flat", "long", "table", "wall", "neighbor"].map((name) => `box-${name}`);
const WALK_AROUND_CATEGORIES = ["irregular-drum", "irregular-sack", "irregular-machine", "pallet-open", "pallet-row"];

function expectMeasured({ quality, box, uncertaintyCm }, { mode, expected }) {
  expect(quality).not.toBe("poor");
  expect(getWorstErrorCm(box, expected)).toBeLessThanOrEqual(Math.min(TOLERANCES_CM[mode], uncertaintyCm));
}

describe("measuring simulated scenes", () => {
  test.each([...BOX_CATEGORIES, ...WALK_AROUND_CATEGORIES])("%s is within tolerance and uncertainty", (category) => {
    const scene = createScene({ category, seed: 2 });
    expectMeasured(scanScene(scene).estimate, scene);
  });

  test.each(["box-floor", "box-wall", "irregular-sack"])("%s needs no edge smear", (category) => {
    const scene = createScene({ category, seed: 2 });
    expectMeasured(scanScene(scene, renderScan(scene, { sensor: "sharp" })).estimate, scene);
  });

  test.each([
    [160, 90],
    [640, 480],
  ])("a box is measured from %i x %i frames", (width, height) => {
    const scene = createCartonScene({ distanceScale: 1.3 });
    const frames = renderScan(scene, { camera: createCamera(width, height), frameCount: 3 });
    expectMeasured(scanScene(scene, frames).estimate, scene);
  });

  test("a box in clear view is good within six frames", () => {
    const { estimates } = scanScene(createCartonScene());
    expect(estimates).toHaveLength(6);
    expect(estimates[5]).toMatchObject({ quality: "good", reason: null });
  });

  test("a box is told apart from a touching, taller neighbour", () => {
    const scene = addCuboid(createCartonScene({ distanceScale: 1.2 }), [-0.4, 0, 0], [0.3, 0.5, 0.5]);
    expectMeasured(scanScene(scene).estimate, scene);
  });

  test("a box is told apart from one of the same height across a 3 cm gap", () => {
    const scene = addCuboid(createCartonScene({ distanceScale: 1.3 }), [-0.43, 0, 0], [0.3, 0.3, 0.4]);
    expectMeasured(scanScene(scene).estimate, scene);
  });

  test("an irregular object on a table is measured from the table", () => {
    const tableScene = createScene({ category: "box-table", seed: 2 });
    const scene = { ...changeCameraPath(tableScene, { arcRadians: 2 * Math.PI }), mode: "irregular" };
    expectMeasured(scanScene(scene).estimate, scene);
  });

  test("a 4 cm rod counts towards an irregular object's length", () => {
    const carton = changeCameraPath(createCartonScene({ distanceScale: 1.3 }), { arcRadians: 2 * Math.PI });
    const scene = { ...addCuboid(carton, [0.325, 0.2, 0], [0.15, 0.04, 0.04]), mode: "irregular" };
    expect(getWorstErrorCm(scanScene(scene).estimate.box, { ...CARTON_CM, lengthCm: 65 })).toBeLessThan(1.5);
  });

  test("a walk-around is poor, then fair, then good as its sides are covered", () => {
    const { estimates, estimate } = scanScene(createScene({ category: "pallet-open", seed: 1 }));
    expect([...new Set(estimates.map(({ quality }) => quality))]).toEqual(["poor", "fair", "good"]);
    expect(Math.min(...estimates[0].sideCoverage)).toBe(0);
    expect(estimate.sideCoverage).toEqual([1, 1, 1, 1]);
  });
});
