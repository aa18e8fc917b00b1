export const DEFAULT_DIM_DIVISOR = 5000;

const HUNDREDTHS_PER_CM = 100;
const VOLUME_UNITS_PER_CM3 = HUNDREDTHS_PER_CM ** 3;
const TENTHS_PER_KG = 10;

function divideRoundingUp(dividend, divisor) {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder > 0 ? 1 : 0);
}

/**
 * Computes volume, dimensional weight (rounded up to 0.1 kg) and chargeable weight.
 * The arithmetic is on integers: in binary floating point 17.6 × 25 × 37.5 / 5000 rounds up to 3.4, not 3.3.
 * The largest product, 40000³, is below `Number.MAX_SAFE_INTEGER`.
 */
export function computeWeights({ lengthCm, widthCm, heightCm, dimDivisor, actualWeightKg = null }) {
  const volumeUnits = [lengthCm, widthCm, heightCm]
    .map((sideCm) => Math.round(sideCm * HUNDREDTHS_PER_CM))
    .reduce((product, side) => product * side);
  const volumeUnitsPerTenthKg = (dimDivisor * VOLUME_UNITS_PER_CM3) / TENTHS_PER_KG;
  const dimWeightKg = divideRoundingUp(volumeUnits, volumeUnitsPerTenthKg) / TENTHS_PER_KG;
  return {
    volumeCm3: volumeUnits / VOLUME_UNITS_PER_CM3,
    dimWeightKg,
    chargeableWeightKg: Math.max(dimWeightKg, actualWeightKg ?? 0),
  };
}
