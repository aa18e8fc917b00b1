import { useState } from "react";
import { IoClose, IoTrashOutline } from "react-icons/io5";

import { IconTile } from "./Badge.jsx";
import { Button, IconButton } from "./Button.jsx";
import { ConfirmDialog } from "./ConfirmDialog.jsx";
import styles from "./dialogs.module.css";
import { Modal } from "./Modal.jsx";
import { ErrorNotice } from "./Notice.jsx";

/** Submits `form` (from `useSchemaForm`) through `mutation`, and asks before it discards typed text. */
export function FormDialog({ icon, title, submitLabel, isDanger, width = 440, form, mutation, onClose, children }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { isDirty } = form.formState;
  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());

  return (
    <Modal label={title} style={{ width }} isClosedByBackdrop={false} onClose={requestClose}>
      <form className={styles.form} noValidate onSubmit={form.handleSubmit((values) => mutation.mutate(values))}>
        <header>
          <IconTile icon={icon} tone={isDanger ? "danger" : "primary"} size={40} />
          <h2>{title}</h2>
          <IconButton label="Close" icon={IoClose} onClick={requestClose} />
        </header>
        {children}
        <ErrorNotice error={mutation.error} />
        <footer>
          <Button onClick={requestClose}>Cancel</Button>
          <Button type="submit" variant={isDanger ? "danger" : "primary"} isBusy={mutation.isPending}>
            {submitLabel}
          </Button>
        </footer>
      </form>
      {isConfirmingDiscard && (
        <ConfirmDialog
          icon={IoTrashOutline}
          title="Discard your changes?"
          message="What you entered here hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Modal>
  );
}
