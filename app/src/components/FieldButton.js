import { StyleSheet } from "react-native";

import { spacing } from "../theme/index.js";
import { IconButton } from "./Button.js";

/** An icon button at the end of a field, with its glyph aligned to the field's edge. */
export function FieldButton(iconButtonProps) {
  return <IconButton style={styles.button} {...iconButtonProps} />;
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
