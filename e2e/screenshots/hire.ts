import type { Schemas } from "@/api/types";
import { addDays, getToday } from "@/utils/dates";

import { createAccount, readData, signInDemoAccount } from "../support";
import type { CaptureContext, ScreenshotDefinition } from "./runner/definitions";

const event = { name: "Mehndi", date: addDays(getToday("Asia/Karachi"), 12) };

function openAreaSheet(page: CaptureContext["page"]): Promise<void> {
  return page.getByRole("button", { name: /^(Lahore|لاہور|लाहौर)$/ }).click();
}

async function getFreelancerParams(): Promise<{ userId: string }> {
  return { userId: (await signInDemoAccount("lahore-freelancer")).user.id };
}

async function listRequests(
  { api }: CaptureContext,
  direction: "sent" | "received",
): Promise<Schemas["HireRequest"][]> {
  return (await readData(api.GET("/hire-requests", { params: { query: { direction } } }))).items;
}

function findRequest(direction: "sent" | "received", status: string) {
  return async (context: CaptureContext): Promise<{ hireRequestId: string }> => {
    const request = (await listRequests(context, direction)).find((item) => item.status === status);
    return { hireRequestId: request?.id ?? "" };
  };
}

/** The demo studio's engagement is completed and has no review yet. Its nikah has both. */
function findBooking(eventName: "Engagement" | "Nikah") {
  return async (context: CaptureContext): Promise<{ bookingId: string }> => {
    const request = (await listRequests(context, "sent")).find((item) => item.event.name === eventName);
    return { bookingId: request?.bookingId ?? "" };
  };
}

export const screenshots: ScreenshotDefinition[] = [
  { name: "search", route: "Hire", account: "lahore-studio" },
  {
    name: "search-free",
    route: "Hire",
    account: "lahore-studio",
    steps: async ({ page, context, t }) => {
      await context.grantPermissions(["geolocation"]);
      await context.setGeolocation({ latitude: 31.52, longitude: 74.35 });
      await openAreaSheet(page);
      await page.getByRole("radio", { name: t("hire.search.km", { number: 25 }) }).click();
      await page.getByRole("switch").click();
    },
  },
  {
    name: "search-area",
    route: "Hire",
    account: "lahore-studio",
    steps: ({ page }) => openAreaSheet(page),
  },
  {
    name: "search-empty",
    route: "Hire",
    account: () => createAccount({ role: "studio", cityId: "pk-gilgit" }),
  },
  { name: "free-crew", route: "FreeCrew", account: "lahore-studio", params: { event } },
  { name: "studios", route: "Home", account: "lahore-freelancer", params: { segment: "studios" } },
  {
    name: "profile",
    route: "PublicProfile",
    account: "lahore-studio",
    params: async () => ({ ...(await getFreelancerParams()), distanceKm: 2 }),
  },
  {
    name: "profile-reviews",
    route: "PublicProfile",
    account: "lahore-freelancer",
    height: 1200,
    params: async () => ({ userId: (await signInDemoAccount("lahore-studio")).user.id, section: "reviews" }),
  },
  {
    name: "profile-new",
    route: "PublicProfile",
    account: "lahore-studio",
    params: async () => ({
      userId: (await createAccount({ role: "freelancer", cityId: "pk-multan" })).user.id,
    }),
  },
  {
    name: "request-form",
    route: "HireRequestForm",
    account: "lahore-studio",
    height: 1100,
    params: async () => ({ ...(await getFreelancerParams()), event }),
  },
  { name: "requests", route: "HireRequests", account: "lahore-freelancer" },
  { name: "requests-empty", route: "HireRequests", account: () => createAccount({ role: "studio" }) },
  {
    name: "request-received",
    route: "HireRequest",
    account: "lahore-freelancer",
    params: findRequest("received", "sent"),
  },
  {
    name: "request-declined",
    route: "HireRequest",
    account: "lahore-studio",
    params: findRequest("sent", "declined"),
  },
  { name: "availability", route: "Availability", account: "lahore-freelancer", height: 920 },
  {
    name: "availability-prompt",
    route: "Home",
    account: () => createAccount({ role: "freelancer" }),
  },
  {
    name: "review-prompt",
    route: "Booking",
    account: "lahore-studio",
    height: 1100,
    params: findBooking("Engagement"),
  },
  {
    name: "reviews-exchanged",
    route: "Booking",
    account: "lahore-studio",
    height: 1200,
    params: findBooking("Nikah"),
  },
  {
    name: "review-form",
    route: "ReviewForm",
    account: "lahore-studio",
    params: async (context) => ({ ...(await findBooking("Engagement")(context)), stars: 4 }),
  },
];
