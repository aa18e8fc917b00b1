import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../../testing/simulatedPhone.js";
import { CreateWorkspaceScreen } from "../CreateWorkspaceScreen.js";
import { WorkspacePickerScreen } from "../WorkspacePickerScreen.js";

test("the picker lists the stored workspaces and roles while offline", async () => {
  await renderScreen(WorkspacePickerScreen, { isOffline: true, workspace: { role: "viewer" } });
  expect(screen.getByRole("button", { name: /Test Freight/ })).toHaveTextContent(/Viewer/);
});

test("leaving a half-filled new workspace asks first", async () => {
  await renderScreen(CreateWorkspaceScreen);
  fireEvent.changeText(screen.getByLabelText("Company name"), "Harbor Lines");
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(await screen.findByText("Discard this workspace?")).toBeOnTheScreen();
});

test("the picker counts the unsent records of a workspace that is not open", async () => {
  const prepare = ({ actions, workspaceId }) => actions.createMeasurement(workspaceId, MANUAL_BOX);
  await renderScreen(WorkspacePickerScreen, { isOffline: true, isWorkspaceOpen: false, prepare });
  expect(screen.getByText("1 unsent item here")).toBeOnTheScreen();
});
