import { LIMITS } from "@cubemark/common/limits";
import { createRequiredTextSchema } from "@cubemark/common/validation";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, contentColumnStyle, radii, shadows, spacing } from "../../theme/index.js";
import { FieldButton } from "../FieldButton.js";
import { TextField } from "../TextField.js";

const barcodeSchema = createRequiredTextSchema(LIMITS.barcodeLength, "Type the characters under the barcode.");

/** Takes the code of a label that the camera cannot read. */
export function TypedBarcodePanel({ onSubmit }) {
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState(null);

  function submitText() {
    const { success, data, error } = barcodeSchema.safeParse(text);
    if (success) onSubmit(data);
    else setErrorMessage(error.issues[0].message);
  }

  return (
    <View style={styles.panel}>
      <TextField
        label="Or type the code"
        placeholder="As printed on the label"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
        accessory={<FieldButton icon="arrow-forward-circle" label="Use this code" onPress={submitText} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...contentColumnStyle,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.floatingPanel,
    boxShadow: shadows.floating,
  },
});
