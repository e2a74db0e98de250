import { z } from "zod";

import {
  optionalAmount,
  requiredAmount,
  requiredChoice,
  requiredText,
  validateValues,
} from "@/utils/validation";

function getError(schema: z.ZodType, value: unknown) {
  return validateValues(schema, value).errors?.[""];
}

test("treats text of only spaces as missing", () => {
  expect(getError(requiredText(), "  ")).toBe("This is required.");
});

test("counts an emoji as one character", () => {
  expect(getError(requiredText(2), "📷📷")).toBeUndefined();
});

test("names the limit of text that is too long", () => {
  expect(getError(requiredText(2), "abc")).toBe("Use at most 2 characters.");
});

test("parses an empty optional amount as null", () => {
  expect(validateValues(optionalAmount(), "").output).toBeNull();
});

test.each([
  ["", "This is required."],
  ["0", "Enter 1 or more."],
  ["12.50", "Enter a whole amount, like 15000, 15k or 1.5 lakh."],
  ["1000000000001", "Enter 10,00,00,00,00,000 or less."],
])("explains why the amount %j is refused", (input, expected) => {
  expect(getError(requiredAmount(), input)).toBe(expected);
});

test("keys a nested error by its dotted path", () => {
  const schema = z.object({ events: z.array(z.object({ date: requiredChoice() })) });
  expect(validateValues(schema, { events: [{ date: null }] }).errors).toEqual({
    "events.0.date": "This is required.",
  });
});
