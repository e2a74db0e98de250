export const checklists = { errors: {} };
