import * as fc from "fast-check";
import { expect, test } from "vitest";

import { createMeasurementFormSchema, createMeasurementFormValues, pickChangedFields } from "../measurementForm.js";
import { UNITS_BY_SYSTEM } from "../units.js";

const { metric, imperial } = UNITS_BY_SYSTEM;
const BOX = { lengthCm: 50, widthCm: 40, heightCm: 30 };

function parseForm(measurement, units, typedTexts) {
  const values = { ...createMeasurementFormValues(measurement, units), ...typedTexts };
  return createMeasurementFormSchema(measurement, units).safeParse(values);
}

function listIssues({ error }) {
  return error.issues.map(({ path, message }) => [path[0], message]);
}

test("an imperial user who saves a record untouched changes no stored value", () => {
  const sideCm = fc.integer({ min: 100, max: 40_000 }).map((hundredths) => hundredths / 100);
  const actualWeightKg = fc.integer({ min: 10, max: 5_000_000 }).map((grams) => grams / 1000);
  const measurements = fc.record({ lengthCm: sideCm, widthCm: sideCm, heightCm: sideCm, actualWeightKg });
  const property = fc.property(measurements, (measurement) => {
    expect(pickChangedFields(measurement, parseForm(measurement, imperial).data)).toEqual({});
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("an edited inch value is the only change", () => {
  expect(pickChangedFields(BOX, parseForm(BOX, imperial, { heightCm: "12" }).data)).toEqual({ heightCm: 30.48 });
});

test.each(["12abc", "1e3", "-4", "", "0.99", "400.01"])("the length %j gets a message with the limits", (text) => {
  expect(listIssues(parseForm(BOX, metric, { lengthCm: text }))).toEqual([
    ["lengthCm", "Enter a number from 1 to 400 cm."],
  ]);
});

test("the limits are given in the user's units", () => {
  expect(listIssues(parseForm(BOX, imperial, { widthCm: "200", actualWeightKg: "0" }))).toEqual([
    ["widthCm", "Enter a number from 0.4 to 157.48 in."],
    ["actualWeightKg", "Enter a number from 0.03 to 11,023.11 lb."],
  ]);
});

test("both ends of the displayed imperial limits are accepted", () => {
  const typedTexts = { lengthCm: "157.48", widthCm: "0.4", actualWeightKg: "11,023.11" };
  expect(parseForm(BOX, imperial, typedTexts).success).toBe(true);
});

test("a cleared weight is stored as null", () => {
  expect(parseForm({ ...BOX, actualWeightKg: 15 }, metric, { actualWeightKg: " " }).data.actualWeightKg).toBeNull();
});
