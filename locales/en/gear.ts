export const gear = { errors: {} };
