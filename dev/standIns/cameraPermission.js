import { getPreviewOptions } from "../previewOptions.js";

let hasOpenedSettings = false;

async function getStatus() {
  return hasOpenedSettings ? "granted" : (getPreviewOptions().cameraPermission ?? "granted");
}

/** Reports the `cameraPermission` preview option ("denied" or "undetermined") until the settings are opened. */
export const cameraPermission = { getStatus, request: getStatus };

/** Acts as a user who allows the camera in the system settings and returns to the app. */
export const systemSettings = {
  async openSettings() {
    hasOpenedSettings = true;
    document.dispatchEvent(new Event("visibilitychange"));
  },
};
