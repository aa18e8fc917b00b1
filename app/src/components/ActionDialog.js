import { describeError } from "@cubemark/common/api/errorMessages";
import { useMutation } from "@tanstack/react-query";

import { ConfirmDialog } from "./Dialog.js";

/** A `ConfirmDialog` that runs the async `action`, shows its failure, and calls `onClose` when it has succeeded. */
export function ActionDialog({ action, onClose, ...dialogProps }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action, onSuccess: () => onClose() });
  return (
    <ConfirmDialog
      isVisible
      isBusy={isPending}
      error={error && describeError(error)}
      onConfirm={() => mutate()}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
