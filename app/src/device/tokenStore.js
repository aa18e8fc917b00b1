import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "cubemark.sessionToken";

/** Keeps the session token in the keychain or keystore. `readToken` resolves to null when there is none. */
export const tokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // Readable while the screen is locked, and never restored to another device.
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
