import { describeError } from "@cubemark/common/api/errorMessages";
import { useSyncExternalStore } from "react";

const TOAST_DURATION_MS = 5000;

const listeners = new Set();
let currentToast = null;
let dismissTimer = null;

function publishToast(toast) {
  currentToast = toast;
  listeners.forEach((listener) => listener());
}

function subscribeToToast(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows `message` in place of any earlier toast. */
export function showToast(message, { isError = false } = {}) {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(() => publishToast(null), TOAST_DURATION_MS);
  publishToast({ message, isError });
}

export function showErrorToast(error) {
  showToast(describeError(error), { isError: true });
}

export function useToast() {
  return useSyncExternalStore(subscribeToToast, () => currentToast);
}
