import { fireEvent, screen } from "@testing-library/react-native";

import { createTestId } from "../../testing/fixtures.js";
import { createMemoryAdapters } from "../../testing/memoryAdapters.js";
import { renderApp } from "../../testing/renderApp.js";
import { App } from "../App.js";

const NO_LINKS = { subscribe: () => () => {} };

test("a signed-out user starts on Sign in", async () => {
  await renderApp(App, { isSignedIn: false, deviceAdapters: { links: NO_LINKS } });
  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a crash offers a retry that restores the app", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const subscribe = jest.fn(NO_LINKS.subscribe).mockImplementationOnce(() => {
    throw new Error("subscribe failed");
  });
  await renderApp(App, { deviceAdapters: { links: { subscribe } } });
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("No measurements yet")).toBeOnTheScreen();
});

test("data from a newer version asks for an update", async () => {
  const deviceAdapters = { ...createMemoryAdapters(createTestId), links: NO_LINKS };
  await deviceAdapters.keyValueStore.setItem("cubemark/version", "2");
  await renderApp(App, { isSignedIn: false, deviceAdapters });
  expect(screen.getByText("Cubemark needs an update")).toBeOnTheScreen();
});
