import { AccessibilityInfo, Platform } from "react-native";
import Toast from "react-native-toast-message";

import { playHaptic } from "./haptics.js";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

function showToast({ type, title, message, durationMs }) {
  playHaptic(type);
  Toast.show({ type, text1: title, text2: message, visibilityTime: durationMs });
  // iOS has no live regions.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join(". "));
}

export function showSuccessToast(title, message) {
  showToast({ type: "success", title, message, durationMs: SUCCESS_DURATION_MS });
}

export function showErrorToast(title, message) {
  showToast({ type: "error", title, message, durationMs: ERROR_DURATION_MS });
}
