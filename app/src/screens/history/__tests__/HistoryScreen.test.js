import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildInspection, buildMeasurement } from "../../../../testing/fixtures.js";
import { flushUpdates, renderScreen } from "../../../../testing/renderApp.js";
import { TYPING_PAUSE_MS } from "../../../state/useDebouncedText.js";
import { HistoryScreen } from "../HistoryScreen.js";

function renderHistory(options) {
  const measurements = ["PO-1", "PO-2", "SO-3"].map((reference) => buildMeasurement({ reference }));
  return renderScreen(HistoryScreen, { measurements, ...options });
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function searchFor(text) {
  fireEvent.changeText(screen.getByLabelText("Search"), text);
  await act(() => new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS)));
  await flushUpdates();
}

test("groups records by the workspace's days, across a daylight-saving change", async () => {
  const instants = ["2026-03-29T22:00:00.000Z", "2026-03-29T21:30:00.000Z", "2026-03-28T23:00:00.000Z"];
  const measurements = instants.map((capturedAt) => buildMeasurement({ capturedAt }));

  await renderHistory({ measurements, workspace: { timeZone: "Europe/Amsterdam" } });

  const headings = screen.getAllByText(/Mar 2026/).map((heading) => heading.props.children);
  expect(headings).toEqual(["Monday, 30 Mar 2026", "Sunday, 29 Mar 2026"]);
});

test("unticking one record after Select all keeps the others", async () => {
  await renderHistory();
  await pressControl("button", "Select");

  await pressControl("button", "Select all");
  await pressControl("checkbox", /PO-2/);

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("a new search empties the selection, so that no hidden record is exported", async () => {
  await renderHistory();
  await pressControl("button", "Select");
  await pressControl("button", "Select all");

  await searchFor("po");

  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

test("the Android back button ends the selection", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderHistory();
  await pressControl("button", "Select");

  act(() => void addListener.mock.lastCall[1]());

  expect(screen.getByRole("button", { name: "Select" })).toBeOnTheScreen();
});

test("the search also applies to inspections", async () => {
  await renderHistory({ inspections: ["SHP-1", "SHP-2"].map((shipmentRef) => buildInspection({ shipmentRef })) });

  await searchFor("shp-2");
  await pressControl("radio", "Inspections");

  expect(screen.getByText(/^SHP-/)).toHaveTextContent("SHP-2");
});

test("a viewer's empty history does not offer New Measurement", async () => {
  await renderHistory({ measurements: [], workspace: { role: "viewer" } });

  expect(screen.getByText("No measurements yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New Measurement" })).toBeNull();
});
