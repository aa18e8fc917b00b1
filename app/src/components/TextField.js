import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput } from "react-native";

import { colors, scaleSize, sizes, spacing, tones } from "../theme/index.js";
import { AppText } from "./AppText.js";
import { FieldFrame } from "./FieldFrame.js";

/** A labelled `TextInput`. `suffix` is a unit; `accessory` is a node such as a `FieldButton`. */
export function TextField({
  label,
  layout,
  error,
  hint,
  suffix,
  accessory,
  onBlur,
  selectTextOnFocus,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} layout={layout} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholderText}
        cursorColor={tones.primary.solid}
        // Android selects everything again when a focused input is laid out, and the next key would replace it.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          !inputProps.value && styles.emptyInput,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        {...inputProps}
      />
      {Boolean(suffix) && <AppText color={colors.mutedText}>{suffix}</AppText>}
      {accessory}
    </FieldFrame>
  );
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField({ control, name, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: scaleSize(16),
    fontWeight: "500",
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  emptyInput: { fontWeight: "400" },
  multilineInput: { minHeight: scaleSize(88), paddingVertical: spacing.md, textAlignVertical: "top" },
});
