import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../../testing/renderApp.js";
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
