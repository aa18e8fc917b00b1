import { AccessibilityInfo } from "react-native";

import { showErrorToast } from "../toasts.js";

test("VoiceOver announces a toast", () => {
  showErrorToast("Invite not sent", "Try again.");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Invite not sent. Try again.");
});
