import { checkVectors } from "@/dev/testing/vectors";
import clauseCases from "@/test-vectors/agreement-clauses.json";
import placeholderCases from "@/test-vectors/agreement-placeholders.json";
import {
  formatPlaceholder,
  listPlaceholders,
  replacePlaceholders,
  splitClauses,
} from "@/utils/agreements/text";

test("matches_agreement_placeholders_vectors", () => {
  checkVectors(placeholderCases, ({ template, values }) => {
    const valuesByName = new Map(Object.entries(values));
    return {
      body: replacePlaceholders(template, (name) => valuesByName.get(name) || formatPlaceholder(name)),
      unfilled: listPlaceholders(template).filter((name) => !valuesByName.get(name)),
    };
  });
});

test("matches_agreement_clauses_vectors", () => {
  checkVectors(clauseCases, ({ body }) => splitClauses(body));
});
