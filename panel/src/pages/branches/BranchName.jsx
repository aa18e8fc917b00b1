import styles from "./BranchChart.module.css";

/** A series' colour swatch and name. */
export function BranchName({ series: { color, name } }) {
  return (
    <span className={styles.branchName} title={name}>
      <i style={{ background: color }} />
      <span>{name}</span>
    </span>
  );
}
