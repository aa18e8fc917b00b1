import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from "expo-haptics";

const HAPTIC_PLAYERS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  confirm: () => impactAsync(ImpactFeedbackStyle.Medium),
  placePoint: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** @param {keyof HAPTIC_PLAYERS} kind */
export function playHaptic(kind) {
  // A device without a vibration motor rejects, which the user does not need to know.
  HAPTIC_PLAYERS[kind]().catch(() => {});
}
