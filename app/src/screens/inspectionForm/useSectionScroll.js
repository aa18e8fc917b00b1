import { useEffect, useEffectEvent, useRef } from "react";

import { getInvalidSection } from "./inspectionSchema.js";

/**
 * Scrolls to the invalid section after each blocked submit. `contentRef` belongs on the view around all sections,
 * and `registerSection(key)` returns the ref of one, where `key` is a result of `getInvalidSection`.
 */
export function useSectionScroll({ submitCount, errors }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const sectionViewsRef = useRef(new Map());

  const scrollToInvalidSection = useEffectEvent(() => {
    const sectionView = sectionViewsRef.current.get(getInvalidSection(errors));
    sectionView?.measureLayout(contentRef.current, (x, y) => scrollRef.current?.scrollTo({ y }));
  });

  // As an effect, this measures after the error messages have moved the sections.
  useEffect(() => scrollToInvalidSection(), [submitCount]);

  function registerSection(key) {
    return (view) => {
      sectionViewsRef.current.set(key, view);
    };
  }

  return { scrollRef, contentRef, registerSection };
}
