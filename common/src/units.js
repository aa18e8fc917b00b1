import { formatNumber } from "./numbers.js";

/** @typedef {{lengthUnit: "cm"|"in", weightUnit: "kg"|"lb"}} Units */

// `factor` converts the unit to its stored unit (cm or kg); `storedScale` is the stored resolution's reciprocal.
const UNIT_DEFINITIONS = {
  cm: { factor: 1, storedScale: 100, fractionDigits: 2 },
  in: { factor: 2.54, storedScale: 100, fractionDigits: 2 },
  kg: { factor: 1, storedScale: 1000, fractionDigits: 3 },
  lb: { factor: 0.45359237, storedScale: 1000, fractionDigits: 2 },
};

export const UNITS_BY_SYSTEM = {
  metric: { lengthUnit: "cm", weightUnit: "kg" },
  imperial: { lengthUnit: "in", weightUnit: "lb" },
};

/** Returns the user's own display units, defaulting to those of the workspace. */
export function resolveUnits(user, workspace) {
  const workspaceUnits = UNITS_BY_SYSTEM[workspace?.unitSystem ?? "metric"];
  return {
    lengthUnit: user?.lengthUnit ?? workspaceUnits.lengthUnit,
    weightUnit: user?.weightUnit ?? workspaceUnits.weightUnit,
  };
}

/** Converts a value typed in `unit` to centimetres or kilograms, at the stored resolution. */
export function convertToStored(value, unit) {
  const { factor, storedScale } = UNIT_DEFINITIONS[unit];
  return Math.round(value * factor * storedScale) / storedScale;
}

/** Converts stored centimetres or kilograms to `unit`, unrounded. */
export function convertFromStored(storedValue, unit) {
  return storedValue / UNIT_DEFINITIONS[unit].factor;
}

/** Formats stored centimetres or kilograms in `unit`, without the unit's name. */
export function formatAmount(storedValue, unit, options = {}) {
  const maximumFractionDigits = UNIT_DEFINITIONS[unit].fractionDigits;
  return formatNumber(convertFromStored(storedValue, unit), { maximumFractionDigits, ...options });
}

/** Formats stored limits in `unit`, rounded inwards so that both displayed ends are accepted. */
export function formatRange({ min, max }, unit) {
  const { factor, fractionDigits } = UNIT_DEFINITIONS[unit];
  const scale = 10 ** fractionDigits;
  const options = { maximumFractionDigits: fractionDigits };
  const lowerText = formatNumber(Math.ceil((min * scale) / factor) / scale, options);
  const upperText = formatNumber(Math.floor((max * scale) / factor) / scale, options);
  return `${lowerText} to ${upperText} ${unit}`;
}

export function formatLength(lengthCm, { lengthUnit }, options) {
  return `${formatAmount(lengthCm, lengthUnit, options)} ${lengthUnit}`;
}

export function formatDimensions({ lengthCm, widthCm, heightCm }, { lengthUnit }) {
  const sides = [lengthCm, widthCm, heightCm].map((sideCm) => formatAmount(sideCm, lengthUnit));
  return `${sides.join(" × ")} ${lengthUnit}`;
}

/** Rounds up to one decimal, so that the displayed uncertainty is never smaller than the measured one. */
export function formatUncertainty(uncertaintyCm, { lengthUnit }) {
  const hundredths = Math.round(convertFromStored(uncertaintyCm, lengthUnit) * 100);
  const text = formatNumber(Math.ceil(hundredths / 10) / 10, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  return `± ${text} ${lengthUnit}`;
}

export function formatVolume(volumeCm3, { lengthUnit }) {
  const volume = volumeCm3 / UNIT_DEFINITIONS[lengthUnit].factor ** 3;
  return `${formatNumber(volume, { maximumFractionDigits: volume < 100 ? 2 : 0 })} ${lengthUnit}³`;
}

export function formatWeight(weightKg, { weightUnit }, options) {
  return `${formatAmount(weightKg, weightUnit, { minimumFractionDigits: 1, ...options })} ${weightUnit}`;
}
