import type { EventPrefill } from "@/navigation/eventPrefill";
import { type Booking, hasEnded } from "@/utils/calendar";

/** The name of the other party, or an empty string for a manual booking. */
export function getCounterpartName(booking: Booking): string {
  return booking.counterpart?.name ?? booking.contactName;
}

/** A project's event is edited in its project. */
export function canEditBooking({ isOwner, projectId, source, status }: Booking): boolean {
  if (!isOwner || projectId !== null) return false;
  return source === "manual" ? status !== "cancelled" : status === "confirmed";
}

export function canCancelBooking(booking: Booking, now: number): boolean {
  if (booking.source === "manual") return canEditBooking(booking);
  return booking.status === "confirmed" && !hasEnded(booking, now);
}

export function canCompleteBooking(booking: Booking, now: number): boolean {
  return booking.status === "confirmed" && hasEnded(booking, now);
}

export function buildEventPrefill({ event, eventId, projectId, isOwner }: Booking): EventPrefill {
  return { ...event, projectEventId: isOwner && projectId ? eventId : undefined };
}
