import styles from "./Page.module.css";

export function DocumentTitle({ title }) {
  return <title>{`${title} · Cubemark`}</title>;
}

export function Page({ title, subtitle, actions, children }) {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <header className={styles.header}>
        <div>
          <h1>{title}</h1>
          <p>{subtitle}</p>
        </div>
        <div className={styles.actions}>{actions}</div>
      </header>
      {children}
    </div>
  );
}
