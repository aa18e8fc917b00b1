import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { IoExitOutline, IoTrashOutline } from "react-icons/io5";
import { useNavigate } from "react-router";
import * as z from "zod";

import { api } from "../../api/client.js";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { TextField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { showToast } from "../../components/toastStore.js";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useAccount, useRefreshAccount } from "../../session/account.js";
import { getPagePath } from "../../workspace/paths.js";
import { chooseStartWorkspace } from "../../workspace/startWorkspace.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import styles from "./team.module.css";

/** A mutation after which the user has no access to the open workspace, so the panel moves to another one. */
function useExitMutation(mutationFn, successMessage) {
  const { workspaces } = useAccount();
  const { workspace } = useWorkspace();
  const refreshAccount = useRefreshAccount();
  const navigate = useNavigate();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      const nextWorkspace = chooseStartWorkspace(workspaces.filter(({ id }) => id !== workspace.id));
      navigate(getPagePath(nextWorkspace.id, "branches"), { replace: true });
      showToast(successMessage);
      refreshAccount();
    },
  });
}

function LeaveDialog({ onClose }) {
  const { workspace, user } = useWorkspace();
  const mutation = useExitMutation(() => api.removeMember(workspace.id, user.id), `You left ${workspace.name}`);
  return (
    <ConfirmDialog
      icon={IoExitOutline}
      title={`Leave ${workspace.name}?`}
      message="Your records stay in the workspace. To come back, you need a new invite."
      confirmLabel="Leave workspace"
      {...{ mutation, onClose }}
    />
  );
}

function DeleteDialog({ onClose }) {
  const { workspace } = useWorkspace();
  const nameSchema = z.string().trim().pipe(z.literal(workspace.name, "That isn't the workspace's name."));
  const form = useSchemaForm(z.object({ name: nameSchema }), { name: "" });
  const mutation = useExitMutation(
    ({ name }) => api.deleteWorkspace(workspace.id, name),
    `${workspace.name} was deleted`,
  );
  return (
    <FormDialog
      isDanger
      icon={IoTrashOutline}
      title="Delete this workspace?"
      submitLabel="Delete workspace"
      {...{ form, mutation, onClose }}
    >
      <p>
        Every measurement, damage report and photo in <strong>{workspace.name}</strong> is deleted for all of its
        members. This can&apos;t be undone.
      </p>
      <TextField label="Type the workspace's name" autoComplete="off" data-autofocus {...form.getFieldProps("name")} />
    </FormDialog>
  );
}

function ExitRow({ title, description, buttonLabel, isDisabled, dialog: Dialog }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <li>
      <div>
        <strong>{title}</strong>
        <p className={styles.description}>{description}</p>
      </div>
      <Button variant="dangerOutline" disabled={isDisabled} onClick={() => setIsOpen(true)}>
        {buttonLabel}
      </Button>
      {isOpen && <Dialog onClose={() => setIsOpen(false)} />}
    </li>
  );
}

export function WorkspaceExitCard() {
  const { workspace, members } = useWorkspace();
  const isOwner = workspace.role === "owner";
  const isLastOwner = isOwner && members.filter(({ role }) => role === "owner").length === 1;
  return (
    <Card isFlush title={isOwner ? "Leave or delete" : "Leave"}>
      <ul className={styles.rows}>
        <ExitRow
          title="Leave this workspace"
          description={
            isLastOwner
              ? "You are the only owner. First transfer ownership from a member's menu."
              : "You lose access. Your records stay."
          }
          buttonLabel="Leave"
          isDisabled={isLastOwner}
          dialog={LeaveDialog}
        />
        {isOwner && (
          <ExitRow
            title="Delete this workspace"
            description="Removes all of its records and photos, for everyone."
            buttonLabel="Delete"
            dialog={DeleteDialog}
          />
        )}
      </ul>
    </Card>
  );
}
