import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type QuotationRoutes = {
  Quotations: undefined;
  Quotation: { quotationId: string };
  QuotationForm:
    | {
        quotationId?: string;
        clientId?: string;
        projectId?: string;
        clientBookingId?: string;
        event?: EventPrefill;
      }
    | undefined;
};

export const quotationScreens: ScreenRegistry<QuotationRoutes> = {};
