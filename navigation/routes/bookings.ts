import type { ScreenRegistry } from "@/navigation/screenRegistry";

export type BookingRoutes = {
  Bookings: undefined;
  Booking: { bookingId: string };
  BookingForm: { bookingId?: string; date?: string } | undefined;
  CancelBooking: { bookingId: string };
  Calendar: { date?: string } | undefined;
};

export const bookingScreens: ScreenRegistry<BookingRoutes> = {
  Bookings: { load: () => require("@/screens/bookings/BookingsScreen"), path: "bookings" },
  Booking: { load: () => require("@/screens/bookings/BookingScreen"), path: "bookings/:bookingId" },
  BookingForm: { load: () => require("@/screens/bookings/BookingFormScreen"), isForm: true },
  CancelBooking: { load: () => require("@/screens/bookings/CancelBookingScreen"), isForm: true },
  Calendar: { load: () => require("@/screens/calendar/CalendarScreen") },
};
