import Toast from "react-native-toast-message";

import { playHaptic } from "./haptics.js";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

export function showSuccessToast(title, message) {
  playHaptic("success");
  Toast.show({ type: "success", text1: title, text2: message, visibilityTime: SUCCESS_DURATION_MS });
}

export function showErrorToast(title, message) {
  playHaptic("error");
  Toast.show({ type: "error", text1: title, text2: message, visibilityTime: ERROR_DURATION_MS });
}
