import type { DebtAge, Period } from '@mill/core';

export type CollectRoutes = {
  ToCollect: undefined;
  DebtsOfAge: { age: DebtAge };
  /** Offers files for the day, the month and the April to March year of this period. */
  Accountant: { period: Period };
};
