import { createPrimitive } from "./primitives.js";

// A layout places the measured object at the origin, with its length along x, on a floor at y = 0.
// The camera starts on the +z side. `size` is the object's bounding box [length, height, width] in metres.

const TABLE_HEIGHT_M = 0.74;
const PALLET_HEIGHT_M = 0.144;
const DECK_THICKNESS_M = 0.04;
const RUNNER_WIDTH_M = 0.1;
const LOAD_LAYER_COUNT = 3;

function createCuboid(role, basePoint, size) {
  return createPrimitive("box", role, basePoint, size);
}

function layOutBox(size) {
  return { objects: [createCuboid("cargo", [0, 0, 0], size)] };
}

function layOutTable(size, random) {
  const [topLength, topWidth] = [size[0] + random.nextUniform(0.3, 0.9), size[2] + random.nextUniform(0.25, 0.6)];
  const legs = [-1, 1].flatMap((signX) =>
    [-1, 1].map((signZ) =>
      createCuboid("table", [signX * (topLength / 2 - 0.06), 0, signZ * (topWidth / 2 - 0.06)], [0.05, 0.71, 0.05]),
    ),
  );
  const top = createCuboid("table", [0, TABLE_HEIGHT_M - 0.03, 0], [topLength, 0.03, topWidth]);
  return { objects: [...legs, top, createCuboid("cargo", [0, TABLE_HEIGHT_M, 0], size)], baseY: TABLE_HEIGHT_M };
}

function layOutWall(size, random) {
  const wall = createCuboid("wall", [0, 0, -size[2] / 2 - random.nextUniform(0, 0.05) - 0.05], [8, 3, 0.1]);
  return { objects: [wall, ...layOutBox(size).objects] };
}

function layOutNeighbor(size, random) {
  const neighborSize = size.map((extent) => extent * random.nextUniform(0.6, 1.5));
  const x = -(size[0] + neighborSize[0]) / 2 - random.nextUniform(0.03, 0.12);
  return { objects: [createCuboid("neighbor", [x, 0, 0], neighborSize), ...layOutBox(size).objects] };
}

function layOutDrum([diameter, height]) {
  const size = [diameter, height, diameter];
  return { objects: [createPrimitive("cylinder", "cargo", [0, 0, 0], size)], size };
}

function layOutSack(size) {
  return { objects: [createPrimitive("ellipsoid", "cargo", [0, 0, 0], size)] };
}

/** A body with an upright pipe, which sets the height, and a side arm, which sets the length. */
function layOutMachine([length, height, width], random) {
  const armLength = length * random.nextUniform(0.12, 0.22);
  const armThickness = random.nextUniform(0.04, 0.09);
  const bodyHeight = height * random.nextUniform(0.55, 0.75);
  const pipeDiameter = random.nextUniform(0.06, 0.14);
  const pipeSize = [pipeDiameter, height - bodyHeight, pipeDiameter];
  return {
    objects: [
      createCuboid("cargo", [-armLength / 2, 0, 0], [length - armLength, bodyHeight, width]),
      createCuboid("cargo", [(length - armLength) / 2, bodyHeight / 2, 0], [armLength, armThickness, armThickness]),
      createPrimitive("cylinder", "cargo", [-length / 4, bodyHeight, 0], pipeSize),
    ],
  };
}

/** A pallet with layers of cartons and one carton on top. Either the base or one overhanging layer is widest. */
function layOutPallet([length, height, width], random) {
  const overhang = Math.max(0, random.nextUniform(-0.08, 0.08));
  const [baseLength, baseWidth] = [length - overhang, width - overhang];
  const runnerSize = [baseLength, PALLET_HEIGHT_M - DECK_THICKNESS_M, RUNNER_WIDTH_M];
  const runners = [-1, 0, 1].map((position) =>
    createCuboid("pallet", [0, 0, (position * (baseWidth - RUNNER_WIDTH_M)) / 2], runnerSize),
  );
  const deck = createCuboid("pallet", [0, runnerSize[1], 0], [baseLength, DECK_THICKNESS_M, baseWidth]);
  const cartonHeight = random.nextUniform(0.12, 0.28);
  const layerHeight = (height - PALLET_HEIGHT_M - cartonHeight) / LOAD_LAYER_COUNT;
  const layers = Array.from({ length: LOAD_LAYER_COUNT }, (_, index) => {
    const inset = index === 1 && overhang > 0 ? 0 : overhang + random.nextUniform(0, 0.06);
    const basePoint = [0, PALLET_HEIGHT_M + index * layerHeight, 0];
    return createCuboid("cargo", basePoint, [length - inset, layerHeight, width - inset]);
  });
  const cartonBase = [random.nextUniform(-0.2, 0.2), height - cartonHeight, random.nextUniform(-0.15, 0.15)];
  return { objects: [...runners, deck, ...layers, createCuboid("cargo", cartonBase, [0.4, cartonHeight, 0.3])] };
}

function layOutPalletRow(size, random) {
  const neighborBase = [0, 0, -size[2] - random.nextUniform(0.15, 0.4)];
  const neighbor = createCuboid("neighbor", neighborBase, [size[0], random.nextUniform(0.9, 1.7), size[2]]);
  return { objects: [neighbor, ...layOutPallet(size, random).objects] };
}

const CARTON = { mode: "box", lengthCm: [30, 80], widthCm: [18, 48], heightCm: [12, 60], arcDegrees: 30 };
const IRREGULAR = { mode: "irregular", arcDegrees: 360 };
const PALLET = { mode: "pallet", lengthCm: [120, 130], widthCm: [80, 110], heightCm: [90, 195], arcDegrees: 360 };

/** Per category: the mode, the ranges of random sizes, the layout function and the camera's arc. */
export const CATEGORIES = {
  "box-floor": { ...CARTON, layOut: layOutBox },
  "box-dark": { ...CARTON, layOut: layOutBox, hasDarkPatches: true },
  "box-flat": { ...CARTON, layOut: layOutBox, heightCm: [3.5, 7] },
  "box-long": { ...CARTON, layOut: layOutBox, lengthCm: [130, 220], heightCm: [12, 35], arcDegrees: 70 },
  "box-table": { ...CARTON, layOut: layOutTable, lengthCm: [20, 40], widthCm: [12, 20], heightCm: [8, 25] },
  "box-wall": { ...CARTON, layOut: layOutWall },
  "box-neighbor": { ...CARTON, layOut: layOutNeighbor },
  "irregular-drum": { ...IRREGULAR, layOut: layOutDrum, lengthCm: [35, 60], widthCm: [35, 35], heightCm: [25, 90] },
  "irregular-sack": { ...IRREGULAR, layOut: layOutSack, lengthCm: [65, 100], widthCm: [32, 50], heightCm: [22, 38] },
  "irregular-machine": {
    ...IRREGULAR,
    layOut: layOutMachine,
    lengthCm: [65, 100],
    widthCm: [28, 45],
    heightCm: [40, 65],
  },
  "pallet-open": { ...PALLET, layOut: layOutPallet },
  "pallet-row": { ...PALLET, layOut: layOutPalletRow, arcDegrees: 200 },
  "reject-cropped": { ...CARTON, layOut: layOutBox, lengthCm: [250, 300], distanceM: 0.9, expectRejection: true },
  "reject-empty": { ...CARTON, layOut: () => ({ objects: [] }), expectRejection: true },
};
