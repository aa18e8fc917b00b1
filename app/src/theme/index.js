import { COLORS, RADII, SHADOWS, SPACING, TONES } from "@cubemark/common/tokens";
import { Dimensions } from "react-native";

const TABLET_MIN_SIDE = 600;
const TABLET_SCALE = 1.2;

const { width, height } = Dimensions.get("window");
const sizeScale = Math.min(width, height) >= TABLET_MIN_SIDE ? TABLET_SCALE : 1;

/** Converts a size designed for a phone to this device: tablets grow by a fifth. */
export function scaleSize(size) {
  return Math.round(size * sizeScale);
}

function scaleSizes(sizes) {
  return Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, scaleSize(size)]));
}

function createTextStyle(fontSize, lineHeight, fontWeight, otherStyles) {
  return { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight), fontWeight, ...otherStyles };
}

const TABULAR_NUMERALS = { fontVariant: ["tabular-nums"] };

export const colors = COLORS;
export const tones = TONES;
export const shadows = SHADOWS;
export const radii = { ...scaleSizes(RADII), pill: 999 };
export const spacing = scaleSizes(SPACING);
export const sizes = scaleSizes({ touchTarget: 44, control: 52, maxContentWidth: 600 });
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const typography = {
  hero: createTextStyle(46, 52, "900", TABULAR_NUMERALS),
  display: createTextStyle(32, 38, "900", TABULAR_NUMERALS),
  headline: createTextStyle(23, 29, "800", TABULAR_NUMERALS),
  title: createTextStyle(18, 24, "700"),
  button: createTextStyle(16, 21, "700"),
  strong: createTextStyle(15, 21, "600", TABULAR_NUMERALS),
  body: createTextStyle(15, 21, "400"),
  label: createTextStyle(13, 18, "600"),
  caption: createTextStyle(13, 18, "400", TABULAR_NUMERALS),
  overline: createTextStyle(12, 16, "600", { letterSpacing: 0.6, textTransform: "uppercase" }),
  badge: createTextStyle(12, 16, "600"),
};

/** Keeps a column readable on tablets. */
export const contentColumnStyle = { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" };
