import { fireEvent, screen } from "@testing-library/react-native";

import { WORKSPACE_ID } from "../../../../testing/fixtures.js";
import { pressButton, renderScreen } from "../../../../testing/renderApp.js";
import { ManualEntryScreen } from "../ManualEntryScreen.js";

function fillDimensions(texts) {
  [/^Length/, /^Width/, /^Height/].forEach((label, index) =>
    fireEvent.changeText(screen.getByLabelText(label), texts[index]),
  );
}

test.each([
  [["17.6", "25", "37.5"], 5000, "3.3 kg"],
  [["50", "40", "30.01"], 5000, "12.1 kg"],
  [["1", "1", "1"], 5000, "0.1 kg"],
  [["400", "400", "400"], 1000, "64,000.0 kg"],
  [["12,5", " 40 ", "30"], 5000, "3.0 kg"],
])("%j at divisor %d weighs %s while it is typed", async (texts, dimDivisor, expectedWeight) => {
  await renderScreen(ManualEntryScreen, { workspace: { dimDivisor } });

  fillDimensions(texts);

  expect(screen.getByText(expectedWeight)).toBeOnTheScreen();
});

test.each(["12abc", "1e3", "-4", "", "400.01"])("a width of %j is refused with the limits", async (text) => {
  await renderScreen(ManualEntryScreen);

  fillDimensions(["50", text, "30"]);
  await pressButton("Continue");

  expect(screen.getByText("Width: Enter a number from 1 to 400 cm.")).toBeOnTheScreen();
});

test("an imperial user gets the limits in inches", async () => {
  await renderScreen(ManualEntryScreen, { user: { lengthUnit: "in" } });

  fillDimensions(["160", "12", "12"]);
  await pressButton("Continue");

  expect(screen.getByText("Length: Enter a number from 0.4 to 157.48 in.")).toBeOnTheScreen();
});

test("Continue hands Review a draft in centimetres, with the mode and divisor", async () => {
  const options = { params: { mode: "pallet" }, user: { lengthUnit: "in" }, otherRoutes: ["Review"] };
  const { navigation, getUserSession } = await renderScreen(ManualEntryScreen, options);

  fillDimensions(["12", "12", ".5"]);
  await pressButton("Continue");

  const { draftId } = navigation.getCurrentRoute().params;
  const draft = getUserSession().drafts.getDraft({ workspaceId: WORKSPACE_ID, kind: "measurement" }, draftId);
  expect(draft).toMatchObject({ mode: "pallet", source: "manual", lengthCm: 30.48, heightCm: 1.27, dimDivisor: 5000 });
});

test("leaving with typed dimensions asks first", async () => {
  await renderScreen(ManualEntryScreen);

  fillDimensions(["50", "", ""]);
  await pressButton("Back");

  expect(screen.getByText("Discard these dimensions?")).toBeOnTheScreen();
});
