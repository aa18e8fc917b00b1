import { encodePly } from "@cubemark/common/snapshot/ply";
import { useNavigation } from "@react-navigation/native";

import { usePhotoImport } from "../../components/photos/usePhotoImport.js";
import { useDraftActions } from "../../state/drafts.js";
import { useMediaActions } from "../../state/media.js";
import { useDeviceAdapters } from "../../state/services.js";
import { useWorkspace } from "../../state/workspace.js";
import { playHaptic } from "../../utils/haptics.js";
import { showErrorToast } from "../../utils/toasts.js";

function createSensorFields(mode, { dimensions, uncertaintyCm, quality }) {
  return {
    mode,
    source: "lidar",
    ...dimensions,
    sensorLengthCm: dimensions.lengthCm,
    sensorWidthCm: dimensions.widthCm,
    sensorHeightCm: dimensions.heightCm,
    uncertaintyCm,
    trackingQuality: quality,
    capturedAt: new Date().toISOString(),
  };
}

function reportMissingFiles(photoOutcome, snapshotOutcome) {
  const missingNames = [
    photoOutcome.status === "rejected" && "photo",
    snapshotOutcome.status === "rejected" && "3D snapshot",
  ].filter(Boolean);
  if (missingNames.length === 0) return;
  showErrorToast(`The ${missingNames.join(" and ")} couldn't be saved`, "The dimensions are kept.");
}

/**
 * Returns the shutter's action: it freezes the result, takes the picture, releases the camera, saves a draft and
 * opens Review. Only `{isForced: true}` captures a poor result.
 */
export function useCapture(scan, sensorLoop) {
  const navigation = useNavigation();
  const { depthSensor, createId } = useDeviceAdapters();
  const { dimDivisor } = useWorkspace().workspace;
  const { saveDraft } = useDraftActions("measurement");
  const { storeModelFile } = useMediaActions();
  const { importCameraPicture } = usePhotoImport();

  async function savePhoto(takenAt) {
    const pictureUri = await depthSensor.takePicture().finally(sensorLoop.stop);
    return importCameraPicture(pictureUri, takenAt);
  }

  async function saveSnapshot(draftId) {
    const points = scan.getPointCloud();
    return points.length > 0 ? storeModelFile(encodePly(points), draftId) : null;
  }

  return async function captureResult({ isForced = false } = {}) {
    const { mode, result, isFrozen } = scan.store.getState();
    if (isFrozen || !result.dimensions || (result.quality === "poor" && !isForced)) return;
    scan.freeze();
    playHaptic("confirm");
    const id = createId();
    const fields = createSensorFields(mode, result);
    const [photoOutcome, snapshotOutcome] = await Promise.allSettled([savePhoto(fields.capturedAt), saveSnapshot(id)]);
    const photos = photoOutcome.value ? [photoOutcome.value] : [];
    saveDraft({ id, ...fields, dimDivisor, photos, modelPath: snapshotOutcome.value ?? null });
    reportMissingFiles(photoOutcome, snapshotOutcome);
    if (navigation.isFocused()) navigation.navigate("Review", { draftId: id });
  };
}
