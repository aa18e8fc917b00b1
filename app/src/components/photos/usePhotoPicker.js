import { formatCount } from "@cubemark/common/numbers";
import { useRoute } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { useDraftActions } from "../../state/drafts.js";
import { useDeviceAdapters } from "../../state/services.js";
import { readCaptureTime } from "../../utils/captureTime.js";
import { playHaptic } from "../../utils/haptics.js";
import { usePhotoRequestStore } from "./photoRequest.js";
import { PHOTO_IMPORT_KEY, usePhotoImport } from "./usePhotoImport.js";

const LAUNCH_FAILURE_MESSAGES = {
  camera: "The camera didn't open. Try again, or choose a photo from the gallery.",
  gallery: "The gallery didn't open. Try again.",
};

function describeImportProblem({ failedCount, excessCount }) {
  if (failedCount > 0) {
    const countText = formatCount(failedCount, "photo");
    return `${countText} couldn't be added. The file may be damaged, or this device's storage may be full.`;
  }
  return excessCount > 0 ? `${formatCount(excessCount, "photo")} didn't fit within the limit.` : null;
}

/** Takes or picks up to `freeCount` photos and passes the stored ones to `onAdd`. `problem` is in users' words. */
export function usePhotoPicker({ recoveryKey, freeCount, onAdd }) {
  const { name, params } = useRoute();
  const { photos: photoAdapter } = useDeviceAdapters();
  const { flushDrafts } = useDraftActions("inspection");
  const { readRequest, writeRequest, deleteRequest } = usePhotoRequestStore();
  const { importCameraPicture, importGalleryPicture } = usePhotoImport();
  const [problem, setProblem] = useState(null);

  // One picture at a time, because each is decoded at full size.
  async function importPictures({ pictures, importPicture }) {
    const photos = [];
    let failedCount = 0;
    for (const picture of pictures.slice(0, freeCount)) {
      try {
        photos.push(await importPicture(picture));
      } catch {
        failedCount += 1;
      }
    }
    return { photos, failedCount, excessCount: pictures.length - freeCount };
  }

  function finishImport(result) {
    setProblem(describeImportProblem(result));
    playHaptic(result.failedCount > 0 ? "error" : "confirm");
    if (result.photos.length > 0) onAdd(result.photos);
  }

  const importMutation = useMutation({
    mutationKey: PHOTO_IMPORT_KEY,
    mutationFn: importPictures,
    onSuccess: finishImport,
  });

  function startImport(pictures, source, getCameraTime) {
    const importPicture =
      source === "camera" ? ({ uri, exif }) => importCameraPicture(uri, getCameraTime(exif)) : importGalleryPicture;
    if (pictures.length > 0) importMutation.mutate({ pictures, importPicture });
  }

  async function requestPhotos(source) {
    setProblem(null);
    const request = { recoveryKey, source, requestedAt: new Date().toISOString(), route: { name, params } };
    // These writes serve only recovery, so their failure does not keep the camera closed.
    await Promise.allSettled([flushDrafts(), writeRequest(request)]);
    try {
      const pictures = await (source === "camera" ? photoAdapter.takePictures() : photoAdapter.pickPictures(freeCount));
      startImport(pictures, source, () => new Date().toISOString());
    } catch {
      setProblem(LAUNCH_FAILURE_MESSAGES[source]);
    }
    await Promise.allSettled([deleteRequest()]);
  }

  const recoverPhotos = useEffectEvent(async () => {
    const request = await readRequest();
    if (!request || request.recoveryKey !== recoveryKey) return;
    await deleteRequest();
    const pictures = await photoAdapter.getPendingPictures();
    startImport(pictures, request.source, (exif) => readCaptureTime(exif) ?? request.requestedAt);
  });

  useEffect(() => {
    recoverPhotos().catch(() => setProblem("The last photo couldn't be recovered. Take it again."));
  }, []);

  const pendingCount = importMutation.isPending ? Math.min(importMutation.variables.pictures.length, freeCount) : 0;
  return { requestPhotos, pendingCount, problem };
}
