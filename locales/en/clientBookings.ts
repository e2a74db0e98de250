export const clientBookings = { errors: {} };
