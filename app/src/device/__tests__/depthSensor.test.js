import { readFileSync } from "node:fs";

import { createScene, renderSceneFrame } from "../../../../dev/simulator/index.js";

const MODULE_DIRECTORY = "app/modules/depth-sensor";
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/com/cubemark/depthsensor`;
const NATIVE_SOURCES = {
  Swift: ["DepthSensorModule", "DepthSession", "DepthPayload"].map((name) => `${MODULE_DIRECTORY}/ios/${name}.swift`),
  Kotlin: ["DepthSensorModule", "FrameReader"].map((name) => `${KOTLIN_DIRECTORY}/${name}.kt`),
};
const IDENTITY = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

// What both platforms return while tracking: 1,000 mm and 65,535 mm as little-endian bytes.
const PAYLOAD = {
  tracking: "normal",
  originId: 3,
  worldToClip: IDENTITY,
  depthFrame: {
    width: 2,
    height: 1,
    depth: Uint8Array.of(0xe8, 0x03, 0xff, 0xff),
    confidence: Uint8Array.of(2, 0),
    intrinsics: { fx: 196, fy: 196, cx: 0.5, cy: 0 },
    cameraToWorld: IDENTITY,
    timestampMs: 1250.5,
  },
};

function createNativeModule() {
  const names = ["isSupported", "startSession", "stopSession", "readFrame", "takePicture"];
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}

function loadAdapter(nativeModule) {
  jest.resetModules();
  jest.doMock("expo", () => ({
    requireOptionalNativeModule: (name) => (name === "DepthSensor" ? nativeModule : null),
    requireNativeView: (name) => `${name} view`,
  }));
  return require("../depthSensor.js").depthSensor;
}

function readPayload(payload) {
  return loadAdapter({ readFrame: async () => payload }).readFrame();
}

test("a binary without the module has no sensor and no view", async () => {
  const depthSensor = loadAdapter(null);

  expect(await depthSensor.isSupported()).toBe(false);
  expect(depthSensor.CameraView).toBeNull();
});

test.each([
  ["isSupported", true],
  ["startSession", "installing"],
  ["stopSession", undefined],
  ["takePicture", "file:///cache/picture.jpg"],
])("%s calls the module without arguments and returns its result", async (name, result) => {
  const nativeModule = createNativeModule();
  nativeModule[name].mockResolvedValue(result);

  expect(await loadAdapter(nativeModule)[name]("ignored")).toBe(result);
  expect(nativeModule[name].mock.calls).toEqual([[]]);
});

describe("readFrame", () => {
  test("reads the depth bytes as unsigned millimetres", async () => {
    const { depth, ...otherFields } = PAYLOAD.depthFrame;

    expect(await readPayload(PAYLOAD)).toEqual({
      ...PAYLOAD,
      depthFrame: { ...otherFields, depthMm: Uint16Array.of(1000, 65535) },
    });
  });

  test("honours the byte offset of the depth array", async () => {
    const depth = Uint8Array.of(9, 9, 0xe8, 0x03, 0, 0, 9, 9).subarray(2, 6);

    const { depthFrame } = await readPayload({ ...PAYLOAD, depthFrame: { ...PAYLOAD.depthFrame, depth } });

    expect(depthFrame.depthMm).toEqual(Uint16Array.of(1000, 0));
  });

  test("gives null for the fields that a frame without tracking lacks", async () => {
    const payload = { tracking: "excessiveMotion", originId: 1 };

    expect(await readPayload(payload)).toEqual({ ...payload, worldToClip: null, depthFrame: null });
  });

  test.each([null, undefined])("returns null when the module resolves to %s", async (payload) => {
    expect(await readPayload(payload)).toBeNull();
  });

  test("yields frames from which the engine measures a box, also without confidence", async () => {
    const dimensionsCm = { lengthCm: 50, widthCm: 40, heightCm: 30 };
    const { depthMm, confidence, ...fields } = renderSceneFrame(
      createScene({ category: "box-floor", seed: 1, dimensionsCm }),
      0,
    );
    const payload = { ...PAYLOAD, depthFrame: { ...fields, depth: new Uint8Array(depthMm.buffer) } };
    const depthSensor = loadAdapter({ readFrame: async () => payload });

    const { box } = depthSensor.createDimensioner({ mode: "box" }).addFrame((await depthSensor.readFrame()).depthFrame);

    expect(Math.abs(box.heightCm - dimensionsCm.heightCm)).toBeLessThan(1);
  });
});

describe.each(Object.entries(NATIVE_SOURCES))("the %s source", (_, paths) => {
  const source = paths.map((path) => readFileSync(path, "utf8")).join("\n");
  const findNames = (pattern) => new Set([...source.matchAll(pattern)].map((match) => match[1] ?? match[2]));

  test("writes exactly the keys of the tested payload", () => {
    const expectedKeys = [PAYLOAD, PAYLOAD.depthFrame, PAYLOAD.depthFrame.intrinsics].flatMap(Object.keys);

    expect(findNames(/payload\["(\w+)"\] =|"(\w+)"(?:: | to )/g)).toEqual(new Set(expectedKeys));
  });

  test("defines exactly the functions that the adapter calls", () => {
    expect(findNames(/AsyncFunction[^(]*\("(\w+)"\)/g)).toEqual(new Set(Object.keys(createNativeModule())));
  });
});
