import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type BookingRoutes = {
  Bookings: undefined;
  Booking: { bookingId: string };
  BookingForm: { bookingId?: string; date?: string } | undefined;
  Calendar: { date?: string } | undefined;
};

export const bookingScreens: ScreenRegistry<BookingRoutes> = {};
