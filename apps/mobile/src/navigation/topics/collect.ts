export type CollectRoutes = {
  ToCollect: undefined;
};
