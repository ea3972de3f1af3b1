import type { Period } from '@mill/core';

export type CollectRoutes = {
  ToCollect: undefined;
  /** Offers files for the day, the month and the April to March year of this period. */
  Accountant: { period: Period };
};
