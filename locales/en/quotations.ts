export const quotations = { errors: {} };
