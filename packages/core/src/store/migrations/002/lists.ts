export const lists = '';
