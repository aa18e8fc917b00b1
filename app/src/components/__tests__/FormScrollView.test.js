import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Keyboard, TextInput } from "react-native";

import { spacing } from "../../theme/index.js";
import { FormScrollView } from "../FormScrollView.js";

const SCROLL_OFFSET = 40;

function createMeasuredView(top, height) {
  return { measureInWindow: (callback) => callback(0, top, 360, height) };
}

/** Focuses a field at `inputTop`, shortens the view to end at 400, and returns the `scrollTo` mock. */
async function openKeyboard({ inputTop }) {
  const ref = createRef();
  render(<FormScrollView ref={ref} aria-label="Form" />);
  jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(createMeasuredView(inputTop, 44));
  Object.assign(ref.current, { getNativeScrollRef: () => createMeasuredView(100, 300), scrollTo: jest.fn() });
  const form = screen.getByLabelText("Form");

  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: SCROLL_OFFSET } } });
  fireEvent(form, "focus");
  await act(async () => fireEvent(form, "layout"));
  return ref.current.scrollTo;
}

test("scrolls a covered field to just above the keyboard", async () => {
  const scrollTo = await openKeyboard({ inputTop: 556 });

  expect(scrollTo).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 200 + spacing.xxl });
});

test("leaves a visible field where it is", async () => {
  expect(await openKeyboard({ inputTop: 200 })).not.toHaveBeenCalled();
});
