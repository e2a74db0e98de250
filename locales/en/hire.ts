export const hire = { errors: {} };
