import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type AgreementRoutes = {
  Agreements: undefined;
  Agreement: { agreementId: string };
  AgreementForm: { agreementId?: string; clientId?: string; quotationId?: string } | undefined;
  BookingRequests: undefined;
  BookingRequest: { clientBookingId: string };
};

export const agreementScreens: ScreenRegistry<AgreementRoutes> = {};
