export const ageing = '';
