import type { CrewRole } from "@/constants/crewRoles";
import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type HireRoutes = {
  Availability: undefined;
  PublicProfile: { userId: string; section?: "reviews"; role?: CrewRole; event?: EventPrefill };
  HireRequestForm: { userId: string; role?: CrewRole; event?: EventPrefill };
  HireRequests: { direction?: "sent" | "received" } | undefined;
  HireRequest: { hireRequestId: string };
  /** Crew search as a pushed screen, with Free Crew on for the event's date. */
  FreeCrew: { role?: CrewRole; event: EventPrefill };
  ReviewForm: { bookingId: string };
};

export const hireScreens: ScreenRegistry<HireRoutes> = {};
