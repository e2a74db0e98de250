import { buildQuotation, buildQuotationPayload } from "@/dev/testing/quotations";
import { translateErrorCode } from "@/locales/errors";
import { buildQuotationSchema } from "@/utils/quotations/formSchema";
import {
  convertToValues,
  createInstalmentRow,
  createItemRow,
  type QuotationValues,
} from "@/utils/quotations/formValues";
import { validateValues } from "@/utils/validation";

const TODAY = "2027-03-01";

function validateForm(overrides: Partial<QuotationValues>) {
  return validateValues(buildQuotationSchema(TODAY), {
    ...convertToValues(buildQuotation(), TODAY),
    ...overrides,
  });
}

test("leaves an unedited quotation unchanged", () => {
  expect(validateForm({}).output).toEqual(buildQuotationPayload());
});

test("gives the rounding remainder to the last instalment", () => {
  const instalments = [50, 30, 20].map((percent) => createInstalmentRow({ percent }));

  const { output } = validateForm({
    items: [createItemRow({ description: "Film", unitPrice: 1005 })],
    instalments,
  });

  expect(output?.instalments.map(({ amount }) => amount)).toEqual([503, 302, 200]);
});

test("reports instalments that leave no balance", () => {
  const instalments = [createInstalmentRow({ amount: "80k" }), createInstalmentRow({})];

  expect(validateForm({ instalments }).errors).toEqual({
    "instalments.1.amount": translateErrorCode("no_balance_left"),
  });
});

test("reports a discount above the subtotal", () => {
  expect(validateForm({ discount: "80001" }).errors).toEqual({
    discount: translateErrorCode("discount_exceeds_subtotal"),
  });
});

test("reports a quantity that is not a whole number", () => {
  const items = [{ ...createItemRow({ description: "Film", unitPrice: 500 }), qty: "1.5" }];

  expect(validateForm({ items }).errors).toEqual({ "items.0.qty": translateErrorCode("invalid_quantity") });
});

test("renews a validity date that has passed", () => {
  expect(convertToValues(buildQuotation({ validUntil: "2027-02-28" }), TODAY).validUntil).toBe("2027-03-15");
});

test("keeps a preset's shares when the total of a saved quotation changes", () => {
  const savedInstalments = [40_000, 24_000, 16_000].map(
    (amount) => ({ milestone: "booking", dueDate: null, amount }) as const,
  );
  const { instalments } = convertToValues(buildQuotation({ instalments: savedInstalments }), TODAY);

  const { output } = validateForm({ instalments, discount: "10000" });

  expect(output?.instalments.map(({ amount }) => amount)).toEqual([35_000, 21_000, 14_000]);
});
