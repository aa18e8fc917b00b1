import { formatNumber } from "@cubemark/common/numbers";
import { UNITS_BY_SYSTEM, formatDimensions, formatWeight } from "@cubemark/common/units";
import { divisorSchema } from "@cubemark/common/validation";
import { computeWeights } from "@cubemark/common/weights";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/index.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { FormTextField } from "../TextField.js";

const PRESET_OPTIONS = ["5000", "6000", "4000", "3000"].map((value) => ({ value, label: value }));
const EXAMPLE_BOX = { lengthCm: 50, widthCm: 40, heightCm: 30 };

// The divisor is in cm³/kg, so the example is metric for every user.
function describeExample(dimDivisor) {
  const { metric } = UNITS_BY_SYSTEM;
  const { volumeCm3, dimWeightKg } = computeWeights({ ...EXAMPLE_BOX, dimDivisor });
  const calculation = `${formatNumber(volumeCm3)} cm³ ÷ ${dimDivisor} = ${formatWeight(dimWeightKg, metric)}`;
  return `A ${formatDimensions(EXAMPLE_BOX, metric)} box: ${calculation}`;
}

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
        hint={dimDivisor ? describeExample(dimDivisor) : "Your carrier's rate sheet gives this figure."}
      />
      <SegmentedControl
        label="Common divisors"
        options={PRESET_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
