import { getInitials } from "@cubemark/common/labels";

import { getToneStyle } from "../styles/designTokens.js";
import styles from "./Badge.module.css";

export function Badge({ tone = "neutral", icon: Icon, children }) {
  return (
    <span className={styles.badge} style={getToneStyle(tone)}>
      {Icon && <Icon size={12} aria-hidden />}
      {children}
    </span>
  );
}

export function BadgeRow({ children }) {
  return <span className={styles.row}>{children}</span>;
}

export function Avatar({ name, tone = "primary" }) {
  return (
    <span className={styles.avatar} style={getToneStyle(tone)} aria-hidden>
      {getInitials(name)}
    </span>
  );
}

/** An icon on a tinted square of `size` pixels. */
export function IconTile({ icon: Icon, tone = "primary", size = 36 }) {
  return (
    <span className={styles.iconTile} style={{ ...getToneStyle(tone), width: size, height: size }} aria-hidden>
      <Icon size={size / 2} />
    </span>
  );
}
