export type HomeRoutes = {
  WaitingBags: undefined;
};
