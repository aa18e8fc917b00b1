import { formatCount } from "@cubemark/common/numbers";
import { branchNameSchema } from "@cubemark/common/validation";
import { useState } from "react";
import { IoAdd, IoArchiveOutline, IoBusinessOutline } from "react-icons/io5";
import * as z from "zod";

import { api } from "../../api/client.js";
import { IconTile } from "../../components/Badge.jsx";
import { Button } from "../../components/Button.jsx";
import { Card } from "../../components/Card.jsx";
import { TextField } from "../../components/Field.jsx";
import { FormDialog } from "../../components/FormDialog.jsx";
import { StateMessage } from "../../components/StateMessage.jsx";
import { CellText } from "../../components/Table.jsx";
import { useSchemaForm } from "../../components/useSchemaForm.js";
import { useWorkspace, useWorkspaceMutation } from "../../workspace/workspaceContext.js";
import { RowAction } from "./RowAction.jsx";
import styles from "./team.module.css";

const FORM_SCHEMA = z.object({ name: branchNameSchema });

/** Renames `branch`, or adds a branch without one. */
function BranchDialog({ branch, onClose }) {
  const { workspace } = useWorkspace();
  const form = useSchemaForm(FORM_SCHEMA, { name: branch?.name ?? "" });
  const mutation = useWorkspaceMutation({
    mutationFn: (values) =>
      branch ? api.updateBranch(branch.id, values) : api.createBranch({ workspaceId: workspace.id, ...values }),
    successMessage: branch ? "Branch renamed" : "Branch added",
    onSuccess: onClose,
  });
  return (
    <FormDialog
      icon={IoBusinessOutline}
      title={branch ? "Rename branch" : "Add a branch"}
      submitLabel="Save"
      {...{ form, mutation, onClose }}
    >
      <TextField label="Name" autoComplete="off" data-autofocus {...form.getFieldProps("name")} />
    </FormDialog>
  );
}

function BranchRow({ branch }) {
  const { members } = useWorkspace();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, archived } = branch;
  const memberCount = members.filter(({ branchId }) => branchId === id).length;
  return (
    <li>
      <CellText
        leading={
          <IconTile icon={archived ? IoArchiveOutline : IoBusinessOutline} tone={archived ? "neutral" : "primary"} />
        }
        detail={archived ? "Archived" : `Default branch of ${formatCount(memberCount, "member")}`}
      >
        <strong>{name}</strong>
      </CellText>
      <Button isSmall aria-label={`Rename ${name}`} onClick={() => setIsRenaming(true)}>
        Rename
      </Button>
      <RowAction
        label={archived ? "Restore" : "Archive"}
        subject={name}
        mutationFn={() => api.updateBranch(id, { archived: !archived })}
        successMessage="Branch updated"
      />
      {isRenaming && <BranchDialog branch={branch} onClose={() => setIsRenaming(false)} />}
    </li>
  );
}

export function BranchesCard() {
  const { branches } = useWorkspace();
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <Button icon={IoAdd} onClick={() => setIsAdding(true)}>
      Add branch
    </Button>
  );
  return (
    <Card
      isFlush
      title="Branches"
      description="An archived branch keeps its records, and can't be chosen for new ones."
      aside={addButton}
    >
      {branches.length === 0 ? (
        <StateMessage
          icon={IoBusinessOutline}
          title="No branches yet"
          message="Add one for each warehouse or depot, to compare them on the Branches page."
        />
      ) : (
        <ul className={styles.rows}>
          {branches.map((branch) => (
            <BranchRow key={branch.id} branch={branch} />
          ))}
        </ul>
      )}
      {isAdding && <BranchDialog onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
