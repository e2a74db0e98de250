/** Runs every case of a file in test-vectors/, and throws one error that lists all the failing cases. */
export function checkVectors<Case extends { expected: unknown }>(
  cases: readonly Case[],
  computeActual: (testCase: Case) => unknown,
): void {
  expect(cases).not.toHaveLength(0);
  const failures = cases.flatMap((testCase) => {
    let actual: unknown;
    try {
      actual = computeActual(testCase);
      expect(actual).toEqual(testCase.expected);
      return [];
    } catch (error) {
      return [`${JSON.stringify(testCase)} gave ${JSON.stringify(actual) ?? String(error)}`];
    }
  });
  if (failures.length > 0) {
    throw new Error([`${failures.length} of ${cases.length} cases failed`, ...failures].join("\n"));
  }
}
