import { DIMENSION_KEYS } from "@cubemark/common/measurements";
import { computeWeights } from "@cubemark/common/weights";
import { useWatch } from "react-hook-form";

const WATCHED_KEYS = [...DIMENSION_KEYS, "actualWeightKg"];

/**
 * Computes `{dimensions, weights}` from what is typed in a measurement form. `dimensions` is null, and a weight is
 * absent, while any field that it depends on is invalid.
 */
export function useLiveWeights({ control, schema, dimDivisor }) {
  const texts = useWatch({ control, name: WATCHED_KEYS });
  // An invalid field yields undefined, and an empty actual weight yields null.
  const [lengthCm, widthCm, heightCm, actualWeightKg] = WATCHED_KEYS.map(
    (key, index) => schema.shape[key].safeParse(texts[index]).data,
  );
  if (!lengthCm || !widthCm || !heightCm) return { dimensions: null, weights: { dimDivisor, actualWeightKg } };

  const dimensions = { lengthCm, widthCm, heightCm };
  const weights = { dimDivisor, actualWeightKg, ...computeWeights({ ...dimensions, dimDivisor, actualWeightKg }) };
  return {
    dimensions,
    weights: actualWeightKg === undefined ? { ...weights, chargeableWeightKg: undefined } : weights,
  };
}
