import type { ScreenRegistry } from "@/navigation/screenRegistry";
import type { BuiltInTemplateKind } from "@/utils/agreements/templates";

export type AgreementRoutes = {
  Agreements: undefined;
  Agreement: { agreementId: string };
  AgreementForm: { agreementId?: string; clientId?: string; quotationId?: string } | undefined;
  AgreementSigning: { agreementId: string };
  AgreementTemplates: undefined;
  AgreementTemplateForm: { templateId?: string; copiedKind?: BuiltInTemplateKind } | undefined;
  BookingRequests: undefined;
  BookingRequest: { clientBookingId: string };
  DeclineBookingRequest: { clientBookingId: string };
};

export const agreementScreens: ScreenRegistry<AgreementRoutes> = {
  Agreements: { load: () => require("@/screens/agreements/AgreementsScreen"), path: "agreements" },
  Agreement: { load: () => require("@/screens/agreements/AgreementScreen"), path: "agreements/:agreementId" },
  AgreementForm: { load: () => require("@/screens/agreements/AgreementFormScreen"), isForm: true },
  AgreementSigning: { load: () => require("@/screens/agreements/AgreementSigningScreen"), isForm: true },
  AgreementTemplates: { load: () => require("@/screens/agreements/AgreementTemplatesScreen") },
  AgreementTemplateForm: {
    load: () => require("@/screens/agreements/AgreementTemplateFormScreen"),
    isForm: true,
  },
  BookingRequests: {
    load: () => require("@/screens/bookingRequests/BookingRequestsScreen"),
    path: "booking-requests",
  },
  BookingRequest: {
    load: () => require("@/screens/bookingRequests/BookingRequestScreen"),
    path: "booking-requests/:clientBookingId",
  },
  DeclineBookingRequest: {
    load: () => require("@/screens/bookingRequests/DeclineBookingRequestScreen"),
    isForm: true,
  },
};
