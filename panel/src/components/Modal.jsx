import { useLayoutEffect, useRef } from "react";

import { joinClassNames } from "./classNames.js";
import styles from "./Modal.module.css";

/**
 * A native modal dialog that is open while it is mounted. The browser traps the focus and restores it on closing.
 * The focus starts on the descendant with `data-autofocus`, if there is one.
 */
export function Modal({ label, className, isClosedByBackdrop = true, onClose, children, ...props }) {
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector("[data-autofocus]")?.focus();
    return () => dialog.close();
  }, []);

  // React bubbles these events from nested dialogs, so each handler checks its target.
  function handleCancel(event) {
    if (event.target !== dialogRef.current) return;
    event.preventDefault();
    onClose();
  }

  // Browsers ignore preventDefault on a repeated Escape, but the owner decides when the dialog goes.
  function reopenDialog({ target }) {
    if (target === dialogRef.current && !target.open) target.showModal();
  }

  function handleClick({ target }) {
    if (isClosedByBackdrop && target === dialogRef.current) onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={label}
      className={joinClassNames(styles.modal, className)}
      onCancel={handleCancel}
      onClose={reopenDialog}
      onClick={handleClick}
      {...props}
    >
      {children}
    </dialog>
  );
}
