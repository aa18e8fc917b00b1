import { fireEvent, screen } from "@testing-library/react-native";

import { buildInspection, buildMeasurement } from "../../../../testing/fixtures.js";
import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { createErrorResponse } from "../../../../testing/stubRecords.js";
import { SyncQueueScreen } from "../SyncQueueScreen.js";

function refuseRequest() {
  throw createErrorResponse(422, "unknown_branch");
}

function renderRefusedMeasurement(measurement = buildMeasurement({ reference: "PO-1" })) {
  return renderScreen(SyncQueueScreen, {
    routes: { "POST /measurements": refuseRequest },
    prepare: ({ actions, workspaceId }) => actions.createMeasurement(workspaceId, measurement),
    otherRoutes: ["Review"],
  });
}

async function pressLastButton(name) {
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1));
  await flushUpdates();
}

test("lists waiting changes oldest first", async () => {
  const syncedMeasurement = buildMeasurement({ reference: "PO-2" });
  async function prepare({ actions, workspaceId }) {
    await actions.createMeasurement(workspaceId, buildMeasurement({ reference: "PO-1" }));
    await actions.deleteMeasurement(syncedMeasurement);
  }

  await renderScreen(SyncQueueScreen, { measurements: [syncedMeasurement], isOffline: true, prepare });

  const [first, second] = screen.getAllByText(/^(New|Deleted) measurement/);
  expect(first).toHaveTextContent(/^New/);
  expect(second).toHaveTextContent(/^Deleted/);
});

test("a refused measurement shows its reason and can be edited", async () => {
  const measurement = buildMeasurement();
  const { navigation } = await renderRefusedMeasurement(measurement);
  expect(screen.getByText(/branch no longer exists/)).toBeOnTheScreen();

  await pressLastButton("Edit");

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "Review", params: { measurementId: measurement.id } });
});

test("Discard drops a record only after confirmation", async () => {
  await renderRefusedMeasurement();

  await pressLastButton("Discard");
  expect(screen.getByText("It exists only on this device and will be lost for good.")).toBeOnTheScreen();
  await pressLastButton("Discard");

  expect(screen.getByText("Nothing left to send")).toBeOnTheScreen();
});

test("a refused inspection offers a correction", async () => {
  const inspection = buildInspection();
  const { navigation } = await renderScreen(SyncQueueScreen, {
    routes: { "POST /inspections": refuseRequest },
    prepare: ({ actions, workspaceId }) => actions.submitInspection(workspaceId, inspection),
    otherRoutes: ["InspectionForm"],
  });

  await pressLastButton("Create correction");

  expect(navigation.getCurrentRoute().params).toEqual({ correctsInspectionId: inspection.id });
});
