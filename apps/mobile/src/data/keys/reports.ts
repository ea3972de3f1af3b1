export const reportsKeys = {};
