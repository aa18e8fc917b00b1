import { Text } from "react-native";

import { colors, typography } from "../theme/index.js";

const MAX_FONT_SCALE = 2;
// Large numerals are already legible, and would no longer fit their tiles at twice the size.
const MAX_FONT_SCALE_BY_VARIANT = { hero: 1.2, display: 1.3, headline: 1.4 };

/** Text in one of the theme's `typography` variants. */
export function AppText({ variant = "body", color = colors.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
