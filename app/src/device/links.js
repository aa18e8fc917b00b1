import * as Linking from "expo-linking";

/** Incoming `cubemark://` links. */
export const links = {
  /** Calls `onUrl` with the link that started the app, if any, and with each later one. Returns an unsubscribe. */
  subscribe(onUrl) {
    const initialUrl = Linking.getLinkingURL();
    if (initialUrl) onUrl(initialUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
