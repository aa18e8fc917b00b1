import styles from "./FieldChanges.module.css";

/** Shows rows of `listFieldChanges` as chips. Long values are clipped unless `isExpanded`. */
export function FieldChanges({ changes, isExpanded }) {
  if (changes.length === 0) return null;
  return (
    <div className={styles.changes} data-expanded={isExpanded}>
      {changes.map(({ key, label, beforeText, afterText }) => (
        <span key={key} className={styles.change}>
          {label}{" "}
          {beforeText !== null && (
            <>
              <del>{beforeText}</del> →{" "}
            </>
          )}
          <ins>{afterText}</ins>
        </span>
      ))}
    </div>
  );
}
