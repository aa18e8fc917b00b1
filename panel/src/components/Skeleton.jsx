import { Card } from "./Card.jsx";
import styles from "./Skeleton.module.css";

export function Skeleton({ width = "100%", height = 14 }) {
  return <span className={styles.block} style={{ width, height }} />;
}

/** Announces its placeholder `children` as one loading status. */
export function LoadingRegion({ className = styles.stack, children }) {
  return (
    <div className={className} role="status" aria-label="Loading">
      {children}
    </div>
  );
}

export function ListSkeleton({ rowCount = 8 }) {
  return (
    <LoadingRegion className={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.row}>
          <Skeleton width={36} height={36} />
          <div className={styles.lines}>
            <Skeleton width={`${45 + ((index * 17) % 30)}%`} height={12} />
            <Skeleton width="30%" height={10} />
          </div>
          <Skeleton width="14%" height={12} />
        </div>
      ))}
    </LoadingRegion>
  );
}

export function PageSkeleton() {
  return (
    <div className={styles.stack}>
      <Skeleton width={220} height={32} />
      <Skeleton width={320} height={14} />
      <Card isFlush>
        <ListSkeleton />
      </Card>
    </div>
  );
}
