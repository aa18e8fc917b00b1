import { IoArrowDown, IoArrowUp, IoSwapVertical } from "react-icons/io5";

import { Button } from "./Button.jsx";
import { ErrorNotice } from "./Notice.jsx";
import styles from "./Table.module.css";

/**
 * A table whose cells take these attributes: `data-numeric` aligns to the right, and `data-from="medium"` or
 * `data-from="wide"` hides a column until the table is that wide. `data-until` does the opposite.
 */
export function Table({ label, isStale, children }) {
  return (
    <div className={styles.container} data-stale={isStale}>
      <table className={styles.table} aria-label={label} aria-busy={isStale}>
        {children}
      </table>
    </div>
  );
}

/** A click anywhere in the row, other than on a control, follows the row's first link. */
export function LinkRow({ isHighlighted, children }) {
  function followLink({ target, currentTarget }) {
    const isSelectingText = !document.getSelection().isCollapsed;
    if (isSelectingText || target.closest("a, button, label")) return;
    const link = currentTarget.querySelector("a");
    link.focus({ preventScroll: true });
    link.click();
  }

  return (
    <tr className={styles.linkRow} data-highlighted={isHighlighted} onClick={followLink}>
      {children}
    </tr>
  );
}

/** A cell's main line, with an optional line of `detail` below it and a `leading` picture before both. */
export function CellText({ leading, detail, children }) {
  return (
    <div className={styles.cellText}>
      {leading}
      <div>
        <div className={styles.mainLine}>{children}</div>
        {detail && <div className={styles.detailLine}>{detail}</div>}
      </div>
    </div>
  );
}

export function CheckboxLabel({ label, isIndeterminate = false, ...inputProps }) {
  const setIndeterminate = (input) => {
    if (input) input.indeterminate = isIndeterminate;
  };
  return (
    <label className={styles.checkbox}>
      <input ref={setIndeterminate} type="checkbox" aria-label={label} {...inputProps} />
    </label>
  );
}

const SORT_STATES = {
  asc: { ariaSort: "ascending", Icon: IoArrowUp },
  desc: { ariaSort: "descending", Icon: IoArrowDown },
};

/** `order` is "asc" or "desc" when the table is sorted by this column, and otherwise null. */
export function SortHeader({ label, order, onSort, ...props }) {
  const { ariaSort, Icon = IoSwapVertical } = SORT_STATES[order] ?? {};
  return (
    <th scope="col" aria-sort={ariaSort} {...props}>
      <button type="button" className={styles.sortButton} onClick={() => onSort(order === "desc" ? "asc" : "desc")}>
        {label}
        <Icon size={13} aria-hidden />
      </button>
    </th>
  );
}

/** The end of a list that `query`, an infinite query, fills page by page. */
export function ListFooter({ query, summary }) {
  return (
    <footer className={styles.footer}>
      <span>{summary}</span>
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button isSmall isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show more
        </Button>
      )}
    </footer>
  );
}
