import { parsePhone } from "@/utils/phone";

test.each([
  ["0301 2345678", "PK", "+923012345678"],
  ["۰۳۰۱۲۳۴۵۶۷۸", "PK", "+923012345678"],
  ["923012345678", "PK", "+923012345678"],
  ["91234 56789", "IN", "+919123456789"],
  ["0044 7400-123456", "IN", "+447400123456"],
  ["12345", "IN", null],
  ["call me", "PK", null],
] as const)("reads %s in %s as %s", (input, country, expected) => {
  expect(parsePhone(input, country)).toBe(expected);
});
