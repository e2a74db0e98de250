import { checkVectors } from "./vectors";

test("reports the count of failing cases and each one's result", () => {
  const cases = [
    { input: 1, expected: 2 },
    { input: 2, expected: 5 },
  ];

  expect(() => checkVectors(cases, ({ input }) => input * 2)).toThrow(
    '1 of 2 cases failed\n{"input":2,"expected":5} gave 4',
  );
});
