import { useId } from "react";
import { IoChevronDown } from "react-icons/io5";

import styles from "./Field.module.css";

/** Renders `children(controlProps)` with its label, and its `error` or else its `hint`. */
function Field({ label, hint, error, suffix, children }) {
  const id = useId();
  const message = error ?? hint;
  const controlProps = {
    id,
    className: styles.control,
    "aria-invalid": Boolean(error),
    "aria-describedby": message ? `${id}-message` : undefined,
  };
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <div className={styles.frame}>
        {children(controlProps)}
        {suffix && <span className={styles.suffix}>{suffix}</span>}
      </div>
      {message && (
        <p id={`${id}-message`} className={error ? styles.error : styles.hint}>
          {message}
        </p>
      )}
    </div>
  );
}

export function TextField({ label, hint, error, suffix, isMultiline, ...inputProps }) {
  const Control = isMultiline ? "textarea" : "input";
  return (
    <Field label={label} hint={hint} error={error} suffix={suffix}>
      {(controlProps) => <Control {...controlProps} {...inputProps} />}
    </Field>
  );
}

export function SelectField({ label, hint, error, options, ...selectProps }) {
  return (
    <Field label={label} hint={hint} error={error} suffix={<IoChevronDown size={14} aria-hidden />}>
      {(controlProps) => (
        <select {...controlProps} {...selectProps}>
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}

/** Lays its fields out in equal columns. */
export function FieldRow({ children }) {
  return <div className={styles.row}>{children}</div>;
}
