import { expect, test } from "vitest";

import { divisorSchema, emailSchema, mailCodeSchema, newPasswordSchema } from "../validation.js";

function getMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each([
  ["139", "139 is an in³/lb figure. The equivalent in cm³/kg is 5022."],
  ["166", "166 is an in³/lb figure. The equivalent in cm³/kg is 5997."],
])("the divisor %s is refused with its metric equivalent", (text, expected) => {
  expect(getMessage(divisorSchema, text)).toBe(expected);
});

test.each(["", "999", "10001", "5000.5", "five"])("the divisor %j is refused with the limits", (text) => {
  expect(getMessage(divisorSchema, text)).toBe("Enter a whole number from 1000 to 10000.");
});

test.each(["5000", "5,000", "5.000", " 5 000 "])("the divisor %j is 5000", (text) => {
  expect(divisorSchema.parse(text)).toBe(5000);
});

test("an email is trimmed and lower-cased", () => {
  expect(emailSchema.parse(" Operator@Example.COM ")).toBe("operator@example.com");
});

test("a password is limited by bytes, not characters", () => {
  expect(getMessage(newPasswordSchema, "東".repeat(25))).toMatch(/shorter password/);
});

test("a mail code may be typed with a space", () => {
  expect(mailCodeSchema.parse("123 456")).toBe("123456");
});
