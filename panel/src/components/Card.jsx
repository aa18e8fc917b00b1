import styles from "./Card.module.css";
import { joinClassNames } from "./classNames.js";

/** `aside` sits opposite the title. With `isFlush` the content reaches the card's edges, as a table does. */
export function Card({ title, description, aside, isFlush, className, children }) {
  return (
    <section className={joinClassNames(styles.card, isFlush && styles.flush, className)} aria-label={title}>
      {title && (
        <header className={styles.header}>
          <div>
            <h2>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {aside}
        </header>
      )}
      {children}
    </section>
  );
}
