import { formatNumber } from "./numbers.js";
import { formatDimensions, formatWeight, UNITS_BY_SYSTEM } from "./units.js";
import { computeWeights } from "./weights.js";

const EXAMPLE_BOX = { lengthCm: 50, widthCm: 40, heightCm: 30 };

export const DIVISOR_PRESET_OPTIONS = ["5000", "6000", "4000", "3000"].map((value) => ({ value, label: value }));

/** Works through one box with `dimDivisor`. The divisor is in cm³/kg, so the example is metric for every user. */
export function describeDivisorExample(dimDivisor) {
  const { metric } = UNITS_BY_SYSTEM;
  const { volumeCm3, dimWeightKg } = computeWeights({ ...EXAMPLE_BOX, dimDivisor });
  const calculation = `${formatNumber(volumeCm3)} cm³ ÷ ${dimDivisor} = ${formatWeight(dimWeightKg, metric)}`;
  return `${formatDimensions(EXAMPLE_BOX, metric)}: ${calculation}`;
}
