import { FormDialog } from "../../components/Dialog.js";
import { useSessionActions } from "../../state/session.js";
import { showSuccessToast } from "../../utils/toasts.js";
import { useApiForm } from "../../utils/useApiForm.js";

/**
 * A dialog that sends its form to `saveValues`, refreshes the account, and closes with `notice`.
 * `renderFields(control)` returns its fields.
 */
export function SettingDialog({
  schema,
  defaultValues,
  fieldsByErrorCode,
  saveValues,
  notice,
  renderFields,
  onClose,
  ...dialogProps
}) {
  const { refreshAccount } = useSessionActions();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema,
    defaultValues,
    fieldsByErrorCode,
    async onSubmit(values) {
      await saveValues(values);
      await refreshAccount();
      onClose();
      showSuccessToast(notice);
    },
  });

  return (
    <FormDialog
      submitTitle="Save"
      error={error}
      isBusy={isBusy}
      onSubmit={submitForm}
      onClose={onClose}
      {...dialogProps}
    >
      {renderFields(control)}
    </FormDialog>
  );
}
