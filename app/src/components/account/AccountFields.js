import { LIMITS } from "@cubemark/common/limits";
import { useState } from "react";

import { FieldButton } from "../FieldButton.js";
import { FormTextField } from "../TextField.js";

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined}
      accessory={
        <FieldButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide password" : "Show password"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}

export function MailCodeField(fieldProps) {
  return (
    <FormTextField
      name="code"
      label="Code"
      placeholder="6 digits"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
