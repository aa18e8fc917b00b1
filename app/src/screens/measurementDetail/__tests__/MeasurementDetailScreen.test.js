import { fireEvent, screen } from "@testing-library/react-native";

import { buildInspection, buildMeasurement, createTestId } from "../../../../testing/fixtures.js";
import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { MeasurementDetailScreen } from "../MeasurementDetailScreen.js";

const ACTION_NAMES = ["Export CSV", "Start inspection", "Edit", "Delete measurement"];

async function renderDetail(measurement, options) {
  const params = { measurementId: measurement.id };
  const environment = await renderScreen(MeasurementDetailScreen, { params, measurements: [measurement], ...options });
  await flushUpdates();
  return environment;
}

test.each([
  ["a member, on their own record", "member", {}, ACTION_NAMES],
  ["a member, on a colleague's record", "member", { createdBy: createTestId() }, ["Export CSV", "Start inspection"]],
  ["an admin, on a colleague's record", "admin", { createdBy: createTestId() }, ACTION_NAMES],
  ["a viewer, on their own record", "viewer", {}, ["Export CSV"]],
])("offers only the allowed actions to %s", async (_, role, fields, expectedNames) => {
  await renderDetail(buildMeasurement(fields), { workspace: { role } });

  expect(ACTION_NAMES.filter((name) => screen.queryByRole("button", { name }))).toEqual(expectedNames);
});

test("shows the record's fields in the user's units", async () => {
  const measurement = buildMeasurement({ lengthCm: 30.48, barcode: "4006381333931", barcodeType: "ean13" });

  await renderDetail(measurement, { user: { lengthUnit: "in", weightUnit: "lb" } });

  expect(screen.getByLabelText("Length 12 in")).toBeOnTheScreen();
  expect(screen.getByLabelText("Dim weight 16.31 lb")).toBeOnTheScreen();
  expect(screen.getByText("EAN-13")).toBeOnTheScreen();
});

test("opens a linked inspection", async () => {
  const measurement = buildMeasurement({ hasDamage: true });
  const inspection = buildInspection({ measurementId: measurement.id, shipmentRef: "SHP-7" });
  const inspections = [inspection, buildInspection({ shipmentRef: "SHP-8" })];
  const { navigation } = await renderDetail(measurement, { inspections, otherRoutes: ["InspectionDetail"] });

  fireEvent.press(screen.getByRole("button", { name: /SHP-/ }));

  expect(navigation.getCurrentRoute().params).toEqual({ inspectionId: inspection.id });
});

test("offline, it shows the record and says that its history needs a connection", async () => {
  await renderDetail(buildMeasurement(), { isOffline: true });

  expect(screen.getByLabelText("Chargeable weight 12.0 kg")).toBeOnTheScreen();
  expect(screen.getByText("The history needs a connection")).toBeOnTheScreen();
});

test("a record whose upload failed is sent by Retry", async () => {
  const measurement = buildMeasurement();
  async function prepare({ actions, records, workspaceId }) {
    await actions.createMeasurement(workspaceId, measurement);
    await records.updateEntry(measurement.id, (entry) => ({ ...entry, error: { code: "upload_failed", status: 500 } }));
  }
  const { server } = await renderDetail(measurement, { measurements: [], isOffline: true, prepare });
  expect(screen.getByText("Upload failed – retry")).toBeOnTheScreen();

  server.isOffline = false;
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  await flushUpdates();

  expect(screen.getByText("Synced")).toBeOnTheScreen();
});

test("says so when the record was deleted", async () => {
  await renderDetail(buildMeasurement({ deleted: true }));

  expect(screen.getByText("Measurement not found")).toBeOnTheScreen();
});

test("reports an export that fails", async () => {
  const sharing = { shareFile: () => Promise.reject(new Error("No activity found")) };
  await renderDetail(buildMeasurement(), { deviceAdapters: { sharing } });

  fireEvent.press(screen.getByRole("button", { name: "Export CSV" }));

  expect(await screen.findByText("The CSV wasn't exported")).toBeOnTheScreen();
});
