export const jobs = { errors: {} };
