import { describeError } from "@cubemark/common/api/errorMessages";
import { branchNameSchema } from "@cubemark/common/validation";
import { useMutation } from "@tanstack/react-query";
import * as z from "zod";

import { Button } from "../../components/Button.js";
import { FormDialog } from "../../components/Dialog.js";
import { FormTextField } from "../../components/TextField.js";
import { useApi } from "../../state/services.js";
import { useSessionActions } from "../../state/session.js";
import { useWorkspace } from "../../state/workspace.js";
import { useApiForm } from "../../utils/useApiForm.js";

const branchSchema = z.object({ name: branchNameSchema });

/** Adds a branch, or renames, archives or restores `branch`. */
export function BranchDialog({ branch, onClose }) {
  const api = useApi();
  const { workspace } = useWorkspace();
  const { refreshAccount } = useSessionActions();

  async function saveBranch(fields) {
    await (branch ? api.updateBranch(branch.id, fields) : api.createBranch({ workspaceId: workspace.id, ...fields }));
    await refreshAccount();
    onClose();
  }

  const archiving = useMutation({ mutationFn: () => saveBranch({ archived: !branch.archived }) });
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: branchSchema,
    defaultValues: { name: branch?.name ?? "" },
    fieldsByErrorCode: { branch_name_taken: "name" },
    onSubmit: saveBranch,
  });

  return (
    <FormDialog
      icon="business-outline"
      title={branch ? "Edit branch" : "New branch"}
      submitTitle={branch ? "Save" : "Add"}
      error={archiving.error ? describeError(archiving.error) : error}
      isBusy={isBusy}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Branch name"
        hint={branch && "An archived branch keeps its records, and is not offered for new ones."}
        autoCapitalize="words"
        autoFocus={!branch}
        onSubmitEditing={submitForm}
      />
      {branch && (
        <Button
          title={branch.archived ? "Restore branch" : "Archive branch"}
          icon="archive-outline"
          variant="tinted"
          tone="neutral"
          isCompact
          isBusy={archiving.isPending}
          onPress={() => archiving.mutate()}
        />
      )}
    </FormDialog>
  );
}
