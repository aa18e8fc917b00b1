import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { network } from "../network.js";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  addNetworkStateListener.mockReturnValue(subscription);
  jest.spyOn(AppState, "addEventListener").mockReturnValue(subscription);
});

test("every network and foreground change calls the listener, also one that reports no connection", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  addNetworkStateListener.mock.calls[0][0]({ isConnected: false });
  AppState.addEventListener.mock.calls[0][1]("active");

  expect(listener).toHaveBeenCalledTimes(2);
});

test("unsubscribing removes both subscriptions", () => {
  network.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});
