// The measurement form's text values and rules, for Manual Entry, Review and the panel's editor.
import * as z from "zod";

import { LIMITS } from "./limits.js";
import { DIMENSION_KEYS } from "./measurements.js";
import { formatAmount } from "./units.js";
import { createAmountSchema, createOptionalTextSchema } from "./validation.js";

function formatFieldText(storedValue, unit) {
  return storedValue ? formatAmount(storedValue, unit, { useGrouping: false }) : "";
}

/** Returns the form's initial text for `measurement`, whose fields may be absent. */
export function createMeasurementFormValues(measurement, { lengthUnit, weightUnit }) {
  return {
    ...Object.fromEntries(DIMENSION_KEYS.map((key) => [key, formatFieldText(measurement[key], lengthUnit)])),
    actualWeightKg: formatFieldText(measurement.actualWeightKg, weightUnit),
    barcode: measurement.barcode ?? "",
    reference: measurement.reference ?? "",
    notes: measurement.notes ?? "",
    branchId: measurement.branchId ?? "",
  };
}

/** Returns the schema that converts the form's text to stored values. An untouched field keeps its stored value. */
export function createMeasurementFormSchema(measurement, units) {
  const initialTexts = createMeasurementFormValues(measurement, units);
  const getInitial = (key) => ({ text: initialTexts[key], value: measurement[key] });
  const dimensionEntries = DIMENSION_KEYS.map((key) => [
    key,
    createAmountSchema({ unit: units.lengthUnit, limits: LIMITS.dimensionCm, initial: getInitial(key) }),
  ]);
  return z.object({
    ...Object.fromEntries(dimensionEntries),
    actualWeightKg: createAmountSchema({
      unit: units.weightUnit,
      limits: LIMITS.weightKg,
      isOptional: true,
      initial: getInitial("actualWeightKg"),
    }),
    barcode: createOptionalTextSchema(LIMITS.barcodeLength),
    reference: createOptionalTextSchema(LIMITS.referenceLength),
    notes: createOptionalTextSchema(LIMITS.notesLength),
    branchId: z.string().transform((branchId) => branchId || null),
  });
}

/** Returns the entries of `values` that differ from `measurement`. */
export function pickChangedFields(measurement, values) {
  return Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== (measurement[key] ?? null)));
}
