export const agreements = { errors: {} };
