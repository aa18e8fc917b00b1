import { fireEvent, screen } from "@testing-library/react-native";

import { WORKSPACE_ID, buildInspection, buildMeasurement } from "../../../../testing/fixtures.js";
import { createPhotoAdapters } from "../../../../testing/photoAdapters.js";
import { flushUpdates, pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { InspectionFormScreen } from "../InspectionFormScreen.js";

async function renderForm(options) {
  const environment = await renderScreen(InspectionFormScreen, {
    otherRoutes: ["InspectionDetail"],
    deviceAdapters: createPhotoAdapters(),
    isOffline: true,
    ...options,
  });
  const { drafts, records } = environment.getUserSession();
  return {
    ...environment,
    listDrafts: () => Object.values(drafts.state.getState()).map((item) => item.draft),
    listInspections: () => records.getWorkspaceView(WORKSPACE_ID).inspection,
  };
}

function renderCorrection() {
  const inspection = buildInspection();
  return renderForm({ inspections: [inspection], params: { correctsInspectionId: inspection.id } });
}

test("an untouched form states nothing, and says what each field needs", async () => {
  await renderForm();

  await pressButton("Submit");

  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Enter or scan the shipment reference.",
    "Photo required: each item needs at least one.",
    "Choose the type of damage.",
    "Choose how severe it is.",
  ]);
});

test("typed text is saved as a draft", async () => {
  const { listDrafts } = await renderForm();

  fireEvent.changeText(screen.getByLabelText("Shipment reference"), "SHP-9");
  await pressButton("Back");

  expect(listDrafts()).toMatchObject([{ shipmentRef: "SHP-9", items: [{ responsibleParty: "unknown" }] }]);
  expect(screen.getByText("Draft saved")).toBeOnTheScreen();
});

test.each([
  ["a new form", renderForm],
  ["a correction", renderCorrection],
])("%s that is left unchanged leaves no draft", async (_, renderSubject) => {
  const { listDrafts } = await renderSubject();

  await pressButton("Back");

  expect(listDrafts()).toEqual([]);
});

test("a measurement without a reference suggests its barcode", async () => {
  const measurement = buildMeasurement({ barcode: "]C100106141411234567897" });

  await renderForm({ measurements: [measurement], params: { measurementId: measurement.id } });

  expect(screen.getByLabelText("Shipment reference")).toHaveDisplayValue("00106141411234567897");
});

test("Submit waits for a photo that is still being added", async () => {
  const { deviceAdapters } = await renderCorrection();
  deviceAdapters.photos.encodeJpegFile.mockReturnValue(new Promise(() => {}));

  await pressButton("Take photo");

  expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
});

test("the form cannot be left while a photo is being added", async () => {
  const { deviceAdapters, navigation } = await renderForm();
  deviceAdapters.photos.encodeJpegFile.mockReturnValue(new Promise(() => {}));
  await pressButton("Take photo");

  await pressButton("Back");

  expect(navigation.getCurrentRoute().name).toBe("Subject");
  expect(screen.getByText("Still adding photos")).toBeOnTheScreen();
});

test("text that is typed while a photo is being added is kept", async () => {
  const { deviceAdapters, listDrafts } = await renderForm();
  let finishEncoding;
  deviceAdapters.photos.encodeJpegFile.mockReturnValue(new Promise((resolve) => (finishEncoding = resolve)));
  await pressButton("Take photo");

  fireEvent.changeText(screen.getByLabelText("Notes"), "Left side");
  finishEncoding({ uri: "a", width: 4, height: 3 });
  await flushUpdates();

  expect(listDrafts()).toMatchObject([{ items: [{ notes: "Left side", photos: [{ width: 4 }] }] }]);
});

test("submitting asks first, then queues the report and removes the draft", async () => {
  const { listDrafts, listInspections, navigation } = await renderCorrection();

  await pressButton("Submit");
  expect(screen.getByText(/Submitting locks the report/)).toBeOnTheScreen();
  await pressButton("Submit and lock");

  expect(listInspections().map(({ syncState }) => syncState)).toEqual(["queued", "synced"]);
  expect(listDrafts()).toEqual([]);
  expect(navigation.getCurrentRoute().name).toBe("InspectionDetail");
});

test("a submission that cannot be stored is shown, and the draft is kept", async () => {
  const { deviceAdapters, listDrafts } = await renderCorrection();
  const rejectWrite = () => Promise.reject(new Error("No space left"));
  Object.assign(deviceAdapters.keyValueStore, { setItem: rejectWrite, multiSet: rejectWrite });

  await pressButton("Submit");
  await pressButton("Submit and lock");

  expect(screen.getByText(/The report couldn't be saved/)).toBeOnTheScreen();
  expect(listDrafts()).toHaveLength(1);
});

test("a viewer gets no form", async () => {
  await renderForm({ workspace: { role: "viewer" } });

  expect(screen.getByText("You can't create inspections here")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Submit" })).toBeNull();
});
