export const drawerKeys = {};
