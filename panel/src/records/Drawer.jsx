import { IoClose } from "react-icons/io5";

import { IconButton } from "../components/Button.jsx";
import { Modal } from "../components/Modal.jsx";
import { LoadingRegion, Skeleton } from "../components/Skeleton.jsx";
import styles from "./Drawer.module.css";

/** A record's side sheet. `label` names the kind of record, and stands in for `title` until the record has loaded. */
export function Drawer({ label, leading, title = label, subtitle, actions, onClose, children }) {
  return (
    <Modal label={label} className={styles.drawer} onClose={onClose}>
      <div className={styles.frame}>
        <header className={styles.header}>
          {leading}
          <div className={styles.heading}>
            <h2>{title}</h2>
            <p>{subtitle}</p>
          </div>
          {actions}
          <IconButton label="Close" icon={IoClose} onClick={onClose} />
        </header>
        <div className={styles.body} role="region" aria-label={`${label} details`} tabIndex={0}>
          {children}
        </div>
      </div>
    </Modal>
  );
}

export function DrawerSkeleton() {
  return (
    <LoadingRegion>
      <Skeleton height={240} />
      <Skeleton height={120} />
      <Skeleton height={180} />
    </LoadingRegion>
  );
}

/** Lists `facts`, each `{label, value, isWide}`, in columns. Facts without a value are left out. */
export function FactList({ facts }) {
  return (
    <dl className={styles.facts}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, isWide }) => (
          <div key={label} data-wide={isWide}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
