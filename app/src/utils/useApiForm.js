import { describeError } from "@cubemark/common/api/errorMessages";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { playHaptic } from "./haptics.js";

/**
 * A form whose `onSubmit(values)` calls the API. A failure keeps the typed text and appears as `error`, or on the
 * field that `fieldsByErrorCode` names for its code.
 */
export function useApiForm({ schema, defaultValues, onSubmit, fieldsByErrorCode = {} }) {
  const { control, handleSubmit, setError, formState } = useForm({ resolver: zodResolver(schema), defaultValues });

  function showFailure(error) {
    playHaptic("error");
    const invalidField = Object.keys(error.fields ?? {}).find((name) => name in defaultValues);
    const fieldName = fieldsByErrorCode[error.code] ?? invalidField ?? "root";
    setError(fieldName, { message: describeError(error) });
  }

  const validateAndSubmit = handleSubmit((values) => onSubmit(values).catch(showFailure));
  return {
    control,
    submitForm: () => validateAndSubmit(),
    isBusy: formState.isSubmitting,
    isDirty: formState.isDirty,
    error: formState.errors.root?.message,
  };
}
