import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderScreen } from "../../../testing/renderApp.js";
import { PickerField } from "../PickerField.js";

const OPTIONS = [
  { value: "cm", label: "Centimetres" },
  { value: "in", label: "Inches" },
];

const selectOption = Platform.select({
  ios(value) {
    fireEvent.press(screen.getByRole("button", { name: "Unit" }));
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value);
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  },
  android: (value) => fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", value),
});

test("the platform's picker reports the chosen value once", async () => {
  const onChange = jest.fn();
  await renderScreen(() => <PickerField label="Unit" options={OPTIONS} value="cm" onChange={onChange} />);
  selectOption("in");
  expect(onChange.mock.calls).toEqual([["in"]]);
});

test("screen readers find the picker by its label", async () => {
  await renderScreen(() => <PickerField label="Unit" options={OPTIONS} value="cm" onChange={() => {}} />);
  expect(screen.getByLabelText("Unit")).toBeOnTheScreen();
});
