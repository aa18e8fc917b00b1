import { useDeviceAdapters } from "../state/services.js";
import { showErrorToast } from "../utils/toasts.js";
import { Button } from "./Button.js";
import { EmptyState } from "./StateView.js";

/**
 * Explains, on a light background, why the camera is needed. With `onRequest` it offers the system prompt again;
 * otherwise it links to the system settings. `children` are further buttons.
 */
export function CameraPermissionNotice({ reason, onRequest, children }) {
  const { systemSettings } = useDeviceAdapters();

  function openSettings() {
    systemSettings
      .openSettings()
      .catch(() => showErrorToast("Settings didn't open", "Open Settings, choose Cubemark and turn on Camera."));
  }

  return (
    <EmptyState icon="camera-outline" tone="warning" title="Camera access is off" message={reason}>
      {onRequest ? (
        <Button title="Allow camera access" onPress={onRequest} />
      ) : (
        <Button title="Open Settings" icon="settings-outline" onPress={openSettings} />
      )}
      {children}
    </EmptyState>
  );
}
