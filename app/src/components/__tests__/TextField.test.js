import { fireEvent, render, screen } from "@testing-library/react-native";

import { TextField } from "../TextField.js";

test("selectTextOnFocus is off while the input has the focus", () => {
  render(<TextField label="Barcode" value="4006381333931" selectTextOnFocus />);
  const input = screen.getByLabelText("Barcode");
  expect(input).toHaveProp("selectTextOnFocus", true);
  fireEvent(input, "focus");
  expect(input).toHaveProp("selectTextOnFocus", false);
});
