import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

export const network = {
  /**
   * Calls `listener` when the network changes, and when the app enters or leaves the foreground. The reported
   * network state can be wrong either way, so it is not passed on. Returns a function that unsubscribes.
   */
  subscribe(listener) {
    const subscriptions = [
      addNetworkStateListener(() => listener()),
      AppState.addEventListener("change", () => listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
