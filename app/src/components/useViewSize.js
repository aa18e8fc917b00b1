import { useState } from "react";

/** Returns `[size, onLayout]`. `size` is the view's `{width, height}`, or null while it has no area. */
export function useViewSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) setSize(null);
    else if (width !== size?.width || height !== size?.height) setSize({ width, height });
  }

  return [size, handleLayout];
}
