import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { flushUpdates, renderApp } from "../../../testing/renderApp.js";
import { App } from "../../App.js";

const INVITE = { id: "invite-1", workspaceName: "Harbour Freight", email: "other@example.com", role: "member" };

/** Resolves to a function that opens a URL in the running app. */
async function renderLinkedApp() {
  const subscribe = jest.fn(() => () => {});
  await renderApp(App, { deviceAdapters: { links: { subscribe } }, routes: { "POST /invites/preview": () => INVITE } });
  const [onUrl] = subscribe.mock.lastCall;
  return async function openUrl(url) {
    act(() => void onUrl(url));
    await flushUpdates();
  };
}

function getVisibleModal() {
  return screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible).instance;
}

test("a link closes the open dialog before it shows its own", async () => {
  const openUrl = await renderLinkedApp();
  fireEvent.press(screen.getByRole("button", { name: "Settings" }));
  fireEvent.press(await screen.findByRole("button", { name: "Change password" }));

  await openUrl("cubemark://magic?token=abc");

  expect(await screen.findByText("Sign in with this link?", {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(screen.queryByLabelText("New password")).toBeNull();
});

test("an invite for another account keeps its modal while that account signs out", async () => {
  const openUrl = await renderLinkedApp();
  await openUrl("cubemark://invite?token=abc");
  const modal = getVisibleModal();

  fireEvent.press(screen.getByRole("button", { name: "Sign out and continue" }));
  await flushUpdates();

  expect(screen.getByRole("button", { name: "I already have an account" })).toBeOnTheScreen();
  expect(getVisibleModal() === modal).toBe(true);
});
