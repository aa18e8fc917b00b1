import { describeError } from "@cubemark/common/api/errorMessages";
import { useEffect, useRef, useState } from "react";

import { PhotoUnavailableError, createReportPdf } from "../exports/reportPdf.js";
import { useMediaActions } from "./media.js";
import { useDeviceAdapters } from "./services.js";
import { useUnits, useWorkspace } from "./workspace.js";

function describeExportError(error) {
  if (!(error instanceof PhotoUnavailableError)) return "Check that this device has free storage, then try again.";
  if (error.cause?.code === "file_missing") return `Photo ${error.photoNumber} is missing from this device's storage.`;
  const advice = error.cause?.isUnreachable ? "Connect and try again." : describeError(error.cause);
  return `Photo ${error.photoNumber} isn't on this device and couldn't be downloaded. ${advice}`;
}

/**
 * `exportPdf()` prints `inspection` and opens the share sheet with the file. While it works, `progress` is
 * `{preparedCount, photoCount}`; after a failure, `problem` says why. Leaving the screen cancels it.
 */
export function useReportExport(inspection) {
  const { photos, printer, sharing } = useDeviceAdapters();
  const { getPhotoUri } = useMediaActions();
  const { workspace } = useWorkspace();
  const units = useUnits();
  const [progress, setProgress] = useState(null);
  const [problem, setProblem] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  async function exportPdf() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const isCancelled = () => signal.aborted;
    const onProgress = (nextProgress) => isCancelled() || setProgress(nextProgress);
    setProblem(null);
    try {
      const services = { photos, printer, getPhotoUri, onProgress, isCancelled };
      const file = await createReportPdf({ inspection, workspace, units }, services);
      onProgress(null);
      if (file) await sharing.shareFile(file);
    } catch (error) {
      onProgress(null);
      if (!isCancelled()) setProblem(describeExportError(error));
    }
  }

  return { exportPdf, cancelExport, progress, problem };
}
