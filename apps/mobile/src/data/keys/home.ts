import { named } from './named';

export const homeKeys = {
  waitingBags: named<[search: string]>('waitingBags'),
};
