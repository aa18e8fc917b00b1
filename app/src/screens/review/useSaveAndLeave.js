import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { playHaptic } from "../../utils/haptics.js";

/**
 * Validates `form`, saves it once however often `submitForm(options)` is called, and leaves the screen.
 * `onSave(values, options)` resolves to the navigation action. `status` is "idle", "saving", "failed" or "saved".
 */
export function useSaveAndLeave(form, onSave) {
  const navigation = useNavigation();
  const [{ status, error, exitAction }, setOutcome] = useState({ status: "idle" });
  // A second tap can arrive before the render that disables the buttons.
  const isLockedRef = useRef(false);

  // Leaving waits for the render in which the discard guard is off.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  async function saveValues(values, options) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    Keyboard.dismiss();
    setOutcome({ status: "saving" });
    try {
      setOutcome({ status: "saved", exitAction: await onSave(values, options) });
    } catch (saveError) {
      isLockedRef.current = false;
      playHaptic("error");
      setOutcome({ status: "failed", error: saveError });
    }
  }

  function submitForm(options) {
    const reportInvalidForm = () => playHaptic("error");
    return form.handleSubmit((values) => saveValues(values, options), reportInvalidForm)();
  }

  return { status, error, submitForm };
}
