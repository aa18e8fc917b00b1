import { COLORS, RADII, SHADOWS, TONES } from "@cubemark/common/tokens";

function convertToKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function listVariables(prefix, tokens, unit = "") {
  return Object.entries(tokens).map(([name, value]) => [`--${prefix}-${convertToKebabCase(name)}`, `${value}${unit}`]);
}

/** Sets the shared tokens on `element` as custom properties, such as `--color-muted-text` and `--danger-tint`. */
export function applyDesignTokens(element) {
  const variables = [
    ...listVariables("color", COLORS),
    ...listVariables("radius", RADII, "px"),
    ...listVariables("shadow", SHADOWS),
    ...Object.entries(TONES).flatMap(([tone, shades]) => listVariables(tone, shades)),
  ];
  variables.forEach(([name, value]) => element.style.setProperty(name, value));
}

/** Returns the inline style that sets `--tone-solid`, `--tone-tint` and `--tone-on-tint` to the shades of `tone`. */
export function getToneStyle(tone) {
  return Object.fromEntries(listVariables("tone", TONES[tone]));
}
