// The session token, kept in localStorage and shared by the browser's tabs.
import { useSyncExternalStore } from "react";

const TOKEN_KEY = "cubemark.sessionToken";

const listeners = new Set();
let session = readSession();

function readSession(flags) {
  return { token: localStorage.getItem(TOKEN_KEY), isExpired: false, isResettingPassword: false, ...flags };
}

function publishSession(flags) {
  session = readSession(flags);
  listeners.forEach((listener) => listener());
}

window.addEventListener("storage", ({ key }) => {
  if (key === TOKEN_KEY) publishSession();
});

export function getSession() {
  return session;
}

export function subscribeToSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSession() {
  return useSyncExternalStore(subscribeToSession, getSession);
}

/** With `isResettingPassword`, the panel asks for a new password before it shows anything else. */
export function startSession(token, { isResettingPassword = false } = {}) {
  localStorage.setItem(TOKEN_KEY, token);
  publishSession({ isResettingPassword });
}

export function finishPasswordReset() {
  publishSession();
}

export function endSession({ isExpired = false } = {}) {
  localStorage.removeItem(TOKEN_KEY);
  publishSession({ isExpired });
}

/** Ends the session unless `refusedToken` belongs to an earlier one, whose response arrived late. */
export function expireSession(refusedToken) {
  if (refusedToken === session.token) endSession({ isExpired: true });
}
