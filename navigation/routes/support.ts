import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type SupportRoutes = {
  Verification: undefined;
  Help: undefined;
  Ticket: { ticketId: string };
};

export const supportScreens: ScreenRegistry<SupportRoutes> = {};
