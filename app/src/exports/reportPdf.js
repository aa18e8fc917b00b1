import { listNumberedPhotos } from "@cubemark/common/inspections";
import { getReportFileName } from "@cubemark/common/report/fileName";
import { buildReportHtml } from "@cubemark/common/report/html";
import { PAGE_MARGINS_PT } from "@cubemark/common/report/stylesheet";

// A photo prints about 90 mm wide, so this is more than 300 dpi.
const REPORT_JPEG_OPTIONS = { maxSide: 1200, quality: 0.7 };

// Letter for a workspace that measures in inches, and A4 otherwise.
const PAGE_SIZES_PT = { metric: { width: 595, height: 842 }, imperial: { width: 612, height: 792 } };

export class PhotoUnavailableError extends Error {
  constructor(photoNumber, cause) {
    super(`Report photo ${photoNumber} could not be loaded.`, { cause });
    this.name = "PhotoUnavailableError";
    this.photoNumber = photoNumber;
  }
}

// One photo at a time, so that only one full-size image is ever decoded.
async function loadPhotoUris(inspection, { getPhotoUri, photos, onProgress, isCancelled }) {
  const numberedPhotos = listNumberedPhotos(inspection);
  const photoUris = {};
  for (const { photo, number } of numberedPhotos) {
    if (isCancelled()) break;
    onProgress({ preparedCount: number - 1, photoCount: numberedPhotos.length });
    try {
      photoUris[photo.id] = await photos.encodeJpegDataUri(await getPhotoUri(photo, "report"), REPORT_JPEG_OPTIONS);
    } catch (error) {
      throw new PhotoUnavailableError(number, error);
    }
  }
  onProgress({ preparedCount: numberedPhotos.length, photoCount: numberedPhotos.length });
  return photoUris;
}

/**
 * Prints the report and resolves to `{uri, fileName, mimeType}`, or to null once `isCancelled()` is true.
 * Rejects with `PhotoUnavailableError` instead of leaving a photo out.
 */
export async function createReportPdf({ inspection, workspace, units }, services) {
  const photoUris = await loadPhotoUris(inspection, services);
  if (services.isCancelled()) return null;
  const fileName = getReportFileName(inspection, workspace.timeZone);
  const uri = await services.printer.printToFile({
    html: buildReportHtml({ inspection, workspace, units, photoUris }),
    fileName,
    pageSize: PAGE_SIZES_PT[workspace.unitSystem],
    margins: PAGE_MARGINS_PT,
  });
  return services.isCancelled() ? null : { uri, fileName, mimeType: "application/pdf" };
}
