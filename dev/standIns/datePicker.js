import { View } from "react-native";

const INVISIBLE_OVERLAY_STYLE = { position: "absolute", inset: 0, width: "100%", opacity: 0.01, cursor: "pointer" };

/** The browser's date input, lying invisibly over the formatted value. */
function DateInput({ label, value, onChange, children }) {
  return (
    <View>
      {children}
      <input
        type="date"
        aria-label={label}
        value={value}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={INVISIBLE_OVERLAY_STYLE}
      />
    </View>
  );
}

export const datePicker = { DateInput };
