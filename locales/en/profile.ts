export const profile = { errors: {} };
