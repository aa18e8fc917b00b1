import { fireEvent, screen } from "@testing-library/react-native";

import { buildMeasurement, buildWorkspace, createTestId } from "../../../../testing/fixtures.js";
import { renderScreen } from "../../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../../testing/simulatedPhone.js";
import { createErrorResponse } from "../../../../testing/stubRecords.js";
import { HomeScreen } from "../HomeScreen.js";

function queryButton(name) {
  return screen.queryByRole("button", { name });
}

test("counts all of today's measurements and lists the last five", async () => {
  const measurements = Array.from({ length: 6 }, (_, index) => buildMeasurement({ reference: `PO-${index}` }));

  await renderScreen(HomeScreen, { measurements });

  expect(screen.getByLabelText("Today: 6 measurements, 72 kg chargeable")).toBeOnTheScreen();
  expect(screen.getAllByText(/^PO-/)).toHaveLength(5);
});

test("a workspace that could not be loaded is not shown as empty", async () => {
  const prepare = ({ feeds, workspaceId }) => feeds.removeValue(workspaceId);

  await renderScreen(HomeScreen, { isOffline: true, prepare });

  expect(screen.getByText("Couldn't load recent measurements")).toBeOnTheScreen();
  expect(screen.queryByText("No measurements yet")).toBeNull();
});

test("a row shows each flag of its record", async () => {
  const flags = { hasDamage: true, needsVerification: true, editedAfterCapture: true };

  await renderScreen(HomeScreen, { measurements: [buildMeasurement({ reference: "PO-1", ...flags })] });

  expect(queryButton(/PO-1/)).toHaveTextContent(/Damage.*Verify.*Edited/);
});

test.each([
  ["an admin of a company", { role: "admin" }, ["Team", "New Measurement", "New Inspection"]],
  ["a member", { role: "member" }, ["New Measurement", "New Inspection"]],
  ["the owner of a personal workspace", { type: "personal" }, ["New Measurement", "New Inspection"]],
  ["a viewer", { role: "viewer" }, []],
])("offers %s only what they can do", async (_, workspace, expectedNames) => {
  await renderScreen(HomeScreen, { workspace });

  expect(["Team", "New Measurement", "New Inspection"].filter(queryButton)).toEqual(expectedNames);
});

test("the offline banner counts the queue and opens it", async () => {
  const prepare = ({ actions, workspaceId }) => actions.createMeasurement(workspaceId, buildMeasurement());
  await renderScreen(HomeScreen, { isOffline: true, prepare, otherRoutes: ["SyncQueue"] });

  fireEvent.press(queryButton(/Offline · 1 item queued/));

  expect(screen.getByText("Route: SyncQueue")).toBeOnTheScreen();
});

test("an unsaved edit resumes on its record", async () => {
  const editedRecord = buildMeasurement();
  const drafts = { measurement: [{ id: editedRecord.id, editedRecord }] };
  const { navigation } = await renderScreen(HomeScreen, { drafts, otherRoutes: ["Review"] });

  fireEvent.press(queryButton(/Resume unsaved changes/));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: "Review", params: { measurementId: editedRecord.id } });
});

test("names another workspace in which a record was refused", async () => {
  const workspaces = [buildWorkspace(), buildWorkspace({ id: createTestId(), name: "Harbour Freight" })];
  const routes = { "POST /measurements": () => Promise.reject(createErrorResponse(403, "forbidden")) };
  const prepare = ({ actions }) => actions.createMeasurement(workspaces[1].id, MANUAL_BOX);

  await renderScreen(HomeScreen, { workspaces, routes, prepare });

  expect(screen.getByText("1 item not sent in Harbour Freight")).toBeOnTheScreen();
});

test("says that a 3D snapshot was left out", async () => {
  const fields = { ...MANUAL_BOX, reference: "PO-1", modelPath: "users/missing.ply" };
  const prepare = ({ actions, workspaceId }) => actions.createMeasurement(workspaceId, fields);

  await renderScreen(HomeScreen, { prepare });

  expect(screen.getByText("The 3D snapshot of PO-1 wasn't kept")).toBeOnTheScreen();
});
