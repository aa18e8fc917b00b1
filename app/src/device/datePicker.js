import { getDeviceTimeZone, getLocalDate } from "@cubemark/common/dates";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import { Platform, Pressable } from "react-native";

/**
 * Edits a calendar date with the platform's picker. iOS shows its own compact control. Android opens a dialog when
 * `children`, the formatted value, is touched.
 * @param {object} props
 * @param {string} props.label The accessibility label.
 * @param {string} props.value YYYY-MM-DD.
 * @param {(value: string) => void} props.onChange
 */
function DateInput({ label, value, onChange, children }) {
  const pickerProps = {
    mode: "date",
    value: parseISO(`${value}T12:00:00`),
    onValueChange: (_event, date) => onChange(getLocalDate(date, getDeviceTimeZone())),
  };

  if (Platform.OS === "ios") {
    return <DateTimePicker {...pickerProps} accessibilityLabel={label} display="compact" themeVariant="light" />;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      {children}
    </Pressable>
  );
}

export const datePicker = { DateInput };
