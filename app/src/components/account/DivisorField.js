import { describeDivisorExample, DIVISOR_PRESET_OPTIONS } from "@cubemark/common/divisors";
import { divisorSchema } from "@cubemark/common/validation";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { FormTextField } from "../TextField.js";

/** The form field `dimDivisor`, with its presets and a worked example. */
export function DivisorField({ control }) {
  const { field } = useController({ control, name: "dimDivisor" });
  const { data: dimDivisor } = divisorSchema.safeParse(field.value);
  return (
    <View style={styles.stack}>
      <FormTextField
        control={control}
        name="dimDivisor"
        label="Divisor"
        suffix="cm³/kg"
        inputMode="numeric"
        hint={dimDivisor ? describeDivisorExample(dimDivisor) : "Your carrier's rate sheet gives this figure."}
      />
      <SegmentedControl
        label="Common divisors"
        options={DIVISOR_PRESET_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
