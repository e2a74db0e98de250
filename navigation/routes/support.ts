import type { VerificationKind } from "@/api/verification";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type SupportRoutes = {
  Verification: undefined;
  VerificationForm: { kind: VerificationKind };
  Help: undefined;
  TicketForm: undefined;
  Ticket: { ticketId: string };
  TicketReplyForm: { ticketId: string };
};

export const supportScreens: ScreenRegistry<SupportRoutes> = {
  Verification: { load: () => require("@/screens/verification/VerificationScreen"), path: "verification" },
  VerificationForm: { load: () => require("@/screens/verification/VerificationFormScreen"), isForm: true },
  Help: { load: () => require("@/screens/support/HelpScreen"), path: "help" },
  TicketForm: { load: () => require("@/screens/support/TicketFormScreen"), isForm: true },
  Ticket: { load: () => require("@/screens/support/TicketScreen"), path: "tickets/:ticketId" },
  TicketReplyForm: { load: () => require("@/screens/support/TicketReplyFormScreen"), isForm: true },
};
