import { findKnownField } from "@/utils/agreements/fields";
import { BUILT_IN_TEMPLATE_KINDS, getBuiltInTemplate } from "@/utils/agreements/templates";
import { listPlaceholders } from "@/utils/agreements/text";

describe.each(BUILT_IN_TEMPLATE_KINDS)("the %s template", (kind) => {
  const englishNames = listPlaceholders(getBuiltInTemplate(kind, "en").body).sort();

  test.each(["ur", "hi"] as const)("has the English placeholders in %s", (language) => {
    expect(listPlaceholders(getBuiltInTemplate(kind, language).body).sort()).toEqual(englishNames);
  });

  test("uses only placeholders that have a label", () => {
    expect(englishNames.filter((name) => !findKnownField(name))).toEqual([]);
  });
});
