export const collectKeys = {};
