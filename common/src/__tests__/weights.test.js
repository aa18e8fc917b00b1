import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import limitFixture from "../../fixtures/limits.json";
import weightCases from "../../fixtures/weights.json";
import { LIMITS } from "../limits.js";
import { computeWeights } from "../weights.js";

describe("computeWeights", () => {
  test.each(weightCases)("matches the server for $name", ({ input, expected }) => {
    expect(computeWeights(input)).toEqual(expected);
  });

  test("rounds up to the next 0.1 kg exactly as arbitrary-precision arithmetic does", () => {
    const sideHundredths = fc.integer({ min: 100, max: 40_000 });
    const property = fc.property(
      fc.tuple(sideHundredths, sideHundredths, sideHundredths),
      fc.integer(LIMITS.dimDivisor),
      (sides, dimDivisor) => {
        const volume = sides.map(BigInt).reduce((product, side) => product * side);
        const volumePerTenthKg = BigInt(dimDivisor) * 100_000n;
        const expectedTenths = (volume + volumePerTenthKg - 1n) / volumePerTenthKg;
        const [lengthCm, widthCm, heightCm] = sides.map((side) => side / 100);
        const { dimWeightKg } = computeWeights({ lengthCm, widthCm, heightCm, dimDivisor });
        expect(dimWeightKg).toBe(Number(expectedTenths) / 10);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});

test("the limits match the server's", () => {
  expect(LIMITS).toEqual(limitFixture);
});
