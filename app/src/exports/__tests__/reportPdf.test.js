import { UNITS_BY_SYSTEM } from "@cubemark/common/units";

import { buildDamageItem, buildInspection, buildPhoto, buildWorkspace } from "../../../testing/fixtures.js";
import { createReportPdf } from "../reportPdf.js";

function buildReport(photoCount) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  const inspection = buildInspection({ items: [buildDamageItem({ photos })] });
  return { inspection, workspace: buildWorkspace(), units: UNITS_BY_SYSTEM.metric };
}

function createServices() {
  return {
    getPhotoUri: jest.fn(async (photo) => `file:///${photo.id}.jpg`),
    photos: { encodeJpegDataUri: jest.fn(async (uri, { maxSide }) => `data:image/jpeg;base64,${maxSide}`) },
    printer: { printToFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`) },
    onProgress: jest.fn(),
    isCancelled: () => false,
  };
}

test("30 photos are embedded as resized data URIs", async () => {
  const services = createServices();

  await createReportPdf(buildReport(30), services);

  const [{ html }] = services.printer.printToFile.mock.calls[0];
  expect(html.match(/src="[^"]*"/g)).toEqual(Array(30).fill('src="data:image/jpeg;base64,1200"'));
});

test("photos are decoded one at a time, with progress before each", async () => {
  const services = createServices();
  const events = [];
  services.onProgress = ({ preparedCount, photoCount }) => events.push(`${preparedCount}/${photoCount}`);
  services.photos.encodeJpegDataUri = async () => {
    events.push("start");
    await new Promise(setImmediate);
    events.push("end");
    return "data:,";
  };

  await createReportPdf(buildReport(2), services);

  expect(events).toEqual(["0/2", "start", "end", "1/2", "start", "end", "2/2"]);
});

test("an unavailable photo stops the export and is named", async () => {
  const services = createServices();
  services.getPhotoUri.mockResolvedValueOnce("file:///1.jpg").mockRejectedValueOnce(new Error("Unreachable"));

  await expect(createReportPdf(buildReport(3), services)).rejects.toMatchObject({ photoNumber: 2 });

  expect(services.printer.printToFile).not.toHaveBeenCalled();
});

test("a cancelled export loads no further photo and prints nothing", async () => {
  const services = createServices();
  services.isCancelled = () => services.getPhotoUri.mock.calls.length > 0;

  expect(await createReportPdf(buildReport(3), services)).toBeNull();

  expect(services.getPhotoUri).toHaveBeenCalledTimes(1);
  expect(services.printer.printToFile).not.toHaveBeenCalled();
});
