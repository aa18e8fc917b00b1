import { screen } from "@testing-library/react-native";

import { pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { CaptureScreen } from "../CaptureScreen.js";

async function renderCapture({ isSupported = async () => true, status = "granted", promptAnswer = status } = {}) {
  const deviceAdapters = {
    depthSensor: { isSupported },
    cameraPermission: { getStatus: jest.fn(async () => status), request: jest.fn(async () => promptAnswer) },
    systemSettings: { openSettings: jest.fn(async () => {}) },
  };
  const { navigation } = await renderScreen(CaptureScreen, {
    deviceAdapters,
    otherRoutes: ["LiveMeasure", "ManualEntry"],
  });
  return { navigation, ...deviceAdapters };
}

test("choosing a mode opens Live Measure in that mode", async () => {
  const { navigation } = await renderCapture();

  await pressButton("Pallet");

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "LiveMeasure", params: { mode: "pallet" } });
});

test("a device without a sensor goes to Manual Entry and is not asked for the camera", async () => {
  const { navigation, cameraPermission } = await renderCapture({
    isSupported: async () => false,
    status: "undetermined",
  });

  await screen.findByText("Route: ManualEntry");

  expect(navigation.getCurrentRoute().params).toEqual({ notice: "noSensor" });
  expect(cameraPermission.request).not.toHaveBeenCalled();
});

test("a failed support check still offers the modes", async () => {
  await renderCapture({ isSupported: () => Promise.reject(new Error("ARCore is unavailable")) });

  expect(await screen.findByRole("button", { name: "Box" })).toBeOnTheScreen();
});

test("the first visit asks for the camera once", async () => {
  const { cameraPermission } = await renderCapture({ status: "undetermined", promptAnswer: "granted" });

  await screen.findByRole("button", { name: "Box" });

  expect(cameraPermission.request).toHaveBeenCalledTimes(1);
});

test("a refusal that allows another prompt offers one", async () => {
  const { cameraPermission } = await renderCapture({ status: "undetermined" });
  await screen.findByText("Camera access is off");
  cameraPermission.request.mockResolvedValue("granted");

  await pressButton("Allow camera access");

  expect(screen.getByRole("button", { name: "Box" })).toBeOnTheScreen();
});

test("denied access links to the system settings", async () => {
  const { systemSettings } = await renderCapture({ status: "denied" });

  await pressButton("Open Settings");

  expect(systemSettings.openSettings).toHaveBeenCalledTimes(1);
});

test("denied access leaves Manual Entry open", async () => {
  const { navigation } = await renderCapture({ status: "denied" });

  await pressButton("Enter size manually");

  expect(navigation.getCurrentRoute().name).toBe("ManualEntry");
});
