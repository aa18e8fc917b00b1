import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useDeviceAdapters } from "../state/services.js";

async function requestIfUndetermined(cameraPermission) {
  const status = await cameraPermission.getStatus();
  return status === "undetermined" ? cameraPermission.request() : status;
}

/**
 * Asks for camera access on mount, and reads it again when the user returns from the system settings.
 * `status` is "checking", "granted", "denied", or "undetermined" when `request` can show the prompt again.
 */
export function useCameraPermission() {
  const { cameraPermission } = useDeviceAdapters();
  const [status, setStatus] = useState("checking");
  const updateStatus = useCallback((statusPromise) => statusPromise.then(setStatus, () => setStatus("denied")), []);

  useEffect(() => {
    updateStatus(requestIfUndetermined(cameraPermission));
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") updateStatus(cameraPermission.getStatus());
    });
    return () => subscription.remove();
  }, [cameraPermission, updateStatus]);

  return { status, request: () => updateStatus(cameraPermission.request()) };
}
