import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { formatCount, parseDecimal } from "../numbers.js";

describe.each([".", ","])("parseDecimal with the decimal separator '%s'", (decimalSeparator) => {
  test.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    [" 12.5 ", 12.5],
    [".5", 0.5],
    [",5", 0.5],
    ["12.", 12],
    ["0,250", 0.25],
    ["1250,125", 1250.125],
    ["1,250.5", 1250.5],
    ["1.250,5", 1250.5],
    ["1 250,5", 1250.5],
    ["1\u202F250", 1250],
    ["1'250.5", 1250.5],
    ["１２．５", 12.5],
    ["١٢٫٥", 12.5],
  ])("reads %j as %d", (text, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected);
  });

  test.each(["", " ", ".", "12abc", "1e3", "-4", "1.2.3", "12,5.1", "1,250,5", "1 2", "0x10", "Infinity", "12½", "1²"])(
    "rejects %j",
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toBeNull();
    },
  );
});

test.each([
  ["1,250", ".", 1250],
  ["1,250", ",", 1.25],
  ["1.250", ".", 1.25],
  ["1.250", ",", 1250],
])("parseDecimal reads the ambiguous %j with the separator '%s' as %d", (text, decimalSeparator, expected) => {
  expect(parseDecimal(text, decimalSeparator)).toBe(expected);
});

test.each([
  ["en-US", "."],
  ["de-DE", ","],
  ["fr-FR", ","],
  ["de-CH", "."],
])("parseDecimal reads back every weight formatted for %s", (locale, decimalSeparator) => {
  const property = fc.property(fc.integer({ min: 1, max: 5_000_000 }), (grams) => {
    const text = (grams / 1000).toLocaleString(locale, { maximumFractionDigits: 3 });
    expect(parseDecimal(text, decimalSeparator)).toBe(grams / 1000);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [1, "1 item"],
  [1200, "1,200 items"],
])("formatCount formats %d as %j", (count, expected) => {
  expect(formatCount(count, "item")).toBe(expected);
});
