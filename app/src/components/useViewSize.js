import { useState } from "react";

/** Returns `[size, onLayout]`. `size` is the view's last non-empty `{width, height}`, or null before its first. */
export function useViewSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) setSize({ width, height });
  }

  return [size, handleLayout];
}
