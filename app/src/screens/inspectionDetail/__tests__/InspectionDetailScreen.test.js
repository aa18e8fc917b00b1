import { fireEvent, screen } from "@testing-library/react-native";

import { buildDamageItem, buildInspection, buildPhoto, createTestId } from "../../../../testing/fixtures.js";
import { createPhotoAdapters } from "../../../../testing/photoAdapters.js";
import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { InspectionDetailScreen } from "../InspectionDetailScreen.js";

const INSPECTION = buildInspection({
  items: [
    buildDamageItem(),
    buildDamageItem({
      type: "wet",
      responsibleParty: "shipper",
      photos: [buildPhoto({ imported: true, takenAt: null })],
    }),
  ],
});

function renderDetail(options) {
  return renderScreen(InspectionDetailScreen, {
    params: { inspectionId: INSPECTION.id },
    inspections: [INSPECTION],
    deviceAdapters: createPhotoAdapters(),
    ...options,
  });
}

async function pressExport() {
  fireEvent.press(screen.getByRole("button", { name: "Export PDF" }));
  await flushUpdates();
}

test("shows each item with its responsible party and numbered photos", async () => {
  await renderDetail();

  expect(screen.getByText("2. Wet")).toBeOnTheScreen();
  expect(screen.getByText("Responsible party: Shipper")).toBeOnTheScreen();
  expect(screen.getByText("2 · Imported, capture time unknown")).toBeOnTheScreen();
});

test("Export PDF shares the printed file", async () => {
  const { deviceAdapters } = await renderDetail();

  await pressExport();

  expect(deviceAdapters.sharing.sharedFiles).toMatchObject([
    { uri: expect.stringContaining("Damage-report_SHP-1001"), mimeType: "application/pdf" },
  ]);
});

test("export shows its progress, and Cancel stops it", async () => {
  const { deviceAdapters } = await renderDetail();
  let finishEncoding;
  deviceAdapters.photos.encodeJpegDataUri.mockReturnValue(new Promise((resolve) => (finishEncoding = resolve)));
  await pressExport();
  expect(screen.getByRole("progressbar", { name: "Preparing photo 1 of 2" })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  finishEncoding("data:,");
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Export PDF" })).toBeOnTheScreen();
  expect(deviceAdapters.printer.printToFile).not.toHaveBeenCalled();
});

test("a printer failure is shown", async () => {
  const { deviceAdapters } = await renderDetail();
  deviceAdapters.printer.printToFile.mockRejectedValue(new Error("No space left"));

  await pressExport();

  expect(screen.getByText("The PDF wasn't exported")).toBeOnTheScreen();
});

test("a missing report leads back", async () => {
  const { navigation } = await renderDetail({ params: { inspectionId: createTestId() } });

  fireEvent.press(screen.getByRole("button", { name: "Go back" }));

  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test.each([
  [false, "Report not found"],
  [true, "Couldn't load the report"],
])("with isOffline %s, an unknown report shows %j", async (isOffline, expectedTitle) => {
  await renderDetail({ params: { inspectionId: createTestId() }, isOffline });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
