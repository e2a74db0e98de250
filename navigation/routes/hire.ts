import type { CrewRole } from "@/constants/crewRoles";
import type { EventPrefill } from "@/navigation/eventPrefill";
import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type HireRoutes = {
  Availability: undefined;
  PublicProfile: {
    userId: string;
    section?: "reviews";
    role?: CrewRole;
    event?: EventPrefill;
    distanceKm?: number;
  };
  HireRequestForm: { userId: string; role?: CrewRole; event?: EventPrefill };
  HireRequests: { direction?: "sent" | "received" } | undefined;
  HireRequest: { hireRequestId: string };
  /** Crew search as a pushed screen, with Free Crew on for the event's date. */
  FreeCrew: { role?: CrewRole; event: EventPrefill };
  ReviewForm: { bookingId: string; stars?: number };
};

export const hireScreens: ScreenRegistry<HireRoutes> = {
  Availability: { load: () => require("@/screens/hire/AvailabilityScreen"), path: "availability" },
  PublicProfile: { load: () => require("@/screens/hire/PublicProfileScreen"), path: "p/:userId" },
  HireRequestForm: { load: () => require("@/screens/hire/HireRequestFormScreen"), isForm: true },
  HireRequests: { load: () => require("@/screens/hire/HireRequestsScreen"), path: "hire-requests" },
  HireRequest: {
    load: () => require("@/screens/hire/HireRequestScreen"),
    path: "hire-requests/:hireRequestId",
  },
  FreeCrew: { load: () => require("@/screens/hire/FreeCrewScreen") },
  ReviewForm: { load: () => require("@/screens/hire/ReviewFormScreen"), isForm: true },
};
