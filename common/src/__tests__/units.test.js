import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  UNITS_BY_SYSTEM,
  convertToStored,
  formatAmount,
  formatDimensions,
  formatUncertainty,
  formatVolume,
  formatWeight,
  resolveUnits,
} from "../units.js";

const { metric, imperial } = UNITS_BY_SYSTEM;

test("12 in is stored as 30.48 cm", () => {
  expect(convertToStored(12, "in")).toBe(30.48);
});

test("30.48 cm is shown as 12 in", () => {
  expect(formatDimensions({ lengthCm: 30.48, widthCm: 30.48, heightCm: 30.48 }, imperial)).toBe("12 × 12 × 12 in");
});

test.each(["in", "lb"])("any two-decimal value typed in %s is shown again as typed", (unit) => {
  const property = fc.property(fc.integer({ min: 40, max: 15_748 }), (hundredths) => {
    expect(formatAmount(convertToStored(hundredths / 100, unit), unit)).toBe(String(hundredths / 100));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  [12, metric, "12.0 kg"],
  [10.001, metric, "10.001 kg"],
  [64_000, metric, "64,000.0 kg"],
  [12, imperial, "26.46 lb"],
])("formatWeight formats %d kg for %j as %j", (weightKg, units, expected) => {
  expect(formatWeight(weightKg, units)).toBe(expected);
});

test("formatVolume converts to cubic inches", () => {
  expect(formatVolume(28_316.846592, imperial)).toBe("1,728 in³");
});

test("formatUncertainty rounds up", () => {
  expect(formatUncertainty(0.61, metric)).toBe("± 0.7 cm");
});

test("a user's own unit replaces only that default of the workspace", () => {
  const units = resolveUnits({ lengthUnit: null, weightUnit: "kg" }, { unitSystem: "imperial" });
  expect(units).toEqual({ lengthUnit: "in", weightUnit: "kg" });
});
