import { useEffect, useEffectEvent, useState } from "react";
import { IoSearchOutline } from "react-icons/io5";

import styles from "./filters.module.css";
import { MAX_SEARCH_LENGTH } from "./filterSchema.js";

const DEBOUNCE_DELAY_MS = 250;

/** Sets the filter `search` after a pause in typing. Refining a search replaces its history entry. */
export function SearchFilter({ placeholder, filters, onChange }) {
  const [draftText, setDraftText] = useState(null);
  const commitDraft = useEffectEvent(() => {
    onChange({ search: draftText }, { replace: "search" in filters });
    setDraftText(null);
  });

  useEffect(() => {
    if (draftText === null) return undefined;
    const timer = setTimeout(() => commitDraft(), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draftText]);

  return (
    <span className={styles.search}>
      <IoSearchOutline size={17} aria-hidden />
      <input
        type="search"
        aria-label="Search"
        placeholder={placeholder}
        maxLength={MAX_SEARCH_LENGTH}
        value={draftText ?? filters.search ?? ""}
        onChange={(event) => setDraftText(event.target.value)}
      />
    </span>
  );
}
