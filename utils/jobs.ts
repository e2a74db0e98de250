import { z } from "zod";

import type { components } from "@/api/schema";
import type { CrewRole } from "@/constants/crewRoles";
import { limits } from "@/constants/limits";
import { eventSchema, type EventValues } from "@/utils/events";
import { optionalText, requiredAmount, requiredChoice, requiredText } from "@/utils/validation";

type JobRole = components["schemas"]["JobRole"];

export const MAX_HEADCOUNT = 50;

export interface JobEventValues {
  /** Identifies the card on the screen, also before the server has assigned `id`. */
  key: string;
  id: string | null;
  isProjectEvent: boolean;
  event: EventValues;
}

export interface JobValues {
  title: string;
  cityId: string;
  events: JobEventValues[];
  roles: JobRole[];
  pay: string;
  description: string;
}

export const jobSchema = z.object({
  title: requiredText(),
  cityId: requiredChoice(),
  events: z
    .array(z.object({ id: z.string().nullable(), event: eventSchema }))
    .min(1)
    .max(limits.eventCount),
  roles: z.array(z.object({ role: requiredChoice<CrewRole>(), headcount: z.number() })).min(1),
  pay: requiredAmount(),
  description: optionalText(limits.descriptionLength),
});

export function listOpenRoles(roles: JobRole[]): JobRole[] {
  return roles.filter((role) => role.filledCount < role.headcount);
}

export function hasBookedCrew(roles: JobRole[]): boolean {
  return roles.some((role) => role.filledCount > 0);
}
