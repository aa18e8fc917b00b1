import { IconTile } from "./Badge.jsx";
import { Button } from "./Button.jsx";
import styles from "./dialogs.module.css";
import { Modal } from "./Modal.jsx";
import { ErrorNotice } from "./Notice.jsx";

/** Confirms a destructive action. With `mutation`, it shows that mutation's progress and error. */
export function ConfirmDialog({ icon, title, message, confirmLabel, cancelLabel = "Cancel", ...props }) {
  const { mutation, onConfirm = () => mutation.mutate(), onClose } = props;
  return (
    <Modal label={title} role="alertdialog" className={styles.confirmDialog} onClose={onClose}>
      <div className={styles.confirmBody}>
        <IconTile icon={icon} tone="danger" size={60} />
        <h2>{title}</h2>
        <p>{message}</p>
        <ErrorNotice error={mutation?.error} />
        <Button variant="danger" isBusy={mutation?.isPending} onClick={onConfirm}>
          {confirmLabel}
        </Button>
        <Button variant="quiet" data-autofocus onClick={onClose}>
          {cancelLabel}
        </Button>
      </div>
    </Modal>
  );
}
