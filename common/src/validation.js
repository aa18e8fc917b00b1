// Zod schemas for typed input. Each takes a field's text and yields the value that the API stores.
import * as z from "zod";

import { LIMITS } from "./limits.js";
import { parseDecimal } from "./numbers.js";
import { convertToStored, formatRange } from "./units.js";

const CM3_PER_KG_IN_ONE_IN3_PER_LB = 2.54 ** 3 / 0.45359237;

function isWithin(value, { min, max }) {
  return value >= min && value <= max;
}

function rejectInput(context, message) {
  context.addIssue({ code: "custom", message });
  return z.NEVER;
}

/** Parses `text` typed in `unit` to the stored value, or returns null when it is no number within `limits`. */
function parseAmount(text, unit, limits) {
  const typedValue = parseDecimal(text);
  const storedValue = typedValue === null ? null : convertToStored(typedValue, unit);
  return storedValue !== null && isWithin(storedValue, limits) ? storedValue : null;
}

/**
 * `initial` is the field's `{text, value}` when the form opened. Unchanged text yields that value, because
 * converting a rounded inch or pound figure back would alter the stored one.
 */
export function createAmountSchema({ unit, limits, isOptional = false, initial }) {
  return z.string().transform((text, context) => {
    if (isOptional && text.trim() === "") return null;
    if (initial?.value && text === initial.text) return initial.value;
    return parseAmount(text, unit, limits) ?? rejectInput(context, `Enter a number from ${formatRange(limits, unit)}.`);
  });
}

export const divisorSchema = z.string().transform((text, context) => {
  const { min, max } = LIMITS.dimDivisor;
  // A divisor is an integer, so a separator before three digits is grouping in every locale.
  const divisor = parseDecimal(text, null);
  if (Number.isInteger(divisor) && isWithin(divisor, LIMITS.dimDivisor)) return divisor;
  const metricEquivalent = Math.round(divisor * CM3_PER_KG_IN_ONE_IN3_PER_LB);
  if (isWithin(metricEquivalent, LIMITS.dimDivisor)) {
    return rejectInput(context, `${divisor} is an in³/lb figure. The equivalent in cm³/kg is ${metricEquivalent}.`);
  }
  return rejectInput(context, `Enter a whole number from ${min} to ${max}.`);
});

function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Blank text yields null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength).transform((text) => text || null);
}

export function createRequiredTextSchema(maxLength, blankMessage) {
  return createTextSchema(maxLength).min(1, blankMessage);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: "Enter an email address, such as name@example.com." }));

export const displayNameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter your name.");
export const workspaceNameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter the company's name.");
export const branchNameSchema = createRequiredTextSchema(LIMITS.nameLength, "Enter the branch's name.");
export const currentPasswordSchema = z.string().min(1, "Enter your password.");

export const newPasswordSchema = z
  .string()
  .min(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters.`)
  .refine((password) => new TextEncoder().encode(password).length <= LIMITS.maxPasswordBytes, {
    error: `Use a shorter password: at most ${LIMITS.maxPasswordBytes} plain letters or digits.`,
  });

/** The code from a sign-in or invite mail, which people often type or paste with a space or hyphen. */
export const mailCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "Enter the 6-digit code from the email."));
