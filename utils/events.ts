import { z } from "zod";

import type { ClockTime, IsoDate } from "@/utils/dates";
import { optionalText, requiredChoice, requiredText, withErrorCode } from "@/utils/validation";

const MAX_VENUE_LENGTH = 200;

/** An event as a form holds it. */
export interface EventValues {
  name: string;
  date: IsoDate | null;
  startTime: ClockTime | null;
  endTime: ClockTime | null;
  venue: string;
}

export const eventSchema = z
  .object({
    name: requiredText(),
    date: requiredChoice(),
    startTime: z.string().nullable(),
    endTime: z.string().nullable(),
    venue: optionalText(MAX_VENUE_LENGTH),
  })
  .refine(
    (event) => event.endTime === null || event.startTime !== null,
    withErrorCode("required", ["startTime"]),
  );

/** Returns a form's event, filled with whatever is known, such as an `EventPrefill`. */
export function createEventValues(known: Partial<EventValues> = {}): EventValues {
  const { name = "", date = null, startTime = null, endTime = null, venue = "" } = known;
  return { name, date, startTime, endTime, venue };
}

export function endsOnNextDay({ startTime, endTime }: Pick<EventValues, "startTime" | "endTime">): boolean {
  return startTime !== null && endTime !== null && endTime <= startTime;
}

/** "Hira & Omar: Mehndi", or the title alone when it names the event already. */
export function formatEventTitle(title: string, eventName: string): string {
  return title.toLowerCase().includes(eventName.toLowerCase()) ? title : `${title}: ${eventName}`;
}
