import type { Schemas } from "@/api/types";
import type { IsoDate } from "@/utils/dates";

export type BookingRequestStage = Schemas["BookingRequestStatus"] | "missed" | "cancelled";

/** The request's status, refined by its date and by what became of its booking. */
export function getRequestStage(request: Schemas["BookingRequest"], today: IsoDate): BookingRequestStage {
  if (request.status === "new" && request.event.date < today) return "missed";
  return request.bookingStatus === "cancelled" ? "cancelled" : request.status;
}
