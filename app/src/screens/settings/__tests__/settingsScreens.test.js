import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../../testing/renderApp.js";
import { SettingsScreen } from "../SettingsScreen.js";
import { TimeZoneScreen } from "../TimeZoneScreen.js";
import { searchTimeZones } from "../timeZones.js";

test("a personal workspace cannot be left or deleted", async () => {
  await renderScreen(SettingsScreen, { workspace: { type: "personal" } });
  expect(screen.getByText("5000 cm³/kg")).toBeOnTheScreen();
  expect(screen.queryByText(/(Leave|Delete) workspace/)).toBeNull();
});

test("deleting a workspace needs its exact name", async () => {
  await renderScreen(SettingsScreen);
  fireEvent.press(screen.getByText("Delete workspace"));
  fireEvent.changeText(screen.getByLabelText("Workspace name"), "Test");
  fireEvent.press(screen.getByRole("button", { name: "Delete for everyone" }));
  expect(await screen.findByText("Type the name exactly as it is shown.")).toBeOnTheScreen();
});

test("a time zone search without a match says so", async () => {
  await renderScreen(TimeZoneScreen);
  fireEvent.changeText(screen.getByLabelText("City or country"), "Atlantis");
  expect(screen.getByText("No matches")).toBeOnTheScreen();
});

test("a time zone is found by a city typed without its accent", () => {
  expect(searchTimeZones("krakow", "UTC")).toMatchObject([{ name: "Europe/Warsaw" }]);
});

test("the current time zone comes first, also under its former name", () => {
  expect(searchTimeZones("", "Asia/Calcutta")[0]).toMatchObject({ name: "Asia/Kolkata", isCurrent: true });
});
