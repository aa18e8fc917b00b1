import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, Platform, StyleSheet, View } from "react-native";

import { colors, scaleSize, sizes, spacing } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { FieldFrame } from "./FieldFrame.js";
import { Icon } from "./Icon.js";
import { Sheet } from "./Sheet.js";
import { Touchable } from "./Touchable.js";

function OptionPicker({ label, options, value, onChange, style }) {
  // The native pickers do not read `aria-label`.
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => onChange(selectedValue)}
      itemStyle={styles.wheelItem}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
}

// The iOS picker is an inline wheel, so it opens in a sheet and applies its value on Done.
function WheelSelect({ label, options, value, valueLabel, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const [wheelValue, setWheelValue] = useState(value);

  function openSheet() {
    Keyboard.dismiss();
    setWheelValue(value);
    setIsOpen(true);
  }

  function applyWheelValue() {
    setIsOpen(false);
    if (wheelValue !== value) onChange(wheelValue);
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueLabel} onPress={openSheet} style={styles.select}>
        {children}
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        isScrollable={false}
        footer={<Button title="Done" onPress={applyWheelValue} />}
      >
        <OptionPicker label={label} options={options} value={wheelValue} onChange={setWheelValue} />
      </Sheet>
    </>
  );
}

// The Android picker opens the system's dialog when touched, so it lies invisibly over the styled value.
function DialogSelect({ children, ...pickerProps }) {
  return (
    <View style={styles.select}>
      {children}
      <OptionPicker {...pickerProps} style={styles.invisiblePicker} />
    </View>
  );
}

/** A labelled single choice with the platform's picker. `options` is a list of `{value: string, label}`. */
export function PickerField({ label, layout, error, hint, options, value, onChange }) {
  const Select = Platform.OS === "ios" ? WheelSelect : DialogSelect;
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame label={label} layout={layout} error={error} hint={hint}>
      <Select label={label} options={options} value={value} valueLabel={valueLabel} onChange={onChange}>
        <AppText aria-hidden numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon name="chevron-expand" size={18} color={colors.mutedText} />
      </Select>
    </FieldFrame>
  );
}

/** A `PickerField` bound to the react-hook-form field `name`. */
export function FormPickerField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  value: { flex: 1, fontSize: scaleSize(16), fontWeight: "500" },
  wheelItem: { color: colors.text },
  // Screen readers skip a view whose opacity is exactly 0.
  invisiblePicker: { position: "absolute", top: 0, left: 0, width: "100%", height: "100%", opacity: 0.011 },
});
