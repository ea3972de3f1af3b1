import type { Day, DebtorFilter } from '@mill/core';
import { named } from './named';

export const collectKeys = {
  ageing: named<[today: Day]>('ageing'),
  debtors: named<[today: Day, filter: DebtorFilter]>('debtors'),
};
