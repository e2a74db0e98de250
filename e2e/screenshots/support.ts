import { createAccount, readData } from "../support";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

async function findTicket({ api }: CaptureContext): Promise<{ ticketId: string }> {
  return { ticketId: (await readData(api.GET("/tickets"))).items[0]?.id ?? "" };
}

async function openTickets({ page, t }: CaptureContext): Promise<void> {
  await page.getByRole("tab", { name: t("support.segments.tickets") }).click();
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "verification", route: "Verification", account: "lahore-studio" },
  { name: "verification-rejected", route: "Verification", account: "jaipur-studio" },
  {
    name: "verification-form",
    route: "VerificationForm",
    account: "jaipur-freelancer",
    params: { kind: "identity" },
  },
  {
    name: "help",
    route: "Help",
    account: "lahore-studio",
    steps: ({ page, t }) => page.getByRole("button", { name: t("support.answers.offline.question") }).click(),
  },
  { name: "tickets", route: "Help", account: "lahore-studio", steps: openTickets },
  {
    name: "tickets-empty",
    route: "Help",
    account: () => createAccount({ role: "studio" }),
    steps: openTickets,
  },
  { name: "ticket-form", route: "TicketForm", account: "lahore-studio" },
  { name: "ticket", route: "Ticket", account: "lahore-studio", params: findTicket },
  { name: "ticket-reply", route: "TicketReplyForm", account: "lahore-studio", params: findTicket },
];
