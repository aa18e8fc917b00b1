/** Input limits. The server enforces the same values; `fixtures/limits.json` tests both sides. */
export const LIMITS = {
  dimensionCm: { min: 1, max: 400 },
  weightKg: { min: 0.01, max: 5000 },
  dimDivisor: { min: 1000, max: 10000 },
  minReliableSideCm: 10,
  nameLength: 80,
  referenceLength: 120,
  barcodeLength: 2000,
  notesLength: 2000,
  minPasswordLength: 8,
  maxPasswordBytes: 72,
  photoCount: 10,
  damageItemCount: 20,
};
