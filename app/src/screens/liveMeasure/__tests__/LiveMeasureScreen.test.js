import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createFixedDepthSensor } from "../../../../../dev/standIns/depthSensor/fixedDepthSensor.js";
import { flushUpdates, pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { useDrafts } from "../../../state/drafts.js";
import { LiveMeasureScreen } from "../LiveMeasureScreen.js";

const FIND_OPTIONS = { timeout: 15_000 };

/** Renders the screen with the fixed sensor. `onReview` receives the measurement drafts when Review opens. */
async function renderLiveMeasure({ previewOptions = {}, sensorOverrides, workspace } = {}) {
  globalThis.previewOptions = previewOptions;
  const fixedSensor = createFixedDepthSensor();
  const depthSensor = {
    ...fixedSensor,
    CameraView: () => null,
    startSession: jest.fn(fixedSensor.startSession),
    stopSession: jest.fn(fixedSensor.stopSession),
    takePicture: async () => "file:///cache/picture.jpg",
    ...sensorOverrides,
  };
  const onReview = jest.fn();
  function ReviewProbe() {
    onReview(useDrafts("measurement"));
    return null;
  }
  const environment = await renderScreen(LiveMeasureScreen, {
    params: { mode: "box" },
    workspace,
    otherRoutes: ["ManualEntry"],
    screens: { Review: ReviewProbe },
    deviceAdapters: { depthSensor, photos: { encodeJpegFile: async (uri) => ({ uri, width: 3, height: 4 }) } },
  });
  return { ...environment, depthSensor, onReview };
}

function findText(text) {
  return screen.findByText(text, {}, FIND_OPTIONS);
}

async function changeAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  await act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => AppState.addEventListener.mockClear());

test("shows the dimensional weight for the workspace's divisor, with the uncertainty", async () => {
  await renderLiveMeasure({ workspace: { dimDivisor: 6000 } });

  expect(await findText("10.0 kg")).toBeOnTheScreen();
  expect(screen.getByText("± 0.5 cm")).toBeOnTheScreen();
});

test("a double tap on the shutter saves one draft, rounded to 0.1 cm, with its photo and snapshot", async () => {
  const { onReview } = await renderLiveMeasure({ previewOptions: { heightCm: 30.06 } });
  await findText("Tracking good");

  fireEvent.press(screen.getByRole("button", { name: "Capture" }));
  await pressButton("Capture");

  expect(onReview.mock.lastCall[0]).toMatchObject([
    {
      mode: "box",
      source: "lidar",
      heightCm: 30.1,
      sensorHeightCm: 30.1,
      uncertaintyCm: 0.5,
      trackingQuality: "good",
      dimDivisor: 5000,
      photos: [{ imported: false }],
      modelPath: expect.any(String),
    },
  ]);
});

test("Review opens only after the camera is released", async () => {
  let finishRelease;
  const releasePromise = new Promise((resolve) => (finishRelease = resolve));
  const { onReview } = await renderLiveMeasure({ sensorOverrides: { stopSession: () => releasePromise } });
  await findText("Tracking good");

  await pressButton("Capture");
  expect(onReview).not.toHaveBeenCalled();

  finishRelease();
  await flushUpdates();
  expect(onReview).toHaveBeenCalled();
});

test("a failed picture keeps the dimensions and says so", async () => {
  const takePicture = () => Promise.reject(new Error("PixelCopy failed"));
  const { onReview } = await renderLiveMeasure({ sensorOverrides: { takePicture } });
  await findText("Tracking good");

  await pressButton("Capture");

  expect(onReview.mock.lastCall[0]).toMatchObject([{ lengthCm: 50, photos: [], modelPath: expect.any(String) }]);
  expect(screen.getByText("The photo couldn't be saved")).toBeOnTheScreen();
});

test("full storage keeps the dimensions without the files", async () => {
  const { onReview, deviceAdapters } = await renderLiveMeasure();
  await findText("Tracking good");
  const failWrite = () => Promise.reject(new Error("ENOSPC"));
  Object.assign(deviceAdapters.files, { importFile: failWrite, writeBytes: failWrite });

  await pressButton("Capture");

  expect(onReview.mock.lastCall[0]).toMatchObject([{ lengthCm: 50, photos: [], modelPath: null }]);
  expect(screen.getByText("The photo and 3D snapshot couldn't be saved")).toBeOnTheScreen();
});

test("a side over 400 cm cannot be captured, even by force", async () => {
  await renderLiveMeasure({ previewOptions: { heightCm: 400.1 } });

  await findText("Each side must be 1 to 400 cm.");

  expect(screen.getByRole("button", { name: "Capture" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: "Capture anyway" })).toBeNull();
});

test("the background releases the camera, and the foreground starts it again", async () => {
  const { depthSensor } = await renderLiveMeasure();
  await findText("Tracking good");

  await changeAppState("background");
  expect(screen.getByText("Measuring paused")).toBeOnTheScreen();
  expect(depthSensor.stopSession).toHaveBeenCalledTimes(1);

  await changeAppState("active");
  await findText("Tracking good");
  expect(depthSensor.startSession).toHaveBeenCalledTimes(2);
});

test("closing the screen releases the camera", async () => {
  const { depthSensor } = await renderLiveMeasure();

  await pressButton("Close camera");

  expect(depthSensor.stopSession).toHaveBeenCalledTimes(1);
});

test("a phone that turns out to have no sensor goes to Manual Entry in the same mode", async () => {
  const { navigation } = await renderLiveMeasure({ sensorOverrides: { startSession: async () => "unsupported" } });

  await findText("Route: ManualEntry");

  expect(navigation.getCurrentRoute().params).toEqual({ mode: "box", notice: "noSensor" });
});

test("a pending ARCore installation is explained", async () => {
  await renderLiveMeasure({ sensorOverrides: { startSession: async () => "installing" } });

  expect(await findText(/needs Google Play Services for AR/)).toBeOnTheScreen();
});

test("the help says that results are not certified for trade", async () => {
  await renderLiveMeasure();

  await pressButton("Help");

  expect(screen.getByText("Results are not certified for trade")).toBeOnTheScreen();
});
