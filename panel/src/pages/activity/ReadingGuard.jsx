import { formatCount } from "@cubemark/common/numbers";
import { useEffect, useRef, useState } from "react";
import { IoArrowUp } from "react-icons/io5";

import styles from "./ActivityFeed.module.css";

function useIsInView(elementRef) {
  const [isInView, setIsInView] = useState(true);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setIsInView(entries.at(-1).isIntersecting));
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isInView;
}

/**
 * Renders `children(shownEvents)`. While the reader has scrolled down, points at the list or has the keyboard
 * focus in it, new `events` wait behind a button, so that no row moves.
 */
export function ReadingGuard({ events, children }) {
  const topRef = useRef(null);
  const isTopInView = useIsInView(topRef);
  const [hasPointer, setHasPointer] = useState(false);
  const [hasFocus, setHasFocus] = useState(false);
  const newestSequence = events[0].sequence;
  const [shownSequence, setShownSequence] = useState(newestSequence);

  const isReading = !isTopInView || hasPointer || hasFocus;
  if (!isReading && shownSequence !== newestSequence) setShownSequence(newestSequence);
  const shownEvents = events.filter(({ sequence }) => sequence <= shownSequence);
  const pendingCount = events.length - shownEvents.length;

  function showPendingEvents() {
    setShownSequence(newestSequence);
    topRef.current.focus();
  }

  return (
    <div onPointerMove={() => setHasPointer(true)} onPointerLeave={() => setHasPointer(false)}>
      <div ref={topRef} className={styles.top} tabIndex={-1} />
      <div className={styles.pendingAnchor} aria-live="polite">
        {pendingCount > 0 && (
          <button type="button" onClick={showPendingEvents}>
            <IoArrowUp size={14} aria-hidden />
            {formatCount(pendingCount, "new event")}
          </button>
        )}
      </div>
      <div onFocus={({ target }) => setHasFocus(target.matches(":focus-visible"))} onBlur={() => setHasFocus(false)}>
        {children(shownEvents)}
      </div>
    </div>
  );
}
