import type { Customer, Values } from '../rows/types';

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
