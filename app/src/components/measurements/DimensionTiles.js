import { DIMENSION_LABELS } from "@cubemark/common/labels";
import { DIMENSION_KEYS } from "@cubemark/common/measurements";
import { DIMENSION_TONES } from "@cubemark/common/tokens";
import { formatAmount } from "@cubemark/common/units";
import { useState } from "react";
import { useController, useFormState } from "react-hook-form";
import { Pressable, StyleSheet, TextInput, View } from "react-native";

import { colors, radii, scaleSize, sizes, spacing, tones, typography } from "../../theme/index.js";
import { AppText } from "../AppText.js";
import { FieldError } from "../FieldFrame.js";

// Six characters, as in "157.48", must fit a third of a small phone.
const MAX_FONT_SCALE = 1.15;

function TileLabel({ dimensionKey, unit }) {
  return (
    <AppText aria-hidden variant="label" color={tones[DIMENSION_TONES[dimensionKey]].solid} align="center">
      {DIMENSION_LABELS[dimensionKey]}{" "}
      <AppText variant="caption" color={colors.mutedText}>
        {unit}
      </AppText>
    </AppText>
  );
}

/** Length, width and height as three read-only tiles. */
export function DimensionValues({ dimensions, unit }) {
  return (
    <View style={styles.row}>
      {DIMENSION_KEYS.map((key) => {
        const valueText = formatAmount(dimensions[key], unit);
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${DIMENSION_LABELS[key]} ${valueText} ${unit}`}
            style={[styles.tile, styles.valueTile]}
          >
            <TileLabel dimensionKey={key} unit={unit} />
            <AppText variant="headline" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {valueText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function DimensionInput({ form, dimensionKey, unit, isLarge, ...inputProps }) {
  const { field, fieldState } = useController({ control: form.control, name: dimensionKey });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => form.setFocus(dimensionKey)}
      style={[styles.tile, isFocused && styles.focusedTile, fieldState.invalid && styles.invalidTile]}
    >
      <TileLabel dimensionKey={dimensionKey} unit={unit} />
      <TextInput
        ref={ref}
        aria-label={`${DIMENSION_LABELS[dimensionKey]} (${unit})`}
        inputMode="decimal"
        // Off while typing, for the reason given in `TextField`.
        selectTextOnFocus={!isFocused}
        placeholder="0"
        placeholderTextColor={tones.neutral.bright}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, isLarge && styles.largeInput]}
        {...inputProps}
      />
    </Pressable>
  );
}

function DimensionErrors({ control }) {
  const { errors } = useFormState({ control, name: DIMENSION_KEYS });
  const invalidKeys = DIMENSION_KEYS.filter((key) => errors[key]);
  if (invalidKeys.length === 0) return null;
  const labels = invalidKeys.map((key) => DIMENSION_LABELS[key]).join(", ");
  return <FieldError message={`${labels}: ${errors[invalidKeys[0]].message}`} />;
}

/**
 * The three dimension fields of a react-hook-form `form`. With `onSubmit`, the return key moves to the next field
 * and submits from the last one. iOS shows `returnKeyType` as a button above its decimal pad.
 */
export function DimensionInputs({ form, unit, isLarge = false, onSubmit }) {
  function getReturnKeyProps(nextKey) {
    if (!onSubmit || !nextKey) return { returnKeyType: "done", onSubmitEditing: onSubmit };
    return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => form.setFocus(nextKey) };
  }

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        {DIMENSION_KEYS.map((key, index) => (
          <DimensionInput
            key={key}
            form={form}
            dimensionKey={key}
            unit={unit}
            isLarge={isLarge}
            {...getReturnKeyProps(DIMENSION_KEYS[index + 1])}
          />
        ))}
      </View>
      <DimensionErrors control={form.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  tile: {
    flex: 1,
    minWidth: 0,
    justifyContent: "space-between",
    paddingTop: scaleSize(6),
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  valueTile: { gap: scaleSize(2), paddingBottom: spacing.sm },
  focusedTile: { borderColor: tones.primary.solid, backgroundColor: colors.surface },
  invalidTile: { borderColor: tones.danger.solid },
  input: {
    width: "100%",
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    padding: 0,
    fontSize: typography.headline.fontSize,
    fontWeight: typography.headline.fontWeight,
    textAlign: "center",
    color: colors.text,
    // The tile shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  largeInput: { minHeight: scaleSize(64), fontSize: scaleSize(26) },
});
