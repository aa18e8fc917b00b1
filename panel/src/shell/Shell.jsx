import { useRef } from "react";

import { Logo } from "../components/Logo.jsx";
import { PageSkeleton } from "../components/Skeleton.jsx";
import styles from "./Shell.module.css";

export function Shell({ sidebar, children }) {
  const mainRef = useRef(null);
  return (
    <div className={styles.shell}>
      <header className={styles.sidebar}>
        <button type="button" className={styles.skipButton} onClick={() => mainRef.current.focus()}>
          Skip to content
        </button>
        <div className={styles.brand}>
          <Logo nameClassName={styles.expandedOnly} />
        </div>
        {sidebar}
      </header>
      <main ref={mainRef} className={styles.main} tabIndex={-1}>
        {children}
      </main>
    </div>
  );
}

export function ShellSkeleton() {
  return (
    <Shell>
      <PageSkeleton />
    </Shell>
  );
}
