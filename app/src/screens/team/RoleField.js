import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@cubemark/common/labels";
import { listGrantableRoles } from "@cubemark/common/roles";
import { useWatch } from "react-hook-form";

import { FormPickerField } from "../../components/PickerField.js";
import { useWorkspace } from "../../state/workspace.js";

/** The form field `role`, limited to the roles that the user may grant. */
export function RoleField({ control }) {
  const { role: ownRole } = useWorkspace();
  const selectedRole = useWatch({ control, name: "role" });
  const options = listGrantableRoles(ownRole).map((role) => ({ value: role, label: ROLE_LABELS[role] }));
  return (
    <FormPickerField
      control={control}
      name="role"
      label="Role"
      options={options}
      hint={ROLE_DESCRIPTIONS[selectedRole]}
    />
  );
}
