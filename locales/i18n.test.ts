import { getTranslator } from "@/locales/i18n";
import { detectDirection } from "@/utils/text";

test("keeps an Urdu sentence right to left when it starts with a Latin name", () => {
  expect(detectDirection(getTranslator("ur")("common.optional", { label: "Omar" }))).toBe("rtl");
});

test("keeps an English sentence left to right when it starts with an Urdu name", () => {
  expect(detectDirection(getTranslator("en")("common.optional", { label: "عمر" }))).toBe("ltr");
});

test("adds no mark to a sentence in one script", () => {
  expect(getTranslator("en")("common.optional", { label: "Note" })).toBe("Note (optional)");
});
