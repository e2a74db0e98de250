export const khata = { errors: {} };
