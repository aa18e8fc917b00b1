import { listNumberedPhotos } from "@cubemark/common/inspections";
import { formatCount } from "@cubemark/common/numbers";
import { useMutation } from "@tanstack/react-query";

import { ConfirmDialog } from "../../components/Dialog.js";
import { useInspectionActions } from "../../state/inspections.js";

const STORAGE_ERROR = "The report couldn't be saved. Free some storage and try again; your draft is kept.";

/** Confirms and queues `submission`, the validated draft. */
export function SubmitDialog({ submission, onSubmitted, onCancel }) {
  const { submitInspection } = useInspectionActions();
  const mutation = useMutation({ mutationFn: () => submitInspection(submission), onSuccess: onSubmitted });
  const itemText = formatCount(submission.items.length, "damage item");
  const photoText = formatCount(listNumberedPhotos(submission).length, "photo");
  return (
    <ConfirmDialog
      isVisible
      icon="lock-closed-outline"
      title="Submit this report?"
      message={`Submitting locks the report, with its ${itemText} and ${photoText}. A later change needs a correction.`}
      error={mutation.isError && STORAGE_ERROR}
      confirmTitle="Submit and lock"
      cancelTitle="Keep editing"
      isBusy={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onCancel}
    />
  );
}
