import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@cubemark/common/labels";
import { listGrantableRoles } from "@cubemark/common/roles";

import { useWorkspace } from "../../workspace/workspaceContext.js";
import styles from "./team.module.css";

/** Radio buttons for the field `role` of `form`, offering the roles that the user may grant. */
export function RoleField({ form }) {
  const { workspace } = useWorkspace();
  return (
    <fieldset className={styles.roles}>
      <legend>Role</legend>
      {listGrantableRoles(workspace.role).map((role) => (
        <label key={role}>
          <input type="radio" value={role} {...form.register("role")} />
          <span>
            <strong>{ROLE_LABELS[role]}</strong> {ROLE_DESCRIPTIONS[role]}
          </span>
        </label>
      ))}
    </fieldset>
  );
}
