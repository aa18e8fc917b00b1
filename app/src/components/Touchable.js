import { Pressable } from "react-native";

import { DISABLED_OPACITY, PRESSED_OPACITY } from "../theme/index.js";
import { playHaptic } from "../utils/haptics.js";

/** The base of every control: a button role, a pressed and a disabled look, and a light haptic. */
export function Touchable({ onPress, isDisabled = false, role = "button", style, ...pressableProps }) {
  function handlePress() {
    playHaptic("tap");
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
