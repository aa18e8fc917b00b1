import { createSensorLoop } from "../scan/sensorLoop.js";

function startLoop(sensorOverrides) {
  const depthSensor = {
    startSession: jest.fn(async () => "started"),
    stopSession: jest.fn(async () => {}),
    readFrame: jest.fn(async () => ({ tracking: "normal" })),
    ...sensorOverrides,
  };
  const [onFrame, onStatus] = [jest.fn(), jest.fn()];
  const loop = createSensorLoop({ depthSensor, onFrame, onStatus });
  loop.start();
  return { loop, depthSensor, onFrame, getStatuses: () => onStatus.mock.calls.flat() };
}

function createSlowRead(durationMs) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs, { tracking: "normal" })));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("only one read is in flight", async () => {
  const { depthSensor } = startLoop({ readFrame: createSlowRead(5000) });

  await jest.advanceTimersByTimeAsync(4000);

  expect(depthSensor.readFrame).toHaveBeenCalledTimes(1);
});

test("a frame that arrives after stop is dropped", async () => {
  const { loop, onFrame } = startLoop({ readFrame: createSlowRead(100) });
  await jest.advanceTimersByTimeAsync(50);

  await loop.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onFrame).not.toHaveBeenCalled();
});

test("a camera that is busy at first is tried once more", async () => {
  const startSession = jest.fn().mockRejectedValueOnce(new Error("busy")).mockResolvedValue("started");
  const { getStatuses } = startLoop({ startSession });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatuses()).toEqual(["starting", "started"]);
});

test("stopping before the retry leaves the camera off", async () => {
  const { loop, depthSensor } = startLoop({ startSession: jest.fn().mockRejectedValue(new Error("busy")) });
  await jest.advanceTimersByTimeAsync(100);

  await loop.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(depthSensor.startSession).toHaveBeenCalledTimes(1);
});

test("a failed read releases the camera and reports the failure", async () => {
  const { depthSensor, getStatuses } = startLoop({ readFrame: jest.fn().mockRejectedValue(new Error("sensor")) });

  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatuses()).toEqual(["starting", "started", "failed"]);
  expect(depthSensor.stopSession).toHaveBeenCalledTimes(1);
});
