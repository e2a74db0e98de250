export const calendar = { errors: {} };
