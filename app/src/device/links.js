import * as Linking from "expo-linking";

/** Incoming `cubemark://` links. */
export const links = {
  /** Calls `onUrl` with the link that started the app, if any, and with each later one. Returns an unsubscribe. */
  subscribe(onUrl) {
    // Expo keeps the latest link until it is cleared, and would hand it to the next subscriber as well.
    function deliverUrl(url) {
      Linking.clearInitialURL();
      onUrl(url);
    }

    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) deliverUrl(initialUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  },
};
