import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

import { spacing } from "../theme/index.js";

// Leaves room for the hint or error under the field.
const FIELD_CLEARANCE = spacing.xxl;

function measureBounds(view) {
  return new Promise((resolve) => view.measureInWindow((_x, top, _width, height) => resolve({ top, height })));
}

async function revealFocusedInput(scrollView, scrollOffset) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView) return;
  const [inputBounds, viewport] = await Promise.all([input, scrollView.getNativeScrollRef()].map(measureBounds));
  const hiddenHeight = inputBounds.top + inputBounds.height + FIELD_CLEARANCE - (viewport.top + viewport.height);
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollOffset + hiddenHeight });
}

/** A `ScrollView` that keeps the focused field in view after the keyboard has shortened it. */
export function FormScrollView({ ref, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const hasFocusRef = useRef(false);
  useImperativeHandle(ref, () => scrollViewRef.current);

  function revealOwnInput() {
    if (hasFocusRef.current && Keyboard.isVisible()) revealFocusedInput(scrollViewRef.current, scrollOffsetRef.current);
  }

  // iOS shortens the view before this event, and Android after it, which `onLayout` reports.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", revealOwnInput);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={revealOwnInput}
      onFocus={() => (hasFocusRef.current = true)}
      onBlur={() => (hasFocusRef.current = false)}
      {...scrollViewProps}
    />
  );
}
