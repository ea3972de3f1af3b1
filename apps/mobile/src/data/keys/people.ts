import { named } from './named';

export const peopleKeys = {
  otherCustomers: named<[search: string, leftOutId: string]>('otherCustomers'),
  unevenWalkInJobs: named('unevenWalkInJobs'),
  walkInJobs: named('walkInJobs'),
};
