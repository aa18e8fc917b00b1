import { useEffect, useEffectEvent } from "react";
import { Modal } from "react-native";

// Longer than the fade, which reports no event once its modal is unmounted.
const DISMISS_DURATION_MS = 500;

// One for each visible modal, in the order of opening.
const closeHandlers = new Set();

/** Closes the visible modals, topmost first. iOS refuses to present a modal beside one that is open or closing. */
export async function closeModals() {
  for (const closeModal of [...closeHandlers].reverse()) {
    closeModal();
    await new Promise((resolve) => setTimeout(resolve, DISMISS_DURATION_MS));
  }
}

/** A fading, edge-to-edge `Modal`. The Android back button and `closeModals` call `onClose`. */
export function AppModal({ isVisible, isTransparent = false, label, onClose, children }) {
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    if (!isVisible) return undefined;
    const closeModal = () => requestClose();
    closeHandlers.add(closeModal);
    return () => {
      closeHandlers.delete(closeModal);
    };
  }, [isVisible]);

  return (
    <Modal
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
