import { pickChangedFields } from "@cubemark/common/measurementForm";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";

// The content security policy forbids the code generation that zod would otherwise try.
z.config({ jitless: true });

/**
 * Returns react-hook-form's form for `schema`, with two additions. `getFieldProps(name)` binds a field and its error.
 * `pickChanges(values)` keeps the submitted values that differ from those that the form started with, so that saving
 * never reverts a field that someone else has changed since.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, defaultValues: initialTexts } = form.formState;
  return {
    ...form,
    getFieldProps: (name) => ({ ...form.register(name), error: errors[name]?.message }),
    pickChanges: (values) => pickChangedFields(schema.parse(initialTexts), values),
  };
}
