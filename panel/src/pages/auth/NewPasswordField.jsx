import { LIMITS } from "@cubemark/common/limits";

import { TextField } from "../../components/Field.jsx";

export function NewPasswordField({ label = "New password", ...props }) {
  const hint = `At least ${LIMITS.minPasswordLength} characters.`;
  return <TextField label={label} type="password" autoComplete="new-password" hint={hint} {...props} />;
}
