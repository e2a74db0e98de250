export const deletion = { errors: {} };
