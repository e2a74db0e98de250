import type { Booking } from "@/utils/calendar";
import { addDays, toInstant } from "@/utils/dates";
import { endsOnNextDay } from "@/utils/events";

const TIME_ZONE = "Asia/Karachi";

/** Returns a confirmed manual booking in Lahore, in a calendar entry of its own. */
export function buildBooking(
  event: Pick<Booking["event"], "date" | "startTime" | "endTime">,
  overrides: Partial<Booking> = {},
): Booking {
  const { date, startTime, endTime } = event;
  const endDate = endTime === null || endsOnNextDay(event) ? addDays(date, 1) : date;
  const id = overrides.id ?? `${date} ${startTime} ${endTime}`;
  return {
    id,
    eventId: id,
    projectId: null,
    source: "manual",
    sourceId: null,
    status: "confirmed",
    isOwner: true,
    title: "Hira & Omar",
    event: { name: "Mehndi", venue: "Garden Hall", date, startTime, endTime },
    startsAt: toInstant(date, startTime ?? "00:00", TIME_ZONE).toISOString(),
    endsAt: toInstant(endDate, endTime ?? "00:00", TIME_ZONE).toISOString(),
    role: null,
    fee: null,
    currency: "PKR",
    counterpart: null,
    contactName: "",
    phone: null,
    note: "",
    isCancelledByMe: false,
    cancelReason: "",
    ...overrides,
  };
}
