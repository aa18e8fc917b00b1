import { Camera } from "expo-camera";

import { cameraPermission } from "../cameraPermission.js";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test.each([
  ["access is granted", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["the user was never asked", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["Android can prompt again", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["only the settings can grant access", { status: "denied", granted: false, canAskAgain: false }, "denied"],
])("getStatus maps the response when %s", async (_, response, expectedStatus) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

test("request returns the answer to the prompt", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: "granted", granted: true, canAskAgain: true });

  expect(await cameraPermission.request()).toBe("granted");
});
