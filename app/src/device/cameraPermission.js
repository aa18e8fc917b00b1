import { Camera } from "expo-camera";

/** @typedef {"granted"|"denied"|"undetermined"} PermissionStatus "denied" can be changed only in system settings. */

// Android shows its prompt again after a first refusal, so that state counts as undetermined.
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const cameraPermission = {
  /** @returns {Promise<PermissionStatus>} */
  getStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  /** Shows the system prompt where the system still allows one. @returns {Promise<PermissionStatus>} */
  request: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
