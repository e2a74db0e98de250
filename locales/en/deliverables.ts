export const deliverables = { errors: {} };
