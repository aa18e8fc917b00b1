import styles from "./SegmentedControl.module.css";

export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <div className={styles.track} role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
