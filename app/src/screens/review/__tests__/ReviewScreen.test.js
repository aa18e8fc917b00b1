import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildMeasurement, createTestId } from "../../../../testing/fixtures.js";
import { flushUpdates, pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { ReviewScreen } from "../ReviewScreen.js";

const SENSOR_CAPTURE = {
  mode: "box",
  source: "lidar",
  ...{ lengthCm: 50, widthCm: 40, heightCm: 30 },
  ...{ sensorLengthCm: 50, sensorWidthCm: 40, sensorHeightCm: 30 },
  uncertaintyCm: 0.6,
  trackingQuality: "good",
  dimDivisor: 5000,
};

function renderCapture(fields, options) {
  const draft = { id: createTestId(), ...SENSOR_CAPTURE, capturedAt: new Date().toISOString(), ...fields };
  return renderScreen(ReviewScreen, {
    params: { draftId: draft.id },
    drafts: { measurement: [draft] },
    otherRoutes: ["MeasurementDetail", "LiveMeasure"],
    ...options,
  });
}

async function renderEditor(fields) {
  const measurement = buildMeasurement(fields);
  const params = { measurementId: measurement.id };
  return { ...(await renderScreen(ReviewScreen, { params, measurements: [measurement] })), measurement };
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

function listBodies(server, route) {
  return server.listRequests(route).map(({ body }) => body);
}

test("editing a captured dimension updates the weights and shows the sensor's values", async () => {
  await renderCapture();
  expect(screen.queryByText("Edited")).toBeNull();

  await typeText("Height (cm)", "35");

  expect(screen.getByLabelText("Chargeable weight 14.0 kg")).toBeOnTheScreen();
  expect(screen.getByText("Edited")).toBeOnTheScreen();
  expect(screen.getByText("Sensor measured 50 × 40 × 30 cm")).toBeOnTheScreen();
});

test.each([
  ["poor tracking", { trackingQuality: "poor" }],
  ["a side under 10 cm", { heightCm: 6, sensorHeightCm: 6 }],
])("a capture with %s asks to be verified", async (_, fields) => {
  await renderCapture(fields);

  expect(screen.getByText("Verify before operational use")).toBeOnTheScreen();
});

test("an ambiguous weight is shown as it was read", async () => {
  await renderCapture();

  await typeText("Actual weight", "1,250");

  expect(screen.getByText("Read as 1250 kg")).toBeOnTheScreen();
});

test("a blocked save names its fields beside the buttons, until they are corrected", async () => {
  await renderCapture();
  await typeText("Actual weight", "12abc");
  await typeText("Notes", "x".repeat(2001));

  await pressButton("Save");
  expect(screen.getByText("Not saved. Check Actual weight, Notes.")).toBeOnTheScreen();

  await typeText("Notes", "");
  expect(screen.getByText("Not saved. Check Actual weight.")).toBeOnTheScreen();
});

test("an invalid weight shows no chargeable weight, and is not saved", async () => {
  const { server } = await renderCapture();

  await typeText("Actual weight", "15abc");
  await pressButton("Save");

  expect(screen.getByLabelText("Chargeable weight –")).toBeOnTheScreen();
  expect(screen.getByText("Enter a number from 0.01 to 5,000 kg.")).toBeOnTheScreen();
  expect(listBodies(server, "POST /measurements")).toEqual([]);
});

test("Save keeps the divisor of the capture and opens the record", async () => {
  const { server } = await renderCapture({ dimDivisor: 5000 }, { workspace: { dimDivisor: 6000 } });

  await typeText("Reference", " PO-1 ");
  await pressButton("Save");

  expect(listBodies(server, "POST /measurements")).toMatchObject([{ ...SENSOR_CAPTURE, reference: "PO-1" }]);
  expect(screen.getByText("Route: MeasurementDetail")).toBeOnTheScreen();
});

test("Save and next on a resumed capture opens Live Measure in the same mode", async () => {
  const { navigation } = await renderCapture({ mode: "pallet" });

  await pressButton("Save and next");

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "LiveMeasure", params: { mode: "pallet" } });
});

test("a failed save is shown, and the same entries can be saved afterwards", async () => {
  const { server, deviceAdapters } = await renderCapture();
  await typeText("Reference", "PO-1");
  const writes = ["setItem", "multiSet"].map((name) => jest.spyOn(deviceAdapters.keyValueStore, name));
  writes.forEach((write) => write.mockRejectedValue(new Error("SQLITE_FULL")));

  await pressButton("Save");
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  writes.forEach((write) => write.mockRestore());
  await pressButton("Save");

  expect(listBodies(server, "POST /measurements")).toMatchObject([{ reference: "PO-1" }]);
});

test("a resumed form keeps the units in which it was typed", async () => {
  const texts = { lengthCm: "20", widthCm: "10", heightCm: "10", actualWeightKg: "", branchId: "" };
  const values = { ...texts, barcode: "", barcodeType: null, reference: "", notes: "", photos: [] };
  const { server } = await renderCapture({ form: { units: { lengthUnit: "in", weightUnit: "lb" }, values } });

  await pressButton("Save");

  expect(listBodies(server, "POST /measurements")).toMatchObject([{ lengthCm: 50.8, widthCm: 25.4 }]);
});

test("an edit leaves alone a field that a colleague changed meanwhile", async () => {
  const { server, measurement, getUserSession } = await renderEditor({ reference: "PO-1" });
  server.saveMeasurement({ id: measurement.id, reference: "PO-2" });
  await act(() => getUserSession().engine.syncNow());

  await typeText("Notes", "Rewrapped");
  await pressButton("Save");

  expect(server.measurements.get(measurement.id)).toMatchObject({ reference: "PO-2", notes: "Rewrapped" });
});

test("typing over a scanned code drops its symbology and keeps its separators", async () => {
  const { server } = await renderEditor({ barcode: "10AB\u001D211", barcodeType: "code128" });

  await typeText("Barcode", "10AB<GS>212");
  await pressButton("Save");

  expect(listBodies(server, "PATCH /measurements/:id")).toMatchObject([
    { barcode: "10AB\u001D212", barcodeType: null },
  ]);
});

test("an edit that was undone closes without a question and leaves no draft", async () => {
  const { getUserSession } = await renderEditor();

  await typeText("Notes", "Rewrapped");
  await typeText("Notes", "");
  await pressButton("Back");

  expect(screen.getByText("Route: Previous")).toBeOnTheScreen();
  expect(getUserSession().drafts.state.getState()).toEqual({});
});

test("a changed edit asks before it closes", async () => {
  await renderEditor();

  await typeText("Notes", "Rewrapped");
  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
