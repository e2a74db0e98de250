import { z } from "zod";

import type { Schemas } from "@/api/types";
import { languages } from "@/constants/languages";
import { limits } from "@/constants/limits";
import { translateErrorCode } from "@/locales/errors";
import type { IsoDate } from "@/utils/dates";
import { toAsciiDigits } from "@/utils/digits";
import { eventSchema } from "@/utils/events";
import { computeInstalmentAmounts, MAX_INSTALMENT_COUNT, MILESTONES } from "@/utils/quotations/instalments";
import { computeSubtotal, computeTotals, parseTaxRate } from "@/utils/quotations/totals";
import {
  optionalAmount,
  optionalText,
  requiredAmount,
  requiredChoice,
  requiredText,
  withErrorCode,
} from "@/utils/validation";

type Payload = Schemas["QuotationPayload"];

const itemSchema = z.object({
  description: requiredText(),
  details: optionalText(limits.descriptionLength),
  qty: z
    .string()
    .transform((text) => toAsciiDigits(text.trim()))
    .refine((text) => /^\d+$/.test(text), withErrorCode("invalid_quantity"))
    .transform(Number)
    .pipe(z.number().min(1).max(limits.quantity)),
  unitPrice: requiredAmount(0),
});

const instalmentSchema = z
  .object({
    milestone: z.enum(MILESTONES),
    dueDate: z.string().nullable(),
    percent: z.number().nullable(),
    amount: z.string(),
  })
  .refine(
    ({ milestone, dueDate }) => milestone !== "date" || dueDate !== null,
    withErrorCode("required", ["dueDate"]),
  );

const fieldsSchema = z.object({
  clientId: requiredChoice(),
  projectId: z.string().nullable(),
  bookingId: z.string().nullable(),
  language: z.enum(languages),
  currency: requiredChoice<Schemas["Currency"]>(),
  title: optionalText(),
  events: z.array(eventSchema).max(limits.eventCount),
  items: z.array(itemSchema).min(1).max(limits.quotationItemCount),
  discount: optionalAmount().transform((amount) => amount ?? 0),
  taxLabel: optionalText(),
  taxBasisPoints: z
    .string()
    .refine((text) => parseTaxRate(text) !== null, withErrorCode("invalid_tax_rate"))
    .transform((text) => parseTaxRate(text) ?? 0),
  validUntil: requiredChoice(),
  instalments: z.array(instalmentSchema).max(MAX_INSTALMENT_COUNT),
  terms: optionalText(limits.descriptionLength),
});

/** Parses `QuotationValues` to the outbox's payload. */
export function buildQuotationSchema(today: IsoDate): z.ZodType<Payload> {
  return fieldsSchema.transform((fields, context): Payload => {
    function reportError(path: (string | number)[], code: string, limit?: number): void {
      context.addIssue({ code: "custom", path, message: translateErrorCode(code, limit) });
    }

    if (fields.validUntil < today) reportError(["validUntil"], "quotation_valid_until_past");
    const totals = computeTotals(fields);
    if (!totals) {
      const isDiscountTooLarge = fields.discount > computeSubtotal(fields.items);
      if (isDiscountTooLarge) reportError(["discount"], "discount_exceeds_subtotal");
      else reportError(["items"], "quotation_total_too_large", limits.amount);
      return z.NEVER;
    }

    const amounts = computeInstalmentAmounts(fields.instalments, totals.total);
    const instalments = fields.instalments.map(({ milestone, dueDate }, index) => {
      const amount = amounts[index] ?? 0;
      const isBalance = index === amounts.length - 1;
      if (amount < 1)
        reportError(["instalments", index, "amount"], isBalance ? "no_balance_left" : "invalid_amount");
      return { milestone, dueDate: milestone === "date" ? dueDate : null, amount };
    });
    const events = [...fields.events].sort((first, second) => first.date.localeCompare(second.date));
    return { ...fields, events, instalments };
  });
}
