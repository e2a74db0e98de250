import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type QuotationRoutes = {
  Quotations: undefined;
  Quotation: { quotationId: string };
  QuotationForm:
    | {
        quotationId?: string;
        /** Starts a new quotation as a copy of this one. */
        copiedQuotationId?: string;
        clientId?: string;
        projectId?: string;
        /** The confirmed booking of a client's request, which the quotation answers. */
        bookingId?: string;
        event?: EventPrefill;
      }
    | undefined;
};

export const quotationScreens: ScreenRegistry<QuotationRoutes> = {
  Quotations: { load: () => require("@/screens/quotations/QuotationsScreen"), path: "quotations" },
  Quotation: { load: () => require("@/screens/quotations/QuotationScreen"), path: "quotations/:quotationId" },
  QuotationForm: { load: () => require("@/screens/quotations/QuotationFormScreen"), isForm: true },
};
