export const homeKeys = {};
