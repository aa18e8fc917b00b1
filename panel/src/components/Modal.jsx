import { useLayoutEffect, useRef } from "react";

import { joinClassNames } from "./classNames.js";
import styles from "./Modal.module.css";

/**
 * A native modal dialog that is open while it is mounted. The browser traps the focus and restores it on closing.
 * The focus starts on the descendant with `data-autofocus`, if there is one.
 */
export function Modal({ label, className, isClosedByBackdrop = true, onClose, onKeyDown, children, ...props }) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector("[data-autofocus]")?.focus();
    return () => dialog.close();
  }, []);

  // React bubbles events from nested dialogs, which must close one at a time.
  function requestClose(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // Browsers ignore preventDefault on a repeated cancel event, so Escape is taken at the key press. In a select's
  // option list or during text composition it keeps its own meaning.
  function handleKeyDown(event) {
    const isEscape = event.key === "Escape" && !event.nativeEvent.isComposing && !event.target.matches("option");
    if (isEscape) requestClose(event);
    else onKeyDown?.(event);
  }

  function handleClick({ target }) {
    if (isClosedByBackdrop && target === dialogRef.current) onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={label}
      className={joinClassNames(styles.modal, className)}
      onCancel={requestClose}
      onKeyDown={handleKeyDown}
      onClick={handleClick}
      {...props}
    >
      {children}
    </dialog>
  );
}
