export const hub = { errors: {} };
