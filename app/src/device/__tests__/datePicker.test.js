import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { datePicker } from "../datePicker.js";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the platform's picker receives. */
function openPicker(props) {
  render(<datePicker.DateInput label="From" value="2027-03-28" {...props} />);
  if (Platform.OS === "ios") return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole("button", { name: "From" }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("opens on the given date in the device's time zone", () => {
  expect(openPicker()).toMatchObject({ mode: "date", value: new Date(2027, 2, 28, 12) });
});

test("reports the chosen calendar date, whatever its time of day", () => {
  const onChange = jest.fn();

  openPicker({ onChange }).onValueChange({}, new Date(2027, 0, 5, 23, 59));

  expect(onChange).toHaveBeenCalledWith("2027-01-05");
});
