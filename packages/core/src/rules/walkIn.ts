import type { Customer, Values } from '../rows/types';

/** The customer that strangers' jobs are booked to. The id is fixed, so that phones that are offline make the same row. */
export const WALK_IN_ID = '00000000-0000-4000-8000-000000000001';

export const isWalkIn = (customerId: unknown) => customerId === WALK_IN_ID;

/** The same on every phone and in every language. Walk-in cannot be changed, so a row that differed would be refused. */
export const WALK_IN_VALUES: Values<Customer> = {
  name: 'Walk-in',
  phone: null,
  village: null,
  notes: '',
  archived: false,
  deleted: false,
  ordersSeen: null,
  mergedInto: null,
  createdAt: 0,
};
