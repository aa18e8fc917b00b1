import logoUrl from "../assets/logo.svg";
import styles from "./Logo.module.css";

export function Logo({ nameClassName }) {
  return (
    <span className={styles.logo}>
      <img src={logoUrl} alt="" width={32} height={32} />
      <span className={nameClassName}>Cubemark</span>
    </span>
  );
}
