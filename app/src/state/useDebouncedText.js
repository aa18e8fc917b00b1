import { useEffect, useState } from "react";

export const TYPING_PAUSE_MS = 250;

/** Follows `text` once typing has paused, so that a server search is not sent for every character. */
export function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
