import { Button } from "../../components/Button.jsx";
import { showErrorToast } from "../../components/toastStore.js";
import { useWorkspaceMutation } from "../../workspace/workspaceContext.js";

/** A row's button for a change that needs no confirmation. `subject` tells screen readers which row it acts on. */
export function RowAction({ label, subject, variant, mutationFn, successMessage }) {
  const mutation = useWorkspaceMutation({ mutationFn, successMessage, onError: showErrorToast });
  return (
    <Button
      isSmall
      variant={variant}
      aria-label={`${label} ${subject}`}
      isBusy={mutation.isPending}
      onClick={() => mutation.mutate()}
    >
      {label}
    </Button>
  );
}
