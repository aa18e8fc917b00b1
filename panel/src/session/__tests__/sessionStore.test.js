import { expect, test } from "vitest";

import { expireSession, getSession, startSession } from "../sessionStore.js";

test("a refusal of the current token ends the session as expired", () => {
  startSession("current");

  expireSession("current");

  expect(getSession()).toMatchObject({ token: null, isExpired: true });
});

test("a late refusal of an earlier token keeps the new session", () => {
  startSession("current");

  expireSession("earlier");

  expect(getSession().token).toBe("current");
});

test("signing out in another tab ends the session here", () => {
  startSession("current");
  const key = localStorage.key(0);

  localStorage.removeItem(key);
  window.dispatchEvent(new StorageEvent("storage", { key }));

  expect(getSession().token).toBeNull();
});
