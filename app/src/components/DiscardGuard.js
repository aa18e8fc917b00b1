import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ConfirmDialog } from "./Dialog.js";

/**
 * Asks before the screen is left, by any back action, while `isActive`. `onDiscard` runs before it is left.
 * A screen that navigates away after saving must first render this with `isActive` false.
 */
export function DiscardGuard({ isActive, title, message, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardAndLeave() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      icon="trash-outline"
      tone="danger"
      title={title}
      message={message}
      confirmTitle="Discard"
      cancelTitle="Keep editing"
      onConfirm={discardAndLeave}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
