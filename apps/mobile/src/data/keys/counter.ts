export const counterKeys = {};
