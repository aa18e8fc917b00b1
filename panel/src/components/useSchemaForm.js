import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";

// The content security policy forbids the code generation that zod would otherwise try.
z.config({ jitless: true });

/** Returns react-hook-form's form for `schema`, and `getFieldProps(name)`, which binds a field and its error. */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors } = form.formState;
  return { ...form, getFieldProps: (name) => ({ ...form.register(name), error: errors[name]?.message }) };
}
