export const verification = { errors: {} };
