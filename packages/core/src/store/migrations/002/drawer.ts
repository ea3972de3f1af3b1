export const drawer = '';
