import { useEffect, useRef } from "react";
import { IoAlertCircle, IoCheckmarkCircle } from "react-icons/io5";

import styles from "./Toaster.module.css";
import { useToast } from "./toastStore.js";

export function Toaster() {
  const toast = useToast();
  const toastRef = useRef(null);

  // As a popover that is reopened for each message, the toast is drawn above any open dialog.
  useEffect(() => {
    const element = toastRef.current;
    element?.showPopover();
    return () => element?.hidePopover();
  }, [toast]);

  const Icon = toast?.isError ? IoAlertCircle : IoCheckmarkCircle;
  return (
    <div aria-live="polite">
      {toast && (
        <div ref={toastRef} popover="manual" className={styles.toast} data-error={toast.isError}>
          <Icon size={20} aria-hidden />
          {toast.message}
        </div>
      )}
    </div>
  );
}
