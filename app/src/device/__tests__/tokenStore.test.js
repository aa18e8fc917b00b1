import * as SecureStore from "expo-secure-store";

import { tokenStore } from "../tokenStore.js";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test("a token can be read until it is deleted", async () => {
  await tokenStore.writeToken("secret");
  expect(await tokenStore.readToken()).toBe("secret");

  await tokenStore.deleteToken();
  expect(await tokenStore.readToken()).toBeNull();
});

test("the token has a key that SecureStore accepts, and stays on this device", async () => {
  await tokenStore.writeToken("secret");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w.-]+$/), "secret", {
    keychainAccessible: "this device",
  });
});
